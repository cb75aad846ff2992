import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { MAX_PHOTO_BYTES } from '@brickbid/domain/fields';
import { describe, expect, test } from 'vitest';
import WebSocket from 'ws';
import { ENGINE } from './support/database';
import { refusal } from './support/expectations';
import { TINY_PHOTO } from './support/market';
import { say } from './support/privacy';
import { startMarket } from './support/server';
import { openSocket } from './support/socket';

/** Sends bytes that `fetch` would not, and gives the refusal. */
async function rawRefusal(url: string, request: string): Promise<string> {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  socket.write(request);
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  return `${head.split(' ')[1]} ${JSON.parse(body).reason}`;
}

const head = (start: string, ...headers: string[]) =>
  [`${start} HTTP/1.1`, 'host: localhost', 'connection: close', ...headers, '', ''].join('\r\n');

/** A PNG that says it is this large. */
function pngOfSide(pixels: number): Buffer {
  const png = Buffer.from(TINY_PHOTO);
  png.writeUInt32BE(pixels, 16);
  png.writeUInt32BE(pixels, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

const nested = (levels: number): unknown => (levels === 0 ? 1 : { inner: nested(levels - 1) });

// No limit depends on the database.
describe.runIf(ENGINE === 'sqlite')('limits', () => {
  test('a request that is too large or unreadable is refused in our form, before the rest of it arrives', async () => {
    const { url } = await startMarket();
    const signIn = (type: string, body: string, length = body.length) =>
      head('POST /api/v1/auth/sign-in', `content-type: ${type}`, `content-length: ${length}`) + body;
    const refusals = [
      [signIn('application/json', '', 256 * 1024 + 1), '413 too_large'],
      [signIn('application/json', '{"email":'), '422 malformed_json'],
      [signIn('application/json', '['.repeat(100_000) + ']'.repeat(100_000)), '422 too_deep'],
      [signIn('application/xml', '<a/>'), '422 wrong_content_type'],
      [head('GET /api/v1/orders/%zz'), '400 bad_url'],
      [head(`GET /api/v1/orders/${'a'.repeat(500)}`), '404 not_found'],
      [head('GET /api/v1/market', `cookie: ${'a'.repeat(17_000)}`), '431 too_large'],
      [head('GET /api/v1/socket'), '426 not_a_socket'],
      ['Not HTTP\r\n\r\n', '400 bad_request'],
    ];
    for (const [request, expected] of refusals) expect.soft(await rawRefusal(url, request)).toBe(expected);
  });

  test('nesting, text and page size are taken up to the limit and refused past it', async () => {
    const client = await (await startMarket()).client();
    await client.patch('/me', { name: '🧱'.repeat(100), extra: nested(15) });
    await client.get('/orders?limit=100');
    expect(await refusal(client.send('PATCH', '/me', nested(17)))).toBe('422 too_deep');
    expect((await client.send('PATCH', '/me', { name: 'a'.repeat(101) })).body.fields.name).toMatch(
      /up to 100/,
    );
    expect((await client.send('GET', '/orders?limit=101')).body.fields.limit).toMatch(/at most 100/);
  });

  test('a photo is refused for its bytes, its pixels or not being one', async () => {
    const { operator } = await startMarket();
    const padded = (bytes: number) => Buffer.concat([TINY_PHOTO], bytes);
    expect((await operator.upload(padded(MAX_PHOTO_BYTES))).status).toBe(201);
    for (const excess of [1, MAX_PHOTO_BYTES]) {
      expect((await operator.upload(padded(MAX_PHOTO_BYTES + excess))).body.message).toMatch(/up to 20 MB/);
    }
    expect((await operator.upload(pngOfSide(11_000))).body.message).toMatch(/up to 120 megapixels/);
    expect(await refusal(operator.upload(Buffer.from('<svg/>')))).toBe('422 unreadable_photo');
  });

  test('the request rate counts each person apart, refused requests too, and never the health check', async () => {
    const market = await startMarket({ settings: { rateLimit: 20 } });
    const [hasty, workmate] = [await market.client(), await market.client()];
    for (let count = 0; count < 20; count += 1) await hasty.send('GET', '/operator/orders');
    const reply = await hasty.send('GET', '/me');
    expect(await refusal(reply)).toBe('429 too_many_requests');
    expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(0);
    await workmate.get('/me');

    for (let count = 0; count < 20; count += 1) await market.anyone.send('GET', '/me');
    expect(await refusal(market.anyone.send('GET', '/market'))).toBe('429 too_many_requests');
    await market.anyone.get('/health');
    await workmate.get('/me');
  });

  test('ten wrong passwords stop sign-ins to that account, even when sent at once, and to no other', async () => {
    const market = await startMarket({ settings: { rateLimit: 1200 } });
    const [target, workmate] = [await market.client(), await market.client()];
    const signIn = ({ email }, password: string) =>
      refusal(market.anyone.send('POST', '/auth/sign-in', { email, password }));
    const guesses = await Promise.all(Array.from({ length: 15 }, () => signIn(target, 'a wrong guess')));
    expect(guesses.filter((answer) => answer === '401 wrong_credentials')).toHaveLength(10);
    expect(await signIn(target, target.password)).toBe('429 too_many_tries');
    expect(await signIn(workmate, workmate.password)).toMatch(/^200/);
  });

  test('a socket is closed for a large frame, for too many, or for being one too many', async () => {
    const market = await startMarket({ settings: { rateLimit: 1200 } });
    const client = await market.client();
    const sockets = await Promise.all(Array.from({ length: 100 }, () => openSocket(client)));
    expect(await (await openSocket(client)).closed).toBe(1008);

    const [large, chatty, ponging, quiet] = sockets;
    large.socket.send('a'.repeat(4097));
    for (let count = 0; count < 200; count += 1) {
      chatty.socket.send('a');
      ponging.socket.pong();
    }
    expect(await Promise.all([large.closed, chatty.closed, ponging.closed])).toEqual([1009, 1008, 1008]);
    expect(quiet.socket.readyState).toBe(WebSocket.OPEN);
  });

  test('a socket that never signs in is closed, and one that never reads is dropped', async () => {
    const market = await startMarket();
    const mute = once(new WebSocket(`${market.url.replace('http', 'ws')}/api/v1/socket`), 'close');
    const { client, trucker, order } = await market.orderAt('confirmed');
    const message = await say(trucker, order, trucker, '🧱'.repeat(2000));
    const deaf = await openSocket(client);
    deaf.socket.pause();

    // 32 MB, which is more than the system's own buffers take.
    const copies = 4000;
    const marker = await openSocket(trucker);
    await market.server.platform.transact(async (tx) => {
      for (const to of [...Array(copies).fill(client.id), trucker.id])
        tx.signal({ type: 'message', to, message_id: message.id });
    });
    await expect.poll(() => marker.dataOf('message')).toHaveLength(1);
    deaf.socket.resume();
    expect(await deaf.closed).toBe(1006);
    expect(deaf.frames.length).toBeLessThan(copies);
    expect((await mute)[0]).toBe(4401);
  });
});
