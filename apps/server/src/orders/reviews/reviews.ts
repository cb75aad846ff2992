import type { NewReview, Page, PageQuery, PublicReview } from '@brickbid/domain/contract';
import { mayDo } from '@brickbid/domain/order-rules';
import { lockTrucker } from '../../accounts/truckers';
import { lockUser } from '../../accounts/users';
import { NAME_COLUMNS, shownName } from '../../accounts/visibility';
import type { Db } from '../../platform/database/engine';
import { mapPage, pageById } from '../../platform/database/paging';
import type { ReviewRow } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { badField, conflict } from '../../platform/refusal';
import { tell, type OrderChange } from '../lifecycle/change';
import { applyMove, wrongStatus } from '../lifecycle/moves';

/** Reviewing a delivered order also completes it. */
export async function reviewOrder(
  change: OrderChange,
  { stars, text = null }: NewReview,
): Promise<ReviewRow> {
  const { tx, order } = change;
  const { client_id, trucker_id } = order;
  if (order.reviewed)
    throw conflict({ reason: 'already_reviewed', message: 'You have already reviewed this order.' });
  if (!trucker_id || !mayDo('review', 'client', order, tx.now)) throw wrongStatus(order);
  await lockUser(tx, client_id);
  const trucker = await lockTrucker(tx, trucker_id);
  if (trucker.deleted_at && text) {
    const message = "This trucker's account has been deleted, so only stars can be left.";
    throw badField('text', { reason: 'trucker_deleted', message });
  }
  if (order.status === 'delivered') await applyMove(change, 'received', client_id);

  const review = { id: newId(), order_id: order.id, client_id, trucker_id, stars, text, at: tx.now };
  await tx.db.insertInto('reviews').values(review).execute();
  await tx.db
    .updateTable('truckers')
    .set({ stars_total: trucker.stars_total + stars, rating_count: trucker.rating_count + 1 })
    .where('user_id', '=', trucker_id)
    .execute();
  order.reviewed = true;
  if (!trucker.deleted_at) tell(change, trucker_id, 'review_received', { stars });
  return review;
}

export async function listReviews(db: Db, truckerId: string, query: PageQuery): Promise<Page<PublicReview>> {
  const received = db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.client_id')
    .select(['reviews.id', 'stars', 'text', 'at', ...NAME_COLUMNS])
    .where('trucker_id', '=', truckerId);
  return mapPage(await pageById(received, 'reviews.id', query), (row) => ({
    ...row,
    client_name: shownName(row),
  }));
}
