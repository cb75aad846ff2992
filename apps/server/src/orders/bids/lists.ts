import { compareBids } from '@brickbid/domain/bids';
import type { ListedBid, OwnBid, Page, PageQuery } from '@brickbid/domain/contract';
import { truckloadsFor } from '@brickbid/domain/pricing';
import { selectTruckers, toPublicTrucker } from '../../accounts/truckers';
import type { Db } from '../../platform/database/engine';
import { badCursor, mapPage, pageById, toPage } from '../../platform/database/paging';
import type { BidRow, OrderRow } from '../../platform/database/tables';
import type { Scope } from '../../platform/platform';
import { obstacleToAccept, selectBookings } from './eligibility';

async function rankedBids({ db, now }: Scope, order: OrderRow): Promise<ListedBid[]> {
  const rows = await selectTruckers(db)
    .innerJoin('bids', 'bids.trucker_id', 'truckers.user_id')
    .selectAll('bids')
    .where('order_id', '=', order.id)
    .where('status', '!=', 'withdrawn')
    .execute();
  const bidders = db.selectFrom('bids').select('bids.trucker_id').where('bids.order_id', '=', order.id);
  const bookings =
    order.bid_count > 0 ? await selectBookings(db, now).where('trucker_id', 'in', bidders).execute() : [];

  return rows
    .map((row): ListedBid => {
      const trucker = toPublicTrucker(row);
      const ownBookings = bookings.filter((booking) => booking.trucker_id === row.trucker_id);
      const obstacle = row.status === 'active' ? obstacleToAccept(row, row, ownBookings) : undefined;
      return {
        ...row,
        trucker,
        truckloads: trucker.capacity_bricks && truckloadsFor(order.quantity, trucker.capacity_bricks),
        available: row.status === 'active' && !obstacle && now < order.bid_deadline,
        obstacle: obstacle ?? null,
      };
    })
    .sort(compareBids);
}

/** The order of bids depends on live ratings, so the cursor is a position in the list. */
export async function listBids(
  scope: Scope,
  order: OrderRow,
  { limit, cursor = '0' }: PageQuery,
): Promise<Page<ListedBid>> {
  if (!/^\d{1,9}$/.test(cursor)) throw badCursor();
  const rest = (await rankedBids(scope, order)).slice(Number(cursor));
  return toPage(rest, limit, () => String(Number(cursor) + limit));
}

function outcomeOf(bid: BidRow, job: Pick<OrderRow, 'status' | 'accepted_bid_id'>): OwnBid['outcome'] {
  switch (bid.status) {
    case 'active':
      return 'open';
    case 'withdrawn':
      return bid.barred ? 'you_cancelled' : 'withdrawn';
    case 'accepted':
      return job.status === 'cancelled' ? 'cancelled' : 'won';
    case 'lost':
      return !job.accepted_bid_id && (job.status === 'expired' || job.status === 'cancelled')
        ? job.status
        : 'not_chosen';
  }
}

export async function listOwnBids(db: Db, truckerId: string, query: PageQuery): Promise<Page<OwnBid>> {
  const own = db
    .selectFrom('bids')
    .innerJoin('orders', 'orders.id', 'bids.order_id')
    .selectAll('bids')
    .select([
      'reference',
      'orders.status as job_status',
      'product',
      'quantity',
      'site_town',
      'accepted_bid_id',
    ])
    .where('bids.trucker_id', '=', truckerId);

  return mapPage(await pageById(own, 'bids.id', query), (row) => {
    const job = { ...row, status: row.job_status };
    return { ...row, job, outcome: outcomeOf(row, job) };
  });
}
