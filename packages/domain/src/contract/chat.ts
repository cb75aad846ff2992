import { z } from 'zod';
import { FIELDS } from '../fields';
import { id, instant, text } from './common';

export const ThreadParams = z.object({ id, trucker_id: id });

/** The sender makes the `id`, so that sending again adds nothing. */
export const NewMessage = z.object({ id, body: text(FIELDS.message) });
export type NewMessage = z.input<typeof NewMessage>;

export const Message = z.object({
  id,
  order_id: id,
  trucker_id: id,
  sender_id: id,
  body: z.string(),
  at: instant,
});
export type Message = z.infer<typeof Message>;

export const Thread = z.object({
  order_id: id,
  order_reference: z.string(),
  trucker_id: id,
  /** The other party. A bidder knows the client only as "Client". */
  name: z.string(),
  unread: z.int(),
  /** Why nothing more can be sent; null while the thread is open. */
  closed: z.string().nullable(),
});
export type Thread = z.infer<typeof Thread>;
