import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { AppDriver } from './support/appDriver';
import { findLayoutProblems } from './support/layoutAudit';
import { visitFirstRunScreens, visitQuoteScreens, visitShopScreens } from './support/screenTours';

// Set SCREENSHOT_DIRECTORY to also save a picture of every screen.
const { SCREENSHOT_DIRECTORY } = process.env;
const ANIMATION_DURATION_MS = 250;

const CONFIGURATIONS = [
  { width: 360, height: 640, textScale: 1, colorScheme: 'light', data: 'small' },
  { width: 360, height: 640, textScale: 1.5, colorScheme: 'dark', data: 'extreme' },
  { width: 390, height: 844, textScale: 1, colorScheme: 'dark', data: 'extreme' },
  { width: 390, height: 844, textScale: 1.5, colorScheme: 'light', data: 'small' },
  { width: 844, height: 390, textScale: 1, colorScheme: 'dark', data: 'small' },
  { width: 844, height: 390, textScale: 1.5, colorScheme: 'light', data: 'extreme' },
  { width: 1024, height: 768, textScale: 1, colorScheme: 'light', data: 'small' },
  { width: 1024, height: 768, textScale: 1.5, colorScheme: 'dark', data: 'extreme' },
] as const;

for (const { width, height, textScale, colorScheme, data } of CONFIGURATIONS) {
  const configurationName = `${width}x${height}-${textScale}-${colorScheme}-${data}`;

  test.describe(configurationName, () => {
    test.use({ viewport: { width, height }, colorScheme });

    test('no screen overflows, cuts off text or has a touch target under 48 dp', async ({
      page,
    }) => {
      const app = new AppDriver(page);
      const problems: string[] = [];
      let screenCount = 0;
      page.on('pageerror', error => problems.push(`uncaught error: ${error.message}`));

      async function inspectScreen(name: string) {
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.evaluate(() => document.fonts.ready);
        // Text is fitted after its first layout, so a problem counts only if it persists.
        await expect
          .poll(() => findLayoutProblems(page), { timeout: 3_000 })
          .toEqual([])
          .catch(async () => {
            problems.push(
              ...(await findLayoutProblems(page)).map(problem => `${name}: ${problem}`),
            );
          });
        if (SCREENSHOT_DIRECTORY) {
          const fileName = `${String(++screenCount).padStart(2, '0')}-${name}.png`;
          await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, configurationName, fileName) });
        }
      }

      await app.open(`data=empty&textScale=${textScale}`);
      await visitFirstRunScreens(app, inspectScreen);
      await app.open(`data=${data}&textScale=${textScale}`);
      await visitQuoteScreens(app, inspectScreen);
      await app.open();
      await visitShopScreens(app, inspectScreen);

      expect(problems).toEqual([]);
    });
  });
}

test.describe('360x640', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('Quote Builder shows the tiers, the line, the total and Present without scrolling', async ({
    page,
  }) => {
    const app = new AppDriver(page);
    await app.open('data=small');
    await app.press('New Quote');
    await app.findByTestId('customer-row').click();

    await app.press('Failed capacitor');

    for (const testId of [
      'tier-total-good',
      'tier-total-best',
      'line-card',
      'document-total',
      'present',
    ]) {
      await expect(app.findByTestId(testId)).toBeInViewport({ ratio: 1 });
    }
  });
});
