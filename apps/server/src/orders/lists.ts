import {
  id,
  type OperatorOrderQuery,
  type OrderQuery,
  type Order,
  type Page,
  type Site,
} from '@brickbid/domain/contract';
import { normaliseEmail } from '@brickbid/domain/fields';
import { sql } from 'kysely';
import type { z } from 'zod';
import { userWithEmail } from '../accounts/users';
import type { Db } from '../platform/database/engine';
import { mapPage, pageById, wholeList } from '../platform/database/paging';
import { containing } from '../platform/database/queries';
import type { Caller } from '../platform/http/api';
import { tidyCode } from '../platform/ids';
import { toOrder } from './views';

const selectOrders = (db: Db) => db.selectFrom('orders').selectAll();

export async function listOwnOrders(
  db: Db,
  caller: Caller,
  filter: z.output<typeof OrderQuery>,
): Promise<Page<Order>> {
  const party = caller.role === 'trucker' ? 'trucker' : 'client';
  let query = selectOrders(db).where(`${party}_id`, '=', caller.id);
  if (filter.state) query = query.where('closed_at', filter.state === 'active' ? 'is' : 'is not', null);

  const { q } = filter;
  if (q) {
    const clientsOwn = party === 'client' ? [sql`job_reference`, sql`site_address`] : [];
    const columns = [
      sql`reference`,
      sql`replace(reference, '-', '')`,
      sql`product ->> 'name'`,
      ...clientsOwn,
    ];
    query = query.where((eb) => eb.or(columns.map((column) => containing(column, q))));
  }
  return mapPage(await pageById(query, 'id', filter), (order) => toOrder(order, party));
}

export async function findOrders(db: Db, filter: z.output<typeof OperatorOrderQuery>): Promise<Page<Order>> {
  const { q, status } = filter;
  let query = status ? selectOrders(db).where('status', '=', status) : selectOrders(db);

  if (q?.includes('@')) {
    const person = await userWithEmail(db, normaliseEmail(q));
    if (!person) return wholeList([]);
    query = query.where(person.role === 'trucker' ? 'trucker_id' : 'client_id', '=', person.id);
  } else if (q && id.safeParse(q).success) {
    query = query.where('id', '=', q.toLowerCase());
  } else if (q) {
    const start = tidyCode(q);
    if (!start) return wholeList([]);
    // A range, so that the index serves it under any collation.
    const bound = (filler: string) => tidyCode(start.replace('-', '').padEnd(8, filler));
    query = query.where('reference', '>=', bound('0')).where('reference', '<=', bound('Z'));
  }
  return mapPage(await pageById(query, 'id', filter), (order) => toOrder(order, 'operator'));
}

const RECENT_ORDERS = 100;
const MOST_SITES = 5;

/** The sites of a client's latest orders. Nothing more is stored for this, so nothing more needs erasing. */
export async function recentSites(db: Db, clientId: string): Promise<Site[]> {
  const recent = await db
    .selectFrom('orders')
    .select(['site_address', 'site_lat', 'site_lng', 'site_contact', 'access_options'])
    .where('client_id', '=', clientId)
    .where('site_address', 'is not', null)
    .orderBy('id', 'desc')
    .limit(RECENT_ORDERS)
    .$castTo<Site>()
    .execute();
  const place = (site: Site) => site.site_address.toLowerCase().replace(/[\s,.]/g, '');
  return recent
    .filter((site, at) => recent.findIndex((other) => place(other) === place(site)) === at)
    .slice(0, MOST_SITES);
}
