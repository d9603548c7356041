import { randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { AppDriver } from './support/appDriver';
import { readPdf } from './support/pdfContent';

test('acceptance 10: device B receives the quotes, signature and logo of device A', async ({
  browser,
}) => {
  const email = `owner${randomInt(1e9)}@example.com`;
  const deviceA = new AppDriver(await (await browser.newContext()).newPage());
  const deviceB = new AppDriver(await (await browser.newContext()).newPage());
  await deviceA.open('data=small');
  await deviceA.press(/^Q-0030/, 'Present', 'Choose Best');
  await deviceA.drawSignature();
  await deviceA.press('Accept');
  await deviceA.findControl('Make invoice').waitFor();
  await deviceA.press('Back', 'Settings', 'Business profile');
  await deviceA.chooseFile('Choose logo', 'logo.png', readFileSync('assets/images/app-icon.png'));
  await deviceA.findControl('Remove').waitFor();
  await deviceA.press('Back', 'Account', 'Sign in');
  await deviceA.requestCode(email);
  await deviceA.press('Sign in');
  await expect(deviceA.findText(/^Synced at/)).toBeVisible();

  await deviceB.open();
  await deviceB.press('Sign in');
  await deviceB.requestCode(email);
  await deviceB.press('Sign in');
  await expect(deviceB.findText(/^Synced at/)).toBeVisible();
  await deviceB.press(/^Q-0030/, 'Send PDF');
  const pdf = await readPdf((await deviceB.downloadFile('Share')).bytes);

  expect(pdf.pageTexts).toEqual([expect.stringContaining('Q-0030')]);
  expect(pdf).toMatchObject({ hasSignature: true, imageCount: 1 });
});
