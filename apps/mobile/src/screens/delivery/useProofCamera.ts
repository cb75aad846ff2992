import { useMutation } from '@tanstack/react-query';
import { takePhoto, type PhotoSource } from '@/device/camera';
import { keepProof } from '@/stores/proofs';
import { currentSession } from '@/stores/session';

/** Takes or picks the proof photo, and keeps it on the device. */
export const useProofCamera = (orderId: string) =>
  useMutation<unknown, Error, PhotoSource>({
    async mutationFn(source) {
      const session = currentSession();
      const photo = await takePhoto(source);
      if (photo && !session?.ended.aborted) keepProof(orderId, photo);
    },
  });
