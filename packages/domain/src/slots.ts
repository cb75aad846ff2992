import { dateAt, formatDate, formatDateTime, formatTime, startOfDate, type Region } from './calendar';
import type { Problem } from './problem';
import { addDays, after, HOUR, MINUTE, msBetween, type Instant, type LocalDate } from './time';

export interface Slot {
  slot_start: Instant;
  slot_end: Instant;
}

export const SHORTEST_SLOT = 30 * MINUTE;
export const LONGEST_SLOT = 16 * HOUR;

/** Slots that only touch don't overlap. */
export function overlaps(one: Slot, other: Slot): boolean {
  return one.slot_start < other.slot_end && other.slot_start < one.slot_end;
}

export function slotProblem(slot: Slot, wanted: LocalDate, region: Region): Problem | undefined {
  const zone = region.time_zone;
  if (
    slot.slot_start < startOfDate(wanted, zone) ||
    slot.slot_start >= startOfDate(addDays(wanted, 1), zone)
  ) {
    return { reason: 'slot_wrong_date', message: `The slot must start on ${formatDate(wanted, region)}.` };
  }
  const length = msBetween(slot.slot_start, slot.slot_end);
  if (length < SHORTEST_SLOT || length > LONGEST_SLOT) {
    return {
      reason: 'slot_wrong_length',
      message: 'The slot must end 30 minutes to 16 hours after it starts.',
    };
  }
}

/** Whether any slot starting on the date fits between the booked ones. */
export function hasFreeSlot(date: LocalDate, zone: string, booked: Slot[]): boolean {
  const dayStart = startOfDate(date, zone);
  const dayEnd = startOfDate(addDays(date, 1), zone);
  return [dayStart, ...booked.map((slot) => slot.slot_end)]
    .filter((start) => start >= dayStart && start < dayEnd)
    .map((start) => ({ slot_start: start, slot_end: after(start, SHORTEST_SLOT) }))
    .some((candidate) => !booked.some((slot) => overlaps(slot, candidate)));
}

/** "Tue 12 Jan, 08:00–12:00", naming the second day if it runs past midnight. */
export function formatSlot(slot: Slot, region: Region): string {
  const sameDay = dateAt(slot.slot_start, region.time_zone) === dateAt(slot.slot_end, region.time_zone);
  const end = sameDay ? formatTime(slot.slot_end, region) : formatDateTime(slot.slot_end, region);
  return `${formatDateTime(slot.slot_start, region)}–${end}`;
}
