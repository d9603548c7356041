import { writeFileSync } from 'node:fs';
import { expect, type Page, test } from '@playwright/test';
import { printPdf } from '../dev/node/printPdf';
import { SAMPLE_PROFILE } from '../dev/sampleData/sampleEntities';
import { createInvoiceFromQuote } from '../domain/invoices/invoiceCreation';
import { formatMoney } from '../domain/money';
import { priceTier } from '../domain/quotes/tierPricing';
import { buildInvoiceHtml, buildQuoteHtml } from '../services/pdf/documentHtml';
import {
  buildAcceptedQuote,
  buildInvoice,
  buildLine,
  buildPayment,
  buildTiers,
} from '../testHelpers/builders';
import { readPdf } from './support/pdfContent';

const PRINTABLE_WIDTH_PX = 720;
const WIDE_LOGO_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="720" height="180"><rect width="720" height="180" fill="#84330A"/></svg>';

const context = {
  profile: SAMPLE_PROFILE,
  logoDataUri: `data:image/svg+xml;base64,${btoa(WIDE_LOGO_SVG)}`,
  needsCssPageMargins: true,
};
const lines = Array.from({ length: 60 }, (_, index) =>
  buildLine({ description: `Repair number ${index + 1};`, qty: 1 + (index % 3) / 2 }),
);
lines[2] = buildLine({ description: 'Checked and cleaned. '.repeat(96).slice(0, 2_000) });
lines[4] = buildLine({ description: 'X'.repeat(200), unitPriceCents: 9_999_999 });
const quote = buildAcceptedQuote({
  tiers: buildTiers(lines.slice(0, 2), lines.slice(0, 20), lines),
  chosenTier: 'best',
  taxPct: 8.25,
  terms: SAMPLE_PROFILE.terms,
});

const DOCUMENTS = {
  quote: buildQuoteHtml(quote, undefined, context),
  invoice: buildInvoiceHtml(
    createInvoiceFromQuote(quote, 'I-0001', new Date()),
    [buildPayment()],
    context,
  ),
};

function measureWidestContent(page: Page) {
  return page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('body *')].map(
        element => element.getBoundingClientRect().left + element.scrollWidth,
      ),
    ),
  );
}

for (const [name, html] of Object.entries(DOCUMENTS)) {
  test(`a 60-line ${name} prints every line across pages`, async () => {
    const bytes = await printPdf(html);
    writeFileSync(test.info().outputPath(`${name}.pdf`), bytes);

    const { pageTexts, text } = await readPdf(bytes);

    expect(pageTexts.length).toBeGreaterThan(1);
    expect(
      new Set(text.match(/Repair\snumber\s\d+;/g)?.map(match => match.replace(/\D/g, ''))).size,
    ).toBe(58);
    expect(text).toContain(formatMoney(priceTier(quote, 'best').totalCents));
  });

  test(`long text and a wide logo stay inside the margins of the ${name}`, async ({ page }) => {
    await page.setViewportSize({ width: PRINTABLE_WIDTH_PX, height: 960 });
    await page.emulateMedia({ media: 'print' });

    await page.setContent(html);

    expect(await measureWidestContent(page)).toBeLessThanOrEqual(PRINTABLE_WIDTH_PX + 1);
  });
}

// The first page fills up within this range.
for (const lineCount of [8, 9, 10, 11]) {
  test(`the footer is not alone on the last page of a ${lineCount}-line invoice`, async () => {
    const tiers = buildTiers([], [], lines.slice(-lineCount));
    const invoice = createInvoiceFromQuote({ ...quote, tiers }, 'I-0001', new Date());

    const { pageTexts } = await readPdf(await printPdf(buildInvoiceHtml(invoice, [], context)));

    expect(pageTexts.at(-1)).toMatch(/Verbal\syes/);
  });
}

test('a verbal yes prints no signature', async () => {
  expect(
    (
      await readPdf(
        await printPdf(
          buildInvoiceHtml(buildInvoice(), [buildPayment({ amountCents: 17_800 })], context),
        ),
      )
    ).hasSignature,
  ).toBe(false);
});
