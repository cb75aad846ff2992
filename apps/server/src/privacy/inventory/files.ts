import { photoSweep } from '../../photos/photos';
import { SQLITE_FILE } from '../../platform/database/open';
import { LOCK_FILE } from '../../platform/folder-lock';
import { PHOTO_FOLDER } from '../../platform/photo-files';
import type { Platform } from '../../platform/platform';
import { addToErasedList, ERASED_LIST } from '../erased-list';

interface FileStore {
  personal: boolean;
  /** Runs after an erasure has committed, and again until it has once succeeded. */
  afterErasure?: (platform: Platform, userIds: string[]) => Promise<void> | undefined;
}

/** Everything in the data folder, in the order in which it is cleaned up. */
export const FILE_STORES: Record<string, FileStore> = {
  secret: { personal: false },
  [LOCK_FILE]: { personal: false },
  [ERASED_LIST]: {
    personal: false,
    afterErasure: ({ settings }, userIds) => addToErasedList(settings.dataDir, userIds),
  },
  // Exported and discarded through their rows.
  [PHOTO_FOLDER]: { personal: true, afterErasure: photoSweep.run },
  [SQLITE_FILE]: { personal: true, afterErasure: ({ engine }) => engine.scrub?.() },
};
