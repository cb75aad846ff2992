import type { Move } from '@brickbid/domain/lifecycle';
import { readTrucker } from '../../accounts/truckers';
import { isHidden } from '../../accounts/visibility';
import { prepared, type Placeholders } from '../../platform/database/prepared';
import type { BidRow } from '../../platform/database/tables';
import { tell, type OrderChange } from '../lifecycle/change';

/** Active bids lose, but for the accepted one. */
const endingBids = prepared(
  (db, { orderId, acceptedId }: Placeholders<{ orderId: string; acceptedId: string | null }>) =>
    db
      .updateTable('bids')
      .where('order_id', '=', orderId)
      .where('status', '=', 'active')
      .set('status', (eb) =>
        eb
          .case()
          .when('id', '=', acceptedId)
          .then('accepted' as const)
          .else('lost' as const)
          .end(),
      )
      .returning(['trucker_id', 'status']),
);

async function endBidding(change: OrderChange): Promise<void> {
  const { tx, order } = change;
  if (order.bid_count === 0) return;

  const ended = await endingBids(tx.db, { orderId: order.id, acceptedId: order.accepted_bid_id }).execute();
  order.bid_count = 0;
  for (const bid of ended) if (bid.status === 'lost') tell(change, bid.trucker_id, 'bid_lost');
}

/** Takes the job from its trucker, whose bid becomes `outcome`. */
async function unassign(change: OrderChange, outcome: Pick<BidRow, 'status' | 'barred'>): Promise<void> {
  const { tx, order } = change;
  await tx.db.updateTable('bids').where('id', '=', order.accepted_bid_id).set(outcome).execute();
  order.bid_count = outcome.status === 'active' ? 1 : 0;
  order.accepted_bid_id = order.trucker_id = order.slot_start = order.slot_end = null;
  order.delivery_fee_minor = null;
}

async function restore(change: OrderChange): Promise<void> {
  const { tx, order } = change;
  const isLeaving = order.trucker_id !== null && isHidden(await readTrucker(tx.db, order.trucker_id));
  await unassign(change, { status: isLeaving ? 'withdrawn' : 'active', barred: false });
  if (order.bid_deadline <= tx.now) return;

  const losers = await tx.db
    .selectFrom('bids')
    .innerJoin('users', 'users.id', 'bids.trucker_id')
    .select('trucker_id')
    .where('order_id', '=', order.id)
    .where('status', '=', 'lost')
    .where('deletion_requested_at', 'is', null)
    .execute();
  for (const { trucker_id } of losers) tell(change, trucker_id, 'bid_again');
}

/** What the `bids` column of the lifecycle table does. */
export const BID_EFFECTS: Record<NonNullable<Move['bids']>, (change: OrderChange) => Promise<void>> = {
  award: endBidding,
  close: endBidding,
  restore,
  bar: (change) => unassign(change, { status: 'withdrawn', barred: true }),
};
