import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'account/';

/** One account's part of the device's storage. Reads come from memory, so nothing waits to hydrate. */
export interface SessionStorage {
  getItem(name: string): string | null;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
  /** Takes in what another tab has stored. */
  reload(name: string): Promise<void>;
}

const keysUnder = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** Erases what every account has stored, but for the one to keep. */
export async function eraseSessionStorage(keptId?: string): Promise<void> {
  const keys = (await keysUnder(PREFIX)).filter((key) => !key.startsWith(`${PREFIX}${keptId}/`));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function openSessionStorage(accountId: string, ended: AbortSignal): Promise<SessionStorage> {
  await eraseSessionStorage(accountId);
  const prefix = `${PREFIX}${accountId}/`;
  const keys = await keysUnder(prefix);
  const items = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);

  return {
    getItem: (name) => items.get(prefix + name) ?? null,
    async setItem(name, value) {
      // A write that was waiting at sign-out must not bring the data back.
      if (ended.aborted) return;
      items.set(prefix + name, value);
      await AsyncStorage.setItem(prefix + name, value);
    },
    async reload(name) {
      items.set(prefix + name, await AsyncStorage.getItem(prefix + name));
    },
    async removeItem(name) {
      items.delete(prefix + name);
      await AsyncStorage.removeItem(prefix + name);
    },
  };
}
