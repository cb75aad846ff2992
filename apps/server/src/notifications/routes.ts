import { Notification, pageOf, PageQuery, ReadMarks, UnreadCount } from '@brickbid/domain/contract';
import { sql } from 'kysely';
import { mapPage, pageById } from '../platform/database/queries';
import { forSignedIn, type Routes } from '../platform/http/api';
import { worded } from './wording';

const MOST_COUNTED = 100;
// Spelled as in the partial index, or SQLite won't use it.
const isUnread = sql<boolean>`not read`;

export const notificationRoutes: Routes = (api, platform) => {
  const { db } = platform;
  const countUnread = async (userId: string) => {
    const unread = db
      .selectFrom('notifications')
      .select('user_id')
      .where('user_id', '=', userId)
      .where(isUnread);
    return db
      .selectFrom(unread.limit(MOST_COUNTED).as('unread'))
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
  };

  api.get(
    '/notifications',
    {
      config: forSignedIn,
      schema: {
        summary: "The caller's notifications, newest first",
        querystring: PageQuery,
        response: { 200: pageOf(Notification) },
      },
    },
    async ({ caller, query }) => {
      const { market } = await platform.scope();
      const own = db.selectFrom('notifications').selectAll().where('user_id', '=', caller.id);
      return mapPage(await pageById(own, 'id', query), (row) => worded(row, market));
    },
  );

  api.get(
    '/notifications/unread',
    {
      config: forSignedIn,
      schema: { summary: 'How many are unread, up to 100', response: { 200: UnreadCount } },
    },
    ({ caller }) => countUnread(caller.id),
  );

  api.post(
    '/notifications/read',
    {
      config: forSignedIn,
      schema: { summary: 'Mark some, or all, as read', body: ReadMarks, response: { 200: UnreadCount } },
    },
    async ({ caller, body }) => {
      const all = db
        .updateTable('notifications')
        .set({ read: true })
        .where('user_id', '=', caller.id)
        .where(isUnread);
      await (body?.ids ? all.where('id', 'in', body.ids) : all).execute();
      return countUnread(caller.id);
    },
  );
};
