export const discardFile = (uri: string): void => URL.revokeObjectURL(uri);

/** A browser uploads straight from a `data:` address. */
export const temporaryFile = (dataUri: string): string => dataUri;
