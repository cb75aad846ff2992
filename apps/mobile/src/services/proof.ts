import { discardFile, temporaryFile } from '@/device/camera-files';
import { removeTrip } from '@/stores/trips';
import { postStep } from './delivery';
import { useOrderMutation } from './orders';
import { uploadPhoto } from './photos';

/** Sends the proof photo and takes the last step. Until both are done, the photo stays on the device. */
export const useDeliver = (orderId: string) =>
  useOrderMutation(orderId, async (photo: string) => {
    const file = temporaryFile(photo);
    const { id } = await uploadPhoto(file).finally(() => discardFile(file));
    await postStep(orderId, { step: 'delivered', photo_id: id });
    removeTrip(orderId);
  });
