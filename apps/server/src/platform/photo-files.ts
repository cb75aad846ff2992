import { randomUUID } from 'node:crypto';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PICTURE_WIDTHS } from '@brickbid/domain/vocabulary';

export type PictureWidth = (typeof PICTURE_WIDTHS)[number];

/** Each photo is one JPEG; a product picture also gets a WebP copy for each width that is asked for. */
export class PhotoFiles {
  constructor(readonly dir: string) {}

  path(id: string, width?: PictureWidth): string {
    return join(this.dir, width ? `${id}-${width}.webp` : `${id}.jpg`);
  }

  read(id: string, width?: PictureWidth): Promise<Buffer> {
    return readFile(this.path(id, width));
  }

  /** Nobody can read a photo before its id is handed out, so it is written in place. */
  write(id: string, jpeg: Buffer): Promise<void> {
    return writeFile(this.path(id), jpeg, { flush: true });
  }

  async writeCopy(id: string, width: PictureWidth, webp: Buffer): Promise<void> {
    const draft = join(this.dir, `${randomUUID()}.part`);
    await writeFile(draft, webp, { flush: true });
    await rename(draft, this.path(id, width));
  }

  async remove(id: string): Promise<void> {
    await Promise.all(
      [undefined, ...PICTURE_WIDTHS].map((width) => rm(this.path(id, width), { force: true })),
    );
  }
}
