import { rmSync } from 'node:fs';
import { mkdir, open } from 'node:fs/promises';

/** Lends a private, empty folder. It holds personal data, so it goes even when the process is told to exit. */
export async function inScratchFolder<T>(folder: string, work: () => Promise<T>): Promise<T> {
  const remove = () => rmSync(folder, { recursive: true, force: true });
  remove();
  await mkdir(folder, { mode: 0o700 });
  process.once('exit', remove);
  try {
    return await work();
  } finally {
    process.off('exit', remove);
    remove();
  }
}

export async function flushToDisk(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}
