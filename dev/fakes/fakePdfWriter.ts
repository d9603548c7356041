import type { FileSystem, PdfWriter } from '../../adapters/types';

/** `renderBase64` turns HTML into the file's bytes. Like Android's, it rejects overlapping calls. */
export function createFakePdfWriter(
  fileSystem: FileSystem,
  renderBase64: (html: string) => Promise<string>,
): PdfWriter {
  let isWriting = false;
  return {
    needsCssPageMargins: true,
    async writePdf(html) {
      if (isWriting) {
        throw new Error('writePdf calls must not overlap');
      }
      isWriting = true;
      try {
        const path = `${fileSystem.cacheDirectory}/document.pdf`;
        await fileSystem.writeBase64(path, await renderBase64(html));
        return path;
      } finally {
        isWriting = false;
      }
    },
  };
}
