import type { DocumentPicker, PhotoPicker } from '../../src/services/device/types';
import { MAX_PHOTO_SIDE_PIXELS } from '../../src/services/device/photoPicker';
import { isPermissionGranted } from './fakeDevice';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function convertToJpeg(file: File): Promise<Uint8Array> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
  return new Uint8Array(await blob.arrayBuffer());
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera' && !isPermissionGranted('camera')) {
      return { status: 'permission_denied' };
    }
    const file = await chooseFile('image/*');
    return file ? { status: 'picked', value: await convertToJpeg(file) } : { status: 'cancelled' };
  },
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const file = await chooseFile('');
    if (!file) {
      return null;
    }
    return {
      fileName: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
