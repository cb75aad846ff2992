import { readdir } from 'node:fs/promises';
import Database from 'better-sqlite3';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { COLUMNS } from '../src/privacy/inventory/columns';
import { FILE_STORES } from '../src/privacy/inventory/files';
import { tiesOf } from '../src/privacy/inventory/ties';
import { ENGINE } from './support/database';
import { askForDeletion, completion, erase, secondOperator } from './support/privacy';
import { startMarket } from './support/server';

const ROLES = ['client', 'trucker', 'operator'] as const;

test('the inventory lists exactly the columns that the database has', async () => {
  const { server } = await startMarket();
  const tables = await server.platform.db.introspection.getTables();
  const live = tables.flatMap((table) => table.columns.map((column) => `${table.name}.${column.name}`));
  const listed = Object.entries(COLUMNS).flatMap(([table, columns]) =>
    Object.keys(columns).map((column) => `${table}.${column}`),
  );
  expect(listed.sort()).toEqual(live.sort());
});

test('every personal column is erased with somebody', () => {
  const ties = ROLES.flatMap(tiesOf);
  const orphans = Object.entries(COLUMNS).flatMap(([table, columns]) =>
    Object.entries(columns)
      .filter(([, treatment]) => 'blank' in treatment)
      .map(([name]) => name)
      .filter(
        (name) =>
          !ties.some(
            (tie) => tie.table === table && (!Array.isArray(tie.erases) || tie.erases.includes(name)),
          ),
      ),
  );
  expect(orphans).toEqual([]);
});

test('the inventory lists all that is in the data folder', async () => {
  const market = await startMarket();
  await erase(market, (await market.orderAt('completed')).client);
  const entries = await readdir(market.server.platform.settings.dataDir);
  expect(entries.filter((entry) => !(entry.replace(/-(wal|shm)$/, '') in FILE_STORES))).toEqual([]);
});

// SQLite plans without looking at a table's size, so a small market shows what a large one would do.
if (ENGINE === 'sqlite') {
  test.each(ROLES)('deleting the %s reads no table from end to end', async (role) => {
    const prepare = vi.spyOn(Database.prototype, 'prepare');
    const market = await startMarket();
    const made = await market.orderAt('completed');
    const person = role === 'operator' ? await secondOperator(market) : made[role];
    prepare.mockClear();

    await askForDeletion(person);
    await person.get('/me/export');
    await market.advance(25 * 86_400_000);
    await market.operator.get('/operator/deletions');
    await market.operator.post(completion(person));
    await market.operator.get('/operator/deletions?state=completed');
    const statements = prepare.mock.calls.map(([text]) => text).filter((text) => /\bwhere\b/.test(text));
    prepare.mockRestore();

    const file = new Database(join(market.server.platform.settings.dataDir, 'brickbid.sqlite'));
    const scans = statements.flatMap((text) =>
      file
        .prepare(`explain query plan ${text}`)
        .all(Array.from(text.matchAll(/\?/g), () => null))
        .filter((step: any) => /^SCAN|AUTOMATIC|orders_by_status/.test(step.detail))
        .map((step: any) => `${step.detail}: ${text}`),
    );
    file.close();
    expect(statements.length).toBeGreaterThan(30);
    expect(scans).toEqual([]);
  });
}
