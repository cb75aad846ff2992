import { describe, expect, test } from 'vitest';
import { issueSetupCode } from '../src/accounts/codes';
import { startServer } from '../src/server';
import { ApiClient } from './support/api';
import { emptyStorage } from './support/database';
import { refusal, statusesOf } from './support/expectations';
import { startMarket } from './support/server';
import { openSocket } from './support/socket';

const PASSWORD = 'sample password';

describe('signing in', () => {
  test('ignores the case of an email and the spaces around it', async () => {
    const { anyone } = await startMarket();
    await anyone.post('/auth/sign-up', { email: ' Sam@Example.com ', password: PASSWORD });
    const as = (path: string, password: string) =>
      anyone.send('POST', path, { email: 'sam@example.com', password });
    expect((await as('/auth/sign-in', PASSWORD)).status).toBe(200);
    expect(await refusal(as('/auth/sign-up', PASSWORD))).toBe('409 email_taken');
    expect(await refusal(as('/auth/sign-in', 'wrong'))).toBe('401 wrong_credentials');
    expect((await as('/auth/sign-up', 'short')).body.fields).toEqual({
      password: 'Password needs at least 8 characters',
    });
  });

  test('a refresh token can be used again, until signing out kills it, the access token and the socket', async () => {
    const market = await startMarket();
    const client = await market.client();
    const socket = await openSocket(client);
    const refresh = () => market.anyone.send('POST', '/auth/refresh', { refresh_token: client.refreshToken });
    expect(statusesOf(await Promise.all([refresh(), refresh(), refresh()]))).toEqual([200, 200, 200]);
    expect(await refusal(new ApiClient(market.url, client.refreshToken).send('GET', '/me'))).toBe(
      '401 not_signed_in',
    );

    await market.anyone.post('/auth/sign-out', { refresh_token: client.refreshToken });
    expect(statusesOf([await refresh(), await client.send('GET', '/me')])).toEqual([401, 401]);
    expect(await socket.closed).toBe(4401);
  });

  test('a socket closes when its token expires, and an expired token opens nothing', async () => {
    const market = await startMarket();
    const { tokens } = market.server.platform;
    const client = await market.client();
    client.token = tokens.access.sign({
      ...tokens.access.read(client.token!)!,
      exp: Math.ceil(Date.now() / 1000) + 2,
    });
    expect(await (await openSocket(client)).closed).toBe(4401);
    await expect.poll(() => refusal(client.send('GET', '/me'))).toBe('401 not_signed_in');
    expect((await openSocket(client)).frames).toEqual([]);
  });

  test('a browser gets its refresh token only as a cookie that scripts cannot read', async () => {
    const { anyone } = await startMarket();
    const signUp = await anyone.send(
      'POST',
      '/auth/sign-up',
      { email: 'web@example.com', password: PASSWORD },
      { 'x-refresh-cookie': '1' },
    );
    const [cookie] = signUp.headers.getSetCookie();
    expect(cookie).toMatch(/HttpOnly; SameSite=Strict/);
    const refreshed = await anyone.post('/auth/refresh', undefined, { cookie: cookie.split(';')[0] });
    expect([signUp.body, refreshed].map(Object.keys)).toEqual([['access_token'], ['access_token']]);
  });

  test('a device token follows whoever signed in last, and goes with their session', async () => {
    const market = await startMarket();
    const [first, second] = [await market.client(), await market.client()];
    const owners = () => market.server.platform.db.selectFrom('device_tokens').select('user_id').execute();
    for (const person of [first, second])
      await person.post('/me/devices', { token: 'shared phone', platform: 'ios' });
    expect(await owners()).toEqual([{ user_id: second.id }]);
    await market.anyone.post('/auth/sign-out', { refresh_token: second.refreshToken });
    expect(await owners()).toEqual([]);
  });
});

describe('passwords', () => {
  test('changing one needs the old one, and signs out everywhere else', async () => {
    const market = await startMarket();
    const client = await market.client();
    const elsewhere = new ApiClient(
      market.url,
      (await market.anyone.post('/auth/sign-in', { email: client.email, password: client.password }))
        .access_token,
    );
    const change = (current_password: string) =>
      client.send('POST', '/me/password', { current_password, password: 'another password' });
    expect(await refusal(change('wrong'))).toBe('422 wrong_password');
    await change(client.password);
    expect([(await client.send('GET', '/me')).status, (await elsewhere.send('GET', '/me')).status]).toEqual([
      200, 401,
    ]);
  });

  test("an operator's reset code works once, for its own account, however it is typed", async () => {
    const market = await startMarket();
    const [client, other] = [await market.client(), await market.client()];
    const { code } = await market.operator.post('/operator/password-resets', { email: client.email });
    const typed = ` ${code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o')} `;
    const reset = (email: string) =>
      market.anyone.send('POST', '/auth/reset-password', { email, code: typed, password: 'a new password' });

    expect(await refusal(reset(other.email))).toBe('422 bad_code');
    expect((await reset(client.email)).status).toBe(200);
    expect(await refusal(reset(client.email))).toBe('422 bad_code');
    expect(await refusal(client.send('GET', '/me'))).toBe('401 not_signed_in');
  });
});

describe('roles', () => {
  test('the first operator comes from a one-time code, and nobody signs up as one', async ({
    onTestFinished,
  }) => {
    const server = await startServer({
      ...(await emptyStorage()),
      host: '127.0.0.1',
      port: 0,
      rateLimit: 0,
      logLevel: 'silent',
    });
    onTestFinished(server.close);
    const anyone = new ApiClient(server.url);
    const code = await issueSetupCode(server.platform.db);
    const claim = (email: string) =>
      anyone.send('POST', '/auth/first-operator', { code, email, password: PASSWORD });
    expect(statusesOf(await Promise.all([claim('a@example.com'), claim('b@example.com')]))).toEqual([
      200, 422,
    ]);
    expect(await issueSetupCode(server.platform.db)).toBeUndefined();

    const { access_token } = await anyone.post('/auth/sign-up', {
      email: 'c@example.com',
      password: PASSWORD,
    });
    const choose = (role: string) =>
      new ApiClient(server.url, access_token).send('POST', '/me/profile', {
        role,
        name: 'C',
        phone: '020 7946 0000',
      });
    expect(await refusal(choose('operator'))).toBe('422 invalid_input');
    expect(await refusal(choose('trucker'))).toBe('422 invalid_input');
    expect((await choose('client')).status).toBe(200);
    expect(await refusal(choose('client'))).toBe('409 role_chosen');
  });

  test('a rejected trucker sees why and can resubmit; a new plate needs approval again, a new area does not', async () => {
    const market = await startMarket();
    const trucker = await market.trucker({ approval: 'pending' });
    const decide = (approval: string, reason?: string) =>
      market.operator.post(`/operator/truckers/${trucker.id}/approval`, { approval, reason });
    const approvalAfter = async (changes: object) =>
      (await trucker.patch('/me', { trucker: changes })).trucker.approval;
    expect(await market.operator.all('/operator/truckers?approval=pending')).toMatchObject([
      { id: trucker.id },
    ]);

    await decide('rejected', 'The plate is unreadable');
    expect((await trucker.get('/me')).trucker.rejection_reason).toBe('The plate is unreadable');
    expect(await approvalAfter({ available: false })).toBe('rejected');
    expect(await approvalAfter({ plate: 'XY34 ZZZ' })).toBe('pending');
    await decide('approved');
    expect(await approvalAfter({ plate: 'xy34zzz', radius_km: 80 })).toBe('approved');
    expect(await approvalAfter({ plate: 'XY35 ZZZ' })).toBe('pending');
  });
});

test('notifications are counted and marked as read, each by its owner', async () => {
  const market = await startMarket();
  const { client, trucker } = await market.orderAt('confirmed');
  const notifications = await client.all('/notifications');
  expect(notifications.map((each) => each.kind)).toEqual([
    'payment_succeeded',
    'order_bid_accepted',
    'bid_new',
  ]);
  expect(notifications[0].body).toContain('$1,200.00');

  await trucker.post('/notifications/read', { ids: [notifications[1].id] });
  expect(await client.post('/notifications/read', { ids: [notifications[0].id] })).toEqual({ count: 2 });
  await client.post('/notifications/read');
  expect(await client.get('/notifications/unread')).toEqual({ count: 0 });
});
