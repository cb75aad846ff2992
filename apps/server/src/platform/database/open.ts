import { join } from 'node:path';
import { Migrator, type Migration } from 'kysely';
import type { Settings } from '../settings';
import { errorCode, type Engine } from './engine';
import { firstRelease } from './migrations/0001-first-release';

export const SQLITE_FILE = 'brickbid.sqlite';

export type Storage = Pick<Settings, 'database' | 'dataDir'>;

/** Applied in the order of their names. A released migration never changes. */
const migrationsFor = (engine: Engine): Record<string, Migration> => ({
  '0001-first-release': firstRelease(engine.columnTypes),
});

const fromTheFuture = () => new Error('This data was written by a newer BrickBid. Upgrade to open it.');

/** Connects, and leaves the tables as they are. */
export async function connect({ database, dataDir }: Storage): Promise<Engine> {
  if (database === undefined || database === ':memory:') {
    const { openSqlite } = await import('./sqlite');
    return openSqlite(database ?? join(dataDir, SQLITE_FILE));
  }
  const { openPostgres } = await import('./postgres');
  const engine = openPostgres(database);
  await engine.db
    .connection()
    .execute(() => Promise.resolve())
    .catch((cause: unknown) => {
      throw new Error(`Can't connect to PostgreSQL: ${(cause as Error).message || errorCode(cause)}`);
    });
  return engine;
}

/** Applies the migrations up to the one named, or all of them. Refuses data that has had one it doesn't know. */
export async function migrate(engine: Engine, version?: string): Promise<void> {
  const migrations = migrationsFor(engine);
  if (version !== undefined && !(version in migrations)) throw fromTheFuture();

  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const migrator = new Migrator({ db: engine.db, provider });
  const { error } = await (version === undefined ? migrator.migrateToLatest() : migrator.migrateTo(version));
  if (!(error instanceof Error)) return;
  throw /previously executed migration .* is missing/.test(error.message) ? fromTheFuture() : error;
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(storage: Storage): Promise<Engine> {
  const engine = await connect(storage);
  try {
    await migrate(engine);
    return engine;
  } catch (error) {
    await engine.close();
    throw error;
  }
}
