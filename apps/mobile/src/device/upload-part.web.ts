/** A picked picture, by its `blob:` or `data:` address, as a multipart field. */
export async function uploadPart(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
