import { z } from 'zod';
import { FIELDS } from '../fields';
import { ORDER_STATUSES } from '../lifecycle';
import { ORDER_ACTIONS } from '../order-rules';
import { ACCESS_OPTIONS } from '../vocabulary';
import { PublicTrucker } from './accounts';
import { OrderedProduct } from './catalogue';
import {
  id,
  instant,
  lat,
  lng,
  localDate,
  number,
  optionalText,
  PageQuery,
  searchText,
  text,
} from './common';
import { Dispute, Review } from './delivery';
import { Yard } from './market';
import { Payment } from './payments';

export const orderStatus = z.enum(ORDER_STATUSES);
const accessOptions = z.array(z.enum(ACCESS_OPTIONS));

export const Site = z.object({
  site_address: text(FIELDS.address),
  site_lat: lat,
  site_lng: lng,
  site_contact: text(FIELDS.site_contact),
  access_options: accessOptions,
});
export type Site = z.infer<typeof Site>;

export const NewOrder = z.object({
  product_id: id,
  quantity: number(FIELDS.quantity),
  /** The price that the client saw. */
  unit_price_minor: z.int(),
  ...Site.shape,
  access_options: accessOptions.max(ACCESS_OPTIONS.length).default([]),
  wanted_date: localDate,
  notes: optionalText(FIELDS.notes),
  job_reference: optionalText(FIELDS.job_reference),
});
export type NewOrder = z.input<typeof NewOrder>;

/** The site's fields are null, or rounded, where the reader may not know them or they were erased. */
export const Order = z.object({
  id,
  /** Short enough to read out on the phone. */
  reference: z.string(),
  status: orderStatus,
  client_id: id,
  product_id: id,
  product: OrderedProduct,
  quantity: z.int(),
  unit_price_minor: z.int(),
  subtotal_minor: z.int(),
  delivery_fee_minor: z.int().nullable(),
  total_minor: z.int().nullable(),
  charged_minor: z.int(),
  refunded_minor: z.int(),
  due_minor: z.int(),
  /** Stays true when a trucker cancels: only the new fee is then due. */
  bricks_paid: z.boolean(),
  owed_to_trucker_minor: z.int(),
  /** Null means "to be confirmed". */
  yard: Yard.nullable(),
  site_address: z.string().nullable(),
  site_lat: z.number().nullable(),
  site_lng: z.number().nullable(),
  site_town: z.string().nullable(),
  site_contact: z.string().nullable(),
  access_options: accessOptions,
  notes: z.string().nullable(),
  job_reference: z.string().nullable(),
  wanted_date: localDate,
  bid_deadline: instant,
  /** Active bids. */
  bid_count: z.int(),
  accepted_bid_id: id.nullable(),
  trucker_id: id.nullable(),
  slot_start: instant.nullable(),
  slot_end: instant.nullable(),
  pay_by: instant.nullable(),
  arrived_at: instant.nullable(),
  delivered_at: instant.nullable(),
  proof_photo_url: z.string().nullable(),
  /** The operator's words on a forced cancellation. */
  cancel_reason: z.string().nullable(),
  created_at: instant,
});
export type Order = z.infer<typeof Order>;

export const StatusEvent = z.object({
  id,
  order_id: id,
  from_status: orderStatus.nullable(),
  to_status: orderStatus,
  /** Null when a timer made the move, or someone whom the reader may not know. */
  actor_id: id.nullable(),
  at: instant,
});
export type StatusEvent = z.infer<typeof StatusEvent>;

/** The order with the caller's `actions`: the answer to placing or moving one. */
export const ActionableOrder = Order.extend({ actions: z.array(z.enum(ORDER_ACTIONS)) });
export type ActionableOrder = z.infer<typeof ActionableOrder>;

export const OrderDetail = ActionableOrder.extend({
  events: z.array(StatusEvent),
  /** What the caller's `cancel` would refund to the client now. */
  cancel_refund_minor: z.int(),
  /** Known only while bidding is open. */
  truckers_nearby: z.boolean().nullable(),
  client: z.object({ id, name: z.string(), company: z.string().nullable(), phone: z.string().nullable() }),
  trucker: PublicTrucker.extend({ phone: z.string().nullable(), plate: z.string().nullable() }).nullable(),
  /** Oldest first. Empty for the trucker. */
  payments: z.array(Payment),
  /** True when the gateway moves no money. */
  test_payments: z.boolean(),
  review: Review.nullable(),
  /** The caller's own reports; all of them for an operator. */
  disputes: z.array(Dispute),
});
export type OrderDetail = z.infer<typeof OrderDetail>;

export const OrderQuery = PageQuery.extend({
  state: z.enum(['active', 'past']).optional(),
  /** Part of a reference, product name, job reference or address. */
  q: searchText,
});

export const OperatorOrderQuery = PageQuery.extend({
  status: orderStatus.optional(),
  /** The start of a reference, an order's id, or the email of its client or trucker. */
  q: searchText,
});

const expectation = { expected_refund_minor: z.int().optional() };

export const Cancellation = z.object(expectation).nullish();
export const ForcedCancellation = z.object({ reason: text(FIELDS.reason), ...expectation });
