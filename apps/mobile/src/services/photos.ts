import type { Photo } from '@brickbid/domain/contract';
import { MINUTE } from '@brickbid/domain/time';
import { uploadPart } from '@/device/upload-part';
import { api } from './api';

export async function uploadPhoto(uri: string): Promise<Photo> {
  const form = new FormData();
  form.append('file', await uploadPart(uri));
  return api.post<Photo>('/photos', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 2 * MINUTE,
  });
}
