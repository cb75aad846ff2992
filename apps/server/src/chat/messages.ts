import type { NewMessage, Page, PageQuery, Thread } from '@brickbid/domain/contract';
import { lockUser } from '../accounts/users';
import { tell, type OrderChange } from '../orders/lifecycle/change';
import type { Db } from '../platform/database/engine';
import { pageById } from '../platform/database/paging';
import type { MessageRow } from '../platform/database/tables';
import type { Caller } from '../platform/http/api';
import { newId } from '../platform/ids';
import { conflict } from '../platform/refusal';
import { openThread, unreadColumn } from './threads';

export function readMessage(db: Db, id: string): Promise<MessageRow | undefined> {
  return db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
}

/** The latest messages, in the order in which they were sent. The cursor leads to earlier ones. */
export async function listMessages(
  db: Db,
  { order_id, trucker_id }: Thread,
  query: PageQuery,
): Promise<Page<MessageRow>> {
  const inThread = db
    .selectFrom('messages')
    .selectAll()
    .where((eb) => eb.and({ order_id, trucker_id }));
  const page = await pageById(inThread, 'position', query);
  return { ...page, items: page.items.toReversed() };
}

export async function sendMessage(
  change: OrderChange,
  caller: Caller,
  truckerId: string,
  draft: NewMessage,
): Promise<MessageRow> {
  const { tx, order } = change;
  await lockUser(tx, caller.id);
  const { closed } = await openThread(tx, caller, order, truckerId);
  const key = { order_id: order.id, trucker_id: truckerId };

  const earlier = await readMessage(tx.db, draft.id);
  if (earlier?.sender_id === caller.id && earlier.order_id === order.id && earlier.trucker_id === truckerId)
    return earlier;
  if (closed) throw conflict({ reason: 'thread_closed', message: closed });

  const message = { ...draft, ...key, position: newId(), sender_id: caller.id, at: tx.now };
  const stored = await tx.db
    .insertInto('messages')
    .values(message)
    .onConflict((clash) => clash.doNothing())
    .executeTakeFirst();
  if (!stored.numInsertedOrUpdatedRows)
    throw conflict({ reason: 'id_taken', message: 'Another message has this id.' });

  const reader = caller.id === truckerId ? order.client_id : truckerId;
  const unread = unreadColumn(order, reader);
  await tx.db
    .insertInto('threads')
    .values({ ...key, client_unread: 0, trucker_unread: 0, [unread]: 1 })
    .onConflict((clash) =>
      clash
        .columns(['order_id', 'trucker_id'])
        .doUpdateSet((eb) => ({ [unread]: eb(`threads.${unread}`, '+', 1) })),
    )
    .execute();

  for (const to of [reader, caller.id]) tx.signal({ type: 'message', to, message_id: message.id });
  tell(change, reader, 'message_new', { trucker_id: truckerId });
  return message;
}
