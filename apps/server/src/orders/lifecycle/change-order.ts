import { isErased, overdueMove, timerOf } from '@brickbid/domain/order-rules';
import { SECOND } from '@brickbid/domain/time';
import { notify } from '../../notifications/notify';
import { inserter } from '../../platform/database/inserts';
import { prepared, type Placeholders } from '../../platform/database/prepared';
import { locked } from '../../platform/database/queries';
import type { OrderRow } from '../../platform/database/tables';
import type { Platform } from '../../platform/platform';
import { found } from '../../platform/refusal';
import { sweepEach, type Sweep } from '../../platform/sweeps';
import { sendRefund } from '../payments/refunds';
import { tell, type OrderChange } from './change';
import { applyMove } from './moves';

export function wakeTime(order: OrderRow): string | null {
  const reminder = order.status === 'awaiting_bids' ? order.remind_at : null;
  return reminder ?? timerOf(order)?.at ?? null;
}

/** Makes whatever moves time has made due, so that a deadline binds whether or not its sweep has run. */
async function catchUp(change: OrderChange): Promise<void> {
  const { order, tx } = change;
  for (let move; (move = overdueMove(order, tx.now));) await applyMove(change, move, null);

  if (order.status === 'awaiting_bids' && order.remind_at && order.remind_at <= tx.now) {
    order.remind_at = null;
    if (order.bid_count > 0) tell(change, order.client_id, 'bid_reminder');
  }
}

/** Changes to these alone are announced by other signals, or shown to nobody. */
const QUIET_COLUMNS = new Set(['bid_count', 'remind_at', 'wake_at']);

const lockedOrder = prepared((db, { id }: Placeholders<{ id: string }>) =>
  locked(db.selectFrom('orders').selectAll().where('id', '=', id)),
);

const updatingOrder = prepared((db, { id, ...changes }: Placeholders<{ id: string }>) =>
  db.updateTable('orders').set(changes).where('id', '=', id),
);

export const insertEvents = inserter('status_events');

function save({ tx, order, events, notices }: OrderChange, before: OrderRow): void {
  order.wake_at = wakeTime(order);
  const changed = (Object.keys(order) as (keyof OrderRow)[]).filter(
    (column) => order[column] !== before[column],
  );
  if (changed.length > 0) {
    const changes = Object.fromEntries(changed.map((column) => [column, order[column]]));
    tx.write(updatingOrder(tx.db, { id: order.id, ...changes }));
  }
  insertEvents(tx, events);

  if (changed.some((column) => !QUIET_COLUMNS.has(column))) {
    for (const to of new Set([order.client_id, before.trucker_id, order.trucker_id])) {
      if (to) tx.signal({ type: 'status_changed', to, order_id: order.id, status: order.status });
    }
  }
  notify(tx, isErased(order) ? notices.filter(({ to }) => to !== order.client_id) : notices);
}

/** The one way to change an order: status, events, stock, money and notifications commit together. */
export async function changeOrder<T>(
  platform: Platform,
  orderId: string,
  work: (change: OrderChange) => Promise<T>,
): Promise<T> {
  const { result, refunds } = await platform.transact(async (tx) => {
    const before = found(await lockedOrder(tx.db, { id: orderId }).executeTakeFirst(), 'order');
    const change: OrderChange = { tx, order: { ...before }, events: [], notices: [], refunds: [] };
    await catchUp(change);
    const result = await work(change);
    save(change, before);
    return { result, refunds: change.refunds };
  });
  for (const refund of refunds) await sendRefund(platform, refund);
  return result;
}

export const orderTimerSweep: Sweep = {
  name: 'order timers',
  everyMs: SECOND,
  async run(platform) {
    const due = await platform.db
      .selectFrom('orders')
      .select('id')
      .where('wake_at', '<=', platform.clock.now())
      .orderBy('wake_at')
      .execute();
    await sweepEach(due, ({ id }) => changeOrder(platform, id, () => Promise.resolve()));
  },
};
