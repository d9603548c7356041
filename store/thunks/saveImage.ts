import { buildImagePath } from '../../domain/entities/image';
import { StorageError } from '../../domain/errors';
import { writeImageFile } from '../../services/images';
import type { ImageContent } from '../../services/logo';
import type { EditContext } from './userEdit';

/** Writes the file, then adds the record that names it. Resolves to its relative path. */
export async function saveImage(
  { transaction, adapters }: EditContext,
  image: ImageContent,
): Promise<string> {
  const id = adapters.generateId();
  const path = buildImagePath(id, image.extension);
  try {
    await writeImageFile(adapters.fileSystem, path, image.base64);
  } catch (error) {
    throw new StorageError('writeFailed', `writing ${path} failed: ${error}`);
  }
  await transaction.saveEntity('image', { id, path });
  return path;
}
