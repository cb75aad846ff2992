// Stores a small sample market as this release writes it, with the answers that it gives, for upgrades.test.ts.
import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { version } from '../../../../package.json';
import { backUp } from '../../src/backup/back-up';
import { startServer } from '../../src/server';
import { addReadyAccounts, standInRoutes } from '../../src/stand-in/stand-in';
import { Market, TINY_PHOTO } from '../support/market';
import { answersOf } from './answers';

const dataDir = await mkdtemp(join(tmpdir(), 'brickbid-'));
const server = await startServer(
  { dataDir, host: '127.0.0.1', port: 0, rateLimit: 0, logLevel: 'error' },
  { routes: [standInRoutes], prepare: addReadyAccounts },
);
const market = await new Market(server.url).signInOperator();
const { operator } = market;
const now = await market.now();
await market.setClock(now);
await market.configure();

const picture = (await operator.upload(TINY_PHOTO)).body;
const product = await market.product({ image_urls: [picture.url] });
const [client, trucker] = [await market.client({ name: 'Zoë Sample' }), await market.trucker()];
const orderAt = async (status: Parameters<Market['orderAt']>[0], by = client) =>
  (await market.orderAt(status, { client: by, trucker, product })).order;

const [open, cancelled, moving, done] = [
  await orderAt('awaiting_bids'),
  await orderAt('loading'),
  await orderAt('in_transit'),
  await orderAt('completed'),
];
const thread = `/orders/${moving.id}/threads/${trucker.id}/messages`;
await client.post(`/orders/${cancelled.id}/cancel`);
await client.post(thread, { id: randomUUID(), body: 'Use the second gate 🧱' });
await client.post(`/orders/${done.id}/review`, { stars: 4, text: 'On time' });
await client.post(`/orders/${done.id}/disputes`, { text: 'Two bricks were chipped' });
await client.post('/me/devices', { token: 'sample device', platform: 'ios' });
await trucker.post(`/orders/${moving.id}/pings`, { pings: [{ lat: 51.51, lng: -0.04, at: now }] });
await operator.post('/operator/password-resets', { email: trucker.email });

const leaver = await market.client();
await orderAt('completed', leaver);
await leaver.post('/me/deletion', { password: leaver.password });
await operator.post(`/operator/deletions/${leaver.id}/complete`);

const ownPaths = [
  ...[open, cancelled, moving, done].map(({ id }) => `/orders/${id}`),
  ...[`/orders/${open.id}/bids`, `/orders/${moving.id}/tracking`, thread, '/notifications/unread'],
  ...[picture.url, done.proof_photo_url].map((url) => url.replace('/api/v1', '')),
];
const operatorPaths = ['orders', 'products', 'disputes', 'deletions?state=completed'].map(
  (list) => `/operator/${list}`,
);
const readers = [];
for (const [person, paths] of [
  [client, ['/me', ...ownPaths]],
  [trucker, ['/me', '/me/bids', `/truckers/${trucker.id}/reviews`]],
  [operator, ['/market', ...operatorPaths]],
] as const) {
  readers.push({ email: person.email, password: person.password, answers: await answersOf(person, paths) });
}

const folder = join(import.meta.dirname, version);
await rm(folder, { recursive: true, force: true });
await mkdir(folder);
await backUp({ dataDir }, join(folder, 'market.tar.gz'));
const { format, resolveConfig } = await import('prettier');
const filepath = join(folder, 'answers.json');
await writeFile(
  filepath,
  await format(JSON.stringify({ now, readers }), { ...(await resolveConfig(filepath)), filepath }),
);
await server.close();
await rm(dataDir, { recursive: true });
console.log(`Stored ${folder}`);
