import { Settings } from 'luxon';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  bidDeadline,
  dateAt,
  formatDate,
  formatDateTime,
  formatFullDate,
  instantOn,
  orderableDates,
  startOfDate,
  wantedDateProblem,
} from '../src/calendar';
import { addDays, after, DAY, HOUR, msBetween } from '../src/time';
import { anyInstant, anyZone, fc, LONDON } from './support';

/** Straight from Intl, as a second opinion. Swedish dates are written YYYY-MM-DD. */
const calendarOf = (timeZone: string) => {
  const format = new Intl.DateTimeFormat('sv', { timeZone });
  return (instant: string) => format.format(new Date(instant));
};

afterEach(() => {
  Settings.defaultZone = 'system';
  Settings.defaultLocale = '';
  vi.useRealTimers();
});

describe("a date's first instant", () => {
  test('is 01:00 where midnight is skipped, and the first midnight where there are two', () => {
    expect(startOfDate('2024-09-08', 'America/Santiago')).toBe('2024-09-08T04:00:00.000Z');
    expect(startOfDate('2024-11-03', 'America/Havana')).toBe('2024-11-03T04:00:00.000Z');
  });

  test.each([
    'America/Santiago',
    'America/Havana',
    'America/Asuncion',
    'America/Nuuk',
    'Atlantic/Azores',
    'Africa/Cairo',
    'Asia/Beirut',
    'Australia/Lord_Howe',
    'Pacific/Chatham',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  ])('is right on every day of two years in %s', (zone) => {
    const dateOf = calendarOf(zone);
    const dates = Array.from({ length: 731 }, (_, day) => addDays('2024-01-01', day));
    const wrong = dates.filter((date) => {
      const start = startOfDate(date, zone);
      return dateOf(start) !== date || dateOf(after(start, -1)) >= date;
    });
    expect(wrong).toEqual([]);
  });
});

test.each(['2027-01-15', '2027-07-15'])(
  'a repeated time means its first occurrence, asked on %s',
  (today) => {
    vi.setSystemTime(today);
    Settings.resetCaches();
    expect(instantOn('2027-10-31', '01:30', 'Europe/London')).toBe('2027-10-31T00:30:00.000Z');
  },
);

describe('the bid deadline', () => {
  test('counts elapsed hours across a change of clocks', () => {
    expect(bidDeadline('2027-03-27T15:00:00.000Z', '2027-03-29', 'Europe/London')).toBe(
      '2027-03-28T11:00:00.000Z',
    );
  });

  test('is a day after ordering for a distant date', () => {
    expect(bidDeadline('2027-03-27T15:00:00.000Z', '2027-04-20', 'Europe/London')).toBe(
      '2027-03-28T15:00:00.000Z',
    );
  });
});

describe('dates that can be ordered', () => {
  test('tomorrow is offered until it would leave under an hour of bidding', () => {
    expect(orderableDates('2027-01-11T11:00:00.000Z', 'Europe/London').earliest).toBe('2027-01-12');
    expect(orderableDates('2027-01-11T11:00:00.001Z', 'Europe/London').earliest).toBe('2027-01-13');
  });

  test('a refusal names the nearest possible date', () => {
    const now = '2027-01-11T15:00:00.000Z';
    expect(wantedDateProblem('2027-01-12', now, LONDON)).toMatchObject({
      reason: 'date_too_soon',
      message: expect.stringContaining('2027-01-13'),
    });
    expect(wantedDateProblem('2027-04-12', now, LONDON)).toMatchObject({
      reason: 'date_too_far',
      message: expect.stringContaining('2027-04-11'),
    });
  });

  test('in any zone, they run from the first with an hour of bidding to 90 days ahead', () => {
    fc.assert(
      fc.property(anyInstant, anyZone, (now, zone) => {
        const { earliest, latest } = orderableDates(now, zone);
        const today = calendarOf(zone)(now);
        const bidding = (date: string) => msBetween(now, bidDeadline(now, date, zone));
        const refused = (date: string) =>
          Boolean(wantedDateProblem(date, now, { ...LONDON, time_zone: zone }));

        expect(dateAt(now, zone)).toBe(today);
        expect(earliest > today).toBe(true);
        expect(latest).toBe(addDays(today, 90));
        expect(bidding(earliest)).toBeGreaterThanOrEqual(HOUR);
        expect(bidding(addDays(earliest, -1))).toBeLessThan(HOUR);
        expect(bidding(latest)).toBe(DAY);
        expect([addDays(earliest, -1), earliest, latest, addDays(latest, 1)].map(refused)).toEqual([
          true,
          false,
          false,
          true,
        ]);
      }),
    );
  });
});

test.each([
  ['Pacific/Kiritimati', 'ar-EG'],
  ['America/Los_Angeles', 'th-TH'],
])("a phone in %s, set to %s, shows the market's dates and times", (zone, locale) => {
  Settings.defaultZone = zone;
  Settings.defaultLocale = locale;
  expect(dateAt('2027-06-30T23:30:00.000Z', LONDON.time_zone)).toBe('2027-07-01');
  expect(instantOn('2027-07-01', '08:00', LONDON.time_zone)).toBe('2027-07-01T07:00:00.000Z');
  expect(formatDate('2027-07-01', LONDON)).toMatch(/^Thu,? 1 Jul$/);
  expect(formatFullDate('2027-07-01', LONDON)).toBe('1 Jul 2027');
  expect(formatDateTime('2027-06-30T23:30:00.000Z', LONDON)).toMatch(/^Thu,? 1 Jul, 00:30$/);
});
