import { useIsMutating, useMutation } from '@tanstack/react-query';
import { takePhoto, type PhotoSource } from '@/device/camera';
import { keepProof } from '@/stores/proofs';
import { currentSession } from '@/stores/session';

const mutationKey = ['proof-camera'];

/** Shrinking a photo takes a slow phone some seconds, whichever button asked for it. */
export const useIsTakingProof = () => useIsMutating({ mutationKey }) > 0;

/** Takes or picks the proof photo, and keeps it on the device. */
export const useProofCamera = (orderId: string) =>
  useMutation<unknown, Error, PhotoSource>({
    mutationKey,
    async mutationFn(source) {
      const session = currentSession();
      const photo = await takePhoto(source);
      if (photo && !session?.ended.aborted) keepProof(orderId, photo);
    },
  });
