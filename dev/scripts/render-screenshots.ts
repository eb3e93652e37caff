import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { getChromiumOptions } from '../../test/support/chromium';
import { startTemporaryServer } from '../../test/support/server-process';

// Renders the README's pictures of the demo user from `dev/dist`. Run it from the repository root.
const OUTPUT_DIRECTORY = 'docs/images';
const PHONE_VIEWPORT = { width: 390, height: 844 };
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const ANIMATION_TIMEOUT_MS = 1_500;

const server = await startTemporaryServer('dev/server/start-preview.ts');
const browser = await chromium.launch(getChromiumOptions());

async function signInDemoUser(viewport: BrowserContextOptions['viewport']): Promise<Page> {
  const page = await browser.newPage({ viewport, locale: 'es-AR', timezoneId: 'America/Argentina/Buenos_Aires' });
  await page.goto(`${server.url}/settings`);
  await page.getByTestId('test-user-name').fill('Demo');
  await page.getByRole('button', { name: /Google/ }).click();
  await page.getByText('Todo sincronizado').first().waitFor();
  return page;
}

/** Opens `path`, presses each of `controlTexts` in turn, and returns a PNG of the screen. */
async function captureScreen(page: Page, path: string, ...controlTexts: string[]): Promise<Buffer> {
  await page.goto(server.url + path);
  await page.getByRole('heading', { level: 1 }).first().waitFor();
  for (const text of controlTexts) await page.getByText(text, { exact: true }).filter({ visible: true }).click();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  return page.screenshot();
}

async function writeFramedImage(fileName: string, screenshots: Buffer[], cornerRadius: number): Promise<void> {
  const page = await browser.newPage();
  const imageStyle = `border: 1px solid #8888; border-radius: ${cornerRadius}px`;
  const images = screenshots.map(
    (png) => `<img style="${imageStyle}" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(`<main style="display: flex; gap: 20px; width: max-content">${images.join('')}</main>`);
  await page.getByRole('main').screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}`, omitBackground: true });
}

try {
  const phonePage = await signInDemoUser(PHONE_VIEWPORT);
  const phoneScreenshots = [
    await captureScreen(phonePage, '/'),
    await captureScreen(phonePage, '/tasks?view=calendar'),
    await captureScreen(phonePage, '/groups', 'Viaje a Mendoza', 'Saldos'),
  ];
  await phonePage.emulateMedia({ colorScheme: 'dark' });
  phoneScreenshots.push(await captureScreen(phonePage, '/metrics'));
  await writeFramedImage('phone.png', phoneScreenshots, 28);
  await writeFramedImage('desktop.png', [await captureScreen(await signInDemoUser(DESKTOP_VIEWPORT), '/')], 12);
} finally {
  await browser.close();
  await server.stopServer();
}
