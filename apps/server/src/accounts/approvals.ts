import type { ApprovalDecision, Page, PageQuery, User } from '@brickbid/domain/contract';
import type { Approval } from '@brickbid/domain/vocabulary';
import { notify } from '../notifications/notify';
import type { Db } from '../platform/database/engine';
import { mapPage, pageById } from '../platform/database/paging';
import type { Tx } from '../platform/platform';
import { notFound } from '../platform/refusal';
import { lockTrucker, toTruckerProfile } from './truckers';
import { lockUser, toUser } from './users';
import { isHidden } from './visibility';

/** Those who have waited longest come first; the other lists start with the newest. */
export async function listTruckers(db: Db, query: PageQuery & { approval?: Approval }): Promise<Page<User>> {
  const visible = db
    .selectFrom('truckers')
    .innerJoin('users', 'users.id', 'truckers.user_id')
    .selectAll()
    .where('deletion_requested_at', 'is', null);
  const matching = query.approval ? visible.where('approval', '=', query.approval) : visible;
  const page = await pageById(matching, 'user_id', query, query.approval === 'pending' ? 'asc' : 'desc');
  return mapPage(page, (row) => toUser(row, toTruckerProfile(row)));
}

export async function decideApproval(
  tx: Tx,
  truckerId: string,
  { approval, reason }: ApprovalDecision,
  operatorId?: string,
): Promise<void> {
  if (operatorId) await lockUser(tx, operatorId);
  const trucker = await lockTrucker(tx, truckerId);
  if (isHidden(trucker)) throw notFound('trucker');
  await tx.db
    .updateTable('truckers')
    .set({
      approval,
      rejection_reason: approval === 'rejected' ? (reason ?? null) : null,
      decider_id: operatorId,
    })
    .where('user_id', '=', truckerId)
    .execute();
  if (approval === trucker.approval) return;

  tx.signal({ type: 'offers_changed', trucker_id: truckerId });
  if (approval !== 'pending') notify(tx, [{ to: truckerId, kind: `trucker_${approval}` }]);
}
