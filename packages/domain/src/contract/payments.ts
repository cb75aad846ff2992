import { z } from 'zod';
import { FIELDS } from '../fields';
import { PAYMENT_METHODS } from '../vocabulary';
import { id, instant, number, text } from './common';

export const Payment = z.object({
  id,
  order_id: id,
  kind: z.enum(['charge', 'refund']),
  provider_ref: z.string(),
  amount_minor: z.int(),
  /** A charge is `refunded` once all of it has gone back. A refund is `pending`, then `success`. */
  status: z.enum(['pending', 'success', 'failed', 'refunded']),
  /** Why a refund was made; null on a charge. */
  cause: z.enum(['cancelled', 'expired', 'trucker_cancelled', 'late_payment', 'operator']).nullable(),
  /** The operator's words. */
  reason: z.string().nullable(),
  at: instant,
});
export type Payment = z.infer<typeof Payment>;

export const NewPayment = z.object({
  method: z.enum(PAYMENT_METHODS),
  /** The amount that the client saw; 409 if another is due. */
  expected_amount_minor: z.int().optional(),
});
export type NewPayment = z.input<typeof NewPayment>;

export const NewRefund = z.object({ amount_minor: number(FIELDS.refund_minor), reason: text(FIELDS.reason) });
export type NewRefund = z.input<typeof NewRefund>;
