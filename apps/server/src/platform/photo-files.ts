import { randomUUID } from 'node:crypto';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PICTURE_WIDTHS } from '@brickbid/domain/vocabulary';
import { errorCode } from './database/engine';
import { notFound } from './refusal';

export const PHOTO_FOLDER = 'photos';

export type PictureWidth = (typeof PICTURE_WIDTHS)[number];

/** Each photo is one JPEG; a product picture also gets a WebP copy for each width that is asked for. */
export class PhotoFiles {
  constructor(readonly dir: string) {}

  path(id: string, width?: PictureWidth): string {
    return join(this.dir, width ? `${id}-${width}.webp` : `${id}.jpg`);
  }

  read(id: string, width?: PictureWidth): Promise<Buffer> {
    return readFile(this.path(id, width)).catch((error: unknown) => {
      // An erasure may have removed it since its row was read.
      throw errorCode(error) === 'ENOENT' ? notFound('photo') : error;
    });
  }

  /** Nobody can read a photo before its id is handed out, so it is written in place. */
  async write(id: string, jpeg: Buffer): Promise<void> {
    await writeFile(this.path(id), jpeg, { flush: true }).catch(async (error: unknown) => {
      await this.remove(id);
      throw error;
    });
  }

  /** A copy only saves work, so a picture is still served when the disk has no room for one. */
  async writeCopy(id: string, width: PictureWidth, webp: Buffer): Promise<void> {
    const draft = join(this.dir, `${randomUUID()}.part`);
    await writeFile(draft, webp, { flush: true })
      .then(() => rename(draft, this.path(id, width)))
      .catch(() => rm(draft, { force: true }));
  }

  async remove(id: string): Promise<void> {
    await Promise.all(
      [undefined, ...PICTURE_WIDTHS].map((width) => rm(this.path(id, width), { force: true })),
    );
  }
}
