import { id as photoId, type Photo } from '@brickbid/domain/contract';
import { after, DAY, MINUTE } from '@brickbid/domain/time';
import { locked } from '../platform/database/queries';
import { API_PREFIX } from '../platform/http/api';
import { newId } from '../platform/ids';
import type { PictureWidth } from '../platform/photo-files';
import type { Platform, Tx } from '../platform/platform';
import { notSignedIn } from '../platform/refusal';
import { sweepEach, type Sweep } from '../platform/sweeps';
import { cleanPhoto, resized } from './images';

const URL_START = `${API_PREFIX}/photos/`;
const UNUSED_PHOTO_LIFE = 7 * DAY;

export const photoUrl = (id: string): string => URL_START + id;

export async function storePhoto(platform: Platform, uploaderId: string, upload: Buffer): Promise<Photo> {
  const jpeg = await cleanPhoto(upload);
  const id = newId();
  // The row comes first, so that no crash leaves a file that nothing knows of.
  await platform.db
    .insertInto('photos')
    .values({
      id,
      uploader_id: uploaderId,
      purpose: 'unused',
      order_id: null,
      created_at: platform.clock.now(),
    })
    .execute();
  await platform.photoFiles.write(id, jpeg);

  // An upload can outlast its uploader's erasure, which then knew nothing of it.
  const uploader = platform.db.selectFrom('users').select('deleted_at').where('id', '=', uploaderId);
  if ((await locked(uploader).executeTakeFirstOrThrow()).deleted_at) {
    await platform.photoFiles.remove(id);
    await platform.db.deleteFrom('photos').where('id', '=', id).execute();
    throw notSignedIn();
  }
  return { id, url: photoUrl(id) };
}

export async function pictureAtWidth(
  { photoFiles }: Platform,
  id: string,
  width: PictureWidth,
): Promise<Buffer> {
  return photoFiles.read(id, width).catch(async () => {
    const copy = await resized(await photoFiles.read(id), width);
    await photoFiles.writeCopy(id, width, copy);
    return copy;
  });
}

/** Hands an unused upload over to an order. False if it isn't this person's to give. */
export async function claimAsProof(
  tx: Tx,
  id: string,
  uploaderId: string,
  orderId: string,
): Promise<boolean> {
  const claimed = await tx.db
    .updateTable('photos')
    .set({ purpose: 'proof', order_id: orderId, uploader_id: null })
    .where('id', '=', id)
    .where('purpose', '=', 'unused')
    .where('uploader_id', '=', uploaderId)
    .executeTakeFirst();
  return claimed.numUpdatedRows > 0;
}

/** Makes an upload a public product picture. False unless it is this person's, or one already. */
export async function claimAsPicture(tx: Tx, url: string, uploaderId: string): Promise<boolean> {
  const { data: id } = photoId.safeParse(url.slice(URL_START.length));
  if (!id || url !== photoUrl(id)) return false;
  const claimed = await tx.db
    .updateTable('photos')
    .set({ purpose: 'product', uploader_id: null })
    .where('id', '=', id)
    .where((eb) =>
      eb.or([eb('purpose', '=', 'product'), eb.and({ purpose: 'unused', uploader_id: uploaderId })]),
    )
    .executeTakeFirst();
  return claimed.numUpdatedRows > 0;
}

export const photoSweep: Sweep = {
  name: 'photos',
  everyMs: MINUTE,
  async run({ db, clock, photoFiles }) {
    await db
      .updateTable('photos')
      .set({ purpose: 'discarded', uploader_id: null })
      .where('purpose', '=', 'unused')
      .where('created_at', '<', after(clock.now(), -UNUSED_PHOTO_LIFE))
      .execute();
    const discarded = await db.selectFrom('photos').select('id').where('purpose', '=', 'discarded').execute();
    await sweepEach(discarded, async ({ id }) => {
      await photoFiles.remove(id);
      await db.deleteFrom('photos').where('id', '=', id).execute();
    });
  },
};
