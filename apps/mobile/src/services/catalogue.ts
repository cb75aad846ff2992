import type { Page, Product } from '@brickbid/domain/contract';
import { MINUTE } from '@brickbid/domain/time';
import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';
import { readCatalogueCopy, writeCatalogueCopy } from '@/device/catalogue-copy';
import { api } from './api';
import { keys } from './keys';

type Catalogue = Page<Product> & { version: string };

/** Every product on sale. It says nothing about anyone, so it is the device's rather than an account's. */
interface HeldCatalogue extends Catalogue {
  /** The device's clock when it was asked for. */
  readAt: number;
}

const NOT_MODIFIED = 304;
const DOWNLOAD_TIMEOUT = 2 * MINUTE;
/** Kept out of the offline cache, which is written whole whenever any query changes. */
const meta = { persist: false };

const heldCatalogue = queryOptions({
  queryKey: keys.heldCatalogue,
  queryFn: () =>
    readCatalogueCopy()
      .then((json) => (json ? (JSON.parse(json) as HeldCatalogue) : null))
      .catch(() => null),
  networkMode: 'always',
  staleTime: 'static',
  meta,
});

/** Downloads the catalogue only if it differs from the one held. Gives the version now held. */
async function revalidate(client: QueryClient): Promise<string | undefined> {
  const held = await client.query(heldCatalogue);
  const readAt = Date.now();
  const changed = await api.get<Catalogue | ''>('/catalogue', undefined, {
    headers: held ? { 'If-None-Match': `W/"${held.version}"` } : {},
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
    timeout: DOWNLOAD_TIMEOUT,
  });
  if (!changed) return held?.version;

  const fresh = { ...changed, readAt };
  client.setQueryData(heldCatalogue.queryKey, fresh);
  // A full disk costs only the offline copy.
  writeCatalogueCopy(JSON.stringify(fresh)).catch(() => {});
  return fresh.version;
}

/** The catalogue as last downloaded, without asking the server: null if none, undefined while it is read. */
export const useHeldCatalogue = () => useQuery(heldCatalogue).data;

/** The products on sale, cheapest first. A first visit shows one page, not yet `complete`, while the rest loads. */
export function useCatalogue() {
  const held = useHeldCatalogue();
  const firstPage = useQuery({
    queryKey: keys.firstProducts,
    queryFn: () => api.get<Page<Product>>('/products'),
    enabled: held === null,
    meta,
  });
  const { error, isPaused, refetch } = useQuery({
    queryKey: keys.catalogueCheck,
    queryFn: ({ client }) => revalidate(client),
    meta,
  });
  const page = held ?? firstPage.data;

  return {
    data: page?.items,
    complete: page?.next_cursor === null,
    error,
    isPaused: isPaused && held !== undefined,
    refetch,
  };
}
