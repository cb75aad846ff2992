/** A local picture as a multipart field. React Native's FormData reads the file itself, given its address. */
export async function uploadPart(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
