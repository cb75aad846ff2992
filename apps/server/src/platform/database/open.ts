import { join } from 'node:path';
import { Migrator, type Migration } from 'kysely';
import type { Settings } from '../settings';
import type { Engine } from './engine';
import { firstRelease } from './migrations/0001-first-release';

/** Applied in the order of their names. A released migration never changes. */
const migrationsFor = (engine: Engine): Record<string, Migration> => ({
  '0001-first-release': firstRelease(engine.columnTypes),
});

async function connect({ database, dataDir }: Pick<Settings, 'database' | 'dataDir'>): Promise<Engine> {
  if (database === undefined || database === ':memory:') {
    const { openSqlite } = await import('./sqlite');
    return openSqlite(database ?? join(dataDir, 'brickbid.sqlite'));
  }
  const { openPostgres } = await import('./postgres');
  return openPostgres(database);
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(settings: Pick<Settings, 'database' | 'dataDir'>): Promise<Engine> {
  const engine = await connect(settings);
  const provider = { getMigrations: () => Promise.resolve(migrationsFor(engine)) };
  const { error } = await new Migrator({ db: engine.db, provider }).migrateToLatest();
  if (!error) return engine;

  await engine.close();
  const fromTheFuture =
    error instanceof Error && /previously executed migration .* is missing/.test(error.message);
  throw fromTheFuture
    ? new Error('This data was written by a newer BrickBid. Upgrade to open it.')
    : (error as Error);
}
