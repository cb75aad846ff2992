import { DEFAULT_MIGRATION_TABLE, sql, type Kysely } from 'kysely';
import type { Db, Engine } from '../platform/database/engine';

type Row = Record<string, unknown>;
/** A database of any release, whose tables aren't known in advance. */
type AnyDb = Kysely<Record<string, Row>>;

/** Times the widest table's columns, this stays under both engines' limit of values in a statement. */
const ROWS_AT_ONCE = 250;

export async function tableNames(db: Db): Promise<string[]> {
  return (await db.introspection.getTables()).map((table) => table.name);
}

/** The name of the last migration that the data has had. */
export async function versionOf(db: Db): Promise<string | undefined> {
  const { rows } = await sql<{ name: string }>`
    select name from ${sql.table(DEFAULT_MIGRATION_TABLE)} order by name desc`.execute(db);
  return rows[0]?.name;
}

/** A SQLite file's tables, each after those that it refers to. */
export async function tablesInOrder(sqlite: Db): Promise<string[]> {
  const ordered = new Set<string>();
  async function add(table: string): Promise<void> {
    if (ordered.has(table)) return;
    const { rows } = await sql<{ parent: string }>`
      select "table" as parent from pragma_foreign_key_list(${table})`.execute(sqlite);
    for (const { parent } of rows) if (parent !== table) await add(parent);
    ordered.add(table);
  }
  for (const table of await tableNames(sqlite)) await add(table);
  return [...ordered];
}

async function* sqliteBatches(db: AnyDb, table: string): AsyncGenerator<Row[]> {
  const batch: Row[] = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (batch.push(row) === ROWS_AT_ONCE) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

async function* postgresBatches(transaction: AnyDb, table: string): AsyncGenerator<Row[]> {
  await sql`declare batches no scroll cursor for select * from ${sql.table(table)}`.execute(transaction);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_AT_ONCE)} from batches`.execute(transaction);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close batches`.execute(transaction);
}

/** Replaces the rows of `target` with those of a database of the same version, a batch at a time. */
export async function copyTables(
  tables: string[],
  source: Pick<Engine, 'name' | 'db'>,
  target: Db,
): Promise<void> {
  const [from, to] = [source.db, target] as unknown as [AnyDb, AnyDb];
  const batches = source.name === 'sqlite' ? sqliteBatches : postgresBatches;
  for (const table of tables.toReversed()) await to.deleteFrom(table).execute();
  for (const table of tables) {
    for await (const rows of batches(from, table)) await to.insertInto(table).values(rows).execute();
  }
}

export async function withEngine<T>(
  opening: Promise<Engine>,
  work: (engine: Engine) => Promise<T>,
): Promise<T> {
  const engine = await opening;
  return work(engine).finally(engine.close);
}
