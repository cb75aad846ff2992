import type { RunningServer } from '../server';

/** Listens for good, since a signal often comes twice: from the terminal, and again from npm. */
export function onStopSignal(listener: () => void): void {
  process.on('SIGINT', listener).on('SIGTERM', listener);
}

/** Announces the server, and drains it on SIGINT or SIGTERM. */
export async function runUntilStopped(server: RunningServer, notes: string[] = []): Promise<void> {
  const stopped = new Promise<void>(onStopSignal);
  console.log([`BrickBid is running at ${server.url}`, ...notes].join('\n'));
  await stopped;
  await server.close();
}
