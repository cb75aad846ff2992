import { addDays, type LocalDate } from '@brickbid/domain/time';
import { DateTime, Info } from 'luxon';

interface Month {
  name: string;
  /** Seven places each, empty where the day is in another month or out of range. */
  weeks: (LocalDate | null)[][];
}

const WEEK = [0, 1, 2, 3, 4, 5, 6];

export function weekdayNames(locale: string): string[] {
  const names = Info.weekdays('short', { locale });
  const first = Info.getStartOfWeek({ locale }) - 1;
  return [...names.slice(first), ...names.slice(0, first)];
}

/** A range of dates as calendar pages. They are plain dates, so the phone's zone plays no part. */
export function monthsBetween(earliest: LocalDate, latest: LocalDate, locale: string): Month[] {
  const firstWeekday = Info.getStartOfWeek({ locale });
  const months: Month[] = [];
  let week: Month['weeks'][number] = [];

  for (let date = earliest; date <= latest; date = addDays(date, 1)) {
    const day = DateTime.fromISO(date, { zone: 'utc', locale });
    const place = (day.weekday - firstWeekday + WEEK.length) % WEEK.length;
    const startsMonth = date === earliest || day.day === 1;
    if (startsMonth) months.push({ name: day.toLocaleString({ month: 'long', year: 'numeric' }), weeks: [] });
    if (startsMonth || place === 0) {
      week = WEEK.map(() => null);
      months.at(-1)?.weeks.push(week);
    }
    week[place] = date;
  }
  return months;
}
