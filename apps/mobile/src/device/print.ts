import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareFile } from './share-file';

export const SAVE_LABEL = 'Save or share';

/** On iOS this also rejects when the person closes the print dialog. */
export const printPage = (html: string): Promise<void> => printAsync({ html });

/** Offers the page as a PDF on the share sheet. `name` has no ending. */
export async function savePage(name: string, html: string): Promise<void> {
  const printed = new File((await printToFileAsync({ html })).uri);
  const bytes = await printed.bytes();
  printed.delete();
  await shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', bytes });
}
