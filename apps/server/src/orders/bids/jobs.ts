import type { Job, JobDetail, Page, PageQuery } from '@brickbid/domain/contract';
import { baseOf, distanceKm, drivingMinutes, knownSite, routeKm } from '@brickbid/domain/geo';
import { maxFeeFor, truckloadsFor, weightKg } from '@brickbid/domain/pricing';
import { hasFreeSlot } from '@brickbid/domain/slots';
import { readTrucker, type Trucker } from '../../accounts/truckers';
import { pageById, wholeList } from '../../platform/database/paging';
import { boxAround, inside } from '../../platform/database/queries';
import type { BidRow, OrderRow } from '../../platform/database/tables';
import type { Scope } from '../../platform/platform';
import { notFound } from '../../platform/refusal';
import { readOrder } from '../parties';
import { roughSite } from '../site';
import { bookingsOf, obstacleToBid, obstacleToWork, readOwnBid } from './eligibility';

const tenths = (km: number) => Math.round(km * 10) / 10;

function toJob(order: OrderRow, trucker: Trucker, bid: BidRow | undefined): Job {
  // Three exact distances would give the site away, so they are all measured to the rounded one.
  const rough = roughSite(order);
  const site = knownSite(rough);
  const route = site && routeKm([baseOf(trucker), order.yard ?? baseOf(trucker), site]);
  return {
    ...order,
    ...rough,
    distance_km: site && tenths(distanceKm(baseOf(trucker), site)),
    route_km: route && tenths(route),
    route_minutes: route && drivingMinutes(route),
    weight_kg: weightKg(order.quantity, order.product.weight_kg),
    truckloads: truckloadsFor(order.quantity, trucker.capacity_bricks),
    max_fee_minor: maxFeeFor(order.subtotal_minor),
    my_bid: bid ?? null,
  };
}

/** The jobs that a trucker can bid on, newest first. */
export async function listJobs(
  { db, now, market }: Scope,
  truckerId: string,
  query: PageQuery,
): Promise<Page<Job>> {
  const trucker = await readTrucker(db, truckerId);
  if (obstacleToWork(trucker)) return wholeList([]);
  const bookings = await bookingsOf(db, truckerId, now);
  const inTheBox = db
    .selectFrom('orders')
    .selectAll()
    .where('status', '=', 'awaiting_bids')
    .where(inside(boxAround(baseOf(trucker), trucker.radius_km), 'site_lat', 'site_lng'));

  // The database narrows to a box and the rules judge the rest, so a page can take more than one read.
  const jobs: Job[] = [];
  let cursor = query.cursor;
  do {
    const batch = await pageById(inTheBox, 'id', { limit: Math.ceil(query.limit * 1.5), cursor });
    if (batch.items.length === 0) break;
    const orderIds = batch.items.map((order) => order.id);
    const bids = await db
      .selectFrom('bids')
      .selectAll()
      .where('trucker_id', '=', truckerId)
      .where('order_id', 'in', orderIds)
      .execute();

    for (const order of batch.items) {
      const bid = bids.find((each) => each.order_id === order.id);
      if (
        obstacleToBid(trucker, order, bid, now) ||
        !hasFreeSlot(order.wanted_date, market.time_zone, bookings)
      )
        continue;
      if (jobs.length === query.limit) return { items: jobs, next_cursor: jobs.at(-1)?.id ?? null };
      jobs.push(toJob(order, trucker, bid));
    }
    cursor = batch.next_cursor ?? undefined;
  } while (cursor);
  return wholeList(jobs);
}

/** A job can be read by a trucker who may bid on it, or who has. */
export async function describeJob(
  { db, now }: Scope,
  truckerId: string,
  orderId: string,
): Promise<JobDetail> {
  const [order, trucker, bid, booked] = await Promise.all([
    readOrder(db, orderId),
    readTrucker(db, truckerId),
    readOwnBid(db, orderId, truckerId),
    bookingsOf(db, truckerId, now),
  ]);
  const obstacle = obstacleToBid(trucker, order, bid, now);
  if (obstacle && !bid) throw notFound('job');
  return { ...toJob(order, trucker, bid), obstacle: obstacle ?? null, booked };
}
