import { expect, test } from 'vitest';
import { averageRating, compareBids } from '../src/bids';
import { fc } from './support';

const bid = (id: string, fee_minor: number, rating_avg: number | null, minute: number) => ({
  id,
  fee_minor,
  created_at: `2027-01-11T10:0${minute}:00.000Z`,
  trucker: { rating_avg },
});

test('bids rank by fee, then rating with the unrated last, then age, however they arrive', () => {
  const ranked = [
    bid('g', 35_000, null, 9),
    bid('f', 40_000, 4.9, 8),
    bid('e', 40_000, 1, 1),
    bid('c', 40_000, 1, 2),
    bid('d', 40_000, 1, 2),
    bid('b', 40_000, null, 0),
    bid('a', 40_001, 5, 0),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(ranked, { minLength: ranked.length }), (arrived) => {
      expect(arrived.toSorted(compareBids)).toEqual(ranked);
    }),
  );
});

test.each([
  [0, 0, null],
  [4, 1, 4],
  [13, 3, 4.3],
  [17, 4, 4.3],
  [87, 20, 4.4],
])('%d stars over %d reviews average %s', (stars, count, average) => {
  expect(averageRating(stars, count)).toBe(average);
});
