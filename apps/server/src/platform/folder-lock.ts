import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { errorCode } from './database/engine';

export const LOCK_FILE = 'server.lock';

/**
 * Keeps other servers and restores out of a data folder, until the returned function is called.
 * SQLite's lock is the operating system's, so it ends with the process, however that ends.
 */
export async function lockFolder(dataDir: string): Promise<() => void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  // The wait lets a server that was just killed finish dying.
  const lock = new Database(join(dataDir, LOCK_FILE), { timeout: 1000 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
    return () => void lock.close();
  } catch (error) {
    lock.close();
    if (errorCode(error) !== 'SQLITE_BUSY') throw error;
    throw new Error(`Another BrickBid is using ${dataDir}. Stop it first: only PostgreSQL carries several.`);
  }
}
