import type { ImagePicker } from '../adapters/types';
import {
  IMAGE_MIME_TYPES,
  type ImageExtension,
  MAX_IMAGE_BASE64_LENGTH,
} from '../domain/entities/image';
import { FileError } from '../domain/errors';
import { BYTES_PER_KB, MAX_IMAGE_BYTES } from '../domain/limits';

/** About 300 dpi at the size that the letterhead prints. */
const LOGO_BOUNDS = { maxWidth: 720, maxHeight: 270 };
const LOGO_EXTENSIONS: ImageExtension[] = ['png', 'jpg', 'gif', 'webp'];

export interface ImageContent {
  base64: string;
  extension: ImageExtension;
}

/** Resolves to null when the user cancels. */
export async function pickLogo(imagePicker: ImagePicker): Promise<ImageContent | null> {
  const result = await imagePicker.pickImage(LOGO_BOUNDS);
  if (result.status === 'cancelled') {
    return null;
  }
  if (result.status !== 'picked') {
    const code = result.status === 'denied' ? 'logoDenied' : 'logoUnreadable';
    throw new FileError(code, `pickImage returned status ${result.status}`);
  }
  const extension = LOGO_EXTENSIONS.find(
    candidate => IMAGE_MIME_TYPES[candidate] === result.mimeType,
  );
  if (!extension) {
    throw new FileError('logoUnreadable', `mimeType ${result.mimeType} is not supported`);
  }
  if (result.base64.length > MAX_IMAGE_BASE64_LENGTH) {
    throw new FileError('logoTooLarge', `the logo must be at most ${MAX_IMAGE_BYTES} bytes`, {
      max: MAX_IMAGE_BYTES / BYTES_PER_KB,
    });
  }
  return { base64: result.base64, extension };
}
