import { expect, test } from 'vitest';
import type { Person } from './support/api';
import { askForDeletion, completion, erase, refund, say, secondOperator } from './support/privacy';
import { startMarket, type TestMarket } from './support/server';
import { openSocket } from './support/socket';

const DAY = 86_400_000;

const deletionNotices = async ({ operator }: TestMarket) =>
  (await operator.all('/notifications'))
    .map(({ kind }) => kind)
    .filter((kind) => kind.startsWith('deletion'))
    .reverse();

const blockerKinds = async (person: Person) =>
  (await person.get('/me/deletion')).blockers.map(({ kind }) => kind);

test("the preview gives a person's own counts, and the record repeats them", async () => {
  const market = await startMarket();
  const { client, trucker, order } = await market.orderAt('completed', { bid: { note: 'Crane on board' } });
  await market.orderAt('completed');
  await say(client, order, trucker, 'Thank you');
  await say(trucker, order, trucker, 'Any time');
  await client.post(`/orders/${order.id}/review`, { stars: 5 });

  const counts = (list: any[]) => Object.fromEntries(list.map(({ kind, count }) => [kind, count]));
  const notifications = async (person: Person) => (await person.all('/notifications')).length;
  const preview = await client.get('/me/deletion');
  expect(preview).toMatchObject({ requested_at: null, due_at: null, blockers: [] });
  expect(counts(preview.erased)).toEqual({
    ...{ account: 1, sites: 1, messages: 2, photos: 1, bid_notes: 1, sign_ins: 1 },
    notifications: await notifications(client),
  });
  expect(counts(preview.kept)).toEqual({ orders: 1, payments: 1, stars: 1 });

  const truckers = await trucker.get('/me/deletion');
  expect(counts(truckers.erased)).toEqual({
    ...{ account: 1, vehicle: 1, messages: 1, bid_notes: 1, sign_ins: 1 },
    notifications: await notifications(trucker),
  });
  expect(counts(truckers.kept)).toEqual({ jobs: 1, bids: 1, stars: 1 });

  await askForDeletion(client);
  const { erased, kept } = preview;
  expect(await market.operator.get(`/operator/deletions/${client.id}`)).toMatchObject({ erased, kept });
  expect(await market.operator.post(completion(client))).toMatchObject({ erased });
});

test('a request needs the password, is due in 30 days however often it is made, and can be taken back', async () => {
  const market = await startMarket();
  await market.setClock('2027-03-01T10:00:00Z');
  const [client, product] = [await market.client(), await market.product()];

  expect(await client.send('POST', '/me/deletion', { password: 'a guess' })).toMatchObject({
    status: 422,
    body: { fields: { password: 'That is not your password.' } },
  });
  expect(await market.operator.all('/operator/deletions')).toEqual([]);

  const dates = { requested_at: '2027-03-01T10:00:00.000Z', due_at: '2027-03-31T10:00:00.000Z' };
  expect(await askForDeletion(client)).toMatchObject(dates);
  await market.advance(DAY);
  expect(await askForDeletion(client)).toMatchObject(dates);
  await expect(market.order(client, product)).rejects.toThrow('deletion_requested');

  expect(await client.delete('/me/deletion')).toMatchObject({ requested_at: null, due_at: null });
  expect(await market.operator.all('/operator/deletions')).toEqual([]);
  expect(await market.operator.send('POST', completion(client))).toMatchObject({
    status: 409,
    body: { reason: 'not_requested' },
  });
  expect(await market.order(client, product)).toMatchObject({ status: 'awaiting_bids' });
});

test('a trucker who asks is hidden on open screens, loses their open bids and hears of no new jobs', async () => {
  const market = await startMarket();
  const { client, trucker, product, order: underWay } = await market.orderAt('confirmed');
  const open = await market.order(client, product);
  await market.bid(trucker, open);
  const socket = await openSocket(client);

  await askForDeletion(trucker);
  await expect
    .poll(() => socket.dataOf('status_changed'))
    .toContainEqual({ order_id: underWay.id, status: 'confirmed' });
  expect((await client.get(`/orders/${underWay.id}`)).trucker).toMatchObject({
    name: 'Hidden user',
    plate: 'AB12 CDE',
  });
  expect(await client.all(`/orders/${open.id}/bids`)).toEqual([]);
  expect(await client.get(`/orders/${open.id}`)).toMatchObject({ bid_count: 0 });

  const later = await market.order(client, product);
  expect((await trucker.all('/notifications')).filter(({ order_id }) => order_id === later.id)).toEqual([]);
  expect(await market.step(trucker, underWay, 'loaded')).toMatchObject({ status: 'loading' });
});

test('an active order, an open report and a pending refund each block both parties', async () => {
  let gatewayIsDown = true;
  const market = await startMarket({
    gateway: (local) => ({
      ...local,
      refund: (transfer) => (gatewayIsDown ? Promise.reject(new Error('Down')) : local.refund(transfer)),
    }),
  });
  const { client, trucker, order } = await market.orderAt('delivered');
  await askForDeletion(trucker);
  expect((await askForDeletion(client)).blockers).toEqual([
    { kind: 'active_order', order_id: order.id, reference: order.reference, status: 'delivered' },
  ]);
  async function expectBlockedBy(kind: string) {
    for (const person of [client, trucker]) {
      expect(await blockerKinds(person)).toEqual([kind]);
      expect(await market.operator.send('POST', completion(person))).toMatchObject({
        status: 409,
        body: { reason: 'deletion_blocked', message: expect.stringContaining(order.reference) },
      });
    }
  }

  await expectBlockedBy('active_order');
  await market.step(client, order, 'received');
  const report = await trucker.post(`/orders/${order.id}/disputes`, { text: 'Kept waiting' });
  await expectBlockedBy('open_dispute');
  await market.operator.post(`/operator/disputes/${report.id}/close`, { note: 'Noted' });
  await refund(market.operator, order, 'Goodwill');
  await expectBlockedBy('pending_refund');

  gatewayIsDown = false;
  await market.advance(60_000);
  expect(await market.operator.post(completion(client))).toMatchObject({ completed_at: await market.now() });
});

test('operators hear once when a request arrives, comes unblocked and has 7 days left', async () => {
  const market = await startMarket();
  await market.advance(0);
  const { client, order } = await market.orderAt('confirmed');
  await askForDeletion(client);
  await askForDeletion(client);
  await market.advance(DAY);
  expect(await deletionNotices(market)).toEqual(['deletion_requested']);

  await client.post(`/orders/${order.id}/cancel`);
  await market.advance(22 * DAY - 1);
  expect(await deletionNotices(market)).toEqual(['deletion_requested', 'deletion_unblocked']);
  await Promise.all([market.advance(1), market.advance(1)]);
  await market.advance(DAY);
  expect(await deletionNotices(market)).toEqual([
    'deletion_requested',
    'deletion_unblocked',
    'deletion_due_soon',
  ]);
});

test('the queue pages by due date, names nobody, and keeps the completed apart', async () => {
  const market = await startMarket();
  const people = [
    await market.newcomer(),
    await market.trucker({ approval: 'rejected' }),
    await market.client(),
  ];
  for (const [index, day] of ['03-20', '03-01', '03-20'].entries()) {
    await market.setClock(`2027-${day}T10:00:00Z`);
    await askForDeletion(people[index]);
  }
  await market.setClock('2027-03-31T11:00:00Z');

  const first = await market.operator.get('/operator/deletions?limit=2');
  const second = await market.operator.get(`/operator/deletions?limit=2&cursor=${first.next_cursor}`);
  expect([...first.items, ...second.items]).toMatchObject([
    { user_id: people[1].id, role: 'trucker', days_left: -1 },
    { user_id: people[0].id, role: null, days_left: 19 },
    { user_id: people[2].id, role: 'client', days_left: 19 },
  ]);
  expect(JSON.stringify([first, second])).not.toMatch(/Sample|@/);
  expect((await market.operator.send('GET', '/operator/deletions?cursor=x_y')).status).toBe(422);

  for (const person of people) {
    await market.advance(1000);
    await market.operator.post(completion(person));
  }
  expect(await market.operator.all('/operator/deletions')).toEqual([]);
  const latest = await market.operator.get('/operator/deletions?state=completed&limit=1');
  const earlier = await market.operator.get(
    `/operator/deletions?state=completed&cursor=${latest.next_cursor}`,
  );
  expect([...latest.items, ...earlier.items].map(({ user_id }) => user_id)).toEqual(
    people.map(({ id }) => id).reverse(),
  );
});

test('completion ends tokens and sockets at once, and frees the email', async () => {
  const market = await startMarket();
  const client = await market.client();
  const socket = await openSocket(client);
  await erase(market, client);

  expect(await socket.closed).toBe(4401);
  expect((await client.send('GET', '/me')).status).toBe(401);
  const { email, password, refreshToken } = client;
  expect((await market.anyone.send('POST', '/auth/refresh', { refresh_token: refreshToken })).status).toBe(
    401,
  );
  expect((await market.anyone.send('POST', '/auth/sign-in', { email, password })).status).toBe(401);
  expect((await market.newcomer(email)).id).not.toBe(client.id);
});

test("the last operator can't be deleted, even by two who erase each other at once", async () => {
  const market = await startMarket();
  const { operator } = market;
  expect((await askForDeletion(operator)).blockers).toMatchObject([{ kind: 'last_operator' }]);
  expect(await operator.send('POST', completion(operator))).toMatchObject({
    status: 409,
    body: { reason: 'last_operator' },
  });

  const other = await secondOperator(market);
  await askForDeletion(other);
  const replies = await Promise.all([
    operator.send('POST', completion(other)),
    other.send('POST', completion(operator)),
  ]);
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
});

test("what a person wrote stays text in their export's page", async () => {
  const market = await startMarket();
  await market.configure();
  const notes = '</dd><script>alert("&")</script>';
  const { client } = await market.orderAt('confirmed', { order: { notes } });

  const reply = await client.send('GET', '/me/export?format=html');
  expect(reply.headers.get('content-disposition')).toBe('attachment; filename="brickbid-data.html"');
  expect(String(reply.body)).not.toContain('<script');
  expect(String(reply.body)).toContain('<dt>Subtotal</dt><dd>£850.00</dd>');
  expect(await client.get('/me/export')).toMatchObject({ currency: 'GBP', orders: [{ notes }] });
});
