import { shareFile } from './share-file';

export const SAVE_LABEL = 'Save';

/** Prints from a hidden frame, since expo-print's web version prints the app's own window instead. */
export async function printPage(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    title: 'Page to print',
    inert: true,
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}

export const savePage = (name: string, html: string): Promise<void> =>
  shareFile({ name: `${name}.html`, mimeType: 'text/html', bytes: new TextEncoder().encode(html) });
