import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { getChromiumOptions } from '../../test/support/chromium';

// Renders every icon from `logo.svg`. Run it from the repository root.
const APP_DIRECTORY = 'apps/mobile';
const BRAND_FILL = '#C6F12E';

const ICONS = [
  { path: 'assets/icon.png', size: 1024, logoPercent: 68, background: BRAND_FILL },
  // Android masks an adaptive icon to its central 66%.
  { path: 'assets/adaptive-icon.png', size: 1024, logoPercent: 50 },
  { path: 'assets/splash-icon-dark.png', size: 1024, logoPercent: 50, stroke: BRAND_FILL },
  { path: 'assets/favicon.png', size: 96, logoPercent: 84, background: BRAND_FILL, radiusPercent: 22 },
  { path: 'assets/logo.png', size: 216, logoPercent: 100 },
  { path: 'public/icons/icon-192.png', size: 192, logoPercent: 70, background: BRAND_FILL, radiusPercent: 22 },
  { path: 'public/icons/icon-512.png', size: 512, logoPercent: 70, background: BRAND_FILL, radiusPercent: 22 },
  { path: 'public/icons/maskable-512.png', size: 512, logoPercent: 62, background: BRAND_FILL },
];

const logoSvg = readFileSync(`${APP_DIRECTORY}/assets/logo.svg`, 'utf8');
const browser = await chromium.launch(getChromiumOptions());
for (const { path, size, logoPercent, background = 'none', radiusPercent = 0, stroke } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <div style="position: fixed; inset: 0; display: grid; place-items: center; background: ${background}; border-radius: ${radiusPercent}%">
      <div style="display: grid; width: ${logoPercent}%">${logoSvg}</div>
    </div>`);
  if (stroke) await page.addStyleTag({ content: `svg { stroke: ${stroke} }` });
  await page.screenshot({ path: `${APP_DIRECTORY}/${path}`, omitBackground: true });
}
await browser.close();
