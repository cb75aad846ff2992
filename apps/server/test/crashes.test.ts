import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR, SECOND } from '@brickbid/domain/time';
import { expect, test } from 'vitest';
import type { Storage } from '../src/platform/database/open';
import { readErasedList } from '../src/privacy/erased-list';
import { expectBooksToBalance } from './support/books';
import { emptyStorage, ENGINE } from './support/database';
import { asFirstOperator, buildCommand, lookInto, serve } from './support/processes';
import { dice, Traffic } from './support/traffic';

const IS_LONG = process.env.npm_lifecycle_event === 'test:crashes';
const KILLS = IS_LONG ? 100 : 5;
const SEED = Number(process.env.TEST_SEED ?? 1);
const TIMEOUT = IS_LONG ? HOUR : 240 * SECOND;
const STOCK = 100_000_000;
const CREWS = 6;
/** How long a killed server stays down, by its own clock, so that timers are due as it starts. */
const DOWN_FOR = [0, 15 * SECOND, 15 * SECOND, 3 * HOUR, 23.5 * HOUR];

buildCommand();

const tally = (keys: string[]) =>
  keys.reduce<Record<string, number>>(
    (counts, key) => Object.assign(counts, { [key]: (counts[key] ?? 0) + 1 }),
    {},
  );

async function expectNothingLost(storage: Storage, { acknowledged, faults }: Traffic) {
  const engine = await lookInto(storage);
  const { db } = engine;
  const owed = async () => [
    ...(await db.selectFrom('payments').select('id').where('settle_at', 'is not', null).execute()),
    ...(await db.selectFrom('orders').select('id').where('wake_at', 'is not', null).execute()),
    ...(await db.selectFrom('deletions').select('user_id').where('clean_up_owed', '=', true).execute()),
  ];
  await expect.poll(owed, { timeout: TIMEOUT / 3, interval: 200 }).toEqual([]);
  expect(faults).toEqual([]);

  const { orders, bids, payments } = await expectBooksToBalance(engine, STOCK);
  const events = await db.selectFrom('status_events').selectAll().execute();
  const moves = new Set(events.map((event) => `${event.order_id} ${event.to_status}`));
  const files = await readdir(join(storage.dataDir, 'photos'));
  const erased = await db.selectFrom('users').select('id').where('email', 'is', null).execute();

  // Equal both ways: an order that was sent again after a lost reply is still one order.
  expect(orders.map((order) => order.id).sort()).toEqual(acknowledged.orders.toSorted());
  expect(bids.map((bid) => bid.id)).toEqual(expect.arrayContaining(acknowledged.bids));
  expect(acknowledged.moves.filter((move) => !moves.has(move))).toEqual([]);
  expect(acknowledged.proofs.filter((id) => !files.includes(`${id}.jpg`))).toEqual([]);
  expect(erased.map((user) => user.id).sort()).toEqual(acknowledged.erasures.toSorted());
  expect((await readErasedList(storage.dataDir)).sort()).toEqual(acknowledged.erasures.toSorted());
  const askedFor = payments.filter(({ kind, cause }) => kind === 'charge' || cause === 'operator');
  expect(askedFor.map(({ id }) => id).sort()).toEqual(acknowledged.payments.map(({ id }) => id).sort());
  for (const { id, status } of acknowledged.payments.filter((payment) => payment.status !== 'pending')) {
    expect([status, 'refunded']).toContain(payments.find((payment) => payment.id === id)!.status);
  }

  // Every status that an order entered it has left exactly once, but for the one that it is in.
  const left = events
    .filter((event) => event.from_status)
    .map((event) => `${event.order_id} ${event.from_status}`);
  expect(tally([...left, ...orders.map((order) => `${order.id} ${order.status}`)])).toEqual(
    tally(events.map((event) => `${event.order_id} ${event.to_status}`)),
  );
  const timed = events.filter((event) => event.actor_id === null);
  const noticeOf = {
    expired: 'order_expired',
    awaiting_bids: 'payment_lapsed',
    completed: 'order_completed',
  };
  const notices = await db
    .selectFrom('notifications')
    .innerJoin('orders', (on) => on.onRef('orders.id', '=', 'order_id').onRef('client_id', '=', 'user_id'))
    .select(['order_id', 'kind'])
    .where('kind', 'in', Object.values(noticeOf))
    .execute();
  const isKept = (id: string) =>
    !acknowledged.erasures.includes(orders.find((order) => order.id === id)!.client_id);
  expect(tally(notices.map((notice) => `${notice.order_id} ${notice.kind}`))).toEqual(
    tally(
      timed
        .filter((event) => isKept(event.order_id))
        .map((event) => `${event.order_id} ${noticeOf[event.to_status]}`),
    ),
  );
  return { orders: orders.length, payments: payments.length, timers: timed.length, erasures: erased.length };
}

async function killRepeatedly(serverCount: number, kills: number) {
  const storage = await emptyStorage();
  const startAll = (aheadMs = 0) =>
    Promise.all(Array.from({ length: serverCount }, () => serve(storage, { aheadMs })));
  const servers = await startAll();
  const market = await asFirstOperator(servers[0]);
  const traffic = new Traffic(market, await market.product({ stock: STOCK }));
  const crews = [];
  for (let crew = 0; crew < CREWS; crew += 1)
    crews.push([await market.client(), await market.trucker()] as const);

  traffic.urls = servers.map(({ url }) => url);
  const working = Promise.all(
    crews.map(([client, trucker], crew) => traffic.run(client, trucker, SEED * 100 + crew)),
  );
  const roll = dice(SEED);
  for (let kill = 0; kill < kills; kill += 1) {
    // Counted in replies, so that a slow machine gets as far between kills as a fast one.
    const until = traffic.replies + roll(120);
    for (let seen = -1, since = 0; traffic.replies < until && since < 200; seen = traffic.replies) {
      await Promise.race([sleep(5), working]);
      since = traffic.replies === seen ? since + 1 : 0;
    }
    const victim = roll(serverCount);
    traffic.urls = traffic.urls.filter((url) => url !== servers[victim].url);
    await servers[victim].kill();
    if (serverCount === 1) traffic.aheadMs += DOWN_FOR[roll(DOWN_FOR.length)];
    servers[victim] = await serve(storage, { aheadMs: traffic.aheadMs });
    traffic.urls.push(servers[victim].url);
  }

  const restartAll = async (laterMs: number) => {
    traffic.urls = [];
    await Promise.all(servers.map((server) => server.kill()));
    servers.splice(0, serverCount, ...(await startAll((traffic.aheadMs += laterMs))));
    traffic.urls = servers.map(({ url }) => url);
  };
  traffic.winding = true;
  await restartAll(15 * SECOND);
  await working;
  await restartAll(4 * DAY);

  const found = await expectNothingLost(storage, traffic);
  const figures = { kills, replies: traffic.replies, cutOff: traffic.cutOff, ...found };
  if (IS_LONG) process.stdout.write(`${ENGINE} × ${serverCount}: ${JSON.stringify(figures)}\n`);
  return figures;
}

test(
  `${KILLS} kills during ordering, paying, cancelling and deleting lose nothing, and each timer fires once`,
  async () => {
    const figures = await killRepeatedly(1, KILLS);
    expect(Object.entries(figures).filter(([, count]) => count === 0)).toEqual([]);
  },
  TIMEOUT,
);

test.runIf(ENGINE === 'postgres')(
  'nor does killing one of three servers, which all race for the timers',
  async () => {
    const figures = await killRepeatedly(3, IS_LONG ? 30 : 2);
    expect(Object.entries(figures).filter(([, count]) => count === 0)).toEqual([]);
  },
  TIMEOUT,
);
