/** A local picture as a multipart field. React Native's FormData reads the file itself, given its address. */
export function uploadPart(uri: string): Promise<Blob> {
  return Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
}
