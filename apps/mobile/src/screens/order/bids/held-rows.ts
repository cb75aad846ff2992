import type { ListedBid } from '@brickbid/domain/contract';

/**
 * The open bids' rows, with those in `held` kept in their places: each shows its latest terms, a withdrawn
 * one stays as an empty seat, and newcomers join at the end.
 */
export function rowsHolding(held: ListedBid[], bids: ListedBid[]): ListedBid[] {
  const kept = held.map(
    (row): ListedBid =>
      bids.find(({ id }) => id === row.id) ?? {
        ...row,
        status: 'withdrawn',
        available: false,
        obstacle: null,
      },
  );
  const newcomers = bids.filter((bid) => bid.available && !held.some(({ id }) => id === bid.id));
  return [...kept, ...newcomers];
}
