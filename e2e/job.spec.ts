import { expect, test } from '@playwright/test';
import { AppDriver } from './support/appDriver';
import { readPdf } from './support/pdfContent';

test('an offline job goes from a fresh install to a paid PDF, and survives a reload', async ({
  page,
  context,
  baseURL,
}) => {
  const app = new AppDriver(page);
  const blockedUrls: string[] = [];
  await context.route(
    url => !url.href.startsWith(baseURL!) || url.pathname.startsWith('/api/'),
    route => {
      blockedUrls.push(route.request().url());
      return route.abort();
    },
  );
  await page.goto('/');
  await page.getByLabel('Network').selectOption('offline');
  await app.open();

  await app.press('Get started');
  await app.answerWizard();
  await app.press('Save rate', 'Quotes', 'New Quote', 'Add customer');
  await app.fillField('Name', 'José Nguyễn');
  await app.press('Save', 'Failed capacitor', 'Present', 'Choose Better');
  await app.drawSignature();
  await app.press('Accept', 'Make invoice', 'Cash', 'Send PDF');
  await app.fillField('Business name', 'Cedar Ridge Heating & Air');
  await app.press('Save');
  const file = await app.downloadFile('Share');
  const pdf = await readPdf(file.bytes);

  // $92 capacitor + $196 hard-start kit + $89 diagnostic fee.
  expect(pdf.text).toContain('Total $377.00');
  expect(pdf.text).toContain('José Nguyễn');
  expect(pdf.text).toContain('PAID');
  expect(pdf).toMatchObject({ pageSize: [612, 792], hasSignature: true });
  expect(file.name).toBe('Invoice-I-0001.pdf');
  expect(blockedUrls).toEqual([]);

  await page.reload();
  await app.press(/^Q-0001/, 'View invoice');
  await expect(app.findByTestId('invoice-balance')).toHaveText('$0.00');
  await expect(app.findByTestId('document-total')).toHaveText('$377.00');
  await expect(app.findByTestId('signature-image')).toBeVisible();
});

test('swiping a price book row reveals Delete', async ({ page }) => {
  const app = new AppDriver(page);
  await app.open('data=small');
  await app.press('Price Book');
  await app.findByTestId('task-row').hover();
  const box = (await app.findByTestId('task-row').boundingBox())!;
  const rowY = box.y + box.height - 6;

  const session = await page.context().newCDPSession(page);
  for (let x = 340; x >= 180; x -= 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: x === 340 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: rowY }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.getByTestId('swipe-delete').first().click();

  await expect(app.findText('Delete this repair?')).toBeVisible();
});
