import type { AddressInfo } from 'node:net';
import { SECOND } from '@brickbid/domain/time';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { assembleApp, SWEEPS } from './app';
import type { Routes } from './platform/http/api';
import { MAX_BODY_BYTES, refuseAddress, refuseConnection } from './platform/http/errors';
import { loggerOptions, type LogStream } from './platform/log';
import { openPlatform, type Platform, type Substitutes } from './platform/platform';
import type { Settings } from './platform/settings';
import { startSweeps } from './platform/sweeps';

export interface RunningServer {
  url: string;
  platform: Platform;
  /** Finishes the requests under way, then lets go of everything. */
  close: () => Promise<void>;
}

/** What the stand-in, the demo and tests add. A real server has none of it. */
export interface Extras extends Substitutes {
  routes?: Routes[];
  logStream?: LogStream;
  /** Runs before the first request is taken. */
  prepare?: (platform: Platform) => Promise<void>;
}

/** Runs everything that is due, and waits for it. */
export async function sweepNow(platform: Platform): Promise<void> {
  for (const sweep of SWEEPS) await sweep.run(platform);
}

function urlOf({ address, family, port }: AddressInfo): string {
  const host = ['0.0.0.0', '::'].includes(address)
    ? 'localhost'
    : family === 'IPv6'
      ? `[${address}]`
      : address;
  return `http://${host}:${port}`;
}

/** Longer than a payment can take, and shorter than a service manager's usual patience. */
const TIME_TO_DRAIN = 25 * SECOND;

async function drain(app: FastifyInstance, sweepsStopped: Promise<void>): Promise<void> {
  // Node closes only the connections that are idle at first; one that was busy would be kept alive.
  const closingIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  const givingUp = setTimeout(() => app.server.closeAllConnections(), TIME_TO_DRAIN);
  await Promise.all([app.close(), sweepsStopped]).finally(() => {
    clearInterval(closingIdle);
    clearTimeout(givingUp);
  });
}

export async function startServer(settings: Settings, extras: Extras = {}): Promise<RunningServer> {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, extras.logStream),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    // Long enough for the largest photo on a poor signal.
    requestTimeout: 300_000,
    trustProxy: settings.trustProxy ?? false,
    frameworkErrors: refuseAddress,
    clientErrorHandler: refuseConnection,
    // A request that has already arrived is served, and its connection then closed.
    return503OnClosing: false,
  });
  const platform = await openPlatform(settings, app.log, extras);

  try {
    await assembleApp(app, platform, extras.routes ?? []);
    await extras.prepare?.(platform);
    await app.listen({ host: settings.host, port: settings.port });
  } catch (error) {
    await platform.engine.close();
    throw error;
  }
  const stopSweeps = startSweeps(platform, SWEEPS);

  return {
    url: urlOf(app.server.address() as AddressInfo),
    platform,
    async close() {
      await drain(app, stopSweeps());
      await platform.engine.close();
    },
  };
}
