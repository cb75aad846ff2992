import { MINUTE } from '@brickbid/domain/time';
import type { Platform } from '../platform/platform';
import type { Sweep } from '../platform/sweeps';
import { FILE_STORES } from './inventory/files';

/** Does what erasures still owe outside their transactions. One pass serves them all. */
export async function cleanUp(platform: Platform): Promise<void> {
  const { db } = platform;
  const owed = await db.selectFrom('deletions').select('user_id').where('clean_up_owed', '=', true).execute();
  if (owed.length === 0) return;

  const userIds = owed.map((deletion) => deletion.user_id);
  for (const store of Object.values(FILE_STORES)) await store.afterErasure?.(platform, userIds);
  await db.updateTable('deletions').set({ clean_up_owed: false }).where('user_id', 'in', userIds).execute();
}

export const cleanUpSweep: Sweep = { name: 'erasure clean-up', everyMs: MINUTE, run: cleanUp };
