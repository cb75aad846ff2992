import type { Product } from '@brickbid/domain/contract';
import { formatNumber } from '@brickbid/domain/numbers';
import { estimateWall } from '@brickbid/domain/wall';
import { createContext, use, useCallback, useMemo, useState, type PropsWithChildren } from 'react';
import { useMarket } from '@/services/market';
import { useWallDraft, type WallDraft } from '@/stores/wall';
import { readQuantity } from '@/validators/quantity';
import { useWall } from './wall/useWall';

/** The quantity follows the wall. One typed by hand stands until the wall next gives a count. */
function useQuantityState(product: Product) {
  const market = useMarket();
  const { draft, plan, faulty } = useWall();
  const [byHand, setByHand] = useState<{ typed: string; wall: WallDraft }>();

  const working = useMemo(() => plan && { plan, estimate: estimateWall(product, plan) }, [product, plan]);
  const estimate = working?.estimate;
  // A mistake in the wall must not quietly turn the order into the minimum.
  const suggested = faulty ? '' : formatNumber(estimate?.quantity ?? product.min_order, market);
  const isByHand = byHand !== undefined && (byHand.wall === draft || !estimate);
  const typed = isByHand ? byHand.typed : suggested;
  const setTyped = useCallback(
    (text: string) => setByHand({ typed: text, wall: useWallDraft.getState() }),
    [],
  );

  return {
    ...readQuantity(typed, product, market),
    typed,
    isByHand,
    setTyped,
    followWall: () => setByHand(undefined),
    working,
  };
}

const QuantityContext = createContext<ReturnType<typeof useQuantityState> | null>(null);

/** Holds the quantity apart from the screen, so that a keystroke redraws only the parts that show it. */
export function QuantityProvider({ product, children }: PropsWithChildren<{ product: Product }>) {
  return <QuantityContext value={useQuantityState(product)}>{children}</QuantityContext>;
}

export function useQuantity() {
  const quantity = use(QuantityContext);
  if (!quantity) throw new Error('This belongs under a QuantityProvider');
  return quantity;
}
