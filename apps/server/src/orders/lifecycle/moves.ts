import { BOOKED_STATUSES, isClosed, MOVES, STATUS_LABELS, type MoveName } from '@brickbid/domain/lifecycle';
import { canMove, dueOn, settlementFor } from '@brickbid/domain/order-rules';
import type { OrderRow, PaymentRow } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { conflict, type Refusal } from '../../platform/refusal';
import { BID_EFFECTS } from '../bids/outcomes';
import { failAttempt } from '../payments/attempts';
import { promiseRefund } from '../payments/refunds';
import { restartBidding } from './bidding';
import { tell, type OrderChange } from './change';
import { releaseStock } from './stock';

const REFUND_CAUSES: Partial<Record<MoveName, PaymentRow['cause']>> = {
  expire: 'expired',
  trucker_cancel: 'trucker_cancelled',
};

export function wrongStatus({ status }: OrderRow): Refusal {
  const message = `That can't be done now: the order's status is "${STATUS_LABELS[status]}".`;
  return conflict({ reason: 'wrong_status', message }, { status });
}

export function requireMove(name: MoveName, order: OrderRow): void {
  if (!canMove(name, order)) throw wrongStatus(order);
}

async function addToRecord(
  { tx }: OrderChange,
  truckerId: string,
  column: 'completed_jobs' | 'cancellations',
) {
  await tx.db
    .updateTable('truckers')
    .set(column, (eb) => eb(column, '+', 1))
    .where('user_id', '=', truckerId)
    .execute();
}

/** Applies one row of the lifecycle table. The caller has checked who is asking. */
export async function applyMove(change: OrderChange, name: MoveName, actorId: string | null): Promise<void> {
  const { order, tx } = change;
  requireMove(name, order);
  const move = MOVES[name];
  const { status: from, trucker_id: truckerId } = order;
  const { refund, kept } = settlementFor(name, order);

  if (move.tells.client) tell(change, order.client_id, move.tells.client, { amount_minor: dueOn(order) });
  if (truckerId) {
    if (move.tells.trucker)
      tell(change, truckerId, move.tells.trucker, { amount_minor: order.delivery_fee_minor ?? 0 });
    if (move.to === 'completed') await addToRecord(change, truckerId, 'completed_jobs');
    if (move.bids === 'bar' && from !== 'bid_accepted') await addToRecord(change, truckerId, 'cancellations');
    if (BOOKED_STATUSES.includes(from) !== BOOKED_STATUSES.includes(move.to))
      tx.signal({ type: 'offers_changed', trucker_id: truckerId });
  }
  if (move.to === from) return;

  await failAttempt(change);
  if (move.bids) await BID_EFFECTS[move.bids](change);
  if (move.releasesStock && from !== 'in_transit') await releaseStock(change);
  if (refund > 0)
    await promiseRefund(change, { amount_minor: refund, cause: REFUND_CAUSES[name] ?? 'cancelled' });
  if (from === 'in_transit') await tx.db.deleteFrom('pings').where('order_id', '=', order.id).execute();

  order.status = move.to;
  order.owed_to_trucker_minor = kept;
  if (from === 'bid_accepted') order.pay_by = null;
  if (isClosed(move.to)) order.closed_at = tx.now;
  if (move.restartsBidding) await restartBidding(change);
  change.events.push({
    id: newId(),
    order_id: order.id,
    from_status: from,
    to_status: move.to,
    actor_id: actorId,
    at: tx.now,
  });
}
