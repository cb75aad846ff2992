import type { DeletionStatus } from '@brickbid/domain/contract';
import { deletionDueAt } from '@brickbid/domain/privacy';
import type { Instant } from '@brickbid/domain/time';
import { readTrucker } from '../accounts/truckers';
import { describeUser, lockUser } from '../accounts/users';
import { isHidden } from '../accounts/visibility';
import { notifyOperators } from '../notifications/notify';
import { readOwnBid } from '../orders/bids/eligibility';
import { withdrawBid } from '../orders/bids/offers';
import { changeOrder } from '../orders/lifecycle/change-order';
import type { Db } from '../platform/database/engine';
import type { Platform, Tx } from '../platform/platform';
import { blockersOf } from './blockers';
import { previewErasure } from './inventory/holdings';

export async function describeOwnDeletion(db: Db, userId: string): Promise<DeletionStatus> {
  const user = await describeUser(db, userId);
  const requested_at = user.deletion_requested_at;
  return {
    requested_at,
    due_at: requested_at && deletionDueAt(requested_at),
    blockers: await blockersOf(db, user),
    ...(await previewErasure(db, user)),
  };
}

async function setRequestedAt(tx: Tx, userId: string, at: Instant | null): Promise<void> {
  await tx.db.updateTable('users').set({ deletion_requested_at: at }).where('id', '=', userId).execute();
  tx.signal({ type: 'person_changed', user_id: userId });
}

/** Hides a person whose row is locked, and puts them in the queue. */
export async function openRequest(tx: Tx, userId: string, blocked: boolean): Promise<void> {
  await setRequestedAt(tx, userId, tx.now);
  await tx.db
    .insertInto('deletions')
    .values({ user_id: userId, blocked, reminded: false, clean_up_owed: false })
    .execute();
}

/** Orders are locked before people, so this follows the request. Meanwhile the bids can't be accepted. */
export async function withdrawOpenBids(platform: Platform, truckerId: string): Promise<void> {
  const open = await platform.db
    .selectFrom('bids')
    .select('order_id')
    .where('trucker_id', '=', truckerId)
    .where('status', '=', 'active')
    .execute();
  for (const { order_id } of open) {
    await changeOrder(platform, order_id, async (change) => {
      const { db } = change.tx;
      const isOpen = (await readOwnBid(db, order_id, truckerId))?.status === 'active';
      if (isOpen && isHidden(await readTrucker(db, truckerId))) await withdrawBid(change, truckerId);
    });
  }
}

/** Asking again changes nothing, so the due date can't slip. */
export async function requestDeletion(platform: Platform, userId: string): Promise<void> {
  await platform.transact(async (tx) => {
    const user = await lockUser(tx, userId);
    if (user.deletion_requested_at) return;
    await openRequest(tx, userId, (await blockersOf(tx.db, user)).length > 0);
    await notifyOperators(tx, { kind: 'deletion_requested' });
  });
  await withdrawOpenBids(platform, userId);
}

export async function takeRequestBack(tx: Tx, userId: string): Promise<void> {
  const user = await lockUser(tx, userId);
  if (!user.deletion_requested_at) return;
  await setRequestedAt(tx, userId, null);
  await tx.db.deleteFrom('deletions').where('user_id', '=', userId).execute();
}
