import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../support/server-process';
import { addExpense } from './support/actions';
import { expect, signIn, test } from './support/fixtures';

const SERVICE_WORKER_PATH = path.join(REPOSITORY_DIRECTORY, 'dev/dist/service-worker.js');

test.use({ serviceWorkers: 'allow' });
// One test rewrites the service worker that the other installs.
test.describe.configure({ mode: 'default' });

test.beforeEach(async ({ page, user }) => {
  await page.addInitScript(`{
    const persist = navigator.storage.persist.bind(navigator.storage);
    navigator.storage.persist = () => ((window.hasRequestedPersistence = true), persist());
  }`);
  await signIn(page, user);
  await expect.poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);
});

test('the app asks for persistent storage, reloads offline and keeps what was saved offline', async ({
  page,
  context,
}) => {
  expect(await page.evaluate('window.hasRequestedPersistence')).toBe(true);
  await context.setOffline(true);
  await addExpense(page, '250', 'Offline');
  await page.goto('/movements');
  await expect(page.getByTestId('filter-summary')).toContainText('250');

  // The note editor is a separate bundle, which this page has never loaded.
  await page.goto('/notes/new');
  await page.getByRole('textbox', { name: 'Note text' }).pressSequentially('yerba');
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Note text' })).toHaveText('yerba');
});

test('an update waits for the user and leaves the draft of another tab alone', async ({ page, context }) => {
  const draftTab = await context.newPage();
  await draftTab.goto('/movements/new');
  await draftTab.getByLabel('Amount', { exact: true }).fill('77');

  // The later release lacks this release's SQLite worker, which `draftTab` loads when `page` stops hosting SQLite.
  const originalScript = readFileSync(SERVICE_WORKER_PATH, 'utf8');
  writeFileSync(SERVICE_WORKER_PATH, originalScript.replace(/\{url:"[^"]*\/worker-\w+\.js",revision:null\},?/, ''));
  try {
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect(page.getByRole('button', { name: 'Update' })).toBeVisible();
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await context.setOffline(true);
    await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: 'Update' }).click()]);
    await draftTab.getByRole('button', { name: /^Save expense/ }).click();
    await expect(page.getByTestId('balance')).toHaveText('−$ 77');
  } finally {
    writeFileSync(SERVICE_WORKER_PATH, originalScript);
  }
});
