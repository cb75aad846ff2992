import type { OrderDetail, StatusEvent } from '@brickbid/domain/contract';
import { isClosed, ORDER_STATUSES, STATUS_LABELS, type OrderStatus } from '@brickbid/domain/lifecycle';
import type { Instant } from '@brickbid/domain/time';

const JOURNEY = ORDER_STATUSES.slice(0, ORDER_STATUSES.indexOf('completed') + 1);

type Timed = Pick<OrderDetail, 'status' | 'events' | 'arrived_at'>;

/** The stages to draw. An order that ended early stops at its last stage, followed by how it ended. */
export function stagesOf({ status, events }: Timed): OrderStatus[] {
  if (JOURNEY.includes(status)) return JOURNEY;
  const last = events.at(-1)?.from_status ?? 'awaiting_bids';
  return [...JOURNEY.slice(0, JOURNEY.indexOf(last) + 1), status];
}

function wordsFor({ from_status, to_status, actor_id }: StatusEvent): string {
  if (from_status === null) return 'Order placed';
  if (to_status !== 'awaiting_bids') return STATUS_LABELS[to_status];
  return actor_id ? 'Trucker cancelled, bidding reopened' : 'Not paid in time, bidding reopened';
}

/** What has happened, oldest first, and then with no time what is still to come. */
export function historyOf(order: Timed): { label: string; at?: Instant }[] {
  const past = order.events.flatMap((event) => [
    { label: wordsFor(event), at: event.at },
    ...(event.to_status === 'in_transit' && order.arrived_at
      ? [{ label: 'Arrived', at: order.arrived_at }]
      : []),
  ]);
  const ahead = isClosed(order.status) ? [] : JOURNEY.slice(JOURNEY.indexOf(order.status) + 1);
  return [...past, ...ahead.map((status) => ({ label: STATUS_LABELS[status] }))];
}
