import { open, realpath, type FileHandle } from 'node:fs/promises';
import Database from 'better-sqlite3';
import type { Db } from './engine';
import { pagesInLog, unusedPart } from './sqlite-file-format';

const PAGES_PER_READ = 256;

const inUseElsewhere = () => new Error('Another process is using the database');

/** A checkpoint that another process's reader holds up says so only in its result. */
function emptyTheLog(file: Database.Database): void {
  const patience = file.pragma('busy_timeout', { simple: true }) as number;
  // Waiting for that reader would stop this whole process.
  file.pragma('busy_timeout = 0');
  try {
    if (file.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) !== 0) throw inUseElsewhere();
  } finally {
    file.pragma(`busy_timeout = ${patience}`);
  }
}

/** While a reader that began on an empty log stays, writes gather in the log and the main file stands still. */
async function holdStill(file: Database.Database, reader: Database.Database, log: FileHandle): Promise<void> {
  if (reader.inTransaction) reader.exec('rollback');
  emptyTheLog(file);
  reader.exec('begin; select count(*) from sqlite_schema');
  if ((await log.stat()).size > 0) throw inUseElsewhere();
}

async function zeroUnusedParts(disk: FileHandle, pageSize: number, firstPage: number, count: number) {
  const position = (firstPage - 1) * pageSize;
  const { buffer, bytesRead } = await disk.read({ buffer: Buffer.allocUnsafe(count * pageSize), position });
  const zeros = Buffer.alloc(pageSize);
  for (let at = 0; at < bytesRead; at += pageSize) {
    const page = buffer.subarray(at, at + pageSize);
    const { start, end } = unusedPart(page);
    if (page.compare(zeros, start, end, start, end) !== 0) {
      await disk.write(zeros, start, end - start, position + at + start);
    }
  }
}

/**
 * `secure_delete` zeroes what is deleted, but not the copies that moving rows between pages leaves
 * in their unused parts. VACUUM would drop those, but stops the market for minutes; this zeroes
 * them where they lie, while it trades on.
 */
export function scrubber(db: Db, file: Database.Database) {
  const pageSize = file.pragma('page_size', { simple: true }) as number;
  // Taking the one connection waits for any open transaction, and keeps the next out.
  const alone = (work: () => Promise<void>) => db.connection().execute(work);
  let disk: FileHandle | undefined;
  let last: Promise<void> = Promise.resolve();

  async function scrub(): Promise<void> {
    const main = (disk ??= await open(file.name, 'r+'));
    const log = await open(`${await realpath(file.name)}-wal`);
    const reader = new Database(file.name, { readonly: true });
    try {
      await alone(() => holdStill(file, reader, log));
      const pageCount = reader.pragma('page_count', { simple: true }) as number;
      for (let page = 1; page <= pageCount; page += PAGES_PER_READ) {
        await zeroUnusedParts(main, pageSize, page, PAGES_PER_READ);
      }

      // Pages written meanwhile, and those in SQLite's cache, may have been read before their turn.
      await alone(async () => {
        const written = await pagesInLog(log, pageSize);
        await holdStill(file, reader, log);
        for (const page of written) await zeroUnusedParts(main, pageSize, page, 1);
        file.pragma('shrink_memory');
      });
    } finally {
      reader.close();
      await log.close();
    }
    await main.datasync();
  }

  return {
    scrub: () => (last = last.then(scrub, scrub)),
    async close() {
      await last.catch(() => undefined);
      await db.destroy();
      // Only now: closing any handle on a file drops all of this process's locks on it.
      await disk?.close();
    },
  };
}
