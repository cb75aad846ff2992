import type { Product } from '@brickbid/domain/contract';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useProducts } from '@/services/products';
import { setTicks } from '@/stores/ticks';
import { compareParams, readChosen, type Chosen } from './compare-link';

/** The comparison that the address names. Changing it changes the address, and the catalogue's ticks too. */
export function useComparison() {
  const params = useLocalSearchParams<{ ids?: string; prices?: string; only?: string }>();
  const chosen = readChosen(params);
  const queries = useProducts(chosen.map(({ id }) => id));
  const products = queries.flatMap(({ data }) => data ?? []);

  // An address without prices takes today's, so that a later change can be told.
  const { prices } = compareParams(
    chosen.map((each, at) => ({
      ...each,
      unit_price_minor: each.unit_price_minor ?? queries[at]?.data?.unit_price_minor,
    })),
  );
  const lacksPrices = prices !== compareParams(chosen).prices;
  useFocusEffect(
    useCallback(() => {
      if (lacksPrices) router.setParams({ prices });
    }, [lacksPrices, prices]),
  );

  function choose(next: Chosen[], added?: Product) {
    const known = added ? [added, ...products] : products;
    router.setParams(compareParams(next));
    setTicks(
      next.flatMap(({ id, unit_price_minor }) => {
        const product = known.find((each) => each.id === id);
        return product ? { ...product, unit_price_minor: unit_price_minor ?? product.unit_price_minor } : [];
      }),
    );
  }

  return {
    chosen,
    queries,
    products,
    onlyDifferences: params.only === 'differences',
    showOnlyDifferences: (only: boolean) => router.setParams({ only: only ? 'differences' : undefined }),
    add: (product: Product) => choose([...chosen, product], product),
    remove: (id: string) => choose(chosen.filter((each) => each.id !== id)),
    replace: (id: string, product: Product) =>
      choose(
        chosen.map((each) => (each.id === id ? product : each)),
        product,
      ),
  };
}

export type Comparison = ReturnType<typeof useComparison>;
