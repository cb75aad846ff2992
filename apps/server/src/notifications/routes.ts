import { Notification, pageOf, PageQuery, ReadMarks, UnreadCount } from '@brickbid/domain/contract';
import { mapPage, pageById } from '../platform/database/paging';
import { forSignedIn, type Routes } from '../platform/http/api';
import { countUnread, markingRead } from './unread';
import { worded } from './wording';

export const notificationRoutes: Routes = (api, platform) => {
  const { db } = platform;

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
    ({ caller }) => countUnread(db, caller.id),
  );

  api.post(
    '/notifications/read',
    {
      config: forSignedIn,
      schema: { summary: 'Mark some, or all, as read', body: ReadMarks, response: { 200: UnreadCount } },
    },
    async ({ caller, body }) => {
      const all = markingRead(db, caller.id);
      await (body?.ids ? all.where('id', 'in', body.ids) : all).execute();
      return countUnread(db, caller.id);
    },
  );
};
