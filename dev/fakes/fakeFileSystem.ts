import type { FilePicker, FileSystem, ShareSheet } from '../../adapters/types';

export interface FakeFileSystem extends FileSystem {
  /** Byte strings by absolute path. */
  files: Map<string, string>;
}

/** Receives undefined for a removed file. */
export type FileChangeListener = (path: string, byteString: string | undefined) => Promise<void>;

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function createFakeFileSystem(
  files: Map<string, string> = new Map(),
  onChange?: FileChangeListener,
): FakeFileSystem {
  const directories = new Set(['/documents', '/cache', ...[...files.keys()].map(getParentPath)]);

  function readFile(path: string): string {
    const byteString = files.get(path);
    if (byteString === undefined) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    return byteString;
  }

  async function writeFile(path: string, byteString: string): Promise<void> {
    if (!directories.has(getParentPath(path))) {
      throw new Error(`ENOENT: no parent directory, ${path}`);
    }
    files.set(path, byteString);
    await onChange?.(path, byteString);
  }

  async function removeFile(path: string): Promise<void> {
    files.delete(path);
    await onChange?.(path, undefined);
  }

  return {
    files,
    documentsDirectory: '/documents',
    cacheDirectory: '/cache',
    async makeDirectory(path) {
      for (let directory = path; directory !== ''; directory = getParentPath(directory)) {
        directories.add(directory);
      }
    },
    listDirectory: async path =>
      [...files.keys(), ...directories]
        .filter(entry => getParentPath(entry) === path)
        .map(entry => entry.slice(path.length + 1)),
    exists: async path => files.has(path) || directories.has(path),
    getFileSize: async path => readFile(path).length,
    readBase64: async (path, range) =>
      btoa(readFile(path).slice(range?.offset, range && range.offset + range.length)),
    writeBase64: async (path, base64) => writeFile(path, atob(base64)),
    appendBase64: async (path, base64) => writeFile(path, readFile(path) + atob(base64)),
    async moveFile(sourcePath, destinationPath) {
      await writeFile(destinationPath, readFile(sourcePath));
      await removeFile(sourcePath);
    },
    async removePath(path) {
      const isWithinPath = (entry: string): boolean =>
        entry === path || entry.startsWith(`${path}/`);
      [...directories].filter(isWithinPath).forEach(directory => directories.delete(directory));
      await Promise.all([...files.keys()].filter(isWithinPath).map(removeFile));
    },
  };
}

export interface SharedFile {
  name: string;
  mimeType: string;
  base64: string;
}

/** Like Android's, it shares files from the cache directory only. */
export function createFakeShareSheet(
  fileSystem: FileSystem,
  onShare: (file: SharedFile) => void,
): ShareSheet {
  return {
    async shareFiles(paths, mimeType) {
      for (const path of paths) {
        if (!path.startsWith(`${fileSystem.cacheDirectory}/`)) {
          throw new Error(`path must be in the cache directory, received ${path}`);
        }
        onShare({
          name: path.slice(path.lastIndexOf('/') + 1),
          mimeType,
          base64: await fileSystem.readBase64(path),
        });
      }
    },
  };
}

/** `pickBase64` resolves to the picked file's bytes, or to null for a cancelled pick. */
export function createFakeFilePicker(
  fileSystem: FileSystem,
  pickBase64: () => Promise<string | null>,
): FilePicker {
  return {
    async pickFile() {
      const base64 = await pickBase64();
      if (base64 === null) {
        return null;
      }
      const path = `${fileSystem.cacheDirectory}/picked-file`;
      await fileSystem.writeBase64(path, base64);
      return { path, sizeBytes: await fileSystem.getFileSize(path) };
    },
  };
}
