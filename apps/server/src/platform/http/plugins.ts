import { MAX_PHOTO_BYTES } from '@brickbid/domain/fields';
import { MINUTE, SECOND } from '@brickbid/domain/time';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { errorCodes, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Platform } from '../platform';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import { COMPRESS_FROM_BYTES } from './cached-reply';
import { photoTooLarge } from './errors';

/** The browser may load nothing from another host but the operator's map tiles. */
export function addSecurityHeaders(app: FastifyInstance, { mapTiles }: Settings): void {
  const tileOrigin = mapTiles && /^https?:\/\/[^/]+/.exec(mapTiles.url)?.[0].replace('{s}', '*');
  const setHeaders = helmet({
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
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}

const MAX_NESTING = 16;

const nestsDeeperThan = (levels: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner)));

const tooDeep = () =>
  new Refusal(422, { reason: 'too_deep', message: `JSON can nest up to ${MAX_NESTING} levels deep.` });

/** Clients often name a content type, any type, on a request that has no body. */
function readJsonBodies(api: FastifyInstance): void {
  api.addContentTypeParser<string>('*', { parseAs: 'string' }, (_, text, done) =>
    done(text === '' ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE(), undefined),
  );
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') return done(null, undefined);
    return parse(request, text, (error, body: unknown) =>
      done(error ?? (nestsDeeperThan(MAX_NESTING, body) ? tooDeep() : null), body),
    );
  });
}

/** Room for the form's own boundaries and headers. */
const MAX_UPLOAD_BYTES = MAX_PHOTO_BYTES + 16 * 1024;

async function readUploads(api: FastifyInstance): Promise<void> {
  await api.register(multipart);
  // The plugin would first read an oversized upload to its end.
  api.addHook('preParsing', (request, _reply, _payload, done) => {
    const isTooLarge = Number(request.headers['content-length']) > MAX_UPLOAD_BYTES;
    done(isTooLarge && request.headers['content-type']?.startsWith('multipart/') ? photoTooLarge() : null);
  });
}

/** Counts a person by their account, since a whole crew may share one address. */
async function limitRate(api: FastifyInstance, platform: Platform): Promise<void> {
  await api.register(rateLimit, {
    global: false,
    max: platform.settings.rateLimit,
    timeWindow: MINUTE,
    cache: 50_000,
    keyGenerator: (request) =>
      platform.tokens.access.read(request.headers.authorization?.split(' ').at(-1) ?? '')?.sub ?? request.ip,
    allowList: (request) => request.routeOptions.config.rateLimit === false,
    errorResponseBuilder: (_, { ttl }) =>
      new Refusal(429, {
        reason: 'too_many_requests',
        message: `Too many requests. Try again in ${Math.ceil(ttl / SECOND)} s.`,
      }),
  });
  // Ahead of the access check, so that what it refuses is counted too, and a flood costs no query.
  api.addHook('onRequest', api.rateLimit());
}

export async function addApiPlugins(api: FastifyInstance, platform: Platform): Promise<void> {
  readJsonBodies(api);
  await api.register(cookie);
  await readUploads(api);
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESS_FROM_BYTES,
    globalDecompression: false,
  });

  // What a reply holds must not outlive a sign-out in a browser's cache.
  api.addHook('onRequest', (_, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  if (platform.settings.rateLimit > 0) await limitRate(api, platform);
}
