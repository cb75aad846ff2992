import { HOUR, SECOND } from '@brickbid/domain/time';
import { describe, expect, test } from 'vitest';
import type { Person } from './support/api';
import { refusal, statusesOf } from './support/expectations';
import { faultyGateway } from './support/gateway';
import { startMarket, type TestMarket } from './support/server';

const NOW = '2027-03-01T09:00:00.000Z';

async function start(gateway = faultyGateway()) {
  const market = await startMarket({ gateway: gateway.wrap });
  await market.configure();
  await market.setClock(NOW);
  return { market, gateway };
}

const ledger = (market: TestMarket) =>
  market.server.platform.db
    .selectFrom('gateway_ledger')
    .select(['outcome', 'amount_minor'])
    .orderBy('key')
    .execute();
const stockOf = async (market: TestMarket, product: any) =>
  (await market.operator.get(`/products/${product.id}`)).stock;
const kindsFor = async (person: Person) => (await person.all('/notifications')).map((each) => each.kind);
const tryToPay = (client: Person, order: any, headers = {}, method = 'test_success') =>
  client.send('POST', `/orders/${order.id}/payments`, { method }, headers);

describe('paying', () => {
  test('two orders paying at once for the last bricks: one is confirmed, the other charged nothing', async () => {
    const { market } = await start();
    const product = await market.product({ stock: 1000 });
    const given = { product, order: { quantity: 600 } };
    const rivals = [await market.orderAt('bid_accepted', given), await market.orderAt('bid_accepted', given)];

    const replies = await Promise.all(rivals.map(({ client, order }) => tryToPay(client, order)));
    expect(statusesOf(replies)).toEqual([201, 409]);
    const loserAt = replies.findIndex((reply) => reply.status === 409);
    expect(replies[loserAt].body).toMatchObject({ reason: 'insufficient_stock', details: { stock: 400 } });
    expect(await ledger(market)).toHaveLength(1);

    const { client, order } = rivals[loserAt];
    expect(await client.post(`/orders/${order.id}/cancel`)).toMatchObject({
      status: 'cancelled',
      charged_minor: 0,
    });
    expect(await stockOf(market, product)).toBe(400);
  });

  test.each([{}, { 'idempotency-key': 'one tap' }])(
    'five calls at once make one charge (headers %o)',
    async (headers) => {
      const { market } = await start();
      const { client, order, product } = await market.orderAt('bid_accepted');
      const replies = await Promise.all(Array.from({ length: 5 }, () => tryToPay(client, order, headers)));

      expect(
        new Set(replies.filter((reply) => reply.status === 201).map((reply) => reply.body.id)).size,
      ).toBe(1);
      expect(await ledger(market)).toEqual([{ outcome: 'charged', amount_minor: 120_000 }]);
      const { events } = await client.get(`/orders/${order.id}`);
      expect(events.filter((event: any) => event.to_status === 'confirmed')).toHaveLength(1);
      expect(await stockOf(market, product)).toBe(9000);
    },
  );

  test('a key used with another body, or an amount that has changed, is refused', async () => {
    const { market } = await start();
    const { client, order } = await market.orderAt('bid_accepted');
    const key = { 'idempotency-key': 'k' };
    await tryToPay(client, order, key, 'test_decline');
    expect(await refusal(tryToPay(client, order, key))).toBe('422 idempotency_key_reused');
    const stale = { method: 'test_success', expected_amount_minor: 119_000 };
    expect(await refusal(client.send('POST', `/orders/${order.id}/payments`, stale))).toBe(
      '409 amount_changed',
    );
  });

  test('a decline gives the stock back and leaves the order to be paid', async () => {
    const { market } = await start();
    const { client, order, product } = await market.orderAt('bid_accepted');
    expect(await market.pay(client, order, 'test_decline')).toMatchObject({ status: 'failed' });
    expect(await client.get(`/orders/${order.id}`)).toMatchObject({
      status: 'bid_accepted',
      due_minor: 120_000,
    });
    expect(await stockOf(market, product)).toBe(10_000);
    expect(await kindsFor(client)).toContain('payment_failed');
  });

  test('a slow payment fails after 10 s, another may start, and the late success is refunded', async () => {
    const { market } = await start();
    const { client, order, product } = await market.orderAt('bid_accepted');
    const slow = market.pay(client, order, 'test_slow');
    await expect.poll(() => ledger(market)).toHaveLength(1);
    expect(await stockOf(market, product)).toBe(9000);
    expect(await refusal(tryToPay(client, order))).toBe('409 payment_pending');

    market.server.platform.clock.hold('2027-03-01T09:00:10.000Z');
    expect(await slow).toMatchObject({ status: 'failed' });
    expect(await market.pay(client, order)).toMatchObject({ status: 'success' });

    await market.advance(5 * SECOND);
    await expect
      .poll(async () => (await client.get(`/orders/${order.id}`)).payments.map((each: any) => each.status))
      .toEqual(['refunded', 'success', 'success']);
    expect(await client.get(`/orders/${order.id}`)).toMatchObject({
      status: 'confirmed',
      charged_minor: 240_000,
      refunded_minor: 120_000,
    });
    expect(await stockOf(market, product)).toBe(9000);
  });

  test('a payment that starts 3 s before the 2 h end and succeeds 3 s after is refunded', async () => {
    const { market, gateway } = await start();
    const { client, order, product } = await market.orderAt('bid_accepted');
    await market.advance(2 * HOUR - 3 * SECOND);
    let answer = () => {};
    gateway.hold = new Promise((resolve) => (answer = resolve));
    const paying = market.pay(client, order);
    await expect.poll(() => ledger(market)).toHaveLength(1);

    await market.advance(6 * SECOND);
    answer();
    expect(await paying).toMatchObject({ status: 'refunded' });
    expect(await client.get(`/orders/${order.id}`)).toMatchObject({
      status: 'awaiting_bids',
      charged_minor: 120_000,
      refunded_minor: 120_000,
      due_minor: 0,
    });
    expect(await kindsFor(client)).toEqual(expect.arrayContaining(['payment_lapsed', 'payment_late']));
    expect(await stockOf(market, product)).toBe(10_000);
  });

  test('a charge whose reply is lost is settled under the same key', async () => {
    const { market, gateway } = await start();
    const { client, order } = await market.orderAt('bid_accepted');
    Object.assign(gateway, { fault: 'loses replies', callsLeft: 1 });
    expect(await market.pay(client, order)).toMatchObject({ status: 'success' });
    expect(await ledger(market)).toHaveLength(1);
  });

  test('a charge that never reached the gateway is not made once it is back', async () => {
    const { market, gateway } = await start();
    const { client, order } = await market.orderAt('bid_accepted');
    gateway.fault = 'down';
    expect(await market.pay(client, order)).toMatchObject({ status: 'failed' });
    await market.advance(10 * SECOND);

    gateway.fault = 'none';
    await market.advance(HOUR);
    expect(await ledger(market)).toMatchObject([{ outcome: 'declined' }]);
    expect(await client.get(`/orders/${order.id}`)).toMatchObject({ charged_minor: 0, refunded_minor: 0 });
  });

  test('1,000,000 bricks at 2500 come to exactly 2,500,000,000, and past the limit is 422', async () => {
    const { market } = await start();
    const product = await market.product({ unit_price_minor: 2500, stock: 1_000_000_000 });
    const { client, order } = await market.orderAt('confirmed', { product, order: { quantity: 1_000_000 } });
    expect(order).toMatchObject({ subtotal_minor: 2_500_000_000, charged_minor: 2_500_035_000 });

    const tooMany = await market.orderRequest(product, { quantity: 400_000_001 });
    expect(await refusal(client.send('POST', '/orders', tooMany))).toBe('422 order_too_large');
    expect(await refusal(client.send('POST', '/quotes', tooMany))).toBe('422 order_too_large');
    expect(await market.order(client, product, { quantity: 400_000_000 })).toMatchObject({
      subtotal_minor: 1e12,
    });
  });
});

describe('cancelling', () => {
  test.each([
    ['bid_accepted', 0, 0],
    ['confirmed', 85_001, 0],
    ['loading', 67_501, 17_500],
  ] as const)('by the client at %s refunds %i and keeps %i for the trucker', async (status, refund, kept) => {
    const { market } = await start();
    const product = await market.product({ unit_price_minor: 50 });
    const { client, trucker, order } = await market.orderAt(status, { product, bid: { fee_minor: 35_001 } });
    const path = `/orders/${order.id}/cancel`;
    expect(order.cancel_refund_minor).toBe(refund);
    expect(await refusal(client.send('POST', path, { expected_refund_minor: refund + 1 }))).toBe(
      '409 refund_changed',
    );

    const cancelled = await client.post(path, { expected_refund_minor: refund });
    expect(cancelled).toMatchObject({
      status: 'cancelled',
      refunded_minor: refund,
      owed_to_trucker_minor: kept,
    });
    expect(await stockOf(market, product)).toBe(10_000);
    expect(await trucker.get(`/orders/${order.id}`)).toMatchObject({ site_address: null, site_lat: 51.54 });
  });

  test('a refund whose reply is lost is made once, though client and operator both retry', async () => {
    const { market, gateway } = await start();
    const { client, order, product } = await market.orderAt('confirmed');
    gateway.fault = 'loses replies';
    await client.post(`/orders/${order.id}/cancel`);

    const retries = await Promise.all([
      client.send('POST', `/orders/${order.id}/cancel`),
      market.operator.send('POST', `/operator/orders/${order.id}/cancel`, { reason: 'Asked by phone' }),
      market.operator.send(
        'POST',
        `/operator/orders/${order.id}/refunds`,
        { amount_minor: 120_000, reason: 'Again' },
        { 'idempotency-key': 'r' },
      ),
    ]);
    expect(statusesOf(retries)).toEqual([409, 409, 409]);

    gateway.fault = 'none';
    await market.advance(10 * SECOND);
    expect((await ledger(market)).map((entry) => entry.outcome)).toEqual(['charged', 'refunded']);
    expect((await client.get(`/orders/${order.id}`)).payments).toMatchObject([
      { status: 'refunded' },
      { status: 'success' },
    ]);
    expect(await stockOf(market, product)).toBe(10_000);
  });

  test('by the trucker refunds the fee, keeps the bricks, and leaves only a new fee to pay', async () => {
    const { market } = await start();
    const other = await market.trucker();
    const { client, trucker, order, product } = await market.orderAt('loading');
    await market.setClock(`${order.wanted_date}T08:00:00Z`);

    expect(await trucker.post(`/orders/${order.id}/cancel`)).toMatchObject({
      site_address: null,
      site_contact: null,
    });
    const reopened = await client.get(`/orders/${order.id}`);
    expect(reopened).toMatchObject({
      status: 'awaiting_bids',
      refunded_minor: 35_000,
      wanted_date: '2027-03-05',
    });
    expect(reopened.bid_deadline).toBe('2027-03-04T12:00:00.000Z');
    expect(await kindsFor(client)).toEqual(expect.arrayContaining(['order_reopened', 'order_date_moved']));
    expect(await stockOf(market, product)).toBe(9000);

    expect((await trucker.get('/me')).trucker.cancellations).toBe(1);
    expect(await trucker.all('/jobs')).toEqual([]);
    await expect(market.bid(trucker, reopened)).rejects.toThrow('cancelled_before');
    const alerts = async (person: Person) =>
      (await kindsFor(person)).filter((kind) => kind === 'job_new').length;
    expect([await alerts(trucker), await alerts(other)]).toEqual([1, 2]);

    await market.operator.post(`/operator/products/${product.id}/stock`, { delta: -9000 });
    await market.accept(client, await market.bid(other, reopened, { fee_minor: 20_000 }));
    await market.pay(client, order, 'test_decline');
    expect(await market.pay(client, order)).toMatchObject({ status: 'success', amount_minor: 20_000 });
    expect(await stockOf(market, product)).toBe(0);
  });

  test('by the trucker before payment is not counted, and after it expiry refunds the rest', async () => {
    const { market } = await start();
    const unpaid = await market.orderAt('bid_accepted');
    await unpaid.trucker.post(`/orders/${unpaid.order.id}/cancel`);
    expect((await unpaid.trucker.get('/me')).trucker.cancellations).toBe(0);

    const { client, trucker, order, product } = await market.orderAt('confirmed');
    await trucker.post(`/orders/${order.id}/cancel`);
    await market.advance(24 * HOUR);
    expect(await client.get(`/orders/${order.id}`)).toMatchObject({
      status: 'expired',
      refunded_minor: 120_000,
    });
    expect(await stockOf(market, product)).toBe(10_000);
  });

  test.each([
    ['loading', 10_000],
    ['in_transit', 9000],
  ] as const)('by an operator at %s refunds everything and leaves %i in stock', async (status, stock) => {
    const { market } = await start();
    const { order, product } = await market.orderAt(status);
    const cancelled = await market.operator.post(`/operator/orders/${order.id}/cancel`, {
      reason: 'Yard flooded',
    });
    expect(cancelled).toMatchObject({
      refunded_minor: 120_000,
      cancel_reason: 'Yard flooded',
      owed_to_trucker_minor: 0,
    });
    expect(await stockOf(market, product)).toBe(stock);
  });
});

test("an operator's refund needs a key, is made once, and never exceeds the charges", async () => {
  const { market } = await start();
  const { client, order } = await market.orderAt('confirmed');
  const refund = (amount_minor: number, key?: string) =>
    market.operator.send(
      'POST',
      `/operator/orders/${order.id}/refunds`,
      { amount_minor, reason: 'Chipped' },
      key ? { 'idempotency-key': key } : {},
    );

  expect(await refusal(refund(1000))).toBe('422 invalid_input');
  const repeats = await Promise.all([refund(20_000, 'a'), refund(20_000, 'a')]);
  expect(repeats[0].body).toMatchObject({ id: repeats[1].body.id, kind: 'refund', status: 'success' });
  expect(await refusal(refund(100_001, 'b'))).toBe('409 refund_too_large');
  expect(await client.get(`/orders/${order.id}`)).toMatchObject({
    refunded_minor: 20_000,
    due_minor: 0,
    cancel_refund_minor: 100_000,
  });
});
