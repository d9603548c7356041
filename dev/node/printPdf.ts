import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';

/** Prints HTML as a phone's PDF library would, with the page size that the HTML declares. */
export async function printPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}
