import { useState } from 'react';
import { ApiError } from '@/services/api-error';
import { uploadPhoto } from '@/services/photos';

export const isOnServer = (picture: string): boolean => picture.startsWith('/');

/** Gives the server's path for each picture, uploading those that are new. A second try repeats no upload. */
export function usePictureUploads() {
  const [uploaded] = useState(() => new Map<string, string>());

  async function upload(picture: string, position: number): Promise<string> {
    try {
      const url = uploaded.get(picture) ?? (await uploadPhoto(picture)).url;
      uploaded.set(picture, url);
      return url;
    } catch (error) {
      if (!(error instanceof ApiError && error.refused)) throw error;
      throw new ApiError(error.status, {
        reason: error.reason,
        message: `Picture ${position}: ${error.message}`,
      });
    }
  }

  return async (pictures: string[]): Promise<string[]> => {
    const urls: string[] = [];
    for (const [at, picture] of pictures.entries())
      urls.push(isOnServer(picture) ? picture : await upload(picture, at + 1));
    return urls;
  };
}
