import 'react-native-gesture-handler/jestSetup';
import { timeoutManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { runInThisContext } from 'node:vm';
import { WebSocket } from 'ws';
import { resetPhone } from './phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-maps', () => jest.requireActual('./maps'));
jest.mock('expo-secure-store', () => jest.requireActual('./phone').secureStore);
jest.mock('expo-network', () => jest.requireActual('./phone').network);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'brickbid', version: '0.0.0', extra: { hasAndroidMapsKey: true } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
// Only React Native's own FormData can read a file by its address.
jest.mock('@/device/upload-part', () => ({
  uploadPart: async (uri) => new Blob([jest.requireActual('node:fs').readFileSync(new URL(uri).pathname)]),
}));

configure({ asyncUtilTimeout: 15_000 });

// The preset's fetch is a stub, and the builders call the real server.
globalThis.fetch = runInThisContext('fetch');

// The query cache's clean-up timers would keep Jest running after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

// Replies from a real server arrive when they will, and not inside act().
const reportError = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message)))
    reportError(message, ...rest);
};

/** A phone's socket reports an error by closing, where Node's throws unless someone listens. */
class PhoneSocket extends WebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
}

beforeEach(() => {
  globalThis.WebSocket = PhoneSocket;
});

afterEach(async () => {
  cleanup();
  await jest.requireActual('@/stores/session').endSession();
  await resetPhone();
});
