import type { Tracking } from '@brickbid/domain/contract';
import { MINUTE } from '@brickbid/domain/time';
import { useQuery } from '@tanstack/react-query';
import { api } from './api';
import { absoluteUrl } from './http';
import { keys } from './keys';

export const useTracking = (orderId: string) =>
  useQuery({
    queryKey: keys.tracking(orderId),
    queryFn: () => api.get<Tracking>(`/orders/${orderId}/tracking`),
    // The socket announces each ping, but the arrival time also slips while none comes.
    refetchInterval: MINUTE,
    meta: { persist: false },
  });

async function readProof(url: string): Promise<string> {
  const jpeg = await api.get<ArrayBuffer>(absoluteUrl(url), undefined, { responseType: 'arraybuffer' });
  const bytes = Array.from(new Uint8Array(jpeg), (byte) => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(bytes)}`;
}

/** A proof photo as a data address. It is private, so it stays in the account's memory and off the disk. */
export const useProof = (url: string) =>
  useQuery({
    queryKey: keys.proof(url),
    queryFn: () => readProof(url),
    staleTime: 'static',
    gcTime: MINUTE,
    meta: { persist: false },
  });
