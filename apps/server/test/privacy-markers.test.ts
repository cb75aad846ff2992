import { expect, test } from 'vitest';
import type { Person } from './support/api';
import { ENGINE } from './support/database';
import { startMarkedMarket } from './support/marked-market';
import { dataFolderBytes, erase, tablesAsText, type Markers } from './support/privacy';
import { openSocket } from './support/socket';

type Marked = Awaited<ReturnType<typeof startMarkedMarket>>;

const ROLES = ['client', 'trucker', 'operator'] as const;
/** Overwritten or deleted long before the erasure, though their bytes may linger. */
const SHORT_LIVED = /^(earlier rejection|ping .*)$/;

/** The answer to every GET route that the server publishes, for each of the market's records. */
async function everyReply({ market, people, orders, product }: Marked, reader: Person): Promise<string> {
  const { paths } = await market.anyone.get('/openapi.json');
  const ids = [...orders, product, ...Object.values(people)].map(({ id }) => id);
  const urls = Object.keys(paths)
    .filter((path) => paths[path].get && !path.endsWith('/socket'))
    .map((path) => path.replace('/api/v1', '').replace('{trucker_id}', people.trucker.id))
    .flatMap((path) => (path.includes('{') ? ids.map((id) => path.replace(/{\w+}/, id)) : [path]));
  urls.push(
    '/me/export?format=html',
    '/operator/disputes?status=closed',
    '/operator/deletions?state=completed',
  );

  const replies = await Promise.all(urls.map((url) => reader.send('GET', url)));
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  return replies.map(({ body }) => (Buffer.isBuffer(body) ? String(body) : JSON.stringify(body))).join('\n');
}

async function accounts({ market, people, product }: Marked) {
  const { db } = market.server.platform;
  const money = ['subtotal_minor', 'delivery_fee_minor', 'charged_minor', 'refunded_minor'] as const;
  const { rating_avg, rating_count, completed_jobs } = await market.operator.get(
    `/truckers/${people.trucker.id}`,
  );
  return {
    orders: await db
      .selectFrom('orders')
      .select(['id', 'status', 'quantity', ...money])
      .orderBy('id')
      .execute(),
    payments: await db
      .selectFrom('payments')
      .select(['kind', 'amount_minor', 'status'])
      .orderBy('id')
      .execute(),
    history: await db.selectFrom('status_events').selectAll().orderBy('id').execute(),
    stars: await db.selectFrom('reviews').select('stars').execute(),
    stock: (await market.operator.get(`/products/${product.id}`)).stock,
    rating: { rating_avg, rating_count, completed_jobs },
  };
}

const lasting = (marks: Markers) => marks.names.filter((name) => !SHORT_LIVED.test(name));

test.each(ROLES)('an erased %s leaves no marker anywhere, and the accounts still add up', async (role) => {
  const marked = await startMarkedMarket();
  const { market, people } = marked;
  const marks = marked.marks[role];
  const { password_hash } = await market.server.platform.db
    .selectFrom('users')
    .select('password_hash')
    .where('id', '=', people[role].id)
    .executeTakeFirstOrThrow();
  marks.add('password hash', password_hash!);
  const others = [market.operator, ...ROLES.filter((each) => each !== role).map((each) => people[each])];
  const sockets = await Promise.all(others.map(openSocket));

  // The search can find each marker while it is there.
  const folder = await dataFolderBytes(market);
  const stored =
    ENGINE === 'sqlite' ? folder : Buffer.concat([folder, Buffer.from(await tablesAsText(market))]);
  const seen = [...marks.foundIn(stored), ...marks.foundIn(await tablesAsText(market))];
  expect(lasting(marks).filter((name) => !seen.includes(name))).toEqual([]);
  const before = await accounts(marked);

  expect(await erase(market, people[role])).toMatchObject({ role, clean_up_owed: false });

  expect(marks.foundIn(await tablesAsText(market))).toEqual([]);
  expect(marks.foundIn(await dataFolderBytes(market))).toEqual([]);
  for (const reader of others) expect(marks.foundIn(await everyReply(marked, reader))).toEqual([]);
  expect(marks.foundIn(JSON.stringify(sockets.map(({ frames }) => frames)))).toEqual([]);
  expect(marks.foundIn(market.logLines.join(''))).toEqual([]);
  expect(market.logLines.join('')).not.toContain(people[role].token);
  expect(await accounts(marked)).toEqual(before);
  expect(before).toMatchObject({
    stock: 9000,
    rating: { rating_avg: 4, rating_count: 1, completed_jobs: 1 },
  });
});

test.each([
  ['client', 'trucker', ['first question', 'first bid note', 'report', 'second question', 'second bid note']],
  ['client', 'operator', ['answer to the client', 'answer to the trucker', 'refund reason', 'cancel reason']],
  ['trucker', 'client', ['review']],
  ['trucker', 'operator', ['answer to the trucker']],
  ['operator', 'client', []],
  ['operator', 'trucker', []],
] as const)(
  "erasing the %s takes only those of the %s's words that may quote them",
  async (role, other, gone) => {
    const { market, marks, people } = await startMarkedMarket();
    const held = async () =>
      marks[other]
        .foundIn(Buffer.concat([Buffer.from(await tablesAsText(market)), await dataFolderBytes(market)]))
        .filter((name) => !SHORT_LIVED.test(name));
    const before = await held();
    await erase(market, people[role]);
    const after = await held();
    expect(before.filter((name) => !after.includes(name))).toEqual(gone);
  },
);

test("an erased client's orders keep no town, access options or request hash", async () => {
  const { market, people, orders } = await startMarkedMarket();
  expect(orders[0].site_town).toEqual(expect.any(String));
  await erase(market, people.client);

  expect(await people.trucker.get(`/orders/${orders[0].id}`)).toMatchObject({
    client: { name: 'Deleted user', phone: null },
    ...{ site_town: null, site_lat: null, access_options: [], proof_photo_url: null },
  });
  const tables = await tablesAsText(market);
  expect(tables).not.toMatch(/"request_hash":"/);
  expect(tables).not.toMatch(new RegExp(`^(access_codes|notifications|sessions) .*${people.client.id}`, 'm'));
});

test.each([
  ['client', { trucker: [], operator: ['answer to the client', 'refund reason', 'cancel reason'] }],
  ['trucker', { client: ['review'], operator: ['answer to the trucker'] }],
  ['operator', { client: [], trucker: [] }],
] as const)(
  "the %s's export has all of theirs, and of others' only what was written to them",
  async (role, shown) => {
    const { marks, people } = await startMarkedMarket();
    const json = JSON.stringify(await people[role].get('/me/export'));
    const page = String(await people[role].get('/me/export?format=html'));

    expect(marks[role].foundIn(json)).toEqual(lasting(marks[role]));
    expect(marks[role].foundIn(page)).toEqual(lasting(marks[role]).filter((name) => !name.endsWith('key')));
    for (const [other, names] of Object.entries(shown))
      expect(marks[other].foundIn(json + page)).toEqual(names);
    expect(json).not.toMatch(/argon2|_hash/);
    if (role !== 'client') expect(json).not.toMatch(/site_|narrow_access/);
  },
);
