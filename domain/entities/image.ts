import { z } from 'zod';
import { MAX_IMAGE_BYTES } from '../limits';
import { idSchema } from './fields';

export const IMAGE_DIRECTORY = 'images';
export const MAX_IMAGE_BASE64_LENGTH = Math.ceil(MAX_IMAGE_BYTES / 3) * 4;

export const IMAGE_MIME_TYPES = {
  svg: 'image/svg+xml',
  png: 'image/png',
  jpg: 'image/jpeg',
  gif: 'image/gif',
  webp: 'image/webp',
} as const;
export type ImageExtension = keyof typeof IMAGE_MIME_TYPES;

/** An immutable logo or signature file. */
export interface StoredImage {
  id: string;
  /** `images/<id>.<extension>`, relative to the documents directory. */
  path: string;
  /** The file's bytes. Present in a push, a pull and a backup; absent in device storage. */
  base64?: string;
}

export function buildImagePath(imageId: string, extension: ImageExtension): string {
  return `${IMAGE_DIRECTORY}/${imageId}.${extension}`;
}

export function getImageMimeType(imagePath: string): string {
  return IMAGE_MIME_TYPES[imagePath.slice(imagePath.lastIndexOf('.') + 1) as ImageExtension];
}

/** Allows no path outside the image directory, because paths arrive from backups and sync. */
export const imagePathSchema = z
  .string()
  .regex(
    new RegExp(`^${IMAGE_DIRECTORY}/[0-9a-f-]{36}\\.(${Object.keys(IMAGE_MIME_TYPES).join('|')})$`),
  );

export const imageSchema: z.ZodType<StoredImage> = z
  .looseObject({
    id: idSchema,
    path: imagePathSchema,
    base64: z.base64().max(MAX_IMAGE_BASE64_LENGTH).optional(),
  })
  .refine(image => image.path.includes(image.id), 'path must contain id');
