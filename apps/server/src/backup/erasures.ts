import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ERASED_LIST, readErasedList } from '../privacy/erased-list';
import type { Manifest } from './archive';

export interface ListOptions {
  /** A copy of the market's list of erased accounts. */
  erased?: string;
  withoutErasedList?: boolean;
}

/** Every list within reach: the one named, the target folder's, and that of the folder that was backed up. */
export function findErasedLists(manifest: Manifest, dataDir: string, options: ListOptions): string[] {
  const inFolders = [dataDir, manifest.data_folder].map((folder) => join(folder, ERASED_LIST));
  const lists = new Set([...(options.erased ? [options.erased] : []), ...inFolders.filter(existsSync)]);
  if (lists.size === 0 && !options.withoutErasedList) {
    throw new Error(
      `Nothing was restored: without the market's ${ERASED_LIST}, people erased since ${manifest.made_at} would come back. ` +
        'Give its latest copy with --erased FILE or, if none survives, pass --without-erased-list.',
    );
  }
  return [...lists];
}

export async function readErasedLists(lists: string[], scratch: string): Promise<string[]> {
  const ids: string[][] = [];
  for (const list of lists) {
    const text = await readFile(list, 'utf8');
    await writeFile(join(scratch, ERASED_LIST), text);
    const listed = await readErasedList(scratch);
    if (listed.length === 0 && text.trim() !== '') throw new Error(`${list} is not a list of account ids.`);
    ids.push(listed);
  }
  return ids.flat();
}
