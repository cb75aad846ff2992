import { File, Paths } from 'expo-file-system';
import { v4 as uuid } from 'uuid';

/** Removes a copy that the picker or the shrinking left in the app's cache, so that none outlives a sign-out. */
export function discardFile(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

/** A `data:` picture as a file, from which a phone uploads it as it is. */
export function temporaryFile(dataUri: string): string {
  const file = new File(Paths.cache, `${uuid()}.jpg`);
  file.create();
  file.write(dataUri.slice(dataUri.indexOf(',') + 1), { encoding: 'base64' });
  return file.uri;
}
