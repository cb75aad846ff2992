import { onTestFinished } from 'vitest';
import type { Settings } from '../../src/platform/settings';
import { startServer, type Extras, type RunningServer } from '../../src/server';
import { addReadyAccounts, standInRoutes } from '../../src/stand-in/stand-in';
import { emptyStorage } from './database';
import { Market } from './market';

export interface TestOptions extends Extras {
  /** Give an earlier server's `platform.settings` to restart on its data. */
  settings?: Partial<Settings>;
}

export type TestMarket = Market & { server: RunningServer; logLines: string[] };

/** A real server on the engine under test, with the stand-in's accounts and clock. It stops when the test ends. */
export async function startMarket({ settings, ...extras }: TestOptions = {}): Promise<TestMarket> {
  const isRestart = settings?.dataDir !== undefined;
  const storage = isRestart ? { dataDir: settings.dataDir! } : await emptyStorage();
  const logLines: string[] = [];
  const server = await startServer(
    { host: '127.0.0.1', port: 0, rateLimit: 0, logLevel: 'debug', ...storage, ...settings },
    {
      routes: [standInRoutes],
      prepare: isRestart ? undefined : addReadyAccounts,
      logStream: { write: (line) => logLines.push(line) },
      ...extras,
    },
  );

  let closing: Promise<void> | undefined;
  const close = () => (closing ??= server.close());
  onTestFinished(close);
  return Object.assign(await new Market(server.url).signInOperator(), {
    server: { ...server, close },
    logLines,
  });
}
