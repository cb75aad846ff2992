import type { Ping, PingBatch, Tracking } from '@brickbid/domain/contract';
import { distanceKm, drivingMinutes, knownSite } from '@brickbid/domain/geo';
import { after, HOUR, MINUTE, msBetween, SECOND, type Instant } from '@brickbid/domain/time';
import type { OrderRow, PingRow } from '../../platform/database/tables';
import type { Scope } from '../../platform/platform';
import type { OrderChange } from '../lifecycle/change';
import { wrongStatus } from '../lifecycle/moves';

/** A smaller difference between the clocks is more likely the time that the request took. */
const LEAST_CLOCK_ERROR = 15 * SECOND;
const FURTHEST_AHEAD = 2 * MINUTE;
/** Where the trucker was before this delivery is none of the client's business. */
const FURTHEST_BEFORE_DEPARTURE = HOUR;
/** A day's pings. */
const LONGEST_PATH = 2880;

export async function recordPings(
  { tx, order }: OrderChange,
  truckerId: string,
  batch: PingBatch,
): Promise<void> {
  if (order.status !== 'in_transit') throw wrongStatus(order);
  const clockError = msBetween(batch.sent_at ?? tx.now, tx.now);
  const correction = Math.abs(clockError) < LEAST_CLOCK_ERROR ? 0 : clockError;
  const departure = await tx.db
    .selectFrom('status_events')
    .select('at')
    .where('order_id', '=', order.id)
    .where('to_status', '=', 'in_transit')
    .executeTakeFirstOrThrow();
  const earliest = Date.parse(departure.at) - FURTHEST_BEFORE_DEPARTURE;
  const latest = Date.parse(tx.now) + FURTHEST_AHEAD;

  const rows = batch.pings
    .filter(({ at }) => Date.parse(at) + correction >= earliest && Date.parse(at) + correction <= latest)
    .map(({ lat, lng, heading = null, at }): PingRow => ({
      order_id: order.id,
      trucker_id: truckerId,
      lat,
      lng,
      heading: heading !== null && heading >= 0 ? heading : null,
      stamped_at: at,
      at: after(at, correction),
    }));
  if (rows.length === 0) return;
  await tx.db
    .insertInto('pings')
    .values(rows)
    .onConflict((clash) => clash.doNothing())
    .execute();
  tx.signal({ type: 'location', to: order.client_id, order_id: order.id });
}

function arrivalFrom(position: Ping, order: OrderRow, now: Instant): Instant {
  const km = distanceKm(position, knownSite(order) ?? position);
  return after(now, drivingMinutes(km) * MINUTE);
}

export async function trackOrder(
  { db, now }: Scope,
  order: OrderRow,
  pathLength = LONGEST_PATH,
): Promise<Tracking> {
  const newestFirst = await db
    .selectFrom('pings')
    .select(['lat', 'lng', 'heading', 'at'])
    .where('order_id', '=', order.id)
    .orderBy('at', 'desc')
    .limit(pathLength)
    .execute();
  const [latest = null] = newestFirst;
  return { latest, path: newestFirst.toReversed(), eta: latest && arrivalFrom(latest, order, now) };
}
