import { File, Paths } from 'expo-file-system';

// A file, since a large catalogue is more than Android's AsyncStorage can hold.
const file = () => new File(Paths.document, 'catalogue.json');

export const readCatalogueCopy = async (): Promise<string | undefined> =>
  file().exists ? file().text() : undefined;

export const writeCatalogueCopy = (json: string): Promise<void> =>
  Promise.resolve().then(() => file().write(json));
