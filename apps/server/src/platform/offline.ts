import Fastify from 'fastify';
import type { Storage } from './database/open';
import { openPlatform, type Platform } from './platform';

/** Opens a market for one piece of work, with no port and no timers. */
export async function withPlatform<T>(
  storage: Storage,
  work: (platform: Platform) => Promise<T>,
): Promise<T> {
  const settings = { ...storage, host: '', port: 0, rateLimit: 0, logLevel: 'silent' };
  const platform = await openPlatform(settings, Fastify().log);
  return work(platform).finally(platform.engine.close);
}
