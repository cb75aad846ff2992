import type { Instant } from './time';

export const BID_STATUSES = ['active', 'withdrawn', 'accepted', 'lost'] as const;
export type BidStatus = (typeof BID_STATUSES)[number];

interface RankedBid {
  id: string;
  fee_minor: number;
  created_at: Instant;
  trucker: { rating_avg: number | null };
}

const inTextOrder = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Lowest fee, then higher rating with the unrated last, then the earlier bid. */
export function compareBids(a: RankedBid, b: RankedBid): number {
  return (
    a.fee_minor - b.fee_minor ||
    (b.trucker.rating_avg ?? 0) - (a.trucker.rating_avg ?? 0) ||
    inTextOrder(a.created_at, b.created_at) ||
    inTextOrder(a.id, b.id)
  );
}

/** The mean to one decimal; null until the first review. */
export function averageRating(starsTotal: number, count: number): number | null {
  return count === 0 ? null : Math.round((starsTotal * 10) / count) / 10;
}
