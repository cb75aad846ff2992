import type {
  Deletion,
  DeletionPreview,
  DeletionQuery,
  DeletionStatus,
  ExportFormat,
} from '@brickbid/domain/contract';
import { MINUTE } from '@brickbid/domain/time';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { shareFile } from '@/device/share-file';
import { api } from './api';
import { keys } from './keys';
import { usePagedQuery } from './paging';
import { reread } from './query-client';

export const useOwnDeletion = () =>
  useQuery({
    queryKey: keys.deletion,
    queryFn: () => api.get<DeletionStatus>('/me/deletion'),
    // Nobody is told when the other party's report is closed.
    refetchInterval: ({ state }) => (state.data?.blockers.length ? MINUTE : false),
  });

function useRequestChange<Input = void>(send: (input: Input) => Promise<DeletionStatus>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: send,
    onSuccess: (status) => client.setQueryData(keys.deletion, status),
    // A request also withdraws bids and empties the job board.
    onSettled: () => void reread(client, keys.me, keys.orderLists),
  });
}

export const useRequestDeletion = () =>
  useRequestChange((body: { password: string }) => api.post('/me/deletion', body));

export const useTakeRequestBack = () => useRequestChange(() => api.delete('/me/deletion'));

const MIME_TYPES: Record<ExportFormat, string> = { html: 'text/html', json: 'application/json' };

export const useDownloadData = (format: ExportFormat) =>
  useMutation({
    async mutationFn() {
      const data = await api.get<string | object>('/me/export', { format }, { timeout: 10 * MINUTE });
      const text = typeof data === 'string' ? data : JSON.stringify(data, null, 2);
      const bytes = new TextEncoder().encode(text);
      await shareFile({ name: `brickbid-data.${format}`, mimeType: MIME_TYPES[format], bytes });
    },
  });

export const useDeletions = (state: DeletionQuery['state']) =>
  usePagedQuery<Deletion>([...keys.deletions, state], '/operator/deletions', { state });

/** Never taken from a cache: it is what an operator decides on. */
export const useDeletionPreview = (userId: string) =>
  useQuery({
    queryKey: [...keys.deletions, 'preview', userId],
    queryFn: () => api.get<DeletionPreview>(`/operator/deletions/${userId}`),
    gcTime: 0,
    meta: { persist: false },
  });

export function useCompleteDeletion(userId: string) {
  const client = useQueryClient();
  return useMutation({
    // A large SQLite file takes a while to scrub.
    mutationFn: () =>
      api.post<Deletion>(`/operator/deletions/${userId}/complete`, {}, { timeout: 5 * MINUTE }),
    // The person's words may be in anything that this device has read.
    async onSuccess() {
      client.removeQueries({ type: 'inactive' });
      await reread(client, []);
    },
    onError: () => void reread(client, keys.deletions),
  });
}
