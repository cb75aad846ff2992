import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { extract } from 'tar';
import { describe, expect, test } from 'vitest';
import { version } from '../../../package.json';
import { restore } from '../src/backup/restore';
import type { Storage } from '../src/platform/database/open';
import { answersOf } from './releases/answers';
import { ApiClient } from './support/api';
import { expectBooksToBalance } from './support/books';
import { emptyStorage, ENGINE } from './support/database';
import { startMarket, type TestMarket } from './support/server';

const FOLDER = join(import.meta.dirname, 'releases');
const RELEASES = readdirSync(FOLDER).filter((name) => /^\d/.test(name));

async function schemaOf({ server }: TestMarket) {
  return (await sql`select name, sql from sqlite_schema order by name`.execute(server.platform.db)).rows;
}

test('this release has stored its market (npm run store-release)', () => {
  expect(RELEASES).toContain(version);
});

describe.each(RELEASES)('a market stored by %s', (release) => {
  const file = join(FOLDER, release, 'market.tar.gz');
  const { now, readers } = JSON.parse(readFileSync(join(FOLDER, release, 'answers.json'), 'utf8'));
  const open = (settings: Storage) =>
    startMarket({ settings, prepare: async ({ clock }) => clock.hold(now) });

  async function expectWhole(market: TestMarket) {
    for (const { email, password, answers } of readers) {
      const { access_token } = await market.anyone.post('/auth/sign-in', { email, password });
      expect(await answersOf(new ApiClient(market.url, access_token), Object.keys(answers))).toMatchObject(
        answers,
      );
    }
    const [product] = (await market.operator.get('/products')).items;
    await market.orderAt('completed', { product });
    await expectBooksToBalance(market.server.platform.engine, 10_000);
  }

  test('restores whole, and trades on', async () => {
    const target = await emptyStorage();
    await restore(file, target, { withoutErasedList: true });
    await expectWhole(await open(target));
  });

  test.runIf(ENGINE === 'sqlite')("opens whole in place, with a new market's tables", async () => {
    const storage = await emptyStorage();
    await extract({ file, cwd: storage.dataDir });
    const market = await open(storage);
    const advice =
      'A released migration has changed. Add a new one or, before the release, npm run store-release';
    expect(await schemaOf(market), advice).toEqual(await schemaOf(await startMarket()));
    await expectWhole(market);
  });
});
