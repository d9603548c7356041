import type { FileSystem } from '../adapters/types';
import { getImageMimeType, IMAGE_DIRECTORY } from '../domain/entities/image';
import type { EntityRecord } from '../domain/records/entityRecord';
import type { ServiceContext } from './types';

function resolvePath(fileSystem: FileSystem, relativePath: string): string {
  return `${fileSystem.documentsDirectory}/${relativePath}`;
}

/** Images are immutable, so an existing file is kept. A file at its final path is complete. */
export async function writeImageFile(
  fileSystem: FileSystem,
  imagePath: string,
  base64: string,
): Promise<void> {
  const path = resolvePath(fileSystem, imagePath);
  if (await fileSystem.exists(path)) {
    return;
  }
  const temporaryPath = `${path}.tmp`;
  await fileSystem.makeDirectory(resolvePath(fileSystem, IMAGE_DIRECTORY));
  await fileSystem.writeBase64(temporaryPath, base64);
  await fileSystem.moveFile(temporaryPath, path);
}

/** Returns undefined when the file is missing, as it is until sync delivers it. */
async function readImageBase64(
  fileSystem: FileSystem,
  imagePath: string,
): Promise<string | undefined> {
  const path = resolvePath(fileSystem, imagePath);
  return (await fileSystem.exists(path)) ? fileSystem.readBase64(path) : undefined;
}

export async function readImageDataUri(
  fileSystem: FileSystem,
  imagePath: string | undefined,
): Promise<string | undefined> {
  const base64 = imagePath && (await readImageBase64(fileSystem, imagePath));
  return imagePath && base64 ? `data:${getImageMimeType(imagePath)};base64,${base64}` : undefined;
}

/** Prepares records for a push or a backup. An image whose file is missing is omitted. */
export async function attachImageBytes(
  fileSystem: FileSystem,
  records: EntityRecord[],
): Promise<EntityRecord[]> {
  const results = await Promise.all(
    records.map(async record => {
      if (record.entityType !== 'image') {
        return record;
      }
      const base64 = await readImageBase64(fileSystem, record.data.path);
      return base64 ? { ...record, data: { ...record.data, base64 } } : undefined;
    }),
  );
  return results.filter(record => record !== undefined);
}

/** The inverse of attachImageBytes: writes each image's file and removes its bytes from the record. */
export function extractImageFiles(
  fileSystem: FileSystem,
  records: EntityRecord[],
): Promise<EntityRecord[]> {
  return Promise.all(
    records.map(async record => {
      if (record.entityType !== 'image' || !record.data.base64) {
        return record;
      }
      const { base64, ...data } = record.data;
      await writeImageFile(fileSystem, data.path, base64);
      return { ...record, data };
    }),
  );
}

/** Removes the files that no image record names, such as those of data replaced by a restore. */
export async function removeUnreferencedImages({
  adapters,
  database,
}: ServiceContext): Promise<void> {
  const { fileSystem } = adapters;
  const directory = resolvePath(fileSystem, IMAGE_DIRECTORY);
  await fileSystem.makeDirectory(directory);
  // Files are written inside transactions, so none is waiting for its record during a snapshot.
  await database.readSnapshot(async reader => {
    for (const fileName of await fileSystem.listDirectory(directory)) {
      const [imageId] = fileName.split('.');
      if (!reader.hasRecord('image', imageId)) {
        await fileSystem.removePath(`${directory}/${fileName}`);
      }
    }
  });
}
