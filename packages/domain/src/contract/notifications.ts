import { z } from 'zod';
import type { OrderStatus } from '../lifecycle';
import { TOPIC_OF_KIND, type NotificationKind } from '../notifications';
import type { Message } from './chat';
import { id, instant } from './common';
import type { Ping } from './delivery';

export const Notification = z.object({
  id,
  user_id: id,
  kind: z.enum(Object.keys(TOPIC_OF_KIND) as NotificationKind[]),
  order_id: id.nullable(),
  /** On `message_new`, the thread's trucker. */
  trucker_id: id.nullable(),
  body: z.string(),
  read: z.boolean(),
  at: instant,
});
export type Notification = z.infer<typeof Notification>;

/** Marks these as read; all of them without `ids`. */
export const ReadMarks = z.object({ ids: z.array(id).min(1).max(100).optional() }).nullish();

/** Counts up to 100. */
export const UnreadCount = z.object({ count: z.int() });
export type UnreadCount = z.infer<typeof UnreadCount>;

export const SocketAuth = z.object({ type: z.literal('auth'), access_token: z.string() });

export type SocketEvent =
  | { type: 'message'; data: Message }
  /** A bid was made, changed or withdrawn, or can be taken again or no longer. */
  | { type: 'bid_new'; data: { order_id: string; bid_id: string } }
  /** Also sent, with the same status, when anything else shown on the order changes. */
  | { type: 'status_changed'; data: { order_id: string; status: OrderStatus } }
  | { type: 'location'; data: Ping & { order_id: string; eta: string } }
  | { type: 'notification'; data: Notification };
