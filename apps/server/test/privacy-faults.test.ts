import { appendFile, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { expect, test, vi } from 'vitest';
import { addToErasedList, ERASED_LIST, readErasedList } from '../src/privacy/erased-list';
import { eraseAgain } from '../src/privacy/erasure';
import { emptyStorage, ENGINE } from './support/database';
import { startMarkedMarket } from './support/marked-market';
import { askForDeletion, completion, dataFolderBytes, erase, tablesAsText } from './support/privacy';
import { startMarket } from './support/server';

/** Checking the password takes a while, so the rival starts at different points of it. */
const HEAD_STARTS = [0, 5, 10, 15, 20, 30, 45, 80];

test('a new order racing a request is either refused or blocks it', async () => {
  const market = await startMarket();
  const request = await market.orderRequest(await market.product());
  for (const ms of HEAD_STARTS) {
    const client = await market.client();
    const [completed, placed] = await Promise.all([
      askForDeletion(client).then(() => market.operator.send('POST', completion(client))),
      sleep(ms).then(() => client.send('POST', '/orders', request)),
    ]);
    expect(['201 409', '409 200', '401 200']).toContain(`${placed.status} ${completed.status}`);
  }
});

test("an acceptance racing its trucker's request is either refused or blocks it", async () => {
  const market = await startMarket();
  const [client, product] = [await market.client(), await market.product()];
  for (const ms of HEAD_STARTS) {
    const { trucker, order, bid } = await market.orderAt('awaiting_bids', { client, product });
    const [completed, accepted] = await Promise.all([
      askForDeletion(trucker).then(() => market.operator.send('POST', completion(trucker))),
      sleep(ms).then(() => client.send('POST', `/orders/${order.id}/accept`, market.acceptance(bid))),
    ]);
    expect(['200 409', '409 200']).toContain(`${accepted.status} ${completed.status}`);
    expect(await client.get(`/orders/${order.id}`)).toMatchObject({ bid_count: 0 });
  }
});

test('taking a request back races its completion, and only one of them happens', async () => {
  const market = await startMarket();
  for (const ms of [0, 1, 2, 4, 8]) {
    const client = await market.client();
    await askForDeletion(client);
    const [completed, takenBack] = await Promise.all([
      market.operator.send('POST', completion(client)),
      sleep(ms).then(() => client.send('DELETE', '/me/deletion')),
    ]);
    expect(['200 409', '401 200']).toContain(`${takenBack.status} ${completed.status}`);
  }
});

test('completing five times at once, and again later, leaves one record', async () => {
  const market = await startMarket();
  const { client } = await market.orderAt('completed');
  await askForDeletion(client);
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => market.operator.post(completion(client))));
  await market.advance(60_000);

  const record = await market.operator.post(completion(client));
  expect(replies).toEqual(Array(5).fill(record));
  expect(await market.operator.all('/operator/deletions?state=completed')).toEqual([record]);
  expect(await readErasedList(market.server.platform.settings.dataDir)).toEqual([client.id]);
});

test('a clean-up that was cut short is finished after a restart', async () => {
  const { market, marks, people } = await startMarkedMarket();
  const { settings, photoFiles } = market.server.platform;
  vi.spyOn(photoFiles, 'remove').mockRejectedValue(new Error('The power went'));
  expect(await erase(market, people.client)).toMatchObject({ clean_up_owed: true });
  expect(marks.client.foundIn(await dataFolderBytes(market))).toContain('proof');
  await market.server.close();

  const restarted = await startMarket({ settings });
  await expect
    .poll(() => restarted.operator.all('/operator/deletions?state=completed'))
    .toMatchObject([{ clean_up_owed: false }]);
  expect(marks.client.foundIn(await dataFolderBytes(restarted))).toEqual([]);
  expect(await readFile(join(settings.dataDir, ERASED_LIST), 'utf8')).toBe(`${people.client.id}\n`);
});

test('bids that a crash left open after a request are withdrawn', async () => {
  const market = await startMarket();
  const { trucker, bid } = await market.orderAt('awaiting_bids');
  await askForDeletion(trucker);
  const { db } = market.server.platform;
  await db.updateTable('orders').set({ bid_count: 1 }).where('id', '=', bid.order_id).execute();
  await db.updateTable('bids').set({ status: 'active' }).where('id', '=', bid.id).execute();

  await market.advance(0);
  expect(await trucker.all('/me/bids')).toMatchObject([{ status: 'withdrawn' }]);
});

if (ENGINE === 'sqlite') {
  test('the clean-up stays owed while another process reads the file', async () => {
    const { market, marks, people } = await startMarkedMarket();
    const backup = new Database(join(market.server.platform.settings.dataDir, 'brickbid.sqlite'));
    backup.exec('begin; select count(*) from users');

    expect(await erase(market, people.trucker)).toMatchObject({ clean_up_owed: true });
    backup.close();
    await market.advance(0);
    expect(await market.operator.get(`/operator/deletions/${people.trucker.id}`)).toMatchObject({
      clean_up_owed: false,
    });
    expect(marks.trucker.foundIn(await dataFolderBytes(market))).toEqual([]);
  });
}

test('half a line in the list of the erased spoils no other', async () => {
  const { dataDir } = await emptyStorage('sqlite');
  const [first, torn, last] = [crypto.randomUUID(), crypto.randomUUID(), crypto.randomUUID()];
  await appendFile(join(dataDir, ERASED_LIST), `${first.toUpperCase()}\r\n${torn.slice(0, 28)}`);
  await addToErasedList(dataDir, [first, last]);
  expect(await readErasedList(dataDir)).toEqual([first, last]);
});

test('restored people are erased again with no request, and no money or stock moves', async () => {
  const market = await startMarket();
  const { client, order, product } = await market.orderAt('delivered');
  const { trucker } = await market.orderAt('awaiting_bids', { client, product });
  const { platform } = market.server;
  const listed = [client.id, trucker.id, crypto.randomUUID()];

  expect(await eraseAgain(platform, listed)).toMatchObject({
    erased: 2,
    unsettled: [{ kind: 'active_order', reference: order.reference }, { status: 'awaiting_bids' }],
  });
  expect(await eraseAgain(platform, listed)).toEqual({ erased: 0, unsettled: [] });
  expect(await readErasedList(platform.settings.dataDir)).toEqual(listed);
  expect(await readdir(platform.photoFiles.dir)).toEqual([]);
  expect(await tablesAsText(market)).not.toMatch(new RegExp(`Sample Street|Sample Client|${trucker.email}`));

  await market.advance(3 * 86_400_000);
  expect(await market.operator.all('/operator/orders')).toMatchObject([
    { status: 'expired' },
    { status: 'completed', charged_minor: 120_000, refunded_minor: 0 },
  ]);
  expect(await market.operator.get(`/products/${product.id}`)).toMatchObject({ stock: 9000 });
});
