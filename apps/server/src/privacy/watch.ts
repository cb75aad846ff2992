import { daysLeft, DAYS_OF_WARNING, deletionDueAt } from '@brickbid/domain/privacy';
import { SECOND } from '@brickbid/domain/time';
import { notifyOperators } from '../notifications/notify';
import type { Db } from '../platform/database/engine';
import { locked } from '../platform/database/queries';
import type { Scope, Tx } from '../platform/platform';
import { sweepEach, type Sweep } from '../platform/sweeps';
import { blockersOf } from './blockers';
import { selectRequests, type RequestRow } from './queue';
import { withdrawOpenBids } from './requests';

const selectOpen = (db: Db) => selectRequests(db).where('deleted_at', 'is', null);

async function progressOf({ db, now }: Scope, request: RequestRow) {
  const isDueSoon = daysLeft(deletionDueAt(request.deletion_requested_at), now) <= DAYS_OF_WARNING;
  return { blocked: (await blockersOf(db, request)).length > 0, reminded: request.reminded || isDueSoon };
}

async function announceProgress(tx: Tx, userId: string): Promise<void> {
  const request = await locked(selectOpen(tx.db).where('users.id', '=', userId)).executeTakeFirst();
  if (!request) return;
  const progress = await progressOf(tx, request);
  await tx.db.updateTable('deletions').set(progress).where('user_id', '=', userId).execute();
  if (request.blocked && !progress.blocked) await notifyOperators(tx, { kind: 'deletion_unblocked' });
  if (!request.reminded && progress.reminded) await notifyOperators(tx, { kind: 'deletion_due_soon' });
}

/** Blockers end in many places that know nothing of deletion, so open requests are looked at again. */
export const deletionSweep: Sweep = {
  name: 'deletion requests',
  everyMs: 5 * SECOND,
  async run(platform) {
    await sweepEach(await selectOpen(platform.db).execute(), async (request) => {
      // A crash may have come between the request and the withdrawal.
      if (request.role === 'trucker') await withdrawOpenBids(platform, request.id);
      const { blocked, reminded } = await progressOf(await platform.scope(), request);
      if (blocked === request.blocked && reminded === request.reminded) return;
      await platform.transact((tx) => announceProgress(tx, request.id));
    });
  },
};
