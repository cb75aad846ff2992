import type { Blocker } from '@brickbid/domain/contract';
import { endSessions } from '../accounts/sessions';
import { selectOperators } from '../notifications/notify';
import { locked } from '../platform/database/queries';
import type { UserRow } from '../platform/database/tables';
import type { Platform, Tx } from '../platform/platform';
import { conflict, found } from '../platform/refusal';
import { blockersOf, partyColumn } from './blockers';
import { cleanUp } from './clean-up';
import { addToErasedList } from './erased-list';
import { eraseRows, previewErasure } from './inventory/holdings';
import { openRequest, withdrawOpenBids } from './requests';

/** Locks the person and whatever could come to block them, so that nothing does between check and commit. */
async function lockForErasure(tx: Tx, userId: string): Promise<UserRow | undefined> {
  const selectUser = tx.db.selectFrom('users').selectAll().where('id', '=', userId);
  const user = await selectUser.executeTakeFirst();
  if (!user || user.deleted_at) return user;

  const theirOrders = tx.db.selectFrom('orders').select('id').where(partyColumn(user), '=', userId);
  await locked(theirOrders.orderBy('id')).execute();
  // Or two operators could erase each other, each counting on the other to remain.
  if (user.role === 'operator') await locked(selectOperators(tx.db).orderBy('id')).execute();
  return locked(selectUser).executeTakeFirst();
}

async function erase(tx: Tx, user: UserRow, completerId: string | null): Promise<void> {
  const { erased } = await previewErasure(tx.db, user);
  await endSessions(tx, { userId: user.id });
  await eraseRows(tx.db, user);
  await tx.db.updateTable('users').set({ deleted_at: tx.now }).where('id', '=', user.id).execute();
  await tx.db
    .updateTable('deletions')
    .set({ erased, completer_id: completerId, blocked: false, clean_up_owed: true })
    .where('user_id', '=', user.id)
    .execute();
  tx.signal({ type: 'person_changed', user_id: user.id });
}

function refusalFor({ kind, reference }: Blocker) {
  const cause = {
    active_order: `order ${reference} is still active`,
    open_dispute: `a problem reported on order ${reference} is still open`,
    pending_refund: `a refund on order ${reference} has not gone through yet`,
    last_operator: 'this is the only operator. Add another first',
  }[kind];
  const reason = kind === 'last_operator' ? kind : 'deletion_blocked';
  return conflict({ reason, message: `Nothing was erased: ${cause}.` });
}

/** Safe to repeat. Once the transaction commits the person is gone, and a sweep finishes what is left. */
export async function completeDeletion(
  platform: Platform,
  userId: string,
  operatorId: string,
): Promise<void> {
  await withdrawOpenBids(platform, userId);
  await platform.transact(async (tx) => {
    const user = found(await lockForErasure(tx, userId), 'deletion request');
    if (user.deleted_at) return;
    if (!user.deletion_requested_at) {
      const message = 'Nothing was erased: this person has not asked for it, or has taken the request back.';
      throw conflict({ reason: 'not_requested', message });
    }
    const [blocker] = await blockersOf(tx.db, user);
    if (blocker) throw refusalFor(blocker);
    await erase(tx, user, operatorId);
  });
  await cleanUp(platform).catch((err: unknown) => {
    platform.log.warn({ err }, 'The clean-up after an erasure is not done yet, and will run again');
  });
}

export interface Reerasure {
  /** How many of the listed people the data still held. */
  erased: number;
  /** What would have blocked them. How it really ended isn't known, so it is left for an operator. */
  unsettled: Blocker[];
}

/**
 * For restored data: erases people who were erased after it was saved, with no request and whatever
 * blocks them. It moves no money and no stock.
 */
export async function eraseAgain(platform: Platform, userIds: string[]): Promise<Reerasure> {
  await addToErasedList(platform.settings.dataDir, userIds);
  const outcome: Reerasure = { erased: 0, unsettled: [] };
  for (const userId of userIds) {
    const blockers = await platform.transact(async (tx) => {
      const user = await lockForErasure(tx, userId);
      if (!user || user.deleted_at) return undefined;
      if (!user.deletion_requested_at) await openRequest(tx, userId, false);
      await erase(tx, user, null);
      return blockersOf(tx.db, user);
    });
    await withdrawOpenBids(platform, userId);
    if (!blockers) continue;
    outcome.erased += 1;
    outcome.unsettled.push(...blockers);
  }
  await cleanUp(platform);
  return outcome;
}
