import { appendFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { errorCode } from '../platform/database/engine';

/** The ids of erased accounts, one a line. Backups leave it out, so that restoring one can't wind it back. */
export const ERASED_LIST = 'erased-accounts.txt';

// Only the end of a line is read, since a crash can leave half an id in front of the next.
const LISTED_ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}(?=[ \t\r]*$)/gm;

export async function readErasedList(dataDir: string): Promise<string[]> {
  const text = await readFile(join(dataDir, ERASED_LIST), 'utf8').catch((error: unknown) => {
    if (errorCode(error) === 'ENOENT') return '';
    throw error;
  });
  return [...new Set(text.toLowerCase().match(LISTED_ID))];
}

export async function addToErasedList(dataDir: string, userIds: string[]): Promise<void> {
  const listed = new Set(await readErasedList(dataDir));
  const lines = userIds.filter((id) => !listed.has(id)).map((id) => `${id}\n`);
  await appendFile(join(dataDir, ERASED_LIST), lines.join(''), { mode: 0o600, flush: true });
}
