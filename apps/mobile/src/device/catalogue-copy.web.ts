import { get, set } from 'idb-keyval';

// IndexedDB, since a large catalogue is more than localStorage can hold.
const KEY = 'catalogue';

export const readCatalogueCopy = async (): Promise<string | undefined> => get<string>(KEY);

export const writeCatalogueCopy = async (json: string): Promise<void> => set(KEY, json);
