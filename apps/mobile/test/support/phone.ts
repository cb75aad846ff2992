/** The parts of a phone that tests control: its keychain and its signal. */
export const keychain = new Map();

export const secureStore = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void keychain.set(key, value),
  deleteItemAsync: async (key) => void keychain.delete(key),
};

const listeners = new Set();
let isConnected = true;

export const network = {
  getNetworkStateAsync: async () => ({ isConnected }),
  addNetworkStateListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export function setOnline(online) {
  isConnected = online;
  listeners.forEach((listener) => listener({ isConnected }));
}

const storage = () => jest.requireMock('@react-native-async-storage/async-storage');

/** All that the phone holds, as one text to search. */
export async function storedOnPhone() {
  return JSON.stringify([await storage().multiGet(await storage().getAllKeys()), [...keychain]]);
}

export async function resetPhone() {
  keychain.clear();
  await storage().clear();
  setOnline(true);
}
