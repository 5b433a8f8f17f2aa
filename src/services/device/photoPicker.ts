import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoPicker } from './types';

// Enough to read a serial number on a nameplate.
export const MAX_PHOTO_SIDE_PIXELS = 1600;
const TARGET_SIZE_BYTES = 350_000;
const INITIAL_QUALITY = 0.7;
const FALLBACK_QUALITIES = [0.5, 0.3];

async function encodeJpeg(image: ImageRef, quality: number): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

/** Re-encoding also converts HEIC and drops the EXIF location. */
async function compressPhoto({ uri, width, height }: ImagePickerAsset): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PIXELS) {
    context.resize({ [width > height ? 'width' : 'height']: MAX_PHOTO_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  try {
    let bytes = await encodeJpeg(image, INITIAL_QUALITY);
    for (const quality of FALLBACK_QUALITIES) {
      if (bytes.length <= TARGET_SIZE_BYTES) break;
      bytes = await encodeJpeg(image, quality);
    }
    return bytes;
  } finally {
    image.release();
    context.release();
  }
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The gallery is the system's own picker, which needs no permission on either platform.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'permission_denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: 'images' });
    if (!assets?.[0]) {
      return { status: 'cancelled' };
    }
    return { status: 'picked', value: await compressPhoto(assets[0]) };
  },
};
