import type { FileSystem } from '../adapters/types';
import { encodeTextAsBase64 } from '../domain/textEncoding';
import type { ServiceContext } from './types';

export const CSV_MIME_TYPE = 'text/csv';

// Android shares files from the cache directory only.
function getExportRoot(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/exports`;
}

/** Each export has its own directory, so it never replaces a file that another app is reading. */
export async function createExportDirectory({
  fileSystem,
  generateId,
}: ServiceContext['adapters']): Promise<string> {
  const exportDirectory = `${getExportRoot(fileSystem)}/${generateId()}`;
  await fileSystem.makeDirectory(exportDirectory);
  return exportDirectory;
}

export function writeTextFile(fileSystem: FileSystem, path: string, text: string): Promise<void> {
  return fileSystem.writeBase64(path, encodeTextAsBase64(text));
}

/** Runs at launch and not after sharing, because the receiving app may read its file late. */
export function removeOldExports(fileSystem: FileSystem): Promise<void> {
  return fileSystem.removePath(getExportRoot(fileSystem));
}
