import type { Dispute, DisputeClosing } from '@brickbid/domain/contract';
import type { Party } from '@brickbid/domain/lifecycle';
import { isErased, mayDo } from '@brickbid/domain/order-rules';
import { lockUser } from '../../accounts/users';
import { notifyOperators } from '../../notifications/notify';
import type { Db } from '../../platform/database/engine';
import type { DisputeRow } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { conflict, found } from '../../platform/refusal';
import { noticeAbout, tell, type OrderChange } from '../lifecycle/change';
import { promiseRefund } from '../payments/refunds';

export const selectDisputes = (db: Db) =>
  db
    .selectFrom('disputes')
    .innerJoin('orders', 'orders.id', 'disputes.order_id')
    .selectAll('disputes')
    .select('orders.reference as order_reference');

export async function readDispute(db: Db, id: string): Promise<Dispute & DisputeRow> {
  return found(await selectDisputes(db).where('disputes.id', '=', id).executeTakeFirst(), 'report');
}

export async function openDispute(
  change: OrderChange,
  party: Party,
  reporterId: string,
  text: string,
): Promise<Dispute> {
  const { tx, order } = change;
  if (party === 'operator' || !mayDo('report', party, order, tx.now)) {
    const message = isErased(order)
      ? "The client's account has been deleted, so nothing more can be written on this order."
      : 'A problem can be reported on a paid order, until 7 days after delivery.';
    throw conflict({ reason: 'cannot_report', message });
  }
  await lockUser(tx, reporterId);
  const waiting = { order_id: order.id, reporter_id: reporterId, status: 'open' } as const;
  const earlier = await tx.db
    .selectFrom('disputes')
    .select('id')
    .where((eb) => eb.and(waiting))
    .executeTakeFirst();
  if (earlier)
    throw conflict({ reason: 'already_reported', message: 'Your report on this order is still open.' });

  const id = newId();
  await tx.db
    .insertInto('disputes')
    .values({ ...waiting, id, reported_by: party, text, refund_minor: 0, opened_at: tx.now })
    .execute();
  await notifyOperators(tx, noticeAbout(order, reporterId, 'dispute_opened'));
  return readDispute(tx.db, id);
}

export async function closeDispute(
  change: OrderChange,
  id: string,
  operatorId: string,
  closing: DisputeClosing,
) {
  const { tx } = change;
  const { refund_minor = 0 } = closing;
  const note = isErased(change.order) ? null : closing.note;
  await lockUser(tx, operatorId);
  const closed = await tx.db
    .updateTable('disputes')
    .set({ status: 'closed', note, refund_minor, closer_id: operatorId, closed_at: tx.now })
    .where('id', '=', id)
    .where('status', '=', 'open')
    .returning('reporter_id')
    .executeTakeFirst();
  if (!closed) throw conflict({ reason: 'already_closed', message: 'This report is already closed.' });

  if (refund_minor > 0)
    await promiseRefund(change, { amount_minor: refund_minor, cause: 'operator', author_id: operatorId });
  tell(change, closed.reporter_id, 'dispute_closed');
  return readDispute(tx.db, id);
}
