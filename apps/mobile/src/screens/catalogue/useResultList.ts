import type { Product } from '@brickbid/domain/contract';
import { useEffect, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

/** After the first few, rows are drawn one at a time, so that a keystroke never waits for many. */
const SMALL_BATCHES = {
  initialNumToRender: 6,
  maxToRenderPerBatch: 1,
  updateCellsBatchingPeriod: 16,
  windowSize: 4,
};

const placesOf = (products: Product[]) => new Map(products.map(({ id }, place) => [id, String(place)]));

/**
 * The props of a list that follows typing. Another `question` starts from the top and reuses the rows,
 * which is far cheaper than making new ones. Until then a row stays its product's, even if a fresh
 * catalogue moves it, so that a press or the focus never passes to another product.
 */
export function useResultList(question: string, results: Product[]) {
  const ref = useRef<FlatList<Product>>(null);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [question]);

  const [first, setFirst] = useState(() => ({ question, places: placesOf(results) }));
  if (first.question !== question || (first.places.size === 0 && results.length > 0)) {
    setFirst({ question, places: placesOf(results) });
  }
  const keyExtractor = ({ id }: Product) => first.places.get(id) ?? id;

  return { ref, data: results, keyExtractor, ...SMALL_BATCHES };
}
