import type { Message } from '@brickbid/domain/contract';
import { v4 as uuid } from 'uuid';
import { createSharedSessionStore } from './session-store';

export type ThreadKey = Pick<Message, 'order_id' | 'trucker_id'>;

export interface UnsentMessage extends ThreadKey, Pick<Message, 'id' | 'body'> {
  /** Why the server won't take it. It is kept until its writer removes it. */
  refusal?: string;
}

/** Oldest first. A message keeps its id, so sending it again adds nothing. */
export const useOutbox = createSharedSessionStore('chat-outbox', { messages: [] as UnsentMessage[] });

const useDrafts = createSharedSessionStore<Record<string, string>>('chat-drafts', {});

const nameOf = (thread: ThreadKey) => `${thread.order_id}/${thread.trucker_id}`;

export const useDraft = (thread: ThreadKey): string => useDrafts((drafts) => drafts[nameOf(thread)] ?? '');

export const setDraft = (thread: ThreadKey, text: string) =>
  void useDrafts.setState({ [nameOf(thread)]: text });

export const useUnsent = (thread: ThreadKey): UnsentMessage[] =>
  useOutbox((outbox) => outbox.messages).filter((message) => nameOf(message) === nameOf(thread));

function changeOutbox(change: (messages: UnsentMessage[]) => UnsentMessage[]): void {
  void useOutbox.setState(({ messages }) => ({ messages: change(messages) }));
}

export const queueMessage = ({ order_id, trucker_id }: ThreadKey, body: string) =>
  changeOutbox((messages) => [...messages, { id: uuid(), order_id, trucker_id, body }]);

export const removeUnsent = (id: string) =>
  changeOutbox((messages) => messages.filter((message) => message.id !== id));

export const markRefused = (id: string, refusal: string) =>
  changeOutbox((messages) =>
    messages.map((message) => (message.id === id ? { ...message, refusal } : message)),
  );
