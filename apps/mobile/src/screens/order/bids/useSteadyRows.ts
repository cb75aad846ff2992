import type { ListedBid } from '@brickbid/domain/contract';
import { SECOND } from '@brickbid/domain/time';
import { useEffect, useState } from 'react';
import { rowsHolding } from './held-rows';

/** Long enough to lift a finger from a scroll and bring it down on a button. */
const SETTLE_AFTER = 3 * SECOND;

/** The open bids, lowest fee first, except that no row moves while a finger or pointer is on the list. */
export function useSteadyRows(bids: ListedBid[]) {
  const [held, setHeld] = useState<ListedBid[] | null>(null);
  const [isTouched, setIsTouched] = useState(false);
  const rows = rowsHolding(held ?? [], bids);
  // A newcomer keeps its place too, once it has one.
  if (held && rows.length > held.length) setHeld(rows);

  useEffect(() => {
    if (isTouched) return;
    const timer = setTimeout(() => setHeld(null), SETTLE_AFTER);
    return () => clearTimeout(timer);
  }, [isTouched]);

  function hold() {
    setHeld(rows);
    setIsTouched(true);
  }
  const release = () => setIsTouched(false);
  const sorted = rowsHolding([], bids);

  return {
    rows,
    isSorted: rows.filter((row) => row.available).every((row, index) => row.id === sorted[index]?.id),
    sort: () => setHeld(held && sorted),
    touchHandlers: {
      onPointerEnter: hold,
      onPointerLeave: release,
      onTouchStart: hold,
      onTouchEnd: release,
      onTouchCancel: release,
    },
  };
}
