import { bidDeadline, orderableDates } from '@brickbid/domain/calendar';
import { knownSite } from '@brickbid/domain/geo';
import { REMINDER_BEFORE_DEADLINE } from '@brickbid/domain/lifecycle';
import { after, type LocalDate } from '@brickbid/domain/time';
import { truckersServing } from '../../accounts/truckers';
import type { Notice } from '../../notifications/notify';
import type { OrderRow } from '../../platform/database/tables';
import type { Scope } from '../../platform/platform';
import { noticeAbout, tell, type OrderChange } from './change';

export function biddingWindow(
  { now, market }: Scope,
  wanted: LocalDate,
): Pick<OrderRow, 'bid_deadline' | 'remind_at'> {
  const deadline = bidDeadline(now, wanted, market.time_zone);
  return { bid_deadline: deadline, remind_at: after(deadline, -REMINDER_BEFORE_DEADLINE) };
}

export function jobAlerts(order: OrderRow, truckerIds: string[]): Notice[] {
  return truckerIds.map((to) =>
    noticeAbout(order, to, 'job_new', { quantity: order.quantity, date: order.wanted_date }),
  );
}

/** After a trucker cancels: a new deadline, a later date if that needs one, and new alerts. */
export async function restartBidding(change: OrderChange): Promise<void> {
  const { tx, order } = change;
  const { earliest } = orderableDates(tx.now, tx.market.time_zone);
  if (order.wanted_date < earliest) {
    order.wanted_date = earliest;
    tell(change, order.client_id, 'order_date_moved', { date: earliest });
  }
  Object.assign(order, biddingWindow(tx, order.wanted_date));

  const barred = await tx.db
    .selectFrom('bids')
    .select('trucker_id')
    .where('order_id', '=', order.id)
    .where('barred', '=', true)
    .execute();
  const site = knownSite(order);
  const inArea = site ? await truckersServing(tx.db, site) : [];
  const mayBid = inArea.filter((id) => !barred.some((bid) => bid.trucker_id === id));
  change.notices = change.notices.concat(jobAlerts(order, mayBid));
}
