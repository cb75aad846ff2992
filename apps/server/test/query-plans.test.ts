import { randomUUID } from 'node:crypto';
import { DAY } from '@brickbid/domain/time';
import Database from 'better-sqlite3';
import { expect, test, vi } from 'vitest';
import { emptyStorage } from './support/database';
import { Market } from './support/market';
import { startServer } from '../src/server';
import { addReadyAccounts, standInRoutes } from '../src/stand-in/stand-in';

/** Walking an index in the order of the answer stops at the end of the page. */
const isFirstPage = (sql: string, steps: string[]) =>
  / limit [^)]+$/.test(sql) && !/ where /.test(sql) && !steps.some((step) => step.includes('TEMP B-TREE'));

async function useEverything(market: Market) {
  const { operator } = market;
  const { client, trucker, order } = await market.orderAt('in_transit');
  const path = `/orders/${order.id}`;
  await trucker.post(`${path}/pings`, { pings: [{ lat: 51, lng: 0, at: await market.now() }] });
  await client.post(`${path}/threads/${trucker.id}/messages`, { id: randomUUID(), body: 'Hello' });
  await market.deliver(trucker, order);
  await client.post(`${path}/review`, { stars: 5 });
  const open = await market.orderAt('awaiting_bids', { client, trucker });
  await trucker.post(`/orders/${(await market.orderAt('confirmed', { client, trucker })).order.id}/cancel`);

  const reads = new Map([
    [
      client,
      [
        '/products',
        '/products?type=clay',
        '/orders?state=active&q=a',
        '/me/sites',
        `/orders/${open.order.id}/bids`,
      ],
    ],
    [
      trucker,
      [
        '/jobs',
        `/jobs/${open.order.id}`,
        '/me/bids',
        '/orders?state=active',
        `/truckers/${trucker.id}/reviews`,
      ],
    ],
    [
      operator,
      ['', '?status=confirmed', '?q=7K', `?q=${client.email}`].map((filter) => `/operator/orders${filter}`),
    ],
  ]);
  for (const person of [client, trucker]) {
    reads
      .get(person)!
      .push(
        `${path}/tracking`,
        `${path}/threads`,
        '/notifications',
        '/notifications/unread',
        '/me/export',
        '/me/deletion',
      );
  }
  reads
    .get(operator)!
    .push(
      '/operator/truckers?approval=pending',
      '/operator/disputes',
      '/operator/deletions',
      '/operator/products',
    );
  for (const [person, paths] of reads) for (const each of paths) await person.get(each);

  await market.advance(2 * DAY);
  for (const person of [client, trucker]) {
    await person.post('/me/deletion', { password: person.password });
    await operator.post(`/operator/deletions/${person.id}/complete`);
  }
}

test("SQLite's plan for each statement of a market's day scans no table", async ({ onTestFinished }) => {
  const prepare = vi.spyOn(Database.prototype, 'prepare');
  const settings = {
    ...(await emptyStorage('sqlite')),
    host: '127.0.0.1',
    port: 0,
    rateLimit: 0,
    logLevel: 'silent',
  };
  const server = await startServer(settings, { routes: [standInRoutes], prepare: addReadyAccounts });
  onTestFinished(server.close);
  await useEverything(await new Market(server.url).signInOperator());

  const file = prepare.mock.contexts.at(-1) as Database.Database;
  const statements = prepare.mock.calls
    .map(([sql]) => sql)
    .filter((sql) => /^(select|update|delete)/.test(sql));
  prepare.mockRestore();
  const tables = file
    .prepare("select name from sqlite_master where type = 'table'")
    .pluck()
    .all() as string[];
  const growing = tables.filter((name) => !/^(market|access_codes|kysely_.*)$/.test(name));

  const scans = statements.filter((sql) => {
    const values = Array(sql.split('?').length - 1).fill(null);
    const steps = file
      .prepare(`explain query plan ${sql}`)
      .all(values)
      .map((step: any) => step.detail);
    return (
      steps.some((step) => growing.includes(/^SCAN (\w+)/.exec(step)?.[1] ?? '')) && !isFirstPage(sql, steps)
    );
  });
  expect(statements.length).toBeGreaterThan(100);
  expect(scans).toEqual([]);
});
