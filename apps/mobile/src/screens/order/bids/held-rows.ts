import type { ListedBid } from '@brickbid/domain/contract';

/**
 * The open bids' rows, with those in `held` kept in their places: each shows its latest terms, a withdrawn
 * one stays as an empty seat, and newcomers join at the end. A changed note waits, as it may take more lines.
 */
export function rowsHolding(held: ListedBid[], bids: ListedBid[]): ListedBid[] {
  const kept = held.map((row): ListedBid => {
    const latest = bids.find(({ id }) => id === row.id);
    return latest
      ? { ...latest, note: row.note }
      : { ...row, status: 'withdrawn', available: false, obstacle: null };
  });
  const newcomers = bids.filter((bid) => bid.available && !held.some(({ id }) => id === bid.id));
  return [...kept, ...newcomers];
}
