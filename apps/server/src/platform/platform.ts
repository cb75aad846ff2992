import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Instant } from '@brickbid/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import { Clock } from './clock';
import type { Db, Engine, Write } from './database/engine';
import { openDatabase } from './database/open';
import type { PaymentGateway } from './gateway';
import { localGateway } from './local-gateway';
import { loadMarketSettings, type MarketSettings } from './market-settings';
import { PHOTO_FOLDER, PhotoFiles } from './photo-files';
import { ReadCache } from './read-cache';
import type { Settings } from './settings';
import type { Signal } from './signals';
import { createTokens, loadSecret, type Tokens } from './tokens';

/** One view of the market: where to read, and the time and settings to judge by. */
export interface Scope {
  db: Db;
  now: Instant;
  market: MarketSettings;
}

/** A transaction. Always pass it down: on SQLite the platform's own handle waits for it to end. */
export interface Tx extends Scope {
  write: Write;
  /** Sent after the commit, and not at all without one. */
  signal: (signal: Signal) => void;
}

export interface Platform {
  settings: Settings;
  engine: Engine;
  db: Db;
  cache: ReadCache;
  clock: Clock;
  log: FastifyBaseLogger;
  tokens: Tokens;
  photoFiles: PhotoFiles;
  gateway: PaymentGateway;
  scope: () => Promise<Scope>;
  /** `work` may be undone and run again, so it must touch nothing but `tx`. */
  transact: <T>(work: (tx: Tx) => Promise<T>) => Promise<T>;
  onSignal: (listener: (signal: Signal) => void) => void;
}

export interface Substitutes {
  secret?: string;
  gateway?: (local: PaymentGateway) => PaymentGateway;
}

export async function openPlatform(
  settings: Settings,
  log: FastifyBaseLogger,
  substitutes: Substitutes = {},
): Promise<Platform> {
  const photoDir = join(settings.dataDir, PHOTO_FOLDER);
  await mkdir(photoDir, { recursive: true, mode: 0o700 });
  const tokens = createTokens(substitutes.secret ?? (await loadSecret(settings.dataDir)));
  const engine = await openDatabase(settings);
  const { db } = engine;
  const clock = new Clock();
  const cache = new ReadCache(engine.isListening);
  const readMarket = () => cache.read('market', 'settings', () => loadMarketSettings(db));
  const gateway = localGateway(engine, clock);

  const listeners: ((signal: Signal) => void)[] = [];
  const deliver = (signal: Signal, isEcho = false) => {
    // An echo counts too: it may be the only news of a commit whose answer was lost.
    cache.hear(signal);
    if (!isEcho) for (const listener of listeners) listener(signal);
  };
  await engine.listen(deliver);

  return {
    settings,
    engine,
    db,
    cache,
    clock,
    log,
    tokens,
    photoFiles: new PhotoFiles(photoDir),
    gateway: substitutes.gateway?.(gateway) ?? gateway,
    scope: async () => ({ db, market: await readMarket(), now: clock.now() }),
    onSignal: (listener) => listeners.push(listener),

    async transact(work) {
      const marketSettings = await readMarket();
      const { result, signals } = await engine.transaction(async (transaction, write) => {
        const signals: Signal[] = [];
        const result = await work({
          db: transaction,
          write,
          now: clock.now(),
          market: marketSettings,
          signal: (signal) => signals.push(signal),
        });
        if (signals.length > 0) engine.broadcast(write, signals);
        return { result, signals };
      });
      for (const signal of signals) deliver(signal);
      return result;
    },
  };
}
