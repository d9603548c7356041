import * as RNFS from '@dr.pogodin/react-native-fs';
import type { FilePicker, FileSystem } from '../types';

async function removePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

// Only base64 crosses this adapter, because the library's own UTF-8 conversion is very slow.
export const nativeFileSystem: FileSystem = {
  documentsDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  makeDirectory: path => RNFS.mkdir(path),
  listDirectory: path => RNFS.readdir(path),
  exists: path => RNFS.exists(path),
  getFileSize: async path => Number((await RNFS.stat(path)).size),
  readBase64: (path, range) =>
    range ? RNFS.read(path, range.length, range.offset, 'base64') : RNFS.readFile(path, 'base64'),
  writeBase64: (path, base64) => RNFS.writeFile(path, base64, 'base64'),
  appendBase64: (path, base64) => RNFS.appendFile(path, base64, 'base64'),
  async moveFile(sourcePath, destinationPath) {
    // iOS fails when the destination exists.
    await removePath(destinationPath);
    await RNFS.moveFile(sourcePath, destinationPath);
  },
  removePath,
};

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    const [pickedUri] = await RNFS.pickFile();
    if (!pickedUri) {
      return null;
    }
    // iOS cannot read the picked value directly, but can copy it.
    const path = `${RNFS.CachesDirectoryPath}/picked-file`;
    await removePath(path);
    await RNFS.copyFile(pickedUri, path);
    return { path, sizeBytes: await nativeFileSystem.getFileSize(path) };
  },
};
