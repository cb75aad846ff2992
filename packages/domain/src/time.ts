/** ISO 8601 in UTC with milliseconds, so that instants compare as text. */
export type Instant = string;
/** YYYY-MM-DD, in the market's zone. */
export type LocalDate = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const instantAt = (epochMs: number): Instant => new Date(epochMs).toISOString();
export const after = (instant: Instant, ms: number): Instant => instantAt(Date.parse(instant) + ms);
export const msBetween = (from: Instant, to: Instant): number => Date.parse(to) - Date.parse(from);
export const addDays = (date: LocalDate, days: number): LocalDate => after(date, days * DAY).slice(0, 10);

/** "2 d 3 h", "1 h 5 min", "45 min", "under a minute". */
export function formatDuration(ms: number): string {
  const days = Math.floor(ms / DAY);
  const hours = Math.floor((ms % DAY) / HOUR);
  const minutes = Math.floor((ms % HOUR) / MINUTE);
  const parts = days
    ? [`${days} d`, hours && `${hours} h`]
    : [hours && `${hours} h`, minutes && `${minutes} min`];
  return ms < MINUTE ? 'under a minute' : parts.filter(Boolean).join(' ');
}
