import type { Product } from '@brickbid/domain/contract';
import { queryOptions, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './api';
import { useHeldCatalogue } from './catalogue';
import { keys } from './keys';

export const readProduct = (id: string) => api.get<Product>(`/products/${encodeURIComponent(id)}`);

const oneProduct = (id: string) =>
  queryOptions({ queryKey: keys.product(id), queryFn: () => readProduct(id) });

/** The catalogue's entry stands in for a product's own reading whenever it is the newer of the two. */
function newest(id: string, query: UseQueryResult<Product>, held: ReturnType<typeof useHeldCatalogue>) {
  const { data, dataUpdatedAt, error, isPaused, refetch } = query;
  const product =
    held && held.readAt > dataUpdatedAt
      ? (held.items.find((each) => each.id === id) ?? (data && { ...data, active: false }))
      : data;
  return { id, data: product, error, isPaused: isPaused && held !== undefined, refetch };
}

/** A product, on sale or not. It shows at once, and offline, if the catalogue lists it. */
export const useProduct = (id: string) => newest(id, useQuery(oneProduct(id)), useHeldCatalogue());

export function useProducts(ids: string[]) {
  const held = useHeldCatalogue();
  return useQueries({ queries: ids.map(oneProduct) }).map((query, at) => newest(ids[at] ?? '', query, held));
}
