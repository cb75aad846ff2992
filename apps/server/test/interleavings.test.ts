import { randomUUID } from 'node:crypto';
import { HOUR, SECOND } from '@brickbid/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Reply } from './support/api';
import { expectBooksToBalance } from './support/books';
import { faultyGateway, type GatewayFault } from './support/gateway';
import { startMarket } from './support/server';

const STOCK = 6000;
const WEIGHTS = {
  order: 4,
  bid: 10,
  withdraw: 1,
  accept: 8,
  pay: 9,
  fault: 2,
  step: 4,
  cancel: 1,
  giveUp: 2,
  force: 1,
  refund: 2,
  clock: 3,
};
const FAULTS: GatewayFault[] = ['none', 'loses replies', 'down'];
const METHODS = ['test_success', 'test_success', 'test_decline', 'test_slow'];
const CLOCK_MOVES = [3 * SECOND, 15 * SECOND, 15 * SECOND, 15 * SECOND, HOUR, 2 * HOUR, 13 * HOUR];

const commands = fc.record({
  kind: fc.oneof(
    ...Object.entries(WEIGHTS).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind as keyof typeof WEIGHTS),
      weight,
    })),
  ),
  dice: fc.tuple(fc.nat(999), fc.nat(999), fc.nat(999)),
});
type Command = typeof commands extends fc.Arbitrary<infer Value> ? Value : never;

/** Rounds of one to five commands, each round sent at once. */
const roundsFor = (seed: number) =>
  fc.sample(fc.array(commands, { minLength: 1, maxLength: 5 }), { seed, numRuns: 150, unbiased: true });

const pick = <T>(from: T[], die: number) => from[die % from.length];

test.each([11, 12, 13])(
  'money, stock and schedules add up after every round of random commands (seed %i)',
  async (seed) => {
    const gateway = faultyGateway();
    const market = await startMarket({ gateway: gateway.wrap });
    const { operator, server } = market;
    await market.setClock('2027-03-01T00:00:00Z');
    const product = await market.product({ stock: STOCK });
    const client = await market.client();
    const truckers = [await market.trucker(), await market.trucker(), await market.trucker()];
    let books = await expectBooksToBalance(server.platform.engine, STOCK);
    const slowPayments: Promise<Reply>[] = [];

    async function run({ kind, dice: [a, b, c] }: Command): Promise<Reply | undefined> {
      // Mostly an order that the command suits, as last seen; the rest of the round may move it first.
      const suited = (...statuses: string[]) => {
        const fitting = books.orders.filter((order) => statuses.includes(order.status));
        return pick(a % 10 > 0 && fitting.length > 0 ? fitting : books.orders, a);
      };
      const truckerOf = (order: any) =>
        truckers.find((trucker) => trucker.id === order.trucker_id) ?? pick(truckers, b);
      const PAID = ['confirmed', 'loading'];

      if (kind === 'order' || books.orders.length === 0) {
        return client.send('POST', '/orders', await market.orderRequest(product, { quantity: 500 + a }));
      }
      switch (kind) {
        case 'bid': {
          const order = suited('awaiting_bids');
          return pick(truckers, b).send('PUT', `/orders/${order.id}/bid`, {
            fee_minor: 1001 + c,
            ...market.slot(order, c % 12, (c % 12) + 2),
          });
        }
        case 'withdraw':
          return pick(truckers, b).send('DELETE', `/orders/${suited('awaiting_bids').id}/bid`);
        case 'accept': {
          const bid = pick(
            books.bids.filter((each) => each.status === 'active'),
            a,
          );
          return bid && client.send('POST', `/orders/${bid.order_id}/accept`, market.acceptance(bid));
        }
        case 'pay': {
          const paying = client.send('POST', `/orders/${suited('bid_accepted').id}/payments`, {
            method: pick(METHODS, b),
          });
          if (pick(METHODS, b) !== 'test_slow') return paying;
          return void slowPayments.push(paying);
        }
        case 'step': {
          const order = suited(...PAID);
          return truckerOf(order).send('POST', `/orders/${order.id}/steps`, {
            step: b % 4 ? 'loaded' : 'depart',
          });
        }
        case 'cancel':
          return client.send('POST', `/orders/${suited('bid_accepted', ...PAID).id}/cancel`);
        case 'giveUp': {
          const order = suited('bid_accepted', ...PAID);
          return truckerOf(order).send('POST', `/orders/${order.id}/cancel`);
        }
        case 'force':
          return operator.send('POST', `/operator/orders/${suited(...PAID, 'in_transit').id}/cancel`, {
            reason: 'Test',
          });
        case 'refund': {
          const refund = { amount_minor: 1 + b * 40, reason: 'Test' };
          return operator.send('POST', `/operator/orders/${suited(...PAID).id}/refunds`, refund, {
            'idempotency-key': randomUUID(),
          });
        }
        case 'fault':
          return void Object.assign(gateway, { fault: pick(FAULTS, a), callsLeft: 1 + (b % 6) });
        case 'clock':
          return void (await market.advance(pick(CLOCK_MOVES, a)));
      }
    }

    for (const round of roundsFor(seed)) {
      const replies = await Promise.all(round.map(run));
      expect(replies.filter((reply) => reply && reply.status >= 500)).toEqual([]);
      books = await expectBooksToBalance(server.platform.engine, STOCK);
    }

    gateway.fault = 'none';
    await expect
      .poll(async () => {
        await market.advance(15 * SECOND);
        books = await expectBooksToBalance(server.platform.engine, STOCK);
        return books.payments.filter((payment) => payment.settle_at !== null);
      })
      .toEqual([]);
    expect((await Promise.all(slowPayments)).filter((reply) => reply.status >= 500)).toEqual([]);
    expect(
      new Set(books.payments.map(({ kind, status }) => `${kind} ${status}`)).size,
      'kinds of payment met',
    ).toBeGreaterThanOrEqual(3);
  },
  240_000,
);
