import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import type { SessionStorage } from '@/stores/session-storage';
import { keys } from './keys';

/** Android can't read back a stored value of over 2 MB. */
const MAX_CHARACTERS = 1_000_000;

type SavedQuery = PersistedClient['clientState']['queries'][number];

// A failed refetch keeps its data, unless the server now refuses it.
const worthKeeping = (query: Query) =>
  query.state.data !== undefined && query.meta?.persist !== false && !query.state.error?.refused;

/** The app can't open without the market and the user; after them, the newest first. */
const priority = ({ queryKey: [subject], state }: SavedQuery) =>
  subject === keys.market[0] || subject === keys.me[0] ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;

function serialize(client: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => priority(b) - priority(a))
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => (room -= JSON.stringify(query).length) >= 0);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Keeps an account's reads, and never its writes, on the device. */
export function offlineCache(storage: SessionStorage): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queries', throttleTime: 250, serialize }),
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: worthKeeping },
  };
}
