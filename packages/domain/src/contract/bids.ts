import { z } from 'zod';
import { BID_STATUSES } from '../bids';
import { FIELDS } from '../fields';
import { PublicTrucker } from './accounts';
import { id, instant, instantInput, optionalText } from './common';
import { Order } from './orders';

const offer = { fee_minor: z.int(), slot_start: instantInput, slot_end: instantInput };

export const BidOffer = z.object({ ...offer, note: optionalText(FIELDS.bid_note) });
export type BidOffer = z.input<typeof BidOffer>;

/** The bid as the client saw it. */
export const Acceptance = z.object({ bid_id: id, ...offer });
export type Acceptance = z.input<typeof Acceptance>;

export const Bid = z.object({
  id,
  order_id: id,
  trucker_id: id,
  fee_minor: z.int(),
  slot_start: instant,
  slot_end: instant,
  note: z.string().nullable(),
  status: z.enum(BID_STATUSES),
  created_at: instant,
});
export type Bid = z.infer<typeof Bid>;

const obstacle = z.object({ reason: z.string(), message: z.string() }).nullable();

export const ListedBid = Bid.extend({
  trucker: PublicTrucker,
  truckloads: z.int().nullable(),
  available: z.boolean(),
  /** Why an active bid can't be taken now. */
  obstacle,
});
export type ListedBid = z.infer<typeof ListedBid>;

/** An order as a bidder sees it: the site to about 1 km, and distances from that rounded point. */
export const Job = Order.pick({
  id: true,
  reference: true,
  status: true,
  product: true,
  quantity: true,
  site_town: true,
  access_options: true,
  yard: true,
  wanted_date: true,
  bid_deadline: true,
  bid_count: true,
}).extend({
  site_lat: z.number().nullable(),
  site_lng: z.number().nullable(),
  /** Base to site. */
  distance_km: z.number().nullable(),
  /** Base, yard, site. */
  route_km: z.number().nullable(),
  route_minutes: z.int().nullable(),
  weight_kg: z.number(),
  truckloads: z.int(),
  max_fee_minor: z.int(),
  my_bid: Bid.nullable(),
});
export type Job = z.infer<typeof Job>;

export const JobDetail = Job.extend({
  /** Why the caller can't bid now. */
  obstacle,
  /** The caller's accepted jobs, which a slot must not overlap. */
  booked: z.array(z.object({ order_id: id, reference: z.string(), slot_start: instant, slot_end: instant })),
});
export type JobDetail = z.infer<typeof JobDetail>;

export const OwnBid = Bid.extend({
  job: Order.pick({ reference: true, status: true, product: true, quantity: true, site_town: true }),
  outcome: z.enum(['open', 'won', 'not_chosen', 'withdrawn', 'you_cancelled', 'expired', 'cancelled']),
});
export type OwnBid = z.infer<typeof OwnBid>;
