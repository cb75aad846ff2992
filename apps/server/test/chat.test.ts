import { randomUUID } from 'node:crypto';
import { DAY } from '@brickbid/domain/time';
import { expect, test } from 'vitest';
import type { Person } from './support/api';
import { refusal } from './support/expectations';
import { startMarket } from './support/server';

const threadOf = (order: any, trucker: Person) => `/orders/${order.id}/threads/${trucker.id}`;
const say = (person: Person, thread: string, body: string, id = randomUUID()) =>
  person.send('POST', `${thread}/messages`, { id, body });

test('a bidder can ask, only the two of them read it, and it turns read-only when another bid wins', async () => {
  const market = await startMarket();
  const { client, trucker, order, bid } = await market.orderAt('awaiting_bids');
  const [asker, outOfArea] = [await market.trucker(), await market.trucker({ base_lat: 10 })];
  const thread = threadOf(order, asker);

  expect(await refusal(say(client, thread, 'Hello?'))).toBe('404 not_found');
  expect(await refusal(say(outOfArea, threadOf(order, outOfArea), 'Me too'))).toBe('404 not_found');
  await say(asker, thread, 'Is there a forklift?');
  expect(await client.all(`/orders/${order.id}/threads`)).toMatchObject([
    { trucker_id: asker.id, unread: 1, closed: null },
  ]);
  expect(await client.post(`${thread}/read`)).toMatchObject({ unread: 0 });
  expect(await client.all('/notifications')).toMatchObject([
    { kind: 'message_new', read: true },
    { read: false },
  ]);
  await say(client, thread, 'Yes');
  expect(await asker.all(`/orders/${order.id}/threads`)).toMatchObject([{ name: 'Client', unread: 1 }]);
  expect(await refusal(trucker.send('GET', `${thread}/messages`))).toBe('404 not_found');
  expect(await refusal(market.operator.send('GET', `${thread}/messages`))).toBe('403 wrong_role');

  await market.accept(client, bid);
  expect(await refusal(say(asker, thread, 'Still there?'))).toBe('409 thread_closed');
  expect(await asker.all(`${thread}/messages`)).toHaveLength(2);
  expect((await say(client, threadOf(order, trucker), 'Welcome')).status).toBe(201);
});

test('a message sent again adds nothing, even after the thread closes 7 days from delivery', async () => {
  const market = await startMarket();
  const { client, trucker, order } = await market.orderAt('delivered');
  const thread = threadOf(order, trucker);
  const id = randomUUID();
  await Promise.all([say(client, thread, 'one', id), say(client, thread, 'one', id)]);
  for (const body of ['two', 'three']) await say(trucker, thread, body);
  expect(await refusal(say(trucker, thread, 'not mine', id))).toBe('409 id_taken');

  await market.advance(7 * DAY);
  expect((await say(client, thread, 'one', id)).body).toMatchObject({ id, body: 'one' });
  expect(await refusal(say(client, thread, 'four'))).toBe('409 thread_closed');

  const latest = await client.get(`${thread}/messages?limit=2`);
  const earlier = await client.get(`${thread}/messages?limit=2&cursor=${latest.next_cursor}`);
  expect([...earlier.items, ...latest.items].map((message) => message.body)).toEqual(['one', 'two', 'three']);
  const told = (await trucker.all('/notifications')).filter((each) => each.kind === 'message_new');
  expect(told).toMatchObject([{ order_id: order.id, trucker_id: trucker.id }]);
});
