import { dateAt, formatTime, instantOn, startOfDate, type Region } from '@brickbid/domain/calendar';
import { LONGEST_SLOT, overlaps, SHORTEST_SLOT, type Slot } from '@brickbid/domain/slots';
import {
  addDays,
  after,
  formatDuration,
  MINUTE,
  msBetween,
  type Instant,
  type LocalDate,
} from '@brickbid/domain/time';
import { slotFrom } from '@/validators/bid';

const STEP = 30 * MINUTE;
const USUAL_START = '08:00';

const stepsIn = (ms: number) => Array.from({ length: Math.ceil(ms / STEP) }, (_, index) => index * STEP);

/** Counted in elapsed time, so a day on which the clocks change has fewer or more. */
function halfHoursOf(date: LocalDate, zone: string): Instant[] {
  const first = startOfDate(date, zone);
  return stepsIn(msBetween(first, startOfDate(addDays(date, 1), zone))).map((ms) => after(first, ms));
}

/** Every half hour of the date, and any `others` that fall on it, such as the end of a booked job. */
export function startChoices(date: LocalDate, region: Region, booked: Slot[], others: Instant[]) {
  const extra = others.filter((instant) => dateAt(instant, region.time_zone) === date);
  const starts = [...new Set([...halfHoursOf(date, region.time_zone), ...extra])].sort();
  const times = starts.map((start) => formatTime(start, region));

  return starts.map((start, index) => {
    const time = times[index] ?? '';
    const notes = [
      times.lastIndexOf(time) > index && 'before the clocks go back',
      times.indexOf(time) < index && 'after the clocks go back',
      booked.some((slot) => overlaps(slot, slotFrom(start, SHORTEST_SLOT))) && 'booked',
    ].filter(Boolean);
    return { value: start, label: notes.length > 0 ? `${time} (${notes.join(', ')})` : time };
  });
}

export function lengthChoices(start: Instant, region: Region, chosenMs: number) {
  const lengths = new Set([...stepsIn(LONGEST_SLOT).map((ms) => ms + STEP), chosenMs]);
  const date = dateAt(start, region.time_zone);

  return [...lengths]
    .sort((a, b) => a - b)
    .map((ms) => {
      const end = after(start, ms);
      const day = dateAt(end, region.time_zone) === date ? '' : ' next day';
      return { value: ms, label: `${formatDuration(ms)}, until ${formatTime(end, region)}${day}` };
    });
}

/** The first free slot of about this length from the morning on, or else from earlier that day. */
export function suggestSlot(date: LocalDate, zone: string, neededMs: number, booked: Slot[]): Slot {
  const length = Math.min(LONGEST_SLOT, Math.max(SHORTEST_SLOT, Math.ceil(neededMs / STEP) * STEP));
  const morning = instantOn(date, USUAL_START, zone);
  const starts = halfHoursOf(date, zone);
  const free = [...starts.filter((start) => start >= morning), ...starts.reverse()]
    .map((start) => slotFrom(start, length))
    .find((slot) => !booked.some((taken) => overlaps(taken, slot)));
  return free ?? slotFrom(morning, length);
}
