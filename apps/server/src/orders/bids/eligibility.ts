import { knownSite, serves } from '@brickbid/domain/geo';
import { BOOKED_STATUSES } from '@brickbid/domain/lifecycle';
import type { Problem } from '@brickbid/domain/problem';
import { overlaps, type Slot } from '@brickbid/domain/slots';
import type { Instant } from '@brickbid/domain/time';
import type { Expression } from 'kysely';
import type { Trucker } from '../../accounts/truckers';
import { DELETION_PENDING } from '../../accounts/users';
import { isHidden } from '../../accounts/visibility';
import type { Db } from '../../platform/database/engine';
import { prepared, type Placeholders } from '../../platform/database/prepared';
import type { BidRow, OrderRow } from '../../platform/database/tables';

export interface Booking extends Slot {
  order_id: string;
  reference: string;
  trucker_id: string;
}

/** The slots that accepted jobs hold in truckers' schedules, from `from` on. */
export const selectBookings = (db: Db, from: Instant | Expression<Instant>) =>
  db
    .selectFrom('orders')
    .select(['id as order_id', 'reference', 'trucker_id', 'slot_start', 'slot_end'])
    .where('status', 'in', BOOKED_STATUSES)
    .where('slot_end', '>', from)
    .$castTo<Booking>();

export function bookingsOf(db: Db, truckerId: string, from: Instant): Promise<Booking[]> {
  return selectBookings(db, from).where('trucker_id', '=', truckerId).execute();
}

const firstClash = prepared(
  (db, { truckerId, slot_start, slot_end }: Placeholders<Slot & { truckerId: string }>) =>
    selectBookings(db, slot_start)
      .where('trucker_id', '=', truckerId)
      .where('slot_start', '<', slot_end)
      .limit(1),
);

export function clashWith(
  db: Db,
  truckerId: string,
  { slot_start, slot_end }: Slot,
): Promise<Booking | undefined> {
  return firstClash(db, { truckerId, slot_start, slot_end }).executeTakeFirst();
}

const ownBid = prepared((db, { orderId, truckerId }: Placeholders<{ orderId: string; truckerId: string }>) =>
  db.selectFrom('bids').selectAll().where('order_id', '=', orderId).where('trucker_id', '=', truckerId),
);

export function readOwnBid(db: Db, orderId: string, truckerId: string): Promise<BidRow | undefined> {
  return ownBid(db, { orderId, truckerId }).executeTakeFirst();
}

/** Why a trucker can't bid on anything, in words for them. */
export function obstacleToWork(trucker: Trucker): Problem | undefined {
  if (isHidden(trucker)) return DELETION_PENDING;
  if (trucker.approval !== 'approved') {
    return { reason: 'not_approved', message: 'You can bid once an operator has approved your account.' };
  }
  if (!trucker.available) {
    return {
      reason: 'not_available',
      message: 'You are marked as unavailable. Switch availability on to bid.',
    };
  }
}

/** Why a trucker can't bid on this job, in words for them. */
export function obstacleToBid(
  trucker: Trucker,
  order: OrderRow,
  bid: BidRow | undefined,
  now: Instant,
): Problem | undefined {
  if (bid?.barred)
    return { reason: 'cancelled_before', message: "You cancelled this job, so you can't bid on it again." };
  if (order.status !== 'awaiting_bids' || order.bid_deadline <= now) {
    return { reason: 'bidding_closed', message: 'Bidding on this job has closed.' };
  }
  const site = knownSite(order);
  const outOfArea = { reason: 'out_of_area', message: 'This site is outside your service area.' };
  return obstacleToWork(trucker) ?? (site && serves(trucker, site) ? undefined : outOfArea);
}

/** Why an active bid can't be accepted, in words for the client. */
export function obstacleToAccept(trucker: Trucker, bid: Slot, bookings: Slot[]): Problem | undefined {
  if (obstacleToWork(trucker)) {
    return { reason: 'trucker_unavailable', message: 'This trucker is not available just now.' };
  }
  if (bookings.some((booking) => overlaps(booking, bid))) {
    return { reason: 'trucker_booked', message: 'This trucker has taken another job at that time.' };
  }
}
