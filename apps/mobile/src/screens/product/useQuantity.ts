import type { Product } from '@brickbid/domain/contract';
import { formatNumber } from '@brickbid/domain/numbers';
import { estimateWall } from '@brickbid/domain/wall';
import { useMemo, useState } from 'react';
import { useMarket } from '@/services/market';
import type { WallDraft } from '@/stores/wall';
import { readQuantity } from '@/validators/quantity';
import { useWall } from './wall/useWall';

/** The quantity follows the wall. One typed by hand stands until the wall next gives a count. */
export function useQuantity(product: Product) {
  const market = useMarket();
  const { draft, plan, faulty } = useWall();
  const [byHand, setByHand] = useState<{ typed: string; wall: WallDraft }>();

  const working = useMemo(() => plan && { plan, estimate: estimateWall(product, plan) }, [product, plan]);
  const estimate = working?.estimate;
  // A mistake in the wall must not quietly turn the order into the minimum.
  const suggested = faulty ? '' : formatNumber(estimate?.quantity ?? product.min_order, market);
  const typed = byHand && (byHand.wall === draft || !estimate) ? byHand.typed : suggested;

  return {
    ...readQuantity(typed, product, market),
    typed,
    setTyped: (text: string) => setByHand({ typed: text, wall: draft }),
    followWall: () => setByHand(undefined),
    working,
  };
}
