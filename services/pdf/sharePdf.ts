import type { BusinessProfile } from '../../domain/entities/shop';
import { FileError } from '../../domain/errors';
import type { Services } from '../createServices';
import { createExportDirectory } from '../exportFiles';
import { readImageDataUri } from '../images';
import { applyTimeout } from '../scheduling';
import type { ServiceContext } from '../types';
import type { PageContext } from './pageView';

const PDF_TIMEOUT_MS = 30_000;

export async function loadPageContext(
  { adapters }: ServiceContext,
  profile: BusinessProfile,
  signatureUri: string | undefined,
): Promise<PageContext> {
  const [logoDataUri, signatureDataUri] = await Promise.all([
    // An unreadable logo must not prevent the PDF.
    readImageDataUri(adapters.fileSystem, profile.logoUri).catch(() => undefined),
    readImageDataUri(adapters.fileSystem, signatureUri),
  ]);
  return {
    profile,
    logoDataUri,
    signatureDataUri,
    needsCssPageMargins: adapters.pdfWriter.needsCssPageMargins,
  };
}

/** Writes `html` as a PDF named `fileName` and opens the share sheet. */
export async function sharePdf(
  { adapters, enqueuePdfJob }: Services,
  html: string,
  fileName: string,
): Promise<void> {
  const path = await enqueuePdfJob(async () => {
    try {
      const writtenPath = await applyTimeout(adapters.pdfWriter.writePdf(html), PDF_TIMEOUT_MS);
      const exportPath = `${await createExportDirectory(adapters)}/${fileName}`;
      await adapters.fileSystem.moveFile(writtenPath, exportPath);
      return exportPath;
    } catch (error) {
      throw new FileError('pdfFailed', `writing ${fileName} failed: ${error}`);
    }
  });
  await adapters.shareSheet.shareFiles([path], 'application/pdf');
}
