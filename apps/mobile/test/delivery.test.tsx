import '@/background-tasks';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { signOut } from '@/services/tokens';
import { openApp, restartApp } from './support/app';
import { gps, resetGps, wakeTask } from './support/gps';
import { addProduct, placeOrder } from './support/orders';
import { setOnline, storedOnPhone } from './support/phone';
import { standIn } from './support/server';

jest.mock('expo-location', () => jest.requireActual('./support/gps').location);
jest.mock('expo-task-manager', () => jest.requireActual('./support/gps').taskManager);
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: async () => ({ assets: [{ uri: 'file:///camera.jpg', width: 3000, height: 4000 }] }),
}));
const mockResize = jest.fn();
jest.mock('expo-image-manipulator', () => {
  const base64 = require('node:fs').readFileSync(require.resolve('../assets/favicon.png'), 'base64');
  const saved = { saveAsync: async () => ({ uri: 'file:///small.jpg', base64 }) };
  const manipulate = () => ({ resize: mockResize, renderAsync: async () => saved });
  return { SaveFormat: {}, ImageManipulator: { manipulate } };
});
jest.mock('@/device/camera-files', () => ({
  discardFile() {},
  temporaryFile: () => `file://${require.resolve('../assets/favicon.png')}`,
}));

const server = standIn();
const press = async (name) => {
  const button = () => screen.getByRole('button', { name, disabled: false });
  fireEvent.press(await waitFor(button));
};

let product, trucker, order;
const path = async () => (await server.client.get(`/orders/${order.id}/tracking`)).path;
// Sorted, since a test's phone runs far ahead of the server, whose correction then reorders the pings.
const latitudes = async () => (await path()).map(({ lat }) => lat).sort();
const expectPath = (expected) => waitFor(async () => expect(await latitudes()).toEqual(expected));

async function depart() {
  await openApp(`/deliveries/${order.id}`, trucker);
  await press('Depart');
  await screen.findByText('Sharing your location');
  await expectPath([51]);
}

beforeAll(async () => (product = await addProduct(server)));
beforeEach(async () => {
  resetGps();
  trucker = await server.market.trucker();
  order = await placeOrder(server, server.client, product);
  await server.market.accept(server.client, await server.market.bid(trucker, order));
  await server.market.pay(server.client, order);
  await server.market.step(trucker, order, 'loaded');
});

test('permission is asked on Depart alone, and Delivered needs a photo and ends the sharing', async () => {
  await openApp(`/deliveries/${order.id}`, trucker);
  await screen.findByText('Ready to leave');
  expect(gps.asked).toEqual([]);

  await press('Depart');
  await expectPath([51]);
  await waitFor(() => expect(gps.asked).toEqual(['foreground', 'background']));
  expect(gps.options).toMatchObject({ pausesUpdatesAutomatically: false, foregroundService: {} });

  await screen.findByText('Take photo');
  await waitFor(async () => {
    await press('Delivered');
    screen.getByText('Attach a proof photo before you tap Delivered.');
  });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Take photo');
  await screen.findByText(/may not use the camera/);
  await press('Take photo');
  await screen.findByText('Retake photo');
  expect(mockResize).toHaveBeenCalledWith({ height: 1280 });

  await restartApp(`/deliveries/${order.id}`);
  await screen.findByText('Retake photo');
  await press('Delivered');
  await screen.findByText(/^The job completes when/);
  await waitFor(() => expect(gps.options).toBeNull());
  await waitFor(async () => expect(await storedOnPhone()).not.toContain('data:image'));
});

test('the task pings every 30 s with no screen, and queues without signal across a relaunch', async () => {
  await depart();
  screen.unmount();
  for (const [seconds, lat] of [
    [10, 51.1],
    [10, 51.2],
    [11, 51.3],
    [20, 51.4],
  ])
    await wakeTask(seconds, lat);
  expect(await latitudes()).toEqual([51, 51.3]);

  setOnline(false);
  await wakeTask(30, 51.5);
  await wakeTask(30, 51.6);
  expect(await path()).toHaveLength(2);

  await Location.stopLocationUpdatesAsync();
  gps.hasFix = false;
  await openApp('/profile');
  await restartApp('/profile');
  await waitFor(() => expect(gps.options).not.toBeNull());
  act(() => setOnline(true));
  await expectPath([51, 51.3, 51.5, 51.6]);
});

test('a phone three minutes fast is tracked, and one stamp a year ahead does not silence it', async () => {
  gps.skew = 180_000;
  await depart();
  const [{ at }] = await path();
  expect(at <= (await server.anyone.get('/market')).now).toBe(true);

  await wakeTask(0, 52, { stampError: 365 * 86_400_000 });
  await wakeTask(31, 51.2);
  expect(await latitudes()).toEqual([51, 51.2]);
});

test('with no screen, a refused ping stops the task', async () => {
  await depart();
  screen.unmount();
  await server.operator.post(`/operator/orders/${order.id}/cancel`, { reason: 'Road closed' });
  expect(gps.options).not.toBeNull();
  await wakeTask(31, 51.1);
  expect(gps.options).toBeNull();
});

test('signing out stops the task and erases the queue', async () => {
  await depart();
  act(() => setOnline(false));
  await wakeTask(31, 51.98765);
  expect(await storedOnPhone()).toContain('51.98765');

  await act(signOut);
  await waitFor(() => expect(gps.options).toBeNull());
  expect(await storedOnPhone()).not.toContain('51.98765');
});

test('denied, the delivery goes on, and sharing can start later', async () => {
  gps.answer = false;
  await openApp(`/deliveries/${order.id}`, trucker);
  await press('Depart');
  await screen.findByText("Your location isn't shared");
  await waitFor(() => expect(gps.asked).toEqual(['foreground']));
  expect((await trucker.get(`/orders/${order.id}`)).status).toBe('in_transit');
  expect(gps.options).toBeNull();

  gps.answer = true;
  await press('Share location');
  await expectPath([51]);
});

test("the site opens in the phone's own navigation and dialler", async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openApp(`/deliveries/${order.id}`, trucker);
  fireEvent.press(await screen.findByText('Navigate to the site'));
  fireEvent.press(screen.getByText('Call 07700 900003'));
  const directions =
    Platform.OS === 'ios' ? 'maps://?daddr=51.55,-0.1&dirflg=d' : 'geo:51.55,-0.1?q=51.55,-0.1';
  await waitFor(() => expect(open.mock.calls).toEqual([[directions], ['tel:07700900003']]));
});

// Last, since it leaves the task with the second copy of the app's code.
test('woken after the app was killed, the task signs in from storage and pings', async () => {
  await depart();
  screen.unmount();

  const phone = [
    '@react-native-async-storage/async-storage',
    'expo-secure-store',
    'expo-network',
    'expo-constants',
    'expo-location',
    'expo-task-manager',
  ];
  for (const name of phone) {
    const kept = jest.requireMock(name);
    jest.doMock(name, () => kept);
  }
  let woken;
  jest.isolateModules(() => {
    require('@/background-tasks');
    woken = require('@/stores/session');
  });
  expect(woken.currentSession()).toBeNull();

  await wakeTask(31, 51.1);
  expect(woken.currentSession().id).toBe(trucker.id);
  expect(await latitudes()).toEqual([51, 51.1]);
});
