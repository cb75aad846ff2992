import { MINUTE } from '@brickbid/domain/time';
import type { SharedFile } from './share-file';

/** Saves a file as a download. */
export function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads it only once the person has allowed the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  return Promise.resolve();
}
