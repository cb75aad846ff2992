import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onOtherTabWrite } from '@/device/other-tabs';
import { currentSession, onAccountChange } from './session';

const storage = {
  getItem: (name: string) => currentSession()?.storage.getItem(name) ?? null,
  setItem: (name: string, value: string) => currentSession()?.storage.setItem(name, value),
  removeItem: (name: string) => currentSession()?.storage.removeItem(name),
};

/** A store of plain data that survives a restart, belongs to the signed-in account and is wiped with it. */
export function createSessionStore<State extends object>(name: string, initial: State) {
  const store = create<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => storage),
      merge: (saved) => ({ ...initial, ...(saved as Partial<State> | undefined) }),
    }),
  );
  onAccountChange(() => void store.persist.rehydrate());
  return store;
}

/** For what must not be lost: every tab follows the others' changes, so that none overwrites them. */
export function createSharedSessionStore<State extends object>(name: string, initial: State) {
  const store = createSessionStore(name, initial);
  onOtherTabWrite((key) => {
    if (key.endsWith(`/${name}`)) void currentSession()?.storage.reload(name).then(store.persist.rehydrate);
  });
  return store;
}
