import { badField, Refusal } from '../platform/refusal';

const MAX_MEGAPIXELS = 120;
const STORED_SIDE = 2000;
const READABLE_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

async function open(bytes: Buffer) {
  // Loaded at first use: most of a server's life passes without a picture to work on.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(bytes, { limitInputPixels: false });
}

const unreadable = () =>
  badField('file', {
    reason: 'unreadable_photo',
    message: "That file can't be read. Use a JPEG, PNG or WebP photo.",
  });

/** Any upload as an upright JPEG of modest size, without its GPS or other tags. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) throw unreadable();
  const image = await open(upload);
  const about = await image.metadata().catch(() => undefined);
  if (!about || !READABLE_FORMATS.includes(about.format)) throw unreadable();
  if (about.width * about.height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(413, {
      reason: 'too_large',
      message: `A photo can have up to ${MAX_MEGAPIXELS} megapixels.`,
    });
  }
  return image
    .autoOrient()
    .resize(STORED_SIDE, STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(() => Promise.reject(unreadable()));
}

export async function resized(jpeg: Buffer, width: number): Promise<Buffer> {
  return (await open(jpeg)).resize({ width, withoutEnlargement: true }).webp({ quality: 78 }).toBuffer();
}
