import type { Party } from '@brickbid/domain/lifecycle';
import type { Db } from '../platform/database/engine';
import type { OrderRow } from '../platform/database/tables';
import type { Caller } from '../platform/http/api';
import { found, notFound } from '../platform/refusal';

/** The caller's part in an order. To anyone who has none, the order doesn't exist. */
export function requireParty(caller: Caller, order: OrderRow): Party {
  if (caller.role === 'operator') return 'operator';
  if (caller.id === order.client_id) return 'client';
  if (caller.id === order.trucker_id) return 'trucker';
  throw notFound('order');
}

export async function readOrder(db: Db, id: string): Promise<OrderRow> {
  return found(await db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirst(), 'order');
}

export async function readOwnOrder(db: Db, caller: Caller, id: string): Promise<OrderRow> {
  const order = await readOrder(db, id);
  requireParty(caller, order);
  return order;
}
