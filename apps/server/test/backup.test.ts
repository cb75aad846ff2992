import { copyFile, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { backUp } from '../src/backup/back-up';
import { restore } from '../src/backup/restore';
import { tableNames } from '../src/backup/tables';
import { connect, openDatabase, type Storage } from '../src/platform/database/open';
import { ERASED_LIST, readErasedList } from '../src/privacy/erased-list';
import { expectBooksToBalance } from './support/books';
import { emptyStorage, ENGINE } from './support/database';
import { startMarkedMarket } from './support/marked-market';
import { dataFolderBytes, erase, tablesAsText } from './support/privacy';
import { lookInto } from './support/processes';
import { startMarket, type TestMarket } from './support/server';

const newFile = async () => join((await emptyStorage('sqlite')).dataDir, 'market.tar.gz');
const storageOf = ({ server }: TestMarket) => server.platform.settings;

async function backupOf(market: TestMarket): Promise<string> {
  const file = await newFile();
  await backUp(storageOf(market), file);
  return file;
}

async function contentsOf(storage: Storage) {
  const { db, close } = await connect(storage);
  const contents: Record<string, Set<unknown>> = {};
  for (const table of await tableNames(db)) {
    contents[table] = new Set((await sql`select * from ${sql.table(table)}`.execute(db)).rows);
  }
  await close();
  const photos = join(storage.dataDir, 'photos');
  const files = (await readdir(photos)).map(async (name) => [
    name,
    await readFile(join(photos, name), 'base64'),
  ]);
  return { ...contents, files: Object.fromEntries(await Promise.all(files)) };
}

const ENGINES = ENGINE === 'sqlite' ? (['sqlite'] as const) : (['postgres', 'sqlite'] as const);

test('every row and photo comes back, through either engine in turn', async () => {
  const { market, people, orders } = await startMarkedMarket();
  const { trucker, order } = await market.orderAt('in_transit');
  const now = Date.now();
  const pings = Array.from({ length: 500 }, (_, n) => ({
    lat: 51.5 + n / 7e4,
    lng: 0.1,
    at: new Date(now - n * 1000),
  }));
  await trucker.post(`/orders/${order.id}/pings`, { pings });
  let file = await backupOf(market);
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  const original = await contentsOf(storageOf(market));

  let target!: Storage;
  for (const engine of ['sqlite', ENGINE] as const) {
    target = await emptyStorage(engine);
    await restore(file, target, {});
    expect(await contentsOf(target)).toEqual(original);
    await backUp(target, (file = await newFile()));
  }

  const restored = await startMarket({ settings: target });
  const { proof_photo_url } = await restored.operator.get(`/orders/${orders[0].id}`);
  const photo = proof_photo_url.replace('/api/v1', '');
  expect(await restored.operator.get(photo)).toEqual(await people.client.get(photo));
  expect((await restored.orderAt('completed')).order.status).toBe('completed');
});

test('a backup made while orders are being paid and delivered adds up, and has each proof', async () => {
  const market = await startMarket();
  const product = await market.product({ stock: 1e6 });
  const { client } = await market.orderAt('delivered', { product });
  let busy = true;
  const working = [1, 2, 3].map(async () => {
    while (busy) await market.orderAt('delivered', { client, product });
  });
  const files = [];
  for (let count = 0; count < 3; count += 1) files.push(await backupOf(market));
  busy = false;
  await Promise.all(working);

  for (const file of files) {
    const target = await emptyStorage('sqlite');
    await restore(file, target, {});
    const { orders } = await expectBooksToBalance(await lookInto(target), 1e6);
    const proofs = orders.flatMap((order) => (order.proof_photo_id ? `${order.proof_photo_id}.jpg` : []));
    expect(await readdir(join(target.dataDir, 'photos'))).toEqual(expect.arrayContaining(proofs));
  }
});

describe('people erased since the backup', () => {
  test.each(ENGINES)('are erased again on %s', async (engine) => {
    const { market, marks, people } = await startMarkedMarket();
    const file = await backupOf(market);
    for (const person of [people.client, people.trucker]) await erase(market, person);

    const target = await emptyStorage(engine);
    expect(await restore(file, target, {})).toMatchObject({ erased: 2, unsettled: [] });
    const restored = await startMarket({ settings: target });
    for (const held of [await tablesAsText(restored), await dataFolderBytes(restored)]) {
      expect([...marks.client.foundIn(held), ...marks.trucker.foundIn(held)]).toEqual([]);
    }
    expect(await readErasedList(target.dataDir)).toEqual([people.client.id, people.trucker.id]);
  });

  test('stay erased on another machine, which is refused until it is given the list', async () => {
    const market = await startMarket();
    const client = await market.client();
    const file = await backupOf(market);
    await erase(market, client);
    const [original, copy] = [join(storageOf(market).dataDir, ERASED_LIST), await newFile()];
    await copyFile(original, copy);
    await rm(original);

    const target = await emptyStorage();
    await expect(restore(file, target, {})).rejects.toThrow(/--erased FILE/);
    await expect(restore(file, target, { erased: file })).rejects.toThrow(/not a list of account ids/);
    await expect(restore(file, target, { erased: `${copy}.typo` })).rejects.toThrow(/ENOENT/);
    expect(await restore(file, target, { erased: copy })).toMatchObject({ erased: 1 });
    expect(await restore(file, await emptyStorage(), { withoutErasedList: true })).toMatchObject({
      erased: 0,
    });
  });
});

test('a restore refuses a market that has an account, and takes one that was only started', async () => {
  const market = await startMarket();
  const file = await backupOf(market);
  const before = await tablesAsText(market);
  await expect(restore(file, storageOf(market), {})).rejects.toThrow(/is not empty/);
  expect(await tablesAsText(market)).toBe(before);

  const started = await emptyStorage();
  await (await openDatabase(started)).close();
  await restore(file, started, {});
  expect((await startMarket({ settings: started })).operator.id).toBe(market.operator.id);
});

test('a damaged file is refused, and the target stays empty', async () => {
  const market = await startMarket();
  await market.orderAt('delivered');
  const file = await backupOf(market);
  const whole = await readFile(file);
  const flipped = (at: number) => whole.map((byte, index) => (index >= at && index < at + 4 ? ~byte : byte));
  const target = await emptyStorage();

  const cut = [0, 100, whole.length - 1].map((length) => whole.subarray(0, length));
  for (const bytes of [
    ...cut,
    ...[0, whole.length >> 1, whole.length - 6].map(flipped),
    Buffer.from('text'),
  ]) {
    await writeFile(file, bytes);
    await expect(restore(file, target, {})).rejects.toThrow(/is damaged/);
    expect(await readdir(target.dataDir)).toEqual([]);
  }
  await writeFile(file, gzipSync('Sound, but no backup'));
  await expect(restore(file, target, {})).rejects.toThrow(/is damaged/);
  expect(await tableNames((await lookInto(target)).db)).toEqual([]);
});

test.runIf(ENGINE === 'postgres')(
  'a restore that fails at its last table leaves no row and no photo',
  async () => {
    const market = await startMarket();
    await market.orderAt('delivered');
    const [file, target] = [await backupOf(market), await emptyStorage()];
    await (await openDatabase(target)).close();
    const { db } = await lookInto(target);
    await sql`alter table status_events add constraint fault check (false)`.execute(db);

    await expect(restore(file, target, {})).rejects.toThrow(/fault/);
    expect(await db.selectFrom('users').select('id').execute()).toEqual([]);
    expect(await readdir(target.dataDir)).not.toContain('photos');
    await sql`alter table status_events drop constraint fault`.execute(db);
    await restore(file, target, {});
  },
);

test('a backup refuses the wrong folder and an existing file, and counts the photos that are lost', async () => {
  const market = await startMarket();
  const { order } = await market.orderAt('delivered');
  const storage = storageOf(market);
  const file = await newFile();
  await expect(backUp({ ...storage, ...(await emptyStorage('sqlite')) }, file)).rejects.toThrow(
    /holds no market/,
  );
  await market.server.platform.photoFiles.remove(order.proof_photo_url.split('/').at(-1));
  expect(await backUp(storage, file)).toEqual({ photos: 0, lostPhotos: 1 });
  await expect(backUp(storage, file)).rejects.toThrow(/already exists/);
  expect(await readdir(join(file, '..'))).toEqual(['market.tar.gz']);
});

test('data from a newer release is refused, by a server and by a restore', async () => {
  const market = await startMarket();
  await market.server.close();
  const storage = storageOf(market);
  await sql`insert into kysely_migration values ('9999-later', '2999-01-01T00:00:00.000Z')`.execute(
    (await lookInto(storage)).db,
  );
  await expect(startMarket({ settings: storage })).rejects.toThrow(/newer BrickBid/);

  // SQLite is saved as it is; PostgreSQL's tables would have to be understood.
  const file = await newFile();
  const target = await emptyStorage();
  await expect(backUp(storage, file).then(() => restore(file, target, {}))).rejects.toThrow(/newer BrickBid/);
});
