import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './test/support/chromium';

/** Chromium otherwise starts renderers for its address bar in every context. The list replaces Playwright's own. */
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  'PaintHolding',
  'MediaRouter',
  'OptimizationHints',
  'NetworkTimeServiceQuerying',
  'PreconnectToSearch',
  'DestroyProfileOnBrowserClose',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
];

export default defineConfig({
  testMatch: '*.spec.ts',
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    // Runs against the output of `npm run build`.
    { name: 'release', testDir: 'test/release' },
  ],
  globalSetup: './test/browser/support/global-setup.ts',
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumOptions([`--disable-features=${DISABLED_FEATURES.join()}`]),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Argentina/Buenos_Aires',
    contextOptions: { reducedMotion: 'reduce' },
    // A service worker hides requests from `page.route`; the tests of offline loading allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
