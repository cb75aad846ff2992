import { once } from 'node:events';
import type { RunningServer } from '../server';

/** Announces the server, and drains it on SIGINT or SIGTERM. */
export async function runUntilStopped(server: RunningServer, notes: string[] = []): Promise<void> {
  const stopped = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  console.log([`BrickBid is running at ${server.url}`, ...notes].join('\n'));
  await stopped;
  await server.close();
}
