import type { Message, Page, Thread } from '@brickbid/domain/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ThreadKey } from '@/stores/chat';
import { api } from './api';
import { keys } from './keys';
import { usePagedQuery } from './paging';
import { reread } from './query-client';

const threadsPath = (orderId: string) => `/orders/${encodeURIComponent(orderId)}/threads`;

export const threadPath = (thread: ThreadKey) =>
  `${threadsPath(thread.order_id)}/${encodeURIComponent(thread.trucker_id)}`;

export const useThreads = (orderId: string) =>
  useQuery({
    queryKey: keys.threads(orderId),
    queryFn: () => api.get<Page<Thread>>(threadsPath(orderId)),
    select: (page) => page.items,
  });

/** The first page holds the latest messages; within a page the oldest comes first. */
export const useMessages = (thread: ThreadKey) =>
  usePagedQuery<Message>(
    keys.messages(thread.order_id, thread.trucker_id),
    `${threadPath(thread)}/messages`,
    {
      limit: 50,
    },
  );

export function useMarkThreadRead(thread: ThreadKey) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.post<Thread>(`${threadPath(thread)}/read`, {}),
    onSuccess: () => reread(client, keys.threads(thread.order_id), keys.notifications),
  });
}
