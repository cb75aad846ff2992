import type { Notification, UnreadCount } from '@brickbid/domain/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from './api';
import { keys } from './keys';
import { usePagedQuery } from './paging';
import { reread } from './query-client';

export const useNotifications = () => usePagedQuery<Notification>(keys.notificationList, '/notifications');

export function useUnreadCount(): number {
  const unread = useQuery({
    queryKey: keys.unreadCount,
    queryFn: () => api.get<UnreadCount>('/notifications/unread'),
  });
  return unread.data?.count ?? 0;
}

/** Marks these notifications as read, or all of them. */
export function useMarkRead() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (marks: { ids?: string[] }) => api.post('/notifications/read', marks),
    onSuccess: () => reread(client, keys.notifications),
  });
}
