import { setTimeout as sleep } from 'node:timers/promises';
import type { Platform } from './platform';

/**
 * Work that time makes due. What is due is stored on the rows themselves, so it survives a restart,
 * and each sweep locks a row and looks again before acting, so any number may run at once.
 */
export interface Sweep {
  name: string;
  everyMs: number;
  run: (platform: Platform) => Promise<void>;
}

/** Returns a function that stops the sweeps and waits for those under way. */
export function startSweeps(platform: Platform, sweeps: Sweep[]): () => Promise<void> {
  const stopping = new AbortController();
  const loops = sweeps.map(async ({ name, everyMs, run }) => {
    while (!stopping.signal.aborted) {
      await run(platform).catch((err: unknown) => {
        platform.log.error({ err, sweep: name }, 'A sweep failed and will run again');
      });
      await sleep(everyMs, undefined, { signal: stopping.signal }).catch(() => undefined);
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}

/** Handles every row even if some fail, so that one bad row can't hold up the rest. */
export async function sweepEach<Row>(rows: Row[], handle: (row: Row) => Promise<unknown>): Promise<void> {
  const failures: unknown[] = [];
  for (const row of rows) {
    await handle(row).catch((error: unknown) => failures.push(error));
    // SQLite answers without yielding, and a long backlog mustn't starve requests.
    await new Promise(setImmediate);
  }
  if (failures.length > 0) throw failures[0];
}
