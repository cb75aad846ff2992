import { dueOn } from '@brickbid/domain/order-rules';
import { tell, type OrderChange } from '../lifecycle/change';
import { releaseStock } from '../lifecycle/stock';

/** Gives up on the pending charge, if there is one. Should it succeed after all, it is refunded. */
export async function failAttempt(change: OrderChange): Promise<void> {
  const { tx, order } = change;
  if (!order.pending_payment_id) return;
  await tx.db
    .updateTable('payments')
    .set({ status: 'failed' })
    .where('id', '=', order.pending_payment_id)
    .execute();
  order.pending_payment_id = null;
  if (!order.bricks_paid) await releaseStock(change);
  tell(change, order.client_id, 'payment_failed', { amount_minor: dueOn(order) });
}
