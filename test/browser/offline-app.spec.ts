import { addExpense } from './support/actions';
import { expect, signIn } from './support/fixtures';
import { test } from './support/release-proxy';

const SERVICE_WORKER_PATH = '/service-worker.js';

test.use({ serviceWorkers: 'allow' });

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

test('an update waits for the user and leaves the draft of another tab alone', async ({
  page,
  context,
  scriptOverrides,
}) => {
  const draftTab = await context.newPage();
  await draftTab.goto('/movements/new');
  await draftTab.getByLabel('Amount', { exact: true }).fill('77');

  // The later release lacks this release's SQLite worker, which `draftTab` loads when `page` stops hosting SQLite.
  const originalScript = await (await page.request.get(SERVICE_WORKER_PATH)).text();
  scriptOverrides.set(
    SERVICE_WORKER_PATH,
    originalScript.replace(/\{url:"[^"]*\/worker-\w+\.js",revision:null\},?/, ''),
  );
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect(page.getByRole('button', { name: 'Update' })).toBeVisible();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);
  // An API request at the moment of the switch must not postpone it.
  await draftTab.evaluate(() => void setInterval(() => fetch('/sync/pull').catch(() => undefined), 25));
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: 'Update' }).click()]);
  await draftTab.getByRole('button', { name: /^Save expense/ }).click();
  await expect(page.getByTestId('balance')).toHaveText('−$ 77');
});
