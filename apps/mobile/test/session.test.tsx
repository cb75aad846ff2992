import '@/background-tasks';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError, getAdapter } from 'axios';
import path from 'node:path';
import { api } from '@/services/api';
import { signIn } from '@/services/auth';
import { http } from '@/services/http';
import { uploadPhoto } from '@/services/photos';
import { keepConnected, onSocketEvent } from '@/services/socket';
import { finishSignOut, signOut } from '@/services/tokens';
import { currentSession } from '@/stores/session';
import { createSessionStore } from '@/stores/session-store';
import { addTrip } from '@/stores/trips';
import { currentAddress, openApp, restartApp, signInAs } from './support/app';
import { fakeSocket } from './support/fake-socket';
import { wakeTask } from './support/gps';
import { addProduct, placeOrder } from './support/orders';
import { setOnline, storedOnPhone } from './support/phone';
import { PASSWORD, standIn } from './support/server';

jest.mock('expo-location', () => jest.requireActual('./support/gps').location);
jest.mock('expo-task-manager', () => jest.requireActual('./support/gps').taskManager);

const server = standIn();
const DAY = 86_400_000;
const deliver = getAdapter('http');

/** Sits on the wire between the app and the real server. Returns the requests that the app makes. */
function onTheWire(carry = deliver) {
  const requests = [];
  http.defaults.adapter = (request) => {
    requests.push(request);
    return carry(request);
  };
  return requests;
}

afterEach(() => {
  http.defaults.adapter = deliver;
  jest.restoreAllMocks();
});

const refreshes = (requests) => requests.filter(({ url }) => url === '/auth/refresh');
const lostReply = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
const badGateway = () =>
  Promise.reject(new AxiosError('Bad Gateway', '', undefined, undefined, { status: 502, data: '<html>' }));

/** The same person with an access token that looks good on the phone, but that the server refuses. */
const withRefusedToken = (person) => ({ ...person, token: `${person.token}x` });

function moveClock(ms) {
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + ms);
}

describe('refreshing', () => {
  test.each([
    ['the server refuses', (client) => signInAs(withRefusedToken(client))],
    ['has expired by the phone', (client) => signInAs(client).then(() => moveClock(DAY))],
  ])('five requests and the socket share one refresh of a token that %s', async (_, signInStale) => {
    const client = await server.market.client();
    await signInStale(client);
    const requests = onTheWire();
    const connected = new Promise((resolve) => onSocketEvent('ready', resolve));
    keepConnected(currentSession());

    const replies = await Promise.all(Array.from({ length: 5 }, () => api.get('/me')));
    await connected;
    await api.get('/me');
    expect(replies.map(({ id }) => id)).toEqual(Array(5).fill(client.id));
    expect(refreshes(requests)).toHaveLength(1);
  });

  test('the location task shares that refresh too, and its ping arrives', async () => {
    const [client, trucker] = [await server.market.client(), await server.market.trucker()];
    const order = await placeOrder(server, client, await addProduct(server));
    await server.market.accept(client, await server.market.bid(trucker, order));
    await server.market.pay(client, order);
    for (const step of ['loaded', 'depart']) await server.market.step(trucker, order, step);
    await signInAs(withRefusedToken(trucker));
    addTrip(order.id);
    const requests = onTheWire();
    const connected = new Promise((resolve) => onSocketEvent('ready', resolve));
    keepConnected(currentSession());

    await Promise.all([wakeTask(0, 51.2), connected, ...Array.from({ length: 5 }, () => api.get('/me'))]);
    expect((await client.get(`/orders/${order.id}/tracking`)).latest).toMatchObject({ lat: 51.2 });
    expect(refreshes(requests)).toHaveLength(1);
  });

  test.each([
    ['a lost reply', lostReply, 'unreachable'],
    ['a 502', badGateway, 'unavailable'],
  ])('%s signs nobody out', async (_, fail, reason) => {
    const client = await server.market.client();
    await signInAs(withRefusedToken(client));
    onTheWire((request) =>
      request.url === '/auth/refresh' ? deliver(request).then(fail) : deliver(request),
    );
    await expect(api.get('/me')).rejects.toMatchObject({ reason });

    onTheWire();
    expect((await api.get('/me')).id).toBe(client.id);
  });

  test('a session revoked elsewhere leads to Welcome and leaves nothing on the phone', async () => {
    const client = await server.market.client({ name: 'Revoked Person' });
    await openApp('/profile', client);
    await waitFor(async () => expect(await storedOnPhone()).toContain('Revoked Person'));

    await server.anyone.post('/auth/sign-out', { refresh_token: client.refreshToken });
    await screen.findByText('Welcome to BrickBid');
    expect(await storedOnPhone()).not.toMatch(/Revoked Person|refresh_token/);
  });
});

describe('a shared phone', () => {
  test('keeps, shows and sends nothing of the last person', async () => {
    const useQueue = createSessionStore('queue', { unsent: [] });
    const first = await server.market.client({ name: 'First Person' });
    const second = await server.market.client({ name: 'Second Person' });
    const socket = fakeSocket();
    await openApp('/profile', first);
    await screen.findByText('First Person');
    const firstSocket = await socket.live();
    useQueue.setState({ unsent: ['A message by First Person'] });

    let release;
    const held = new Promise((resolve) => (release = resolve));
    onTheWire((request) => deliver(request).finally(() => held));
    const inFlight = api.get('/me').catch((error) => error.reason);
    await new Promise(setImmediate);
    const requests = onTheWire();

    await act(signOut);
    await screen.findByText('Welcome to BrickBid');
    await act(() => signIn({ email: second.email, password: PASSWORD }));
    release();
    expect(await inFlight).toBe('signed_out');
    await waitFor(() => expect(currentAddress()).toBe('/catalogue'));
    await waitFor(() => expect(requests.map(({ url }) => url)).toContain('/me/devices'));
    await waitFor(async () => expect(await storedOnPhone()).toContain('Second Person'));

    act(() => setOnline(false));
    await restartApp('/profile');
    await screen.findByText('Second Person');
    expect(useQueue.getState().unsent).toEqual([]);
    expect(await storedOnPhone()).not.toMatch(new RegExp(`First Person|${first.id}`));
    expect(firstSocket.closed).toBe(true);
    expect(JSON.stringify(requests.map(({ headers }) => headers))).not.toContain(first.token);
  });

  test('signing out with no signal holds, and reaches the server later', async () => {
    const client = await server.market.client();
    await signInAs(client);
    setOnline(false);
    await signOut();
    expect(currentSession()).toBeNull();
    await client.get('/me');

    setOnline(true);
    await finishSignOut();
    await expect(client.get('/me')).rejects.toThrow('401');
    expect(await storedOnPhone()).not.toContain(client.refreshToken);
  });
});

describe('with no signal', () => {
  test('a list still shows three days after a refetch failed', async () => {
    const client = await server.market.client();
    await server.market.bid(server.trucker, await placeOrder(server, client, await addProduct(server)));
    const socket = fakeSocket();
    await openApp('/notifications', client);
    await screen.findByText(/New bid of/);

    onTheWire(badGateway);
    await socket.play({ type: 'ready' });
    await waitFor(async () =>
      expect(await storedOnPhone()).toMatch(/errorUpdateCount\W+1.*New bid|New bid.*errorUpdateCount\W+1/),
    );

    act(() => setOnline(false));
    moveClock(3 * DAY);
    await restartApp('/notifications');
    await screen.findByText(/New bid of/);
    fireEvent.press(screen.getByRole('button', { name: 'Mark all as read' }));
    await waitFor(() => expect(screen.getAllByText("You're offline")).toHaveLength(2));
  });

  test('a write fails at once, without a request', async () => {
    await signInAs(server.client);
    const requests = onTheWire();
    setOnline(false);
    await expect(api.patch('/me', {})).rejects.toMatchObject({ offline: true, message: "You're offline" });
    expect(requests).toEqual([]);
  });
});

test('the socket signs in by its first frame, reconnects and catches up', async () => {
  const client = await server.market.client({ name: 'Old Name' });
  const socket = fakeSocket();
  await openApp('/profile', client);
  await screen.findByText('Old Name');
  const connection = await socket.live();
  expect(connection.sent).toEqual([{ type: 'auth', access_token: client.token }]);
  expect(connection.url).toMatch(/^ws:.*\/api\/v1\/socket$/);

  await client.patch('/me', { name: 'New Name' });
  connection.close();
  await screen.findByText('New Name');
  expect(await socket.live()).not.toBe(connection);
});

test('a photo is uploaded from its address', async () => {
  await signInAs(server.operator);
  const photo = await uploadPhoto(`file://${path.resolve(__dirname, '../assets/logo.png')}`);
  expect(photo.url).toContain(photo.id);
});
