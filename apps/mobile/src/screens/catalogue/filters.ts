import type { Product } from '@brickbid/domain/contract';
import { costPerM2Minor } from '@brickbid/domain/product-facts';
import type { ProductType } from '@brickbid/domain/vocabulary';
import { useEffect, useMemo } from 'react';
import { searchIndex, searchProducts } from './search';

export interface PriceRange {
  min?: number;
  max?: number;
}

export interface Filters {
  search: string;
  type: ProductType | 'all';
  price: PriceRange;
}

export const NO_FILTERS: Filters = { search: '', type: 'all', price: {} };

const INDEX_DELAY_MS = 300;

const SORT_KEYS = {
  price: (product: Product) => product.unit_price_minor,
  cost_per_m2: costPerM2Minor,
  strength: (product: Product) => -product.strength_mpa,
};

export type Sort = keyof typeof SORT_KEYS;

function sorted(products: Product[], sort: Sort): Product[] {
  return products
    .map((product) => ({ product, key: SORT_KEYS[sort](product) }))
    .sort((a, b) => a.key - b.key)
    .map(({ product }) => product);
}

export function useMatches(products: Product[] | undefined, filters: Filters, sort: Sort) {
  useEffect(() => {
    // After the first rows have been drawn.
    const timer = setTimeout(() => products && searchIndex(products), INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [products]);

  return useMemo(() => {
    if (!products) return undefined;
    const {
      search,
      type,
      price: { min = 0, max = Infinity },
    } = filters;
    const passes = (product: Product) =>
      (type === 'all' || product.type === type) &&
      product.unit_price_minor >= min &&
      product.unit_price_minor <= max;
    return sorted(searchProducts(products, search).filter(passes), sort);
  }, [products, filters, sort]);
}
