// Renders every app icon and launch image from assets/images/icon.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../dev/node/chromium';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Ratewright/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// A launcher shows the middle 72 dp of an adaptive icon's 108, so the other icons crop to that.
const CROPPED = 'svg { scale: 1.5; }';
const ROUNDED = `${CROPPED} div { border-radius: 22%; }`;
const FOREGROUND = '#background { display: none; }';

const OUTPUTS = [
  { path: 'assets/images/app-icon.png', sizePx: 240, css: CROPPED },
  { path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, sizePx: 1024, css: CROPPED },
  { path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo.png`, sizePx: 648, css: FOREGROUND },
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => [
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      sizePx: 48 * scale,
      css: ROUNDED,
    },
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      sizePx: 108 * scale,
      css: FOREGROUND,
    },
  ]),
];

async function main(): Promise<void> {
  const svg = readFileSync('assets/images/icon.svg', 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { path, sizePx, css } of OUTPUTS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(
      `<style>div { position: fixed; inset: 0; overflow: hidden; } ${css}</style><div>${svg}</div>`,
    );
    // The App Store rejects an icon that has an alpha channel.
    await page.screenshot({ path, omitBackground: css !== CROPPED });
  }
  await browser.close();
}

main();
