import type { Message, Page } from '@brickbid/domain/contract';
import { SECOND } from '@brickbid/domain/time';
import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { markRefused, removeUnsent, useOutbox, type UnsentMessage } from '@/stores/chat';
import type { Session } from '@/stores/session';
import { api } from './api';
import { ApiError } from './api-error';
import { threadPath } from './chat';
import { isOnline, onConnectionChange } from './connection';
import { keys } from './keys';
import { reread } from './query-client';
import { onSocketEvent } from './socket';

const RETRY_AFTER = 3 * SECOND;

/** Shows a sent message at once, so that it doesn't blink out between the outbox and the next read. */
function addToThread(client: QueryClient, message: Message): void {
  const key = keys.messages(message.order_id, message.trucker_id);
  client.setQueryData<InfiniteData<Page<Message>>>(key, (known) => {
    if (!known || known.pages.some(({ items }) => items.some(({ id }) => id === message.id))) return known;
    const pages = known.pages.map((page, at) =>
      at === 0 ? { ...page, items: [...page.items, message] } : page,
    );
    return { ...known, pages };
  });
}

/** False when it is worth trying again later. */
async function settle(client: QueryClient, { id, body, ...thread }: UnsentMessage): Promise<boolean> {
  try {
    addToThread(client, await api.post<Message>(`${threadPath(thread)}/messages`, { id, body }));
    removeUnsent(id);
  } catch (error) {
    if (!(error instanceof ApiError && error.refused)) return false;
    markRefused(id, error.message);
  }
  void reread(client, keys.threads(thread.order_id));
  return true;
}

/** Sends one message at a time, so that they arrive in the order in which they were written. */
function keepSending(client: QueryClient, session: Session): () => void {
  let sending = false;
  let stopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function sendNext() {
    const next = useOutbox.getState().messages.find((message) => !message.refusal);
    if (!next || sending || stopped || session.ended.aborted || !isOnline()) return;
    clearTimeout(retry);
    sending = true;
    void settle(client, next).then((settled) => {
      sending = false;
      if (settled) sendNext();
      else if (!stopped) retry = setTimeout(sendNext, RETRY_AFTER);
    });
  }

  const subscriptions = [
    useOutbox.subscribe(sendNext),
    onConnectionChange(sendNext),
    onSocketEvent('ready', sendNext),
  ];
  sendNext();
  return () => {
    stopped = true;
    clearTimeout(retry);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Empties the chat outbox whenever there is a connection, whichever screen is open. */
export function useOutboxDelivery(session: Session): void {
  const client = useQueryClient();
  useEffect(() => keepSending(client, session), [client, session]);
}
