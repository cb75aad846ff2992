import { DAY } from '@brickbid/domain/time';
import { expect, test } from 'vitest';
import { refusal } from './support/expectations';
import { YARD } from './support/market';
import { startMarket } from './support/server';

async function start() {
  const market = await startMarket();
  await market.configure();
  await market.setClock('2027-03-27T15:00:00Z');
  const [client, product] = await Promise.all([market.client(), market.product()]);
  const tryToOrder = async (fields = {}, headers = {}) =>
    client.send('POST', '/orders', await market.orderRequest(product, fields), headers);
  return { market, client, product, tryToOrder };
}

test('the deadline counts elapsed hours across a clock change, and impossible dates name the possible ones', async () => {
  const { market, client, product, tryToOrder } = await start();
  expect((await tryToOrder({ wanted_date: '2027-03-29' })).body.bid_deadline).toBe(
    '2027-03-28T11:00:00.000Z',
  );
  expect((await tryToOrder({ wanted_date: '2027-04-10' })).body.bid_deadline).toBe(
    '2027-03-28T15:00:00.000Z',
  );
  expect((await tryToOrder({ wanted_date: '2027-03-28' })).body).toMatchObject({
    reason: 'date_too_soon',
    fields: { wanted_date: expect.stringContaining('2027-03-29') },
  });
  expect(await refusal(tryToOrder({ wanted_date: '2027-06-26' }))).toBe('422 date_too_far');
  expect(await refusal(tryToOrder({ wanted_date: '2027-02-30' }))).toBe('422 invalid_input');

  await market.configure({ time_zone: 'Pacific/Auckland' });
  const quote = await client.post('/quotes', { product_id: product.id, quantity: 500 });
  expect(quote).toMatchObject({ earliest_date: '2027-03-29', latest_date: '2027-06-26' });
});

test("a quote counts a wall exactly, and prices even what can't be ordered", async () => {
  const { market, client } = await start();
  const modular = await market.product({ length_mm: 190, height_mm: 90, unit_price_minor: 19 });
  const wall = { area_m2: 1, skins: 1, joint_mm: 10, waste_percent: 10 };
  expect(await client.post('/quotes', { product_id: modular.id, wall })).toMatchObject({
    quantity: 55,
    subtotal_minor: 1045,
    problems: [{ reason: 'below_minimum', message: 'Minimum order is 500.' }],
  });
  expect(await refusal(client.send('POST', '/quotes', { product_id: modular.id }))).toBe('422 invalid_input');
});

test('quantity, price and availability are checked again when the order is placed', async () => {
  const { market, product, tryToOrder } = await start();
  expect(await refusal(tryToOrder({ quantity: 499 }))).toBe('422 below_minimum');
  expect(await refusal(tryToOrder({ quantity: 10_001 }))).toBe('409 insufficient_stock');
  await market.operator.patch(`/operator/products/${product.id}`, { unit_price_minor: 90 });
  expect((await tryToOrder()).body).toMatchObject({
    reason: 'price_changed',
    details: { unit_price_minor: 90 },
  });
  await market.operator.patch(`/operator/products/${product.id}`, { active: false });
  expect(await refusal(tryToOrder({ unit_price_minor: 90 }))).toBe('409 product_inactive');
});

test('bad input is refused with a message for each field', async () => {
  const { tryToOrder } = await start();
  const bad = {
    quantity: '12',
    site_address: '  ',
    site_lat: 91,
    site_contact: 'a\0b',
    notes: 'x'.repeat(2001),
    wanted_date: '29/03/2027',
  };
  expect((await tryToOrder(bad)).body.fields).toEqual({
    quantity: 'quantity must be a number',
    site_address: 'Address is required',
    site_lat: 'Latitude must be from -90 to 90',
    site_contact: "Site contact has a character that can't be saved",
    notes: 'Notes can have up to 2 000 characters',
    wanted_date: 'wanted_date must be a date written YYYY-MM-DD',
  });
});

test('a repeated key makes one order and answers with it as it now stands', async () => {
  const { client, tryToOrder } = await start();
  const key = { 'idempotency-key': 'double tap' };
  const replies = await Promise.all([1, 2, 3, 4].map(() => tryToOrder({}, key)));
  expect(new Set(replies.map((reply) => reply.body.id)).size).toBe(1);

  await client.post(`/orders/${replies[0].body.id}/cancel`);
  expect((await tryToOrder({}, key)).body.status).toBe('cancelled');
  expect(await refusal(tryToOrder({ quantity: 2000 }, key))).toBe('422 idempotency_key_reused');
  expect(await client.all('/orders')).toHaveLength(1);
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'an empty body may call itself %s',
  async (type) => {
    const { market, client, product } = await start();
    const { id } = await market.order(client, product);
    expect(await client.post(`/orders/${id}/cancel`, undefined, { 'content-type': type })).toMatchObject({
      status: 'cancelled',
    });
  },
);

test('an order keeps its own copy of the product and the yard', async () => {
  const { market, client, product } = await start();
  const order = await market.order(client, product);
  await market.operator.patch(`/operator/products/${product.id}`, {
    name: 'Renamed',
    unit_price_minor: 99,
    active: false,
  });
  await market.configure({ yard: null });
  expect(await client.get(`/orders/${order.id}`)).toMatchObject({
    product: { name: product.name },
    unit_price_minor: 85,
    yard: YARD,
  });
});

test('timers survive a restart and fire once', async () => {
  const { market, client, product } = await start();
  const order = await market.order(client, product);
  await market.server.close();

  const again = await startMarket({ settings: market.server.platform.settings });
  const sameClient = Object.assign(client, { url: again.url });
  await Promise.all(
    [1, 2, 3].map(() => again.setClock(new Date(Date.parse(order.bid_deadline) + DAY).toISOString())),
  );
  expect(await sameClient.all('/orders?state=past')).toMatchObject([{ status: 'expired' }]);
  expect(await sameClient.all('/notifications')).toMatchObject([
    { kind: 'order_expired', order_id: order.id },
  ]);
});

test('orders are found by what people type, and typed text stays text', async () => {
  const { market, client, product } = await start();
  const one = await market.order(client, product, {
    site_address: '5 Église Lane',
    job_reference: "100% O'Neil_x",
  });
  const two = await market.order(client, product);
  await market.order(client, product, { site_address: '12  sample street.' });
  const found = async (person: typeof client, path: string, q: string) =>
    (await person.all(`${path}?q=${encodeURIComponent(q)}`)).map((order) => order.id);

  for (const q of ['%', "o'neil_", ' Église ', one.reference.toLowerCase().replace('-', '')]) {
    expect(await found(client, '/orders', q)).toEqual([one.id]);
  }
  for (const q of [
    two.id.toUpperCase(),
    two.reference.toLowerCase().replace('-', ' '),
    two.reference.slice(0, 7),
  ]) {
    expect(await found(market.operator, '/operator/orders', q)).toEqual([two.id]);
  }
  expect(await found(market.operator, '/operator/orders', client.email.toUpperCase())).toHaveLength(3);
  expect((await client.all('/me/sites')).map((site) => site.site_address)).toEqual([
    '12  sample street.',
    '5 Église Lane',
  ]);
});
