import { z } from 'zod';
import { FIELDS, MAX_PINGS_PER_BATCH } from '../fields';
import { id, instant, instantInput, lat, lng, number, optionalText, PageQuery, text } from './common';

export const Step = z.object({
  step: z.enum(['loaded', 'depart', 'arrived', 'delivered', 'received']),
  photo_id: id.nullish(),
});
export type Step = z.input<typeof Step>;

export const Ping = z.object({ lat, lng, heading: z.number().nullable(), at: instant });
export type Ping = z.infer<typeof Ping>;

export const PingBatch = z.object({
  pings: z
    // Phones report an unknown heading as -1.
    .array(z.object({ lat, lng, heading: z.number().min(-1).max(360).nullish(), at: instantInput }))
    .min(1)
    .max(MAX_PINGS_PER_BATCH),
  /** The phone's clock when it sent the batch, by which the server corrects each `at`. */
  sent_at: instantInput.optional(),
});
export type PingBatch = z.input<typeof PingBatch>;

export const Tracking = z.object({
  latest: Ping.nullable(),
  /** Oldest first. */
  path: z.array(Ping),
  /** When the truck would arrive, going straight from its latest position. */
  eta: instant.nullable(),
});
export type Tracking = z.infer<typeof Tracking>;

export const NewReview = z.object({ stars: number(FIELDS.stars), text: optionalText(FIELDS.review_text) });
export type NewReview = z.input<typeof NewReview>;

export const Review = z.object({
  id,
  order_id: id,
  client_id: id,
  trucker_id: id,
  stars: z.int(),
  text: z.string().nullable(),
  at: instant,
});
export type Review = z.infer<typeof Review>;

/** A review as anyone may read it on a trucker's profile. */
export const PublicReview = Review.pick({ id: true, stars: true, text: true, at: true }).extend({
  client_name: z.string(),
});
export type PublicReview = z.infer<typeof PublicReview>;

export const NewDispute = z.object({ text: text(FIELDS.dispute_text) });

export const Dispute = z.object({
  id,
  order_id: id,
  order_reference: z.string(),
  reported_by: z.enum(['client', 'trucker']),
  /** Null once erased. */
  text: z.string().nullable(),
  status: z.enum(['open', 'closed']),
  note: z.string().nullable(),
  refund_minor: z.int(),
  opened_at: instant,
  closed_at: instant.nullable(),
});
export type Dispute = z.infer<typeof Dispute>;

export const DisputeQuery = PageQuery.extend({ status: Dispute.shape.status.default('open') });

export const DisputeClosing = z.object({
  note: text(FIELDS.dispute_note),
  refund_minor: number(FIELDS.refund_minor).optional(),
});
export type DisputeClosing = z.input<typeof DisputeClosing>;
