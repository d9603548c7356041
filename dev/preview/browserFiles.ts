import type { ImagePicker } from '../../adapters/types';
import type { SharedFile } from '../fakes/fakeFileSystem';

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

function extractBase64(dataUri: string): string {
  return dataUri.split(',')[1] ?? '';
}

export async function pickFileAsBase64(): Promise<string | null> {
  const file = await chooseFile('');
  if (!file) {
    return null;
  }
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(extractBase64(String(reader.result)));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** Resizes like the phone's picker. */
export const browserImagePicker: ImagePicker = {
  async pickImage({ maxWidth, maxHeight }) {
    const file = await chooseFile('image/*');
    if (!file) {
      return { status: 'cancelled' };
    }
    const bitmap = await createImageBitmap(file).catch(() => undefined);
    if (!bitmap) {
      return { status: 'unreadable' };
    }
    const scale = Math.min(1, maxWidth / bitmap.width, maxHeight / bitmap.height);
    const canvas = Object.assign(document.createElement('canvas'), {
      width: Math.ceil(bitmap.width * scale),
      height: Math.ceil(bitmap.height * scale),
    });
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return { status: 'picked', mimeType: 'image/png', base64: extractBase64(canvas.toDataURL()) };
  },
};

export function downloadFile({ name, mimeType, base64 }: SharedFile): void {
  const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
  const href = URL.createObjectURL(new File([bytes], name, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
