import { DateTime } from 'luxon';
import type { Problem } from './problem';
import { addDays, after, DAY, HOUR, instantAt, type Instant, type LocalDate } from './time';

export interface Region {
  time_zone: string;
  locale: string;
}

const MAX_DAYS_AHEAD = 90;
const LONGEST_BIDDING = DAY;
const SHORTEST_BIDDING = HOUR;
const NOTICE_FOR_TRUCKERS = 12 * HOUR;

const local = (text: string, zone: string) => DateTime.fromISO(text, { zone });

export function dateAt(instant: Instant, zone: string): LocalDate {
  return local(instant, zone).toFormat('yyyy-MM-dd', { locale: 'en-US' });
}

/** When the market's clocks first show `time` (HH:mm) on `date`. A time that they skip moves on with them. */
export function instantOn(date: LocalDate, time: string, zone: string): Instant {
  const readings = local(`${date}T${time}`, zone).getPossibleOffsets();
  return instantAt(Math.min(...readings.map((reading) => reading.toMillis())));
}

const dayStarts = new Map<string, Instant>();

/** A date's first instant, which isn't midnight where the clocks change then. */
export function startOfDate(date: LocalDate, zone: string): Instant {
  // Zone arithmetic is the dearest step of pricing an order, and few dates are ever in play.
  const key = date + zone;
  const known = dayStarts.get(key);
  if (known) return known;
  const start = instantOn(date, '00:00', zone);
  dayStarts.set(key, start);
  return start;
}

/** The first date that starts at or after an instant. */
function firstDateFrom(instant: Instant, zone: string): LocalDate {
  let date = addDays(instant.slice(0, 10), -1);
  while (startOfDate(date, zone) < instant) date = addDays(date, 1);
  return date;
}

export function bidDeadline(now: Instant, wanted: LocalDate, zone: string): Instant {
  const byAge = after(now, LONGEST_BIDDING);
  const byDate = after(startOfDate(wanted, zone), -NOTICE_FOR_TRUCKERS);
  return byAge < byDate ? byAge : byDate;
}

/** The delivery dates that can be asked for now. */
export function orderableDates(now: Instant, zone: string): { earliest: LocalDate; latest: LocalDate } {
  const tomorrow = firstDateFrom(after(now, 1), zone);
  return {
    earliest: firstDateFrom(after(now, SHORTEST_BIDDING + NOTICE_FOR_TRUCKERS), zone),
    latest: addDays(tomorrow, MAX_DAYS_AHEAD - 1),
  };
}

export function wantedDateProblem(wanted: LocalDate, now: Instant, region: Region): Problem | undefined {
  const { earliest, latest } = orderableDates(now, region.time_zone);
  const named = (date: LocalDate) => `${formatDate(date, region)} (${date})`;
  if (wanted < earliest) {
    return {
      reason: 'date_too_soon',
      message: `Truckers need time to bid. The earliest delivery date is ${named(earliest)}.`,
    };
  }
  if (wanted > latest) {
    return {
      reason: 'date_too_far',
      message: `Orders run to ${MAX_DAYS_AHEAD} days ahead. The latest delivery date is ${named(latest)}.`,
    };
  }
}

function show(value: Instant | LocalDate, region: Region, format: Intl.DateTimeFormatOptions): string {
  return local(value, region.time_zone).setLocale(region.locale).toLocaleString(format);
}

const DATE = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const TIME = { timeStyle: 'short' } as const;

/** "Tue 12 Jan". */
export const formatDate = (value: Instant | LocalDate, region: Region) => show(value, region, DATE);
/** "12 Jan 2027". */
export const formatFullDate = (value: Instant | LocalDate, region: Region) =>
  show(value, region, { dateStyle: 'medium' });
export const formatTime = (instant: Instant, region: Region) => show(instant, region, TIME);
export const formatDateTime = (instant: Instant, region: Region) =>
  `${formatDate(instant, region)}, ${formatTime(instant, region)}`;
