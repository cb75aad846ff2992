import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { assembleApp } from '../src/app';
import { API_PREFIX, type Routes } from '../src/platform/http/api';
import { ApiClient } from './support/api';
import { refusal } from './support/expectations';
import { addressOf, routeCases, type Who } from './support/route-cases';
import { startMarket, type TestMarket } from './support/server';

/** The routes of a real server, as Fastify itself is told them. */
async function routeList({ server }: TestMarket): Promise<string[]> {
  const routes: string[] = [];
  const app = Fastify().addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') routes.push(`${method} ${url.replace(API_PREFIX, '')}`);
  });
  await assembleApp(app, server.platform, []);
  await app.close();
  return routes;
}

test('every route refuses the signed out, each wrong role and the wrong person, and lets the right one in', async () => {
  const market = await startMarket();
  const { people, cases } = await routeCases(market);
  const strangers = { client: await market.client(), trucker: await market.trucker() };
  const signedOut = await market.client();
  await signedOut.post('/auth/sign-out', { refresh_token: signedOut.refreshToken });
  const refreshTokenHolder = new ApiClient(market.url, people.operator.refreshToken);
  expect(Object.keys(cases).sort(), 'each route needs a case').toEqual((await routeList(market)).sort());

  for (const [route, example] of Object.entries(cases)) {
    const { who, own = [], body } = example;
    const call = (person: ApiClient) =>
      person.send(...addressOf(route, example), body, { 'idempotency-key': randomUUID() });

    if (who !== 'anyone' || own.length > 0) {
      for (const nobody of [market.anyone, signedOut, refreshTokenHolder]) {
        expect.soft(await refusal(call(nobody)), `${route} signed out`).toBe('401 not_signed_in');
      }
    }
    for (const role of own) {
      expect.soft(await refusal(call(strangers[role])), `${route} as another ${role}`).toBe('404 not_found');
    }
    for (const role of who === 'anyone' ? own : (Object.keys(people) as Who[])) {
      const answer = await refusal(call(people[role]));
      const message = `${route} as ${role}`;
      if (who === 'anyone' || who.includes(role))
        expect
          .soft(answer, message)
          .toMatch(route.endsWith('/steps') && role === 'client' ? /^403/ : /^(20.|409|422)/);
      else expect.soft(answer, message).toBe('403 wrong_role');
    }
  }
}, 180_000);

test("no list shows a stranger anything of another person's order", async () => {
  const market = await startMarket();
  const { people, cases } = await routeCases(market);
  const lists = Object.keys(cases).filter((route) => /^GET [^:]*$/.test(route));

  for (const stranger of [await market.client(), await market.trucker(), await market.newcomer()]) {
    for (const route of lists) {
      const { body } = await stranger.send(...addressOf(route, cases[route]));
      for (const secret of [people.client.email, people.trucker.id, '12 Sample Street']) {
        expect(JSON.stringify(body), route).not.toContain(secret);
      }
    }
  }
});

test('a server does not start with a route that states no rule', async () => {
  const careless: Routes = (api) => void api.get('/careless', () => 'open');
  await expect(startMarket({ routes: [careless] })).rejects.toThrow(/careless states no access rule/);
});

test("a real server has none of the stand-in's or the demo's routes", async () => {
  const { anyone } = await startMarket({ routes: [] });
  expect(await refusal(anyone.send('GET', '/stand-in/tokens'))).toBe('404 not_found');
  expect(await refusal(anyone.send('POST', '/stand-in/clock', { now: '2030-01-01T00:00:00Z' }))).toBe(
    '404 not_found',
  );
  expect(await refusal(anyone.send('POST', '/demo/sign-in', { role: 'operator' }))).toBe('404 not_found');
});

test('answers and refusals alike carry the security headers, and invite no other origin', async () => {
  const { anyone } = await startMarket();
  for (const path of ['/market', '/me', '/nowhere']) {
    const { headers } = await anyone.send('GET', path, undefined, { origin: 'https://elsewhere.example' });
    expect(headers.get('content-security-policy')).toMatch(/default-src 'self'.*frame-ancestors 'none'/);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('strict-transport-security')).toContain('max-age=');
    expect(headers.get('access-control-allow-origin')).toBeNull();
  }
});

test.each([
  { trustProxy: undefined, believed: false },
  { trustProxy: '192.0.2.1', believed: false },
  { trustProxy: '127.0.0.1', believed: true },
])(
  'with $trustProxy as the proxy, forwarding headers are believed: $believed',
  async ({ trustProxy, believed }) => {
    const { anyone, operator } = await startMarket({ settings: { trustProxy, rateLimit: 10 } });
    const overTls = { 'x-forwarded-proto': 'https', 'x-refresh-cookie': '1' };
    const { headers } = await anyone.send(
      'POST',
      '/auth/refresh',
      { refresh_token: operator.refreshToken },
      overTls,
    );
    expect(/; Secure/.test(headers.get('set-cookie')!)).toBe(believed);

    const statuses = new Set();
    for (let caller = 1; caller <= 12; caller += 1) {
      statuses.add(
        (await anyone.send('GET', '/market', undefined, { 'x-forwarded-for': `192.0.2.${100 + caller}` }))
          .status,
      );
    }
    expect([...statuses]).toEqual(believed ? [200] : [200, 429]);
  },
);
