import { PAYMENT_TIMEOUT } from '@brickbid/domain/lifecycle';
import { formatMoney } from '@brickbid/domain/money';
import { balanceOf, isErased } from '@brickbid/domain/order-rules';
import { lockUser } from '../../accounts/users';
import type { PaymentRow } from '../../platform/database/tables';
import type { Platform } from '../../platform/platform';
import { conflict } from '../../platform/refusal';
import { tell, type OrderChange } from '../lifecycle/change';
import { recordIntent } from './records';
import { toTransfer } from './views';

/** From here on the money counts as refunded; the gateway is asked until it agrees. */
export async function promiseRefund(
  change: OrderChange,
  details: Pick<PaymentRow, 'amount_minor' | 'cause'> & Partial<PaymentRow>,
): Promise<PaymentRow> {
  const { tx, order } = change;
  const { amount_minor, cause } = details;
  const balance = balanceOf(order);
  if (amount_minor > balance) {
    const message = `At most ${formatMoney(balance, tx.market)} can be refunded on this order.`;
    throw conflict({ reason: 'refund_too_large', message }, { refundable_minor: balance });
  }

  if (details.author_id) await lockUser(tx, details.author_id);
  const refund = recordIntent(change, {
    ...details,
    ...(isErased(order) && { reason: null }),
    kind: 'refund',
  });
  order.refunded_minor += amount_minor;
  if (amount_minor === balance) {
    await tx.db
      .updateTable('payments')
      .set({ status: 'refunded' })
      .where((eb) => eb.and({ order_id: order.id, kind: 'charge', status: 'success' }))
      .execute();
  }
  change.refunds.push(refund);
  tell(change, order.client_id, cause === 'late_payment' ? 'payment_late' : 'refund_issued', {
    amount_minor,
  });
  return refund;
}

/** Never throws: the promise is already stored, and the payment sweep tries again. */
export async function sendRefund(platform: Platform, refund: PaymentRow): Promise<void> {
  const send = async () => {
    await platform.gateway.refund(await toTransfer(platform, refund));
    await platform.transact(async (tx) => {
      await tx.db
        .updateTable('payments')
        .set({ status: 'success', settle_at: null })
        .where('id', '=', refund.id)
        .execute();
      const { id, client_id, status } = await tx.db
        .selectFrom('orders')
        .select(['id', 'client_id', 'status'])
        .where('id', '=', refund.order_id)
        .executeTakeFirstOrThrow();
      tx.signal({ type: 'status_changed', to: client_id, order_id: id, status });
    });
  };
  const logFailure = (err: unknown) =>
    platform.log.warn({ err, payment: refund.id }, 'A refund is not settled yet');
  await platform.clock.within(PAYMENT_TIMEOUT, send().catch(logFailure));
}
