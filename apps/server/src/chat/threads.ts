import type { Thread } from '@brickbid/domain/contract';
import { inAftercare } from '@brickbid/domain/order-rules';
import { sql } from 'kysely';
import { readTrucker, type Trucker } from '../accounts/truckers';
import { NAME_COLUMNS, shownName, type Named } from '../accounts/visibility';
import { markingRead } from '../notifications/unread';
import { obstacleToBid, readOwnBid } from '../orders/bids/eligibility';
import type { BidRow, OrderRow } from '../platform/database/tables';
import type { Caller } from '../platform/http/api';
import type { Scope, Tx } from '../platform/platform';
import { notFound } from '../platform/refusal';

interface Parties {
  client: Named;
  trucker: Trucker;
  bid: BidRow | undefined;
}

function whyClosed({ now }: Scope, order: OrderRow, { client, trucker, bid }: Parties): string | null {
  if (client.deleted_at || trucker.deleted_at) return 'The other account has been deleted.';
  if (order.status === 'cancelled' || order.status === 'expired') return 'This order has ended.';
  if (bid?.barred) return 'The trucker cancelled this job.';
  if (order.trucker_id && order.trucker_id !== trucker.user_id) return 'Another bid was accepted.';
  return inAftercare(order, now) ? null : 'Chat closes 7 days after delivery.';
}

/** A thread as one of its two parties sees it. It may have no messages yet, if the caller can start it. */
export async function openThread(
  scope: Scope,
  caller: Caller,
  order: OrderRow,
  truckerId: string,
): Promise<Thread> {
  const { db, now } = scope;
  const isClient = caller.id === order.client_id;
  if (!isClient && caller.id !== truckerId) throw notFound('thread');

  const key = { order_id: order.id, trucker_id: truckerId };
  const thread = await db
    .selectFrom('threads')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  const client = await db
    .selectFrom('users')
    .select(NAME_COLUMNS)
    .where('id', '=', order.client_id)
    .executeTakeFirstOrThrow();
  const trucker = await readTrucker(db, truckerId);
  const bid = await readOwnBid(db, order.id, truckerId);

  const isAssigned = order.trucker_id === truckerId;
  const mayAsk = !isClient && !obstacleToBid(trucker, order, bid, now);
  if (!thread && !isAssigned && !mayAsk) throw notFound('thread');

  return {
    ...key,
    order_reference: order.reference,
    name: isClient ? shownName(trucker) : isAssigned ? shownName(client) : 'Client',
    unread: (isClient ? thread?.client_unread : thread?.trucker_unread) ?? 0,
    closed: whyClosed(scope, order, { client, trucker, bid }),
  };
}

/** The client's threads on an order, the assigned trucker's first. */
export async function listThreads(scope: Scope, caller: Caller, order: OrderRow): Promise<Thread[]> {
  if (caller.role === 'trucker') return [await openThread(scope, caller, order, caller.id)];
  if (caller.id !== order.client_id) throw notFound('order');

  const started = await scope.db
    .selectFrom('threads')
    .select('trucker_id')
    .where('order_id', '=', order.id)
    .execute();
  const truckerIds = new Set(
    [order.trucker_id, ...started.map((thread) => thread.trucker_id)].filter((id) => id !== null),
  );
  return Promise.all([...truckerIds].map((truckerId) => openThread(scope, caller, order, truckerId)));
}

export const unreadColumn = (order: OrderRow, userId: string) =>
  userId === order.client_id ? 'client_unread' : 'trucker_unread';

/** The thread's notifications are read along with it. */
export async function markThreadRead(
  { db }: Tx,
  order: OrderRow,
  truckerId: string,
  readerId: string,
): Promise<void> {
  await db
    .updateTable('threads')
    .set(unreadColumn(order, readerId), 0)
    .where('order_id', '=', order.id)
    .where('trucker_id', '=', truckerId)
    .execute();
  await markingRead(db, readerId)
    .where('kind', '=', 'message_new')
    .where('order_id', '=', order.id)
    .where(sql`facts ->> 'trucker_id'`, '=', truckerId)
    .execute();
}
