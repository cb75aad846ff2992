import { readFile, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openSqlite } from '../src/platform/database/sqlite';
import { emptyStorage, ENGINE } from './support/database';

const SEED = Number(process.env.TEST_SEED ?? 1);
const ROWS = 20_000;

/** Keys arrive in no order and rows change size, so SQLite keeps moving them. Some rows overflow their page. */
const anyWrite = fc.record({
  id: fc.noBias(fc.nat(ROWS)),
  length: fc.noBias(fc.oneof({ arbitrary: fc.nat(300), weight: 40 }, { arbitrary: fc.nat(9000), weight: 1 })),
});

const isErased = (id: number) => id % 3 === 0;

async function openNotes() {
  const path = join((await emptyStorage('sqlite')).dataDir, 'notes.sqlite');
  // Operators link the file to another disk, and SQLite then keeps its log beside the target.
  await symlink(path, `${path}.link`);
  const engine = openSqlite(`${path}.link`);
  onTestFinished(engine.close);
  await sql`create table notes (id integer primary key, words text)`.execute(engine.db);
  await sql`create index notes_by_words on notes (words)`.execute(engine.db);
  const kept = new Map<number, string>();

  const write = (writes: { id: number; length: number }[]) =>
    engine.transaction(async (db) => {
      for (const { id, length } of writes) {
        const words = `${length} ${isErased(id) ? 'SECRET' : 'public'} ${'x'.repeat(length)}`;
        await sql`replace into notes values (${id}, ${words})`.execute(db);
        if (!isErased(id)) kept.set(id, words);
      }
    });
  return { engine, write, kept, holdsSecrets: async () => (await readFile(path)).includes('SECRET') };
}

describe.runIf(ENGINE === 'sqlite')('scrubbing', () => {
  test.each([SEED, SEED + 1, SEED + 2])(
    'leaves no erased byte and harms no row, amid writes (seed %i)',
    async (seed) => {
      const { engine, write, kept, holdsSecrets } = await openNotes();
      const writes = fc.sample(anyWrite, { seed, numRuns: 2 * ROWS });
      await write(writes.splice(0, ROWS));
      await sql`delete from notes where id > ${ROWS * 0.9}`.execute(engine.db);
      for (const id of kept.keys()) if (id > ROWS * 0.9) kept.delete(id);
      // Refused after splitting pages, beside a neighbour that commits.
      const refused = engine.transaction(async (db) => {
        await sql`update notes set words = words || words where id < 500`.execute(db);
        throw new Error('Refused');
      });
      await Promise.all([expect(refused).rejects.toThrow('Refused'), write(writes.splice(0, 1))]);
      await sql`delete from notes where words like '%SECRET%'`.execute(engine.db);
      await sql`pragma wal_checkpoint(truncate)`.execute(engine.db);
      expect(await holdsSecrets(), 'deleting alone leaves copies').toBe(true);

      let scrubbed = false;
      const scrubbing = engine.scrub().finally(() => (scrubbed = true));
      const later = writes.filter(({ id }) => !isErased(id));
      while (!scrubbed) await write(later.splice(0, 5));
      await scrubbing;
      expect(await holdsSecrets()).toBe(false);

      await write(later.splice(0, 500));
      await sql`pragma wal_checkpoint(truncate)`.execute(engine.db);
      expect(await holdsSecrets(), "nothing comes back from SQLite's cache").toBe(false);
      expect((await sql`pragma integrity_check`.execute(engine.db)).rows).toEqual([
        { integrity_check: 'ok' },
      ]);
      const { rows } = await sql`select * from notes`.execute(engine.db);
      expect(new Map(rows.map(({ id, words }) => [id, words]))).toEqual(kept);
    },
  );
});
