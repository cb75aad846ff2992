import { MINUTE, SECOND } from '@brickbid/domain/time';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import type { Caller } from './api';

/** The browser may load nothing from another host but the operator's map tiles. */
export async function addSecurityHeaders(app: FastifyInstance, { mapTiles }: Settings): Promise<void> {
  const tileOrigin = mapTiles && /^https?:\/\/[^/]+/.exec(mapTiles.url)?.[0].replace('{s}', '*');
  await app.register(helmet, {
    // Tile servers ask to be told which site is calling.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...(tileOrigin ? [tileOrigin] : [])],
        connectSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}

/** Clients often send a JSON content type on a request that has no body. */
function allowEmptyJson(api: FastifyInstance): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parse(request, body, done),
  );
}

export async function addApiPlugins(api: FastifyInstance, settings: Settings): Promise<void> {
  allowEmptyJson(api);
  await api.register(cookie);
  await api.register(multipart);
  await api.register(compress, { encodings: ['gzip'], threshold: 4096, globalDecompression: false });

  // What a reply holds must not outlive a sign-out in a browser's cache.
  api.addHook('onRequest', (_, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  if (settings.rateLimit === 0) return;
  await api.register(rateLimit, {
    max: settings.rateLimit,
    timeWindow: MINUTE,
    cache: 50_000,
    keyGenerator: (request: FastifyRequest) => (request.caller as Caller | undefined)?.id ?? request.ip,
    errorResponseBuilder: (_, { ttl }) =>
      new Refusal(429, {
        reason: 'too_many_requests',
        message: `Too many requests. Try again in ${Math.ceil(ttl / SECOND)} s.`,
      }),
  });
}
