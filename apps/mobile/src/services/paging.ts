import type { Page } from '@brickbid/domain/contract';
import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { api } from './api';
import { useOnline } from './connection';

interface PagingOptions {
  enabled?: boolean;
  /** False keeps it out of the offline cache, as suits a search. */
  persist?: boolean;
  /** Shows the last rows while those for new filters load. */
  keepPrevious?: boolean;
  refetchInterval?: number;
}

/** A list read page by page. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  path: string,
  params?: object,
  { persist, keepPrevious, ...options }: PagingOptions = {},
) {
  // Offline, the last rows would stay for good, and pass for the answer.
  const online = useOnline();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.get<Page<Item>>(path, { ...params, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    ...options,
    meta: { persist },
    placeholderData: keepPrevious && online ? keepPreviousData : undefined,
  });
}
