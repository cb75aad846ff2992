import type { ListedBid } from '@brickbid/domain/contract';

export type Mark = 'Cheapest' | 'Best rated' | 'Earliest';

/** How a bid compares with the others that can be taken. */
export interface Standing {
  marks: Mark[];
  overCheapest: number;
  isAlone: boolean;
}

export function standingOf(bid: ListedBid, bids: ListedBid[]): Standing {
  const open = bids.filter((each) => each.available);
  // Ties share a mark, but a mark that every bid would have tells nothing.
  const leads = (score: (each: ListedBid) => number) =>
    open.every((each) => score(each) <= score(bid)) && open.some((each) => score(each) < score(bid));
  const overCheapest = bid.fee_minor - Math.min(bid.fee_minor, ...open.map((each) => each.fee_minor));
  const isAlone = open.length === 1;

  const marks: Mark[] = [];
  if (overCheapest === 0 && !isAlone) marks.push('Cheapest');
  if (leads((each) => each.trucker.rating_avg ?? 0)) marks.push('Best rated');
  if (leads((each) => -Date.parse(each.slot_start))) marks.push('Earliest');
  return { marks: bid.available ? marks : [], overCheapest, isAlone };
}
