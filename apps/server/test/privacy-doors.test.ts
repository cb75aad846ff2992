import { readdir } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';
import { eraseAgain } from '../src/privacy/erasure';
import { TINY_PHOTO } from './support/market';
import { askForDeletion, completion, erase, refund, say, tablesAsText } from './support/privacy';
import { startMarket } from './support/server';

const QUOTE = 'Sample Client of 12 Sample Street';

test("nothing more can be written on an erased client's order, though it can be refunded", async () => {
  const market = await startMarket();
  const { client, trucker, order } = await market.orderAt('completed');
  await refund(market.operator, order, QUOTE, 'before');
  await erase(market, client);

  expect((await trucker.get(`/orders/${order.id}`)).actions).toEqual([]);
  await expect(trucker.post(`/orders/${order.id}/disputes`, { text: QUOTE })).rejects.toThrow(
    'has been deleted',
  );
  await expect(say(trucker, order, trucker, QUOTE)).rejects.toThrow('thread_closed');
  await expect(refund(market.operator, order, QUOTE, 'before')).rejects.toThrow('idempotency_key_reused');
  expect(await refund(market.operator, order, QUOTE)).toMatchObject({ status: 'success', reason: null });

  expect(await market.operator.get(`/orders/${order.id}`)).toMatchObject({ refunded_minor: 200 });
  expect(await tablesAsText(market)).not.toMatch(
    new RegExp(`Sample Street|^notifications .*${client.id}`, 'm'),
  );
});

test('an erased trucker can be given stars, but no words', async () => {
  const market = await startMarket();
  const { client, trucker, order } = await market.orderAt('completed');
  await erase(market, trucker);

  const review = (text?: string) => client.send('POST', `/orders/${order.id}/review`, { stars: 5, text });
  expect(await review('Sample Trucker was early')).toMatchObject({
    status: 422,
    body: { reason: 'trucker_deleted' },
  });
  expect((await review()).status).toBe(201);
  expect(await client.get(`/truckers/${trucker.id}`)).toMatchObject({
    name: 'Deleted user',
    rating_count: 1,
  });
});

test('a report racing a completion is either refused or blocks it', async () => {
  const market = await startMarket();
  for (let round = 0; round < 5; round++) {
    const { client, trucker, order } = await market.orderAt('completed');
    await askForDeletion(client);
    const [completed, reported] = await Promise.all([
      market.operator.send('POST', completion(client)),
      trucker.send('POST', `/orders/${order.id}/disputes`, { text: QUOTE }),
    ]);
    expect(['201 409', '409 200']).toContain(`${reported.status} ${completed.status}`);
  }
});

test("an upload that outlasts its uploader's erasure is not kept", async () => {
  const market = await startMarket();
  const client = await market.client();
  const { photoFiles } = market.server.platform;
  const write = photoFiles.write.bind(photoFiles);
  vi.spyOn(photoFiles, 'write').mockImplementation(async (id, jpeg) => {
    await erase(market, client);
    await write(id, jpeg);
  });

  expect((await client.upload(TINY_PHOTO)).status).toBe(401);
  expect(await readdir(photoFiles.dir)).toEqual([]);
});

test('orders that a restore left active can be settled, and gain no words or photo', async () => {
  const market = await startMarket();
  const { client, trucker, order: driving } = await market.orderAt('in_transit');
  const { order: paid } = await market.orderAt('confirmed', { client });
  const report = await client.post(`/orders/${paid.id}/disputes`, { text: QUOTE });
  await eraseAgain(market.server.platform, [client.id]);

  await market.operator.post(`/operator/disputes/${report.id}/close`, { note: QUOTE });
  await market.operator.post(`/operator/orders/${paid.id}/cancel`, { reason: QUOTE });
  expect(await market.deliver(trucker, driving)).toMatchObject({
    status: 'delivered',
    proof_photo_url: null,
  });
  expect(await tablesAsText(market)).not.toContain('Sample Street');
});
