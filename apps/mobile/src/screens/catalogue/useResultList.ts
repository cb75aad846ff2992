import type { Product } from '@brickbid/domain/contract';
import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

const LIGHT_WORK = {
  // After the first few, rows are drawn one at a time, so that a keystroke never waits for many.
  initialNumToRender: 6,
  maxToRenderPerBatch: 1,
  updateCellsBatchingPeriod: 16,
  windowSize: 4,
  // Other results then change the rows' text, which is far cheaper than making new rows.
  keyExtractor: (_product: Product, place: number) => String(place),
};

/** The props of a list that follows typing. It goes back to the top whenever the `question` changes. */
export function useResultList(question: unknown) {
  const ref = useRef<FlatList<Product>>(null);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [question]);
  return { ref, ...LIGHT_WORK };
}
