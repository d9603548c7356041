import Papa from 'papaparse';

export function parseCsvRecords(text: string) {
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

/** The text of an HTML document's body, with one space between elements. */
export function extractBodyText(html: string) {
  return html
    .slice(html.indexOf('<body'))
    .replace(/<[^>]+>/g, ' ')
    .replaceAll('&#x2F;', '/')
    .replace(/\s+/g, ' ');
}
