import { expect, test } from 'vitest';
import { formatSlot, hasFreeSlot, overlaps, slotProblem } from '../src/slots';
import { after, HOUR } from '../src/time';
import { fc, LONDON } from './support';

/** A summer date, which London begins at 23:00 UTC. */
const DATE = '2027-07-01';
const MIDNIGHT = '2027-06-30T23:00:00.000Z';

const hours = (from: number, to: number) => ({
  slot_start: after(MIDNIGHT, from * HOUR),
  slot_end: after(MIDNIGHT, to * HOUR),
});

test("slots that only touch don't overlap", () => {
  expect(
    [hours(12, 14), hours(6, 8), hours(11.5, 14), hours(9, 10)].map((slot) => overlaps(hours(8, 12), slot)),
  ).toEqual([false, false, true, true]);
});

test.each([
  [0, 0.5, undefined],
  [6, 22, undefined],
  [23.5, 26, undefined],
  [-0.5, 2, 'slot_wrong_date'],
  [24, 26, 'slot_wrong_date'],
  [8, 8.25, 'slot_wrong_length'],
  [6, 22.25, 'slot_wrong_length'],
  [12, 8, 'slot_wrong_length'],
])('from hour %d to %d: %s', (from, to, reason) => {
  expect(slotProblem(hours(from, to), DATE, LONDON)?.reason).toBe(reason);
});

test('a day is full only when no half hour can start in it', () => {
  expect(hasFreeSlot(DATE, LONDON.time_zone, [hours(-2, 12), hours(12.25, 24)])).toBe(false);
  expect(hasFreeSlot(DATE, LONDON.time_zone, [hours(-2, 12), hours(12.5, 24)])).toBe(true);
});

test('a free slot is found exactly when trying every quarter hour finds one', () => {
  const anyBooking = fc
    .tuple(fc.integer({ min: -40, max: 100 }), fc.integer({ min: 2, max: 64 }))
    .map(([start, length]) => hours(start / 4, (start + length) / 4));
  const shortest = Array.from({ length: 96 }, (_, quarter) => hours(quarter / 4, quarter / 4 + 0.5));

  fc.assert(
    fc.property(fc.array(anyBooking, { maxLength: 12 }), (booked) => {
      const free = shortest.some((slot) => booked.every((other) => !overlaps(slot, other)));
      expect(hasFreeSlot(DATE, LONDON.time_zone, booked)).toBe(free);
    }),
  );
});

test('a slot names its second day only if it has one', () => {
  expect(formatSlot(hours(8, 12), LONDON)).toMatch(/^Thu,? 1 Jul, 08:00–12:00$/);
  expect(formatSlot(hours(22, 26), LONDON)).toMatch(/^Thu,? 1 Jul, 22:00–Fri,? 2 Jul, 02:00$/);
});
