import { addExpense } from './support/actions';
import { expect, signIn, test } from './support/fixtures';

// Each test makes Chromium behave as Firefox or WebKit does.

const UNAVAILABLE_STORAGE_SCRIPTS = {
  'OPFS is denied, as in a private window': () => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('Denied', 'SecurityError'));
  },
  'cookies are blocked': () => {
    function throwSecurityError() {
      throw new DOMException('Denied', 'SecurityError');
    }
    Object.defineProperty(window, 'localStorage', { get: throwSecurityError });
    window.BroadcastChannel = navigator.storage.getDirectory = throwSecurityError;
  },
  'navigator.storage is undefined': () => delete Navigator.prototype.storage,
  'navigator.locks is undefined': () => delete Navigator.prototype.locks,
};

for (const [condition, script] of Object.entries(UNAVAILABLE_STORAGE_SCRIPTS)) {
  test(`the app says what to do instead of offering sign-in when ${condition}`, async ({ page }) => {
    await page.addInitScript(script);
    await page.goto('/');
    await expect(page.getByRole('alert')).toContainText('If this is a private window, open Libreta in a normal one');
    await expect(page.getByRole('button', { name: /Google/ })).toBeHidden();
  });
}

test('the page is no-store, and reloads if the back/forward cache restores it anyway', async ({ page, user }) => {
  expect((await page.goto('/tasks')).headers()['cache-control']).toBe('no-store');
  expect((await page.request.get('/index.html')).headers()['cache-control']).toBe('no-store');

  await signIn(page, user);
  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate(() => void setTimeout(() => dispatchEvent(new PageTransitionEvent('pageshow', { persisted: true })))),
  ]);
  await expect(page.getByTestId('balance')).toHaveText('$ 0');
});

test('a tab whose SQLite host is suspended says to close it, and then opens', async ({ page, context, user }) => {
  await signIn(page, user);
  await page.goto('/auth/fake-calendar');
  await page.evaluate(
    () =>
      new Promise((resolve) => void navigator.locks.request('libreta.sqlite.host', () => new Promise(() => resolve()))),
  );
  const tab = await context.newPage();
  await tab.goto('/');
  await expect(tab.getByRole('progressbar')).toBeVisible();
  await expect(tab.getByRole('status')).toContainText('close that tab');
  await page.close();
  await expect(tab.getByTestId('balance')).toHaveText('$ 0');
});

test.describe('while another page holds the SQLite files', () => {
  let releaseFiles;

  test.beforeEach(async ({ page, user }) => {
    await signIn(page, user);
    await addExpense(page, '5');
    await page.goto('/auth/fake-calendar');
    await expect(() =>
      page.evaluate(async () => {
        const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
        window.streams ??= [];
        for await (const file of directory.values()) {
          // Chromium lists the swap file of each open stream.
          if (!file.name.endsWith('.crswap')) window.streams.push(await file.createWritable());
        }
      }),
    ).toPass();
    releaseFiles = () => page.evaluate(() => Promise.all(window.streams.map((stream) => stream.abort())));
  });

  test('the app waits on the InvalidStateError that WebKit reports for a locked file', async ({ context }) => {
    const tab = await context.newPage();
    await tab.addInitScript(() => {
      const { createWritable } = FileSystemFileHandle.prototype;
      const probedNames = new Set();
      window.restoreCreateWritable = () => void (FileSystemFileHandle.prototype.createWritable = createWritable);
      FileSystemFileHandle.prototype.createWritable = async function () {
        window.hasPolledAgain ||= probedNames.has(this.name);
        probedNames.add(this.name);
        throw new DOMException('Locked', 'InvalidStateError');
      };
    });
    await tab.goto('/');
    await expect.poll(() => tab.evaluate(() => window.hasPolledAgain)).toBe(true);
    await releaseFiles();
    await tab.evaluate(() => window.restoreCreateWritable());
    await expect(tab.getByTestId('balance')).toHaveText('−$ 5');
  });

  test('without `createWritable` the open fails, and a retry succeeds once they are released', async ({ context }) => {
    const tab = await context.newPage();
    await tab.addInitScript(() => delete FileSystemFileHandle.prototype.createWritable);
    await tab.goto('/');
    await expect(tab.getByRole('alert')).toContainText('What you had saved is safe');
    await releaseFiles();
    await tab.getByRole('button', { name: 'Try again' }).click();
    await expect(tab.getByTestId('balance')).toHaveText('−$ 5');
  });
});

test('a time input shows itself without `focusin`, which WebKit does not fire on it', async ({ page, user }) => {
  await page.addInitScript(() => addEventListener('focusin', (event) => event.stopPropagation(), true));
  await signIn(page, user, '/tasks/new');
  await expect(page.getByLabel('Title')).toBeFocused();
  const timeInput = page.getByLabel('Time', { exact: true });
  await timeInput.focus();
  await expect(timeInput).toHaveCSS('opacity', '1');
});

test('the Escape that closes a date picker leaves the form open, and the next one closes it', async ({
  page,
  user,
}) => {
  await signIn(page, user, '/tasks/new');
  await page.getByLabel('Title').fill('Pagar');
  const dateInput = page.getByLabel('Date', { exact: true });
  await dateInput.dispatchEvent('keyup', { key: 'Escape' });
  await page.getByRole('radio', { name: 'High' }).click();
  await dateInput.press('Escape');
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});
