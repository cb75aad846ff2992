import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onAccountChange } from '@/stores/session';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

const sharedFolder = () => new Directory(Paths.cache, 'shared');

// The receiving app may read a file long after the sheet has closed, so it stays until the account leaves.
onAccountChange(() => {
  if (sharedFolder().exists) sharedFolder().delete();
});

/** Opens the phone's share sheet, from which a file can be saved, opened or sent. */
export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
