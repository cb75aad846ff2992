import fc from 'fast-check';
import { addDays } from '@brickbid/domain/time';
import { stagesOf } from '@/components/order/timeline/stages';
import { monthsBetween, weekdayNames } from '@/screens/checkout/months';
import { rowsHolding } from '@/screens/order/bids/held-rows';
import { standingOf } from '@/screens/order/bids/marks';

const SEEDED = { seed: 4 };

const bid = (id, fee_minor, rating_avg = null, hour = 8, available = true) => ({
  id,
  fee_minor,
  available,
  status: 'active',
  slot_start: new Date(Date.UTC(2031, 2, 6, hour)).toISOString(),
  trucker: { rating_avg },
});
const marksOf = (...bids) => bids.map((each) => standingOf(each, bids).marks);

describe('marks', () => {
  test('go to the cheapest, the best rated and the earliest', () => {
    expect(marksOf(bid('a', 300, 4.1, 9), bid('b', 350, 4.9, 10), bid('c', 400, null, 7))).toEqual([
      ['Cheapest'],
      ['Best rated'],
      ['Earliest'],
    ]);
  });

  test('are shared by a tie, and withheld where nothing sets a bid apart', () => {
    expect(marksOf(bid('a', 300), bid('b', 300), bid('c', 400))).toEqual([['Cheapest'], ['Cheapest'], []]);
    expect(marksOf(bid('a', 300, 5))).toEqual([[]]);
  });

  test("ignore a bid that can't be taken", () => {
    const bids = [bid('gone', 100, 5, 6, false), bid('a', 300, 4), bid('b', 350, 3)];
    expect(marksOf(...bids)).toEqual([[], ['Cheapest', 'Best rated'], []]);
    expect(standingOf(bids[2], bids).overCheapest).toBe(50);
  });
});

test('held rows keep their places and show the latest terms, and no open bid is missing', () => {
  const anyBid = fc
    .tuple(fc.nat(9), fc.nat(), fc.boolean())
    .map(([id, fee, open]) => bid(id, fee, null, 8, open));
  const anyList = fc.uniqueArray(anyBid, { selector: ({ id }) => id });
  fc.assert(
    fc.property(anyList, anyList, (held, latest) => {
      const rows = rowsHolding(held, latest);
      const open = (bids) => new Set(bids.filter((each) => each.available));
      expect(rows.slice(0, held.length).map(({ id }) => id)).toEqual(held.map(({ id }) => id));
      expect(open(rows)).toEqual(open(latest));
    }),
    SEEDED,
  );
});

test('a held row shows its new fee at once, and its new note only when it may move', () => {
  const seen = { ...bid('a', 300), note: 'Kerbside' };
  const edited = { ...bid('a', 350), note: 'Kerbside, or by crane if there is room to stand it' };
  expect(rowsHolding([seen], [edited])).toEqual([{ ...edited, note: 'Kerbside' }]);
  expect(rowsHolding([], [edited])).toEqual([edited]);
});

test('the calendar holds each date of its range once, under its own weekday', () => {
  fc.assert(
    fc.property(
      fc.nat(1500),
      fc.nat(89),
      fc.constantFrom('en-GB', 'en-US', 'ar-EG'),
      (start, length, locale) => {
        const earliest = addDays('2027-01-01', start);
        const weeks = monthsBetween(earliest, addDays(earliest, length), locale).flatMap(
          (month) => month.weeks,
        );
        const names = weekdayNames(locale);
        const weekday = new Intl.DateTimeFormat(locale, { weekday: 'short', timeZone: 'UTC' });
        const dates = Array.from({ length: length + 1 }, (_, days) => addDays(earliest, days));
        expect(
          weeks.flatMap((week) => week.flatMap((date, place) => (date ? [[date, names[place]]] : []))),
        ).toEqual(dates.map((date) => [date, weekday.format(new Date(date))]));
      },
    ),
    { ...SEEDED, numRuns: 25 },
  );
});

test('the timeline of an order that ended early stops where it ended', () => {
  const events = [{ from_status: 'confirmed', to_status: 'cancelled' }];
  expect(stagesOf({ status: 'cancelled', events })).toEqual([
    'awaiting_bids',
    'bid_accepted',
    'confirmed',
    'cancelled',
  ]);
});
