import { expect, test } from 'vitest';
import { ApiClient } from './support/api';
import { ENGINE } from './support/database';
import { refusal } from './support/expectations';
import { startMarket } from './support/server';

/** On PostgreSQL the reads go to a second server, which learns of each write only by a signal. */
async function writerAndReader() {
  const market = await startMarket();
  const reader =
    ENGINE === 'postgres' ? await startMarket({ settings: market.server.platform.settings }) : market;
  return { market, readingAs: ({ token }: ApiClient) => new ApiClient(reader.url, token) };
}

test('a price or stock is never read as it was before an acknowledged change', async () => {
  const { market, readingAs } = await writerAndReader();
  const { id } = await market.product({ stock: 0 });
  const reader = readingAs(await market.client());
  const read = async () => [await reader.get(`/products/${id}`), ...(await reader.get('/products')).items];

  for (let round = 1; round <= 40; round += 1) {
    // Reads that overlap a write are the ones that could put an old value back.
    await Promise.all([read(), market.operator.post(`/operator/products/${id}/stock`, { delta: 1 }), read()]);
    expect(await read()).toMatchObject([{ stock: round }, { stock: round }]);
    await market.operator.patch(`/operator/products/${id}`, { unit_price_minor: round });
    expect(await read()).toMatchObject([{ unit_price_minor: round }, { unit_price_minor: round }]);
  }
});

test("each party's list of orders follows every change, and is nobody else's", async () => {
  const { market, readingAs } = await writerAndReader();
  const [client, trucker, product] = [await market.client(), await market.trucker(), await market.product()];
  const bystander = await market.client();
  const lists = () =>
    Promise.all(
      [client, trucker, bystander].map(async (each) => (await readingAs(each).get('/orders')).items),
    );
  expect(await lists()).toEqual([[], [], []]);

  const order = await market.order(client, product);
  expect(await lists()).toMatchObject([[{ bid_count: 0 }], [], []]);
  const bid = await market.bid(trucker, order);
  expect(await lists()).toMatchObject([[{ bid_count: 1 }], [], []]);
  await market.accept(client, bid);
  expect(await lists()).toMatchObject([[{ status: 'bid_accepted' }], [{ id: order.id }], []]);
  await market.pay(client, order);
  expect(await lists()).toMatchObject([[{ status: 'confirmed' }], [{ status: 'confirmed' }], []]);
  await trucker.post(`/orders/${order.id}/cancel`);
  expect(await lists()).toMatchObject([[{ refunded_minor: 35_000 }], [], []]);
});

test('a new role and a sign-out count from the very next request', async () => {
  const { market, readingAs } = await writerAndReader();
  for (let round = 0; round < 5; round += 1) {
    const person = await market.newcomer();
    const reader = readingAs(person);
    expect(await refusal(reader.send('GET', '/orders'))).toBe('403 wrong_role');
    await person.post('/me/profile', { role: 'client', name: 'Sample', phone: '020 7946 0000' });
    expect((await reader.send('GET', '/orders')).status).toBe(200);
    await market.anyone.post('/auth/sign-out', { refresh_token: person.refreshToken });
    expect(await refusal(reader.send('GET', '/orders'))).toBe('401 not_signed_in');
  }
});

test('a write that fails undoes its own transaction, and none of those beside it', async () => {
  const { platform } = (await startMarket()).server;
  const entry = () => ({
    key: crypto.randomUUID(),
    order_id: crypto.randomUUID(),
    amount_minor: 1,
    outcome: 'charged' as const,
    answer_at: platform.clock.now(),
  });
  const [first, undone, last] = [entry(), entry(), entry()];
  const writing = (...rows: ReturnType<typeof entry>[]) =>
    platform.transact(async (tx) =>
      rows.forEach((row) => tx.write(tx.db.insertInto('gateway_ledger').values(row))),
    );

  const outcomes = await Promise.allSettled([writing(first), writing(undone, undone), writing(last)]);
  expect(outcomes).toMatchObject([
    { status: 'fulfilled' },
    { reason: { message: expect.stringMatching(/unique/i) } },
    { status: 'fulfilled' },
  ]);
  const stored = await platform.db.selectFrom('gateway_ledger').select('key').execute();
  expect(stored.map((row) => row.key).sort()).toEqual([first.key, last.key].sort());
});
