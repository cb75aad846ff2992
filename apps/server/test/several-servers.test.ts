import { describe, expect, test } from 'vitest';
import { ApiClient, type Person } from './support/api';
import { expectBooksToBalance } from './support/books';
import { emptyStorage, ENGINE } from './support/database';
import { refusal, statusesOf } from './support/expectations';
import { askForDeletion, completion, say } from './support/privacy';
import { asFirstOperator, buildCommand, lookInto, serve } from './support/processes';
import { openSocket } from './support/socket';

/** All three start at once on an empty database, so they also race to migrate it and to make the secret. */
async function startThree() {
  const storage = await emptyStorage();
  const servers = await Promise.all([serve(storage), serve(storage), serve(storage)]);
  const market = await asFirstOperator(servers[0]);
  const onEach = ({ token }: Person) => servers.map(({ url }) => new ApiClient(url, token));
  return { market, onEach, engine: await lookInto(storage) };
}

describe.runIf(ENGINE === 'postgres')('three servers on one database', () => {
  buildCommand();

  test('share events, settings and photos, and close sockets everywhere on sign-out and erasure', async () => {
    const { market, onEach } = await startThree();
    const everywhere = <T>(person: Person, work: (api: ApiClient) => Promise<T>) =>
      Promise.all(onEach(person).map(work));
    await everywhere(market.operator, (api) => api.get('/market'));
    await market.configure();
    await expect
      .poll(() => everywhere(market.operator, async (api) => (await api.get('/market')).currency))
      .toEqual(['GBP', 'GBP', 'GBP']);

    const [client, leaver] = [await market.client(), await market.client()];
    const sockets = await everywhere(client, openSocket);
    const { trucker, order } = await market.orderAt('delivered', { client });
    await say(trucker, order, trucker, 'At the gate');
    for (const { dataOf } of sockets) {
      await expect.poll(() => dataOf('message')).toMatchObject([{ body: 'At the gate' }]);
      expect(dataOf('bid_new')).not.toEqual([]);
      expect(dataOf('status_changed').at(-1)).toEqual({ order_id: order.id, status: 'delivered' });
    }
    await everywhere(client, (api) => api.get(order.proof_photo_url.replace('/api/v1', '')));

    sockets.push(...(await everywhere(leaver, openSocket)));
    await client.post('/auth/sign-out', { refresh_token: client.refreshToken });
    await askForDeletion(leaver);
    await market.operator.post(completion(leaver));
    for (const person of [client, leaver]) {
      expect(new Set(await everywhere(person, (api) => refusal(api.send('GET', '/me'))))).toEqual(
        new Set(['401 not_signed_in']),
      );
    }
    expect(await Promise.all(sockets.map(({ closed }) => closed))).toEqual(Array(6).fill(4401));
  });

  test('never oversell, double an order, a charge or a refund, or book a trucker twice', async () => {
    const { market, onEach, engine } = await startThree();
    const client = await market.client();
    const clients = onEach(client);
    const race = async (paths: string[], bodies: unknown[], headers = {}, apis = clients) =>
      Promise.all(
        apis.map((api, at) =>
          api.send('POST', paths[at % paths.length], bodies[at % bodies.length], headers),
        ),
      );
    const pay = [{ method: 'test_success' }];

    for (let round = 0; round < 4; round += 1) {
      const [product, trucker] = [await market.product({ stock: 1000 }), await market.trucker()];
      const given = { client, trucker, product, order: { quantity: 600 } };
      const placed = await race(['/orders'], [await market.orderRequest(product)], {
        'idempotency-key': `order ${round}`,
      });
      expect(new Set(placed.map(({ body }) => body.id)).size).toBe(1);

      const bids = [];
      for (let count = 0; count < 3; count += 1)
        bids.push(
          (await market.orderAt('awaiting_bids', { ...given, bid: market.slot(placed[0].body, 20) })).bid,
        );
      const accepted = await race(
        bids.map((bid) => `/orders/${bid.order_id}/accept`),
        bids.map(market.acceptance),
      );
      expect(statusesOf(accepted)).toEqual([200, 409, 409]);

      const orders = [];
      for (let count = 0; count < 3; count += 1)
        orders.push((await market.orderAt('bid_accepted', given)).order);
      const sales = await race(
        orders.map(({ id }) => `/orders/${id}/payments`),
        pay,
      );
      expect(statusesOf(sales)).toEqual([201, 409, 409]);

      const sold = orders[sales.findIndex(({ status }) => status === 201)];
      const refund = [{ amount_minor: 100, reason: 'Chipped' }];
      await race(
        [`/operator/orders/${sold.id}/refunds`],
        refund,
        { 'idempotency-key': 'refund' },
        onEach(market.operator),
      );
      expect((await client.get(`/orders/${sold.id}`)).refunded_minor).toBe(100);
      expect(statusesOf(await race([`/orders/${sold.id}/cancel`], [{}]))).toEqual([200, 409, 409]);

      const next = orders.find((order) => order !== sold);
      expect(statusesOf(await race([`/orders/${next.id}/payments`], pay))).toEqual([201, 409, 409]);
    }
    await expectBooksToBalance(engine, 1000);
  });
});
