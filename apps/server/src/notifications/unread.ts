import type { UnreadCount } from '@brickbid/domain/contract';
import { sql } from 'kysely';
import type { Db } from '../platform/database/engine';

const MOST_COUNTED = 100;
// Spelled as in the partial index, or SQLite won't use it.
const isUnread = sql<boolean>`not read`;

export function countUnread(db: Db, userId: string): Promise<UnreadCount> {
  const unread = db
    .selectFrom('notifications')
    .select('user_id')
    .where('user_id', '=', userId)
    .where(isUnread);
  return db
    .selectFrom(unread.limit(MOST_COUNTED).as('unread'))
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
}

/** Marks all of a user's notifications as read, unless it is narrowed first. */
export const markingRead = (db: Db, userId: string) =>
  db.updateTable('notifications').set({ read: true }).where('user_id', '=', userId).where(isUnread);
