import type { ActionableOrder, Order } from '@brickbid/domain/contract';
import { isClosed, type Party } from '@brickbid/domain/lifecycle';
import { actionsFor, balanceOf, dueOn } from '@brickbid/domain/order-rules';
import type { Instant } from '@brickbid/domain/time';
import { photoUrl } from '../photos/photos';
import type { OrderRow } from '../platform/database/tables';
import { roughSite } from './site';

/** The money as if no other trucker had ever held the job, whose refunded fee would show in the real sums. */
export function moneyShownToTrucker(order: OrderRow, balance = balanceOf(order)) {
  const paidFee = order.status === 'bid_accepted' ? 0 : (order.delivery_fee_minor ?? 0);
  const charged_minor = order.bricks_paid ? order.subtotal_minor + paidFee : 0;
  return { charged_minor, refunded_minor: charged_minor - balance };
}

/** The row's other columns go no further: a reply holds only what its schema names. */
export function toOrder(order: OrderRow, party: Party): Order {
  const fee = order.delivery_fee_minor;
  const owed = order.owed_to_trucker_minor;
  const whole = {
    ...order,
    total_minor: fee === null ? null : order.subtotal_minor + fee,
    due_minor: dueOn(order),
    // After a cancellation the trucker is owed what was kept, which an operator's refund can reduce.
    owed_to_trucker_minor: order.status === 'cancelled' ? Math.min(owed, balanceOf(order)) : owed,
    proof_photo_url: order.proof_photo_id && photoUrl(order.proof_photo_id),
  };
  if (party !== 'trucker') return whole;

  const holdsTheJob = order.trucker_id !== null && !isClosed(order.status);
  const hiddenSite = { ...roughSite(order), site_address: null, site_contact: null, notes: null };
  return { ...whole, ...moneyShownToTrucker(order), job_reference: null, ...(!holdsTheJob && hiddenSite) };
}

export function toActionableOrder(order: OrderRow, party: Party, now: Instant): ActionableOrder {
  return { ...toOrder(order, party), actions: actionsFor(party, order, now) };
}
