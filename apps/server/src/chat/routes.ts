import {
  IdParams,
  Message,
  NewMessage,
  pageOf,
  PageQuery,
  Thread,
  ThreadParams,
} from '@brickbid/domain/contract';
import { changeOrder } from '../orders/lifecycle/change-order';
import { readOrder } from '../orders/parties';
import { wholeList } from '../platform/database/paging';
import { forRoles, type Caller, type Routes } from '../platform/http/api';
import { listMessages, sendMessage } from './messages';
import { listThreads, markThreadRead, openThread } from './threads';

export const chatRoutes: Routes = (api, platform) => {
  const { db } = platform;
  const config = forRoles('client', 'trucker');

  async function threadAt(caller: Caller, params: { id: string; trucker_id: string }) {
    const order = await readOrder(db, params.id);
    return { order, thread: await openThread(await platform.scope(), caller, order, params.trucker_id) };
  }

  api.get(
    '/orders/:id/threads',
    {
      config,
      schema: {
        summary: "The caller's threads on an order",
        params: IdParams,
        response: { 200: pageOf(Thread) },
      },
    },
    async ({ caller, params }) =>
      wholeList(await listThreads(await platform.scope(), caller, await readOrder(db, params.id))),
  );

  api.get(
    '/orders/:id/threads/:trucker_id/messages',
    {
      config,
      schema: {
        summary: 'The latest messages, oldest first; the cursor leads to earlier ones',
        params: ThreadParams,
        querystring: PageQuery,
        response: { 200: pageOf(Message) },
      },
    },
    async ({ caller, params, query }) => listMessages(db, (await threadAt(caller, params)).thread, query),
  );

  api.post(
    '/orders/:id/threads/:trucker_id/messages',
    {
      config,
      schema: {
        summary: 'Send a message',
        params: ThreadParams,
        body: NewMessage,
        response: { 201: Message },
      },
    },
    async ({ caller, params, body }, reply) => {
      const message = await changeOrder(platform, params.id, (change) =>
        sendMessage(change, caller, params.trucker_id, body),
      );
      return reply.code(201).send(message);
    },
  );

  api.post(
    '/orders/:id/threads/:trucker_id/read',
    { config, schema: { summary: 'Mark a thread as read', params: ThreadParams, response: { 200: Thread } } },
    async ({ caller, params }) => {
      const { order, thread } = await threadAt(caller, params);
      await platform.transact((tx) => markThreadRead(tx, order, thread.trucker_id, caller.id));
      return { ...thread, unread: 0 };
    },
  );
};
