import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { currentAddress, openApp } from './support/app';
import { fakeSocket } from './support/fake-socket';
import { addProduct, placeOrder } from './support/orders';
import { setOnline } from './support/phone';
import { PASSWORD, standIn } from './support/server';

const server = standIn();

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const arriveAt = (address) => waitFor(() => expect(currentAddress()).toBe(address));

async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

describe('getting in', () => {
  test('a new client signs up, gives their details and reaches the catalogue', async () => {
    await openApp('/');
    await press('Create account', 'radio');
    await fill({ Email: ' Sam@Example.com ', Password: 'short' });
    await press('Create account');
    await screen.findByText('Password needs at least 8 characters');
    await fill({ Password: PASSWORD });
    await press('Create account');

    await press(/^Client/, 'radio');
    await press('Continue');
    await fill({ Name: 'Sam Sample', Phone: '07700 900123' });
    await press('Finish');
    await arriveAt('/catalogue');
  });

  test('a trucker adds a vehicle and a base, and waits for approval', async () => {
    const trucker = await server.market.newcomer();
    await openApp('/profile', trucker);
    await press(/^Trucker/, 'radio');
    await press('Continue');
    await fill({ Name: 'Tess Sample', Phone: '07700 900124' });
    await press('Continue');
    await fill({ 'Vehicle type': 'Flatbed', Capacity: '12 000', Plate: 'AB12 CDE' });
    await screen.findByText('Read as 12,000');
    if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    else await press('Back');
    await screen.findByDisplayValue('Tess Sample');
    await press('Continue');
    await screen.findByDisplayValue('AB12 CDE');
    await press('Continue');
    await fill({ Radius: '151' });
    await press('Finish');
    await screen.findByText('Radius must be from 5 to 150 km');
    await screen.findByText(/^Choose your base/);
    await fill({ Radius: '60', 'Find a town or paste coordinates': '51.5, -0.12' });
    await press('Finish');

    await arriveAt('/jobs');
    expect((await trucker.get('/me')).trucker).toMatchObject({
      capacity_bricks: 12_000,
      base_lng: -0.12,
      radius_km: 60,
      approval: 'pending',
    });
  });

  test('a link opened signed out comes back after a failed and then a good sign-in', async () => {
    const client = await server.market.client();
    await openApp('/profile/password');
    await fill({ Email: client.email, Password: 'not the password' });
    await press('Sign in');
    await screen.findByText('The email or the password is wrong.');
    await fill({ Password: PASSWORD });
    await press('Sign in');
    await arriveAt('/profile/password');
  });

  test("an operator's code resets a password", async () => {
    const client = await server.market.client();
    const { code } = await server.operator.post('/operator/password-resets', { email: client.email });
    await openApp('/reset-password');
    await fill({ Email: client.email, 'Reset code': 'WRONG', 'New password': 'another password' });
    await press('Set password and sign in');
    await screen.findByText(/^This code is not for that email/);
    await fill({ 'Reset code': code });
    await press('Set password and sign in');
    await arriveAt('/catalogue');
  });

  test("another role's screen sends a client home, where only their own tabs show", async () => {
    await openApp('/operator/truckers', server.client);
    await arriveAt('/catalogue');
    await screen.findByRole('tab', { name: 'Catalogue' });
    expect(screen.queryByRole('tab', { name: 'Truckers' })).toBeNull();
  });
});

describe('the profile', () => {
  test('a rejected trucker hears of it at once, reads why and resubmits', async () => {
    const trucker = await server.market.trucker({ approval: 'pending' });
    await openApp('/profile', trucker);
    await screen.findByText('Pending');
    const rejection = { approval: 'rejected', reason: 'The plate is incomplete.' };
    await server.operator.post(`/operator/truckers/${trucker.id}/approval`, rejection);
    await screen.findByText(rejection.reason);

    await press('Edit and resubmit', 'link');
    await fill({ Plate: 'XY34 ZZZ' });
    await press('Resubmit for approval');
    await arriveAt('/profile');
    await screen.findByText('Pending');
    await screen.findByText(/XY34 ZZZ/);
  });

  test('an edit is kept when saving offline, and leaving it asks first', async () => {
    await openApp('/profile', await server.market.client());
    await press('Edit profile', 'link');
    await fill({ Name: 'New Name' });
    act(() => setOnline(false));
    await press('Save');
    await waitFor(() => expect(screen.getAllByText("You're offline")).toHaveLength(2));
    await press('Back');
    await press('Keep editing');

    act(() => setOnline(true));
    await press('Save');
    await arriveAt('/profile');
    await screen.findByText('New Name');
  });

  test('changing the password needs the present one', async () => {
    const client = await server.market.client();
    await openApp('/profile/password', client);
    await fill({ 'Current password': 'not the password', 'New password': 'another password' });
    await press('Change password');
    await screen.findByText('That is not your password.');
    await fill({ 'Current password': PASSWORD });
    await press('Change password');
    await screen.findByText('Password changed');
    await server.anyone.post('/auth/sign-in', { email: client.email, password: 'another password' });
  });
});

describe('notifications', () => {
  test('a bid is listed as unread, and opens its order', async () => {
    const client = await server.market.client();
    const order = await placeOrder(server, client, await addProduct(server));
    await server.market.bid(server.trucker, order);
    await openApp('/notifications', client);
    await screen.findByRole('tab', { name: 'Notifications, 1 unread' });

    await press(/New bid of \$350\.00/);
    await arriveAt(`/orders/${order.id}`);
    await waitFor(async () => expect(await client.get('/notifications/unread')).toEqual({ count: 0 }));
  });

  test('an event shows a banner unless its topic is muted', async () => {
    const event = (kind, body) => ({ type: 'notification', data: { id: body, kind, body, order_id: 'any' } });
    const client = await server.market.client();
    const socket = fakeSocket();
    await openApp('/profile/notifications', client);
    await screen.findByText('Bids');
    await socket.play(event('bid_new', 'First bid'));
    within(screen.getByTestId('banner')).getByText('First bid');
    await press('Dismiss');

    await press(/^Bids/, 'switch');
    await waitFor(async () => expect((await client.get('/me')).muted_topics).toEqual(['bids']));
    await waitFor(async () => {
      await socket.play(event('payment_succeeded', 'Paid'), event('bid_new', 'Second bid'));
      within(screen.getByTestId('banner')).getByText('Paid');
    });
  });
});
