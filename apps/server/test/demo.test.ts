import { expect, onTestFinished, test } from 'vitest';
import { startDemo } from '../src/demo/demo';
import { Person } from './support/api';
import { Market } from './support/market';

const PATIENTLY = { timeout: 40_000, interval: 250 };

test('one person alone can be the client or the trucker in the demo', async () => {
  const demo = await startDemo({ host: '127.0.0.1', port: 0, rateLimit: 1200, logLevel: 'error' });
  onTestFinished(demo.close);
  const market = new Market(demo.url);
  const enterAs = async (role: string) =>
    new Person(demo.url, (await market.anyone.post('/demo/sign-in', { role })).access_token);
  const [client, trucker] = [await enterAs('client'), await enterAs('trucker')];

  const products = await client.all('/products');
  expect(products).toHaveLength(12);
  expect(await client.all('/me/sites')).toHaveLength(1);

  await expect.poll(() => trucker.all('/jobs'), PATIENTLY).toHaveLength(2);
  const [job] = await trucker.all('/jobs');
  await market.bid(trucker, job);

  const inStock = products.find((product) => product.stock >= 1000 && product.min_order <= 1000);
  const farAway = await market.order(client, inStock, { site_lat: 40.71, site_lng: -74 });
  await expect.poll(() => client.all(`/orders/${farAway.id}/bids`), PATIENTLY).toHaveLength(4);
  const bids = await client.all(`/orders/${farAway.id}/bids`);
  expect(bids.every((bid) => bid.available && bid.trucker.name.startsWith('Simulated'))).toBe(true);
  await market.accept(client, bids[0]);
  await market.pay(client, farAway);

  const statusFor = async (person: Person, id: string) =>
    (await person.send('GET', `/orders/${id}`)).body.status;
  await expect.poll(() => statusFor(trucker, job.id), PATIENTLY).toBe('confirmed');
  await expect
    .poll(async () => (await client.get(`/orders/${farAway.id}/tracking`)).latest, PATIENTLY)
    .not.toBeNull();
}, 120_000);
