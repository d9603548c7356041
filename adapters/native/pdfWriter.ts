import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfWriter } from '../types';

/** US Letter in points, with half-inch margins. The default background on iOS is beige. */
const PAGE_OPTIONS = {
  width: 612,
  height: 792,
  padding: 36,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
};

export function createNativePdfWriter(): PdfWriter {
  return {
    // Android ignores `padding`.
    needsCssPageMargins: Platform.OS === 'android',
    writePdf: async html =>
      (await generatePDF({ html, fileName: 'document', ...PAGE_OPTIONS })).filePath,
  };
}
