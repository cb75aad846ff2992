import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import type { Platform } from '../platform';
import type { Subject } from '../read-cache';

const compress = promisify(gzip);

export const COMPRESS_FROM_BYTES = 4096;

/** Answers from the bytes kept for this address, loading them if need be. A reply's `version` is its ETag. */
export async function cachedReply<Answer extends object>(
  { cache }: Platform,
  reply: FastifyReply,
  subject: Subject,
  load: () => Promise<Answer>,
): Promise<Answer> {
  const { url, headers } = reply.request;
  const takesGzip = /\bgzip\b(?!;q=0(,|$))/.test(headers['accept-encoding'] ?? '');

  async function encode() {
    const record = await load();
    const json = Buffer.from(reply.serialize(record) as string);
    const gzipped = takesGzip && json.length >= COMPRESS_FROM_BYTES;
    const etag = 'version' in record ? `"${String(record.version)}"` : undefined;
    return { bytes: gzipped ? await compress(json) : json, gzipped, etag };
  }

  const { bytes, gzipped, etag } = await cache.read(
    subject,
    `${String(takesGzip)} ${url}`,
    encode,
    (kept) => kept.bytes.length,
  );
  if (etag) reply.header('etag', `W/${etag}`);
  // Fastify sends a Buffer as it is, while the type still holds `load` to the route's schema.
  const asAnswer = (body: Buffer) => body as unknown as Answer;
  if (etag && headers['if-none-match']?.includes(etag)) {
    reply.code(304);
    return asAnswer(Buffer.alloc(0));
  }
  if (gzipped) reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
  reply.type('application/json; charset=utf-8');
  return asAnswer(bytes);
}
