import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { expectBooksToBalance } from './support/books';
import { emptyStorage, ENGINE } from './support/database';
import { refusal } from './support/expectations';
import { TINY_PHOTO } from './support/market';
import { asFirstOperator, buildCommand, lookInto, serve } from './support/processes';
import { databaseProxy } from './support/proxy';
import { openSocket } from './support/socket';

const UNAVAILABLE = '503 storage_unavailable';

buildCommand();

test.runIf(process.platform === 'linux')(
  'a disk that takes no more gives 503, and the server goes on once it does',
  async () => {
    const storage = await emptyStorage();
    const server = await serve(storage);
    const market = await asFirstOperator(server);
    const { client, trucker, order, product } = await market.orderAt('bid_accepted');
    const limitFiles = (bytes: string) =>
      execFileSync('prlimit', [`--pid=${server.child.pid}`, `--fsize=${bytes}:`]);

    limitFiles('10');
    expect(await refusal(trucker.upload(TINY_PHOTO))).toBe(UNAVAILABLE);
    expect(await readdir(join(storage.dataDir, 'photos'))).toEqual([]);
    if (ENGINE === 'sqlite') {
      const request = await market.orderRequest(product);
      const writes = [
        client.send('POST', `/orders/${order.id}/payments`, { method: 'test_success' }),
        client.send('POST', '/orders', request),
      ];
      expect(await Promise.all(writes.map(refusal))).toEqual([UNAVAILABLE, UNAVAILABLE]);
    }
    expect(await client.get('/orders')).toMatchObject({ items: [{ status: 'bid_accepted' }] });

    limitFiles('unlimited');
    expect((await market.pay(client, order)).status).toBe('success');
    expect((await trucker.upload(TINY_PHOTO)).status).toBe(201);
    await expectBooksToBalance(await lookInto(storage), product.stock);
  },
);

test.runIf(ENGINE === 'postgres').each(['down', 'silent'] as const)(
  'a database that goes %s gives 503 and closes the sockets, and the server goes on once it is back',
  async (fault) => {
    const { dataDir, database } = await emptyStorage();
    const proxy = await databaseProxy(database!);
    if (fault === 'silent') proxy.url.searchParams.set('query_timeout', '3000');
    const market = await asFirstOperator(await serve({ dataDir, database: proxy.url.href }));
    const { client, order, product } = await market.orderAt('bid_accepted');
    const socket = await openSocket(client);
    const key = { 'idempotency-key': randomUUID() };
    const pay = () => client.send('POST', `/orders/${order.id}/payments`, { method: 'test_success' }, key);

    proxy.set(fault);
    const replies = [pay(), client.send('GET', `/orders/${order.id}`), market.anyone.send('GET', '/health')];
    expect(await Promise.all(replies.map(refusal))).toEqual([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]);
    expect(await socket.closed).toBe(1013);

    proxy.set('up');
    await expect.poll(async () => (await pay()).body.status, { timeout: 40_000 }).toBe('success');
    await expect.poll(async () => (await openSocket(client)).frames).toEqual([{ type: 'ready' }]);
    await expectBooksToBalance(await lookInto({ dataDir, database }), product.stock);
  },
  120_000,
);

test('SIGTERM, even twice, lets a slow payment be answered and says goodbye to sockets', async () => {
  const storage = await emptyStorage();
  const server = await serve(storage);
  const market = await asFirstOperator(server);
  const { client, order, product } = await market.orderAt('bid_accepted');
  const [socket, deaf] = [await openSocket(client), await openSocket(client)];
  deaf.socket.pause();
  const paying = market.pay(client, order, 'test_slow');
  const statusesSeenBy = async (person) =>
    (await person.get(`/orders/${order.id}`)).payments.map((each) => each.status);
  await expect.poll(() => statusesSeenBy(client)).toEqual(['pending']);

  void server.kill('SIGTERM');
  expect(await socket.closed).toBe(1001);
  expect(await server.kill('SIGTERM')).toMatchObject({ code: 0 });
  expect((await paying).status).toBe('failed');

  await serve(storage);
  const engine = await lookInto(storage);
  await expect
    .poll(async () =>
      (await expectBooksToBalance(engine, product.stock)).payments
        .map((each) => `${each.kind} ${each.status}`)
        .sort(),
    )
    .toEqual(['charge refunded', 'refund success']);
});
