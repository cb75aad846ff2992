import { createReadStream, createWriteStream } from 'node:fs';
import type { FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { extract, Header } from 'tar';
import { errorCode } from '../platform/database/engine';
import { SQLITE_FILE } from '../platform/database/open';
import { PHOTO_FOLDER } from '../platform/photo-files';
import { flushToDisk } from './scratch';

/**
 * A backup is a gzipped tar of a data folder: a SQLite file, whichever engine it came from, the photos
 * and a manifest. Every later release must read this form.
 */
export const MANIFEST_FILE = 'manifest.json';

export interface Manifest {
  made_at: string;
  /** Where the market's list of erased accounts lives on. */
  data_folder: string;
  /** Everyone erased by the time the last photo was read, which may be after the tables were. */
  erased: string[];
}

export interface Entry {
  path: string;
  /** Already open, so that it can be read to the end though the server removes it meanwhile. */
  file: FileHandle;
}

const BLOCK = 512;
const PHOTO_PATH = new RegExp(String.raw`^${PHOTO_FOLDER}/[0-9a-f-]{36}\.jpg$`);

async function* asTar(entries: AsyncIterable<Entry>): AsyncGenerator<Buffer> {
  for await (const { path, file } of entries) {
    try {
      const { size, mtime } = await file.stat();
      const header = Buffer.alloc(BLOCK);
      new Header({ path, size, mtime, mode: 0o600, type: 'File' }).encode(header);
      yield header;
      if (size > 0) yield* file.createReadStream({ end: size - 1, autoClose: false });
      yield Buffer.alloc((BLOCK - (size % BLOCK)) % BLOCK);
    } finally {
      await file.close();
    }
  }
  yield Buffer.alloc(2 * BLOCK);
}

export async function writeArchive(file: string, entries: AsyncIterable<Entry>): Promise<void> {
  // Most of the bytes are photos, which no effort would shrink.
  const gzip = createGzip({ level: constants.Z_BEST_SPEED });
  await pipeline(asTar(entries), gzip, createWriteStream(file, { mode: 0o600, flush: true }));
}

export const damaged = (file: string) =>
  new Error(`${file} is damaged, or is not a BrickBid backup. Nothing was restored.`);

/** Reads the file through, which holds it to the checksum and the length that gzip ends with. */
export async function checkArchive(file: string): Promise<void> {
  const nowhere = new Writable({ write: (_chunk, _encoding, done) => done() });
  await pipeline(createReadStream(file), createGunzip(), nowhere).catch((error: unknown) => {
    throw errorCode(error).startsWith('Z_') ? damaged(file) : error;
  });
}

/** Takes only plain files with the names that a backup gives them. */
export async function unpackArchive(file: string, folder: string): Promise<void> {
  const taken = new Set<string>();
  const filter = (path: string, entry: object) => {
    const isFile = 'type' in entry && entry.type === 'File';
    const isOurs = isFile && (path === MANIFEST_FILE || path === SQLITE_FILE || PHOTO_PATH.test(path));
    if (isOurs) taken.add(path);
    return isOurs;
  };
  await extract({ file, cwd: folder, filter, strict: true, preserveOwner: false }).catch((error: unknown) => {
    throw errorCode(error).startsWith('TAR_') ? damaged(file) : error;
  });
  if (!taken.has(MANIFEST_FILE) || !taken.has(SQLITE_FILE)) throw damaged(file);
  for (const path of taken) await flushToDisk(join(folder, path));
}
