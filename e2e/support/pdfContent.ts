/** Borders and boxes have a few segments each, and a signature has dozens. */
const MIN_SIGNATURE_SEGMENT_COUNT = 30;

/** Reads a PDF's page size, the text of each page, and what is drawn on its first page. */
export async function readPdf(bytes: Buffer) {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument(new Uint8Array(bytes)).promise;
  const pageTexts: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    pageTexts.push(
      items.map(item => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join(''),
    );
  }
  const firstPage = await pdf.getPage(1);
  const { fnArray: operators, argsArray: operands } = await firstPage.getOperatorList();
  return {
    pageTexts,
    text: pageTexts.join('\n'),
    pageSize: firstPage.view.slice(2),
    imageCount: operators.filter(operator => operator === OPS.paintImageXObject).length,
    hasSignature: operators.some(
      (operator, index) =>
        operator === OPS.constructPath && operands[index][0].length >= MIN_SIGNATURE_SEGMENT_COUNT,
    ),
  };
}
