import { expect, test } from 'vitest';
import { addDays, after, DAY, formatDuration, HOUR, MINUTE, msBetween } from '../src/time';
import { anyInstant, fc } from './support';

test('instants sort as text, and a span measures what was added', () => {
  fc.assert(
    fc.property(anyInstant, fc.integer({ min: 1, max: 400 * DAY }), (instant, span) => {
      expect(after(instant, span) > instant).toBe(true);
      expect(msBetween(instant, after(instant, span))).toBe(span);
    }),
  );
});

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-03-27', 2, '2027-03-29'],
])('%s and %d days is %s', (date, days, later) => {
  expect(addDays(date, days)).toBe(later);
});

test.each([
  [-HOUR, 'under a minute'],
  [MINUTE - 1, 'under a minute'],
  [45 * MINUTE, '45 min'],
  [HOUR, '1 h'],
  [HOUR + 5 * MINUTE, '1 h 5 min'],
  [DAY + 59 * MINUTE, '1 d'],
  [2 * DAY + 3 * HOUR, '2 d 3 h'],
])('%d ms is "%s"', (ms, text) => {
  expect(formatDuration(ms)).toBe(text);
});
