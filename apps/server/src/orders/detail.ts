import type { OrderDetail } from '@brickbid/domain/contract';
import { knownSite } from '@brickbid/domain/geo';
import { isClosed, type Party } from '@brickbid/domain/lifecycle';
import { CANCEL_MOVE, settlementFor } from '@brickbid/domain/order-rules';
import { anyTruckerServes, readTrucker, toPublicTrucker } from '../accounts/truckers';
import { isHidden, NAME_COLUMNS, shownName, type Named } from '../accounts/visibility';
import type { Db } from '../platform/database/engine';
import type { OrderRow } from '../platform/database/tables';
import type { Caller } from '../platform/http/api';
import type { Platform } from '../platform/platform';
import { selectDisputes } from './disputes/disputes';
import { readOrder, requireParty } from './parties';
import { toPayment } from './payments/views';
import { toActionableOrder } from './views';

/** The parties can reach each other while the order is active, even one whose profile is hidden. */
const mayReach = (person: Named, order: OrderRow, reader: Party) =>
  !isClosed(order.status) || (reader === 'operator' && !isHidden(person));

async function describeClient(db: Db, order: OrderRow, reader: Party): Promise<OrderDetail['client']> {
  const client = await db
    .selectFrom('users')
    .select([...NAME_COLUMNS, 'phone', 'company'])
    .where('id', '=', order.client_id)
    .executeTakeFirstOrThrow();
  return {
    id: order.client_id,
    name: shownName(client),
    company: isHidden(client) ? null : client.company,
    phone: mayReach(client, order, reader) ? client.phone : null,
  };
}

async function describeTrucker(db: Db, order: OrderRow, reader: Party): Promise<OrderDetail['trucker']> {
  if (!order.trucker_id) return null;
  const trucker = await readTrucker(db, order.trucker_id);
  const { phone, plate, vehicle_type } = trucker;
  const reach = mayReach(trucker, order, reader)
    ? { phone, plate, vehicle_type }
    : { phone: null, plate: null };
  return { ...toPublicTrucker(trucker), ...reach };
}

export async function describeOrder(platform: Platform, caller: Caller, id: string): Promise<OrderDetail> {
  const { db, now } = await platform.scope();
  const order = await readOrder(db, id);
  const party = requireParty(caller, order);
  const view = toActionableOrder(order, party, now);
  const site = order.status === 'awaiting_bids' ? knownSite(order) : null;
  const disputes = selectDisputes(db).where('order_id', '=', id).orderBy('disputes.id');

  const [events, payments, client, trucker, truckers_nearby, review, reports] = await Promise.all([
    db.selectFrom('status_events').selectAll().where('order_id', '=', id).orderBy('id').execute(),
    party === 'trucker'
      ? []
      : db.selectFrom('payments').selectAll().where('order_id', '=', id).orderBy('id').execute(),
    describeClient(db, order, party),
    describeTrucker(db, order, party),
    site && (order.bid_count > 0 || anyTruckerServes(db, site)),
    order.reviewed
      ? db.selectFrom('reviews').selectAll().where('order_id', '=', id).executeTakeFirst()
      : null,
    order.bricks_paid
      ? (party === 'operator' ? disputes : disputes.where('reporter_id', '=', caller.id)).execute()
      : [],
  ]);

  const hasOpenReport = reports.some((report) => report.status === 'open');
  const isRival = (actorId: string | null) =>
    party === 'trucker' && actorId !== caller.id && actorId !== order.client_id;

  return {
    ...view,
    actions: view.actions.filter((action) => !(action === 'report' && hasOpenReport)),
    events: events.map((event) => (isRival(event.actor_id) ? { ...event, actor_id: null } : event)),
    cancel_refund_minor: view.actions.includes('cancel')
      ? settlementFor(CANCEL_MOVE[party], order).refund
      : 0,
    truckers_nearby,
    client,
    trucker,
    payments: payments.map(toPayment),
    test_payments: platform.gateway.test,
    review: review ?? null,
    disputes: reports,
  };
}
