import { HOUR, MINUTE } from '@brickbid/domain/time';
import { expect, test } from 'vitest';
import type { Person } from './support/api';
import { refusal, statusesOf } from './support/expectations';
import { startMarket } from './support/server';
import { openSocket } from './support/socket';

async function start() {
  const market = await startMarket();
  await market.configure();
  await market.setClock('2027-03-01T09:00:00Z');
  const [client, product, trucker] = await Promise.all([market.client(), market.product(), market.trucker()]);
  const tryToBid = (bidder: Person, order: any, fields = {}) =>
    bidder.send('PUT', `/orders/${order.id}/bid`, { fee_minor: 35_000, ...market.slot(order, 8), ...fields });
  const tryToAccept = (bid: any, owner = client) =>
    owner.send('POST', `/orders/${bid.order_id}/accept`, market.acceptance(bid));
  return { market, client, product, trucker, tryToBid, tryToAccept };
}

const kindsFor = async (person: Person) => (await person.all('/notifications')).map((each) => each.kind);

test('only approved, available truckers whose area holds the site see a job, hear of it and can bid', async () => {
  const { market, client, product, tryToBid } = await start();
  const site = { site_lat: -16.8, site_lng: -179.9 };
  const acrossTheDateLine = { base_lat: -16.8, base_lng: 179.9 };
  const quote = () => client.post('/quotes', { product_id: product.id, quantity: 500, ...site });
  const tooFar = await market.trucker({ ...acrossTheDateLine, radius_km: 21 });
  const pending = await market.trucker({ ...acrossTheDateLine, approval: 'pending' });
  const resting = await market.trucker(acrossTheDateLine);
  await resting.patch('/me', { trucker: { available: false } });
  expect((await quote()).truckers_nearby).toBe(false);
  const near = await market.trucker({ ...acrossTheDateLine, radius_km: 25 });
  expect((await quote()).truckers_nearby).toBe(true);

  const order = await market.order(client, product, site);
  expect(await near.all('/jobs')).toMatchObject([{ id: order.id, distance_km: 21.3 }]);
  expect(await kindsFor(near)).toContain('job_new');
  for (const [trucker, reason] of [
    [tooFar, 'out_of_area'],
    [pending, 'not_approved'],
    [resting, 'not_available'],
  ] as const) {
    expect(await trucker.all('/jobs')).toEqual([]);
    expect(await kindsFor(trucker)).not.toContain('job_new');
    expect(await refusal(trucker.send('GET', `/jobs/${order.id}`))).toBe('404 not_found');
    expect(await refusal(tryToBid(trucker, order))).toBe(`409 ${reason}`);
  }
});

test("a bidder learns neither the site nor a rival's bid until the job is theirs", async () => {
  const { market, client, product, trucker } = await start();
  const order = await market.order(client, product, {
    notes: 'Gate code 4711',
    job_reference: 'Smith extension',
  });
  await market.bid(await market.trucker({ name: 'Rival' }), order, { fee_minor: 31_337 });
  const bid = await market.bid(trucker, order);

  const seen = JSON.stringify(
    await Promise.all(['/jobs', `/jobs/${order.id}`, '/me/bids', '/notifications'].map(trucker.get)),
  );
  for (const secret of [
    'Sample Street',
    'Site office',
    'Gate code',
    'Smith',
    '51.5432',
    '0.1234',
    'Rival',
    '31337',
    client.id,
  ]) {
    expect(seen).not.toContain(secret);
  }
  expect(await trucker.get(`/jobs/${order.id}`)).toMatchObject({
    site_lat: 51.54,
    site_lng: -0.12,
    bid_count: 2,
  });

  await market.accept(client, bid);
  expect(await trucker.get(`/orders/${order.id}`)).toMatchObject({
    notes: 'Gate code 4711',
    site_lat: 51.5432,
    job_reference: null,
  });
});

test('the next trucker learns nothing of the one who cancelled', async () => {
  const { market, client, product, trucker } = await start();
  const first = await market.orderAt('confirmed', { client, product, bid: { fee_minor: 31_337 } });
  const path = `/orders/${first.order.id}`;
  expect(await first.trucker.post(`${path}/cancel`)).toMatchObject({ refunded_minor: 31_337, actions: [] });
  await market.accept(client, await market.bid(trucker, first.order));
  await market.pay(client, first.order);

  const seen = JSON.stringify(await Promise.all([path, '/orders', '/me/export'].map(trucker.get)));
  for (const secret of [':31337', ':151337', first.trucker.id]) expect(seen).not.toContain(secret);
  expect(await trucker.post(`${path}/cancel`)).toMatchObject({
    charged_minor: 120_000,
    refunded_minor: 35_000,
  });
});

test('the board pages through every job once, newest first', async () => {
  const { market, client, product, trucker } = await start();
  const ids = [];
  for (let index = 0; index < 14; index += 1) {
    // Inside the trucker's bounding box, but outside the circle.
    await market.order(client, product, { site_lat: 51.9, site_lng: 0.65 });
    if (index % 2) ids.unshift((await market.order(client, product)).id);
  }
  const listed = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: any = await trucker.get(`/jobs?limit=3${cursor && `&cursor=${cursor}`}`);
    listed.push(page.items.map((job: any) => job.id));
    cursor = page.next_cursor;
  }
  expect(listed).toEqual([ids.slice(0, 3), ids.slice(3, 6), ids.slice(6)]);
});

test('a fee and a slot are held to their limits', async () => {
  const { market, client, product, trucker, tryToBid } = await start();
  const order = await market.order(client, product);
  const cases = [
    [{ fee_minor: 0 }, 'fee_too_low'],
    [{ fee_minor: 850_001 }, 'fee_too_high'],
    [{ fee_minor: 10.5 }, 'invalid_input'],
    [market.slot(order, -1, 1), 'slot_wrong_date'],
    [market.slot(order, 24, 25), 'slot_wrong_date'],
    [market.slot(order, 8, 8.25), 'slot_wrong_length'],
    [market.slot(order, 8, 24.5), 'slot_wrong_length'],
  ] as const;
  for (const [fields, reason] of cases)
    expect(await refusal(tryToBid(trucker, order, fields))).toBe(`422 ${reason}`);

  const withOffset = {
    slot_start: `${order.wanted_date}T23:30:00+01:00`,
    slot_end: `${order.wanted_date}T23:00:00Z`,
  };
  const { body } = await tryToBid(trucker, order, { fee_minor: 850_000, ...withOffset });
  expect(body.slot_start).toBe(`${order.wanted_date}T22:30:00.000Z`);
});

test('a trucker has one bid, which they can edit, withdraw and make again', async () => {
  const { market, client, product, trucker, tryToAccept } = await start();
  const order = await market.order(client, product);
  const seen = await market.bid(trucker, order);
  const edited = await market.bid(trucker, order, { fee_minor: 45_000 });
  expect(edited.id).toBe(seen.id);
  expect((await tryToAccept(seen)).body).toMatchObject({
    reason: 'bid_changed',
    details: { fee_minor: 45_000 },
  });

  await trucker.delete(`/orders/${order.id}/bid`);
  await trucker.delete(`/orders/${order.id}/bid`);
  expect(await client.all(`/orders/${order.id}/bids`)).toEqual([]);
  expect(await refusal(tryToAccept(edited))).toBe('409 bid_not_active');

  await market.bid(trucker, order);
  expect((await client.get(`/orders/${order.id}`)).bid_count).toBe(1);
});

test('bids are listed by fee, then rating with the unrated last, then age', async () => {
  const { market, client, product } = await start();
  const order = await market.order(client, product);
  const bidders = [
    ['dearest', 40_000, 5],
    ['first unrated', 35_000],
    ['second unrated', 35_000],
    ['good', 35_000, 3],
    ['best', 35_000, 5],
  ] as const;
  for (const [name, fee_minor, stars] of bidders) {
    const trucker = await market.trucker({ name });
    if (stars) {
      const past = await market.orderAt('delivered', { client, product, trucker });
      await client.post(`/orders/${past.order.id}/review`, { stars });
    }
    await market.bid(trucker, order, { fee_minor });
    await market.advance(MINUTE);
  }
  const first = await client.get(`/orders/${order.id}/bids?limit=3`);
  const rest = await client.get(`/orders/${order.id}/bids?limit=3&cursor=${first.next_cursor}`);
  const names = [...first.items, ...rest.items].map((bid) => bid.trucker.name);
  expect(names).toEqual(['best', 'good', 'first unrated', 'second unrated', 'dearest']);
});

test('clients accepting one trucker for the same hour at once book them once', async () => {
  const { market, product, trucker, tryToAccept, tryToBid } = await start();
  const clients = await Promise.all([1, 2, 3, 4].map(() => market.client()));
  const orders = await Promise.all(clients.map((client) => market.order(client, product)));
  const bids = await Promise.all(
    orders.map((order) => market.bid(trucker, order, market.slot(order, 8, 10))),
  );

  const replies = await Promise.all(bids.map((bid, index) => tryToAccept(bid, clients[index])));
  expect(statusesOf(replies)).toEqual([200, 409, 409, 409]);

  const loser = replies.findIndex((reply) => reply.status === 409);
  expect(await clients[loser].all(`/orders/${orders[loser].id}/bids`)).toMatchObject([
    { available: false, obstacle: { reason: 'trucker_booked' } },
  ]);
  expect(await refusal(tryToBid(trucker, orders[loser], market.slot(orders[loser], 9.5, 11)))).toBe(
    '409 slot_taken',
  );
  const touching = await market.bid(trucker, orders[loser], market.slot(orders[loser], 10, 11));
  expect((await tryToAccept(touching, clients[loser])).status).toBe(200);
});

test('a job leaves the board only when its whole date is booked', async () => {
  const { market, client, product, trucker } = await start();
  const [open, morning, evening] = await Promise.all([1, 2, 3].map(() => market.order(client, product)));
  await market.accept(client, await market.bid(trucker, morning, market.slot(morning, 0, 12)));
  expect(await trucker.all('/jobs')).toHaveLength(2);
  await market.accept(client, await market.bid(trucker, evening, market.slot(open, 12, 24)));
  expect(await trucker.all('/jobs')).toEqual([]);
});

test("an unavailable trucker's bid can't be accepted, and the client's open screen is told", async () => {
  const { market, client, product, trucker, tryToAccept } = await start();
  const bid = await market.bid(trucker, await market.order(client, product));
  const socket = await openSocket(client);
  await trucker.patch('/me', { trucker: { available: false } });
  await expect.poll(() => socket.dataOf('bid_new')).toEqual([{ order_id: bid.order_id, bid_id: bid.id }]);
  expect(await refusal(tryToAccept(bid))).toBe('409 trucker_unavailable');

  await trucker.patch('/me', { trucker: { available: true } });
  await market.operator.post(`/operator/products/${product.id}/stock`, { delta: -9500 });
  expect((await tryToAccept(bid)).body).toMatchObject({
    reason: 'insufficient_stock',
    details: { stock: 500 },
  });
});

test('unpaid for 2 h, the bid is active again and the losers may bid again', async () => {
  const { market, client, product, trucker } = await start();
  const loser = await market.trucker();
  const order = await market.order(client, product);
  await market.bid(loser, order, { fee_minor: 40_000 });
  await market.accept(client, await market.bid(trucker, order));

  await market.advance(2 * HOUR - 1);
  expect((await client.get(`/orders/${order.id}`)).status).toBe('bid_accepted');
  await market.advance(1);
  expect(await client.get(`/orders/${order.id}`)).toMatchObject({
    status: 'awaiting_bids',
    trucker_id: null,
    total_minor: null,
  });
  expect((await client.all(`/orders/${order.id}/bids`)).map((bid) => bid.status)).toEqual(['active', 'lost']);
  expect(await refusal(trucker.send('GET', `/orders/${order.id}`))).toBe('404 not_found');
  expect(await kindsFor(loser)).toContain('bid_again');
  expect(await market.bid(loser, order)).toMatchObject({ status: 'active' });
});

test('unpaid past the deadline, the order goes on to expire', async () => {
  const { market, client, product, trucker } = await start();
  const order = await market.order(client, product);
  const bid = await market.bid(trucker, order);
  await market.advance(23 * HOUR);
  expect(await kindsFor(client)).toContain('bid_reminder');
  await market.accept(client, bid);
  await market.advance(2 * HOUR);

  const { events } = await client.get(`/orders/${order.id}`);
  expect(events.map((event: any) => event.to_status)).toEqual([
    'awaiting_bids',
    'bid_accepted',
    'awaiting_bids',
    'expired',
  ]);
  expect(await trucker.all('/me/bids')).toMatchObject([{ status: 'lost', outcome: 'expired' }]);
});

test('a deadline binds from its instant on, before its timer has run', async () => {
  const { market, client, product, trucker, tryToAccept, tryToBid } = await start();
  const order = await market.order(client, product);
  const bid = await market.bid(trucker, order);
  market.server.platform.clock.hold(order.bid_deadline);

  const [accepting, bidding, board] = await Promise.all([
    tryToAccept(bid),
    tryToBid(trucker, order),
    trucker.all('/jobs'),
  ]);
  expect([await refusal(accepting), await refusal(bidding), board]).toEqual([
    '409 wrong_status',
    '409 bidding_closed',
    [],
  ]);
});
