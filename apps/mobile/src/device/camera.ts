import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { discardFile } from './camera-files';

/** Enough to count pallets by, and small enough to keep on the device and send over one bar of signal. */
const LONGEST_SIDE = 1280;
const QUALITY = 0.6;

export type PhotoSource = 'camera' | 'library';

async function shrink({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    image.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const rendered = await image.renderAsync();
  const small = await rendered.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY, base64: true });
  [uri, small.uri].forEach(discardFile);
  return `data:image/jpeg;base64,${small.base64 ?? ''}`;
}

/** A small JPEG as a `data:` address, or null if the person backs out. An error's message is for them. */
export async function takePhoto(source: PhotoSource): Promise<string | null> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Error("BrickBid may not use the camera. Allow it in the phone's settings, or choose a photo.");
  }
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    const picked = (await launch({ mediaTypes: 'images' })).assets?.[0];
    return picked ? await shrink(picked) : null;
  } catch (cause) {
    throw new Error("That photo can't be read. Take another, or choose a JPEG or PNG.", { cause });
  }
}
