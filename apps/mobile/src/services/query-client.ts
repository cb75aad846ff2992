import { SECOND } from '@brickbid/domain/time';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { keys } from './keys';

const RETRIES = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Nothing is collected, since what leaves memory also leaves the offline cache.
      queries: { gcTime: Infinity, retry: (failures, error) => !error.refused && failures < RETRIES },
      // A paused mutation would be replayed later, and that includes paying.
      mutations: { networkMode: 'always', gcTime: SECOND },
    },
  });
}

/** Reads again what has changed on the server. An empty key is everything. */
export async function reread(client: QueryClient, ...changed: QueryKey[]): Promise<void> {
  const shared = { cancelRefetch: false };
  await Promise.all(
    changed.map(async (queryKey) => {
      // A reply already on its way may predate the change, so it doesn't count.
      await client.refetchQueries({ queryKey, fetchStatus: 'fetching' }, shared);
      await client.invalidateQueries({ queryKey }, shared);
    }),
  );
}

export const rereadOrder = (client: QueryClient, orderId: string): Promise<void> =>
  reread(client, keys.order(orderId), keys.orderLists);
