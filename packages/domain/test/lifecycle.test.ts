import { expect, test } from 'vitest';
import { isClosed, MOVES, ORDER_STATUSES, type OrderStatus } from '../src/lifecycle';
import { NOTIFICATION_TOPICS, TOPIC_OF_KIND } from '../src/notifications';

const moves = Object.values(MOVES);
const movesFrom = (status: OrderStatus) => moves.filter((move) => move.from.includes(status));

function reachableFrom(start: OrderStatus): OrderStatus[] {
  const seen = new Set([start]);
  for (const status of seen) movesFrom(status).forEach((move) => seen.add(move.to));
  return [...seen];
}

test('a new order can reach every status', () => {
  expect(reachableFrom('awaiting_bids').sort()).toEqual(ORDER_STATUSES.toSorted());
});

test.each(ORDER_STATUSES)('%s can close, and has moves only while it is open', (status) => {
  expect(reachableFrom(status).some(isClosed)).toBe(true);
  expect(movesFrom(status).length === 0).toBe(isClosed(status));
});

test('once the truck has left, only an operator can stop the delivery', () => {
  const stops = movesFrom('in_transit').filter((move) => !['in_transit', 'delivered'].includes(move.to));
  expect(stops.map((move) => move.by)).toEqual(['operator']);
  expect(reachableFrom('delivered')).toEqual(['delivered', 'completed']);
});

test('only the payment gateway confirms an order', () => {
  expect(moves.filter((move) => move.to === 'confirmed').map((move) => move.by)).toEqual(['gateway']);
});

test('an order that ends undelivered gives back money and stock, and closes its bids', () => {
  for (const move of moves.filter(({ to }) => to === 'cancelled' || to === 'expired')) {
    expect(move).toMatchObject({ refund: expect.any(String), releasesStock: true, bids: 'close' });
  }
});

test('the client hears of every move but their own', () => {
  expect(moves.filter((move) => move.by !== 'client' && !move.tells.client)).toEqual([]);
});

test('every topic in Settings governs some notification', () => {
  expect(new Set(Object.values(TOPIC_OF_KIND))).toEqual(new Set(NOTIFICATION_TOPICS));
});
