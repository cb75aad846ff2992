import { existsSync, statSync } from 'node:fs';
import { open, rename, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { sql } from 'kysely';
import { errorCode, type Engine } from '../platform/database/engine';
import { connect, migrate, SQLITE_FILE, type Storage } from '../platform/database/open';
import { PHOTO_FOLDER, PhotoFiles } from '../platform/photo-files';
import { addToErasedList } from '../privacy/erased-list';
import { MANIFEST_FILE, writeArchive, type Entry, type Manifest } from './archive';
import { inScratchFolder } from './scratch';
import { copyTables, tableNames, tablesInOrder, versionOf, withEngine } from './tables';

export interface BackupReport {
  photos: number;
  /** Photos that a product or an order shows, whose files the data folder no longer has. */
  lostPhotos: number;
}

/** Saves the tables as they are at one instant. The live ones aren't migrated: an older server may be using them. */
async function saveTables(live: Engine, scratch: string): Promise<void> {
  if (live.name === 'sqlite') {
    await sql`vacuum into ${join(scratch, SQLITE_FILE)}`.execute(live.db);
    return;
  }
  const snapshot = live.db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  await withEngine(connect({ dataDir: scratch }), (copy) =>
    snapshot.execute(async (db) => {
      await migrate(copy, await versionOf(db));
      const tables = await tablesInOrder(copy.db);
      await copy.transaction((target) => copyTables(tables, { name: live.name, db }, target));
    }),
  );
}

/** Photos never change, and each is on disk before anything shows it, so they can be read after the tables. */
async function* photoEntries(live: Engine, dataDir: string, scratch: string, report: BackupReport) {
  const files = new PhotoFiles(join(dataDir, PHOTO_FOLDER));
  const saved = await connect({ dataDir: scratch });
  try {
    const photos = saved.db.selectFrom('photos').select('id').where('purpose', '!=', 'discarded');
    for await (const { id } of photos.stream()) {
      const file = await open(files.path(id)).catch((error: unknown) => {
        if (errorCode(error) !== 'ENOENT') throw error;
      });
      if (file) {
        report.photos += 1;
        yield { path: `${PHOTO_FOLDER}/${basename(files.path(id))}`, file };
      } else {
        const shown = live.db.selectFrom('photos').select('id').where('purpose', 'in', ['product', 'proof']);
        if (await shown.where('id', '=', id).executeTakeFirst()) report.lostPhotos += 1;
      }
    }
  } finally {
    await saved.close();
  }
}

async function saveManifest(live: Engine, dataDir: string, scratch: string, made_at: string): Promise<void> {
  const rows = await live.db.selectFrom('users').select('id').where('deleted_at', 'is not', null).execute();
  const manifest: Manifest = { made_at, data_folder: dataDir, erased: rows.map((user) => user.id) };
  await writeFile(join(scratch, MANIFEST_FILE), JSON.stringify(manifest));
  // Even when it is empty, so that a restore can tell "nobody was erased" from "the list is lost".
  await addToErasedList(dataDir, manifest.erased);
}

/** Works beside running servers. `file` appears whole or not at all, and only its owner can read it. */
export async function backUp(storage: Storage, file: string): Promise<BackupReport> {
  const { dataDir, database } = storage;
  if (!existsSync(join(dataDir, database ? PHOTO_FOLDER : SQLITE_FILE))) {
    throw new Error(`${dataDir} holds no market. Give the same --data and --database as the server has.`);
  }
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  if (statSync(file, { throwIfNoEntry: false })?.size) {
    throw new Error(`${file} already exists. Give each backup a name of its own.`);
  }

  const scratch = `${file}.${process.pid}.part`;
  const report: BackupReport = { photos: 0, lostPhotos: 0 };
  async function* entries(live: Engine): AsyncGenerator<Entry> {
    const madeAt = new Date().toISOString();
    await saveTables(live, scratch);
    yield* photoEntries(live, dataDir, scratch, report);
    await saveManifest(live, dataDir, scratch, madeAt);
    for (const path of [SQLITE_FILE, MANIFEST_FILE]) yield { path, file: await open(join(scratch, path)) };
  }

  await withEngine(connect(storage), async (live) => {
    if (!(await tableNames(live.db)).includes('market')) throw new Error('That database holds no market.');
    await inScratchFolder(scratch, async () => {
      await writeArchive(join(scratch, 'draft'), entries(live));
      await rename(join(scratch, 'draft'), file);
    });
  });
  return report;
}
