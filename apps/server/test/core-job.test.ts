import { expect, test } from 'vitest';
import { startMarket } from './support/server';
import { openSocket } from './support/socket';

test('an order goes from quote to review, and everyone hears of it', async () => {
  const market = await startMarket();
  await market.configure();
  const [product, client, dearer, cheaper] = await Promise.all([
    market.product(),
    market.client(),
    market.trucker({ name: 'Dearer' }),
    market.trucker({ name: 'Cheaper' }),
  ]);
  const [clientSocket, truckerSocket] = await Promise.all([openSocket(client), openSocket(cheaper)]);

  const quote = await client.post('/quotes', { product_id: product.id, quantity: 1000 });
  expect(quote).toMatchObject({ subtotal_minor: 85_000, weight_kg: 2200, problems: [] });

  const order = await market.order(client, product);
  await expect
    .poll(() => truckerSocket.dataOf('notification'))
    .toMatchObject([{ kind: 'job_new', order_id: order.id }]);
  expect((await cheaper.get('/jobs')).items).toMatchObject([
    { id: order.id, truckloads: 1, site_lat: 51.54 },
  ]);

  await market.bid(dearer, order, { fee_minor: 40_000 });
  await market.bid(cheaper, order, { fee_minor: 35_000 });
  await expect.poll(() => clientSocket.dataOf('bid_new')).toHaveLength(2);
  const bids = await client.all(`/orders/${order.id}/bids`);
  expect(bids.map((bid) => bid.trucker.name)).toEqual(['Cheaper', 'Dearer']);

  expect(await market.accept(client, bids[0])).toMatchObject({
    due_minor: 120_000,
    actions: ['pay', 'cancel'],
  });
  expect(await dearer.all('/me/bids')).toMatchObject([{ status: 'lost', outcome: 'not_chosen' }]);
  expect(await market.pay(client, order, 'test_decline')).toMatchObject({ status: 'failed' });
  expect(await market.pay(client, order)).toMatchObject({ status: 'success', amount_minor: 120_000 });
  expect((await client.get(`/products/${product.id}`)).stock).toBe(9000);

  await market.step(cheaper, order, 'loaded');
  await market.step(cheaper, order, 'depart');
  await cheaper.post(`/orders/${order.id}/pings`, { pings: [{ lat: 51.5, lng: 0, at: await market.now() }] });
  await expect.poll(() => clientSocket.dataOf('location')).toMatchObject([{ order_id: order.id, lat: 51.5 }]);

  const thread = `/orders/${order.id}/threads/${cheaper.id}/messages`;
  await client.post(thread, { id: crypto.randomUUID(), body: 'Use the side gate' });
  await expect.poll(() => truckerSocket.dataOf('message')).toMatchObject([{ body: 'Use the side gate' }]);

  await market.deliver(cheaper, order);
  await client.post(`/orders/${order.id}/review`, { stars: 4 });
  const finished = await client.get(`/orders/${order.id}`);
  expect(finished).toMatchObject({
    total_minor: 120_000,
    charged_minor: 120_000,
    owed_to_trucker_minor: 35_000,
  });
  expect(finished.trucker).toMatchObject({ rating_avg: 4, rating_count: 1, completed_jobs: 1 });
  expect(finished.events.map((event: any) => event.to_status)).toEqual([
    'awaiting_bids',
    'bid_accepted',
    'confirmed',
    'loading',
    'in_transit',
    'delivered',
    'completed',
  ]);
  expect(Object.keys((await market.anyone.get('/openapi.json')).paths)).toContain(
    '/api/v1/orders/{id}/accept',
  );
});
