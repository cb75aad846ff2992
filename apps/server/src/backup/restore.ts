import { existsSync, readdirSync } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { connect, openDatabase, SQLITE_FILE, type Storage } from '../platform/database/open';
import { PHOTO_FOLDER } from '../platform/photo-files';
import type { Db, Engine } from '../platform/database/engine';
import { lockFolder } from '../platform/folder-lock';
import { withPlatform } from '../platform/offline';
import { addToErasedList } from '../privacy/erased-list';
import { eraseAgain, type Reerasure } from '../privacy/erasure';
import { checkArchive, damaged, MANIFEST_FILE, unpackArchive, type Manifest } from './archive';
import { findErasedLists, readErasedLists, type ListOptions } from './erasures';
import { inScratchFolder } from './scratch';
import { copyTables, tableNames, tablesInOrder, withEngine } from './tables';

export interface RestoreReport extends Reerasure {
  madeAt: string;
  /** The lists of erased accounts that were read. */
  lists: string[];
}

const notEmpty = (place: string) => new Error(`${place} is not empty. Restore into a new one.`);

/** A market in which nobody has an account yet, as a first start leaves it, counts as empty. */
async function isEmpty(db: Db): Promise<boolean> {
  const tables = await tableNames(db);
  if (!tables.includes('market') || !tables.includes('users')) return tables.length === 0;
  return !(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());
}

async function requireEmpty({ dataDir, database }: Storage): Promise<void> {
  const isEmptyAt = (storage: Storage) => withEngine(connect(storage), ({ db }) => isEmpty(db));
  const photos = join(dataDir, PHOTO_FOLDER);
  const hasPhotos = existsSync(photos) && readdirSync(photos).length > 0;
  // Also when moving to PostgreSQL: no erasure would ever reach a SQLite file that was left behind.
  const hasTables = existsSync(join(dataDir, SQLITE_FILE)) && !(await isEmptyAt({ dataDir }));
  if (hasPhotos || hasTables) throw notEmpty(`The folder ${dataDir}`);
  if (database && !(await isEmptyAt({ dataDir, database }))) throw notEmpty('The database');
}

async function isSound({ db }: Engine): Promise<boolean> {
  const { rows } = await sql<{ quick_check: string }>`select * from pragma_quick_check`.execute(db);
  return rows[0]?.quick_check === 'ok' && (await tableNames(db)).includes('market');
}

async function unpack(file: string, scratch: string): Promise<Manifest> {
  await unpackArchive(file, scratch);
  if (!(await withEngine(connect({ dataDir: scratch }), isSound).catch(() => false))) throw damaged(file);
  return JSON.parse(await readFile(join(scratch, MANIFEST_FILE), 'utf8')) as Manifest;
}

/** The tables come last and at once, so that the target holds the whole market or none of it. */
async function moveIn(scratch: string, target: Storage): Promise<void> {
  const move = (name: string) => rename(join(scratch, name), join(target.dataDir, name));
  const removePhotos = () => rm(join(target.dataDir, PHOTO_FOLDER), { recursive: true, force: true });
  const movePhotos = () => removePhotos().then(() => move(PHOTO_FOLDER));

  const fillPostgres = (source: Engine, postgres: Engine) =>
    postgres.transaction(async (db, write) => {
      // Keeps a running server, or another restore, from adding anything until the commit.
      await sql`lock table users in exclusive mode`.execute(db);
      if (!(await isEmpty(db))) throw notEmpty('The database');
      await copyTables(await tablesInOrder(source.db), source, db);
      postgres.broadcast(write, [{ type: 'market_changed' }]);
      await movePhotos();
    });

  try {
    if (!target.database) return await movePhotos().then(() => move(SQLITE_FILE));
    await withEngine(connect({ dataDir: scratch }), (source) =>
      withEngine(openDatabase(target), (postgres) => fillPostgres(source, postgres)),
    );
  } catch (error) {
    if (!existsSync(join(scratch, PHOTO_FOLDER))) await removePhotos();
    throw error;
  }
}

/**
 * The backup is opened in a scratch folder, upgraded from its own version and rid of the erased there,
 * so that their data never reaches the target.
 */
export async function restore(file: string, target: Storage, options: ListOptions): Promise<RestoreReport> {
  const { dataDir } = target;
  await checkArchive(file);
  await requireEmpty(target);

  const unlock = await lockFolder(dataDir);
  const scratch = join(dataDir, 'restoring');
  return inScratchFolder(scratch, async () => {
    const manifest = await unpack(file, scratch);
    const lists = findErasedLists(manifest, dataDir, options);
    const ids = [...new Set([...manifest.erased, ...(await readErasedLists(lists, scratch))])];
    const outcome = await withPlatform({ dataDir: scratch }, (platform) => eraseAgain(platform, ids));

    await addToErasedList(dataDir, ids);
    await moveIn(scratch, target);
    return { ...outcome, madeAt: manifest.made_at, lists };
  }).finally(unlock);
}
