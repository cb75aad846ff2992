import { formatDate, type Region } from '@brickbid/domain/calendar';
import type { Order } from '@brickbid/domain/contract';
import { addDays, type LocalDate } from '@brickbid/domain/time';

interface Day {
  title: string;
  orders: Order[];
}

function dayTitle(date: LocalDate, today: LocalDate, region: Region): string {
  const name = formatDate(date, region);
  if (date === today) return `Today, ${name}`;
  if (date === addDays(today, 1)) return `Tomorrow, ${name}`;
  return date < today ? `Overdue, ${name}` : name;
}

/** Jobs still to do, by day and slot, then those that wait only for the client. */
export function scheduleDays(orders: Order[], today: LocalDate, region: Region): Day[] {
  const bySlot = [...orders].sort((a, b) => (a.slot_start ?? '').localeCompare(b.slot_start ?? ''));
  const toDo = bySlot.filter((order) => order.status !== 'delivered');
  const days = [...new Set(toDo.map((order) => order.wanted_date))].map((date) => ({
    title: dayTitle(date, today, region),
    orders: toDo.filter((order) => order.wanted_date === date),
  }));
  const delivered = bySlot.filter((order) => order.status === 'delivered');
  return delivered.length > 0
    ? [...days, { title: 'Waiting for the client to confirm', orders: delivered }]
    : days;
}
