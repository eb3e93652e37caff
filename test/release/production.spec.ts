import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { startLoopbackGoogle } from '../support/loopback-google';
import { REPOSITORY_DIRECTORY, startTemporaryServer } from '../support/server-process';
import { addExpense, pressDialogButton } from '../browser/support/actions';
import { expect, test } from '../browser/support/fixtures';

const SERVER_ENTRY = 'server/dist/main.js';
const TEST_LOGIN_PATTERN = /test-user|Test user|`dev:/;

function readScripts(outputDirectory) {
  const directory = path.join(REPOSITORY_DIRECTORY, outputDirectory);
  const fileNames = readdirSync(directory, { recursive: true }).filter((name) => name.endsWith('.js'));
  return fileNames.map((name) => readFileSync(path.join(directory, name), 'utf8')).join('\n');
}

/** Runs in the page. Like WebKit, it allows a new window only while a click is being dispatched. */
function blockLatePopups() {
  const computeDigest = crypto.subtle.digest.bind(crypto.subtle);
  crypto.subtle.digest = (...parameters) => computeDigest(...parameters).finally(() => (window.hasDigest = true));
  const openWindow = window.open.bind(window);
  window.open = (...parameters) => (window.event?.type === 'click' ? openWindow(...parameters) : null);
}

/** The digest is the last asynchronous step of preloading a request to Google. */
const waitForPreload = (page) => expect.poll(() => page.evaluate(() => window.hasDigest)).toBe(true);

test('only the dev bundle holds the test logins', () => {
  const matches = ['dev/dist', 'apps/mobile/dist', 'server/dist'].map((directory) =>
    TEST_LOGIN_PATTERN.test(readScripts(directory)),
  );
  expect(matches).toEqual([true, false, false]);
});

test('the production server refuses to start without its configuration and names the variables', () => {
  const { status, stderr } = spawnSync(process.execPath, [SERVER_ENTRY], { cwd: REPOSITORY_DIRECTORY, env: {} });
  expect(status).toBe(1);
  for (const name of ['DATABASE_URL', 'GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET', 'TOKEN_ENCRYPTION_KEY']) {
    expect(String(stderr)).toContain(`${name} is required`);
  }
});

test("the production build signs in and links the calendar through Google's popups, and refuses a test login", async ({
  page,
}) => {
  const google = await startLoopbackGoogle();
  const server = await startTemporaryServer(SERVER_ENTRY, google.environment);
  try {
    const testLoginResponse = await page.request.post(`${server.url}/auth/google`, { data: { idToken: 'dev:Ana' } });
    expect(testLoginResponse.status()).toBe(401);

    await page.addInitScript(blockLatePopups);
    const response = await page.goto(server.url);
    expect(response.headers()['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
    await waitForPreload(page);
    await page.getByRole('button', { name: 'Sign in with Google' }).click();
    await addExpense(page, '1500');
    await expect(page.getByTestId('balance')).toHaveText('−$ 1,500');

    await page.goto(`${server.url}/tasks/new`);
    await page.getByLabel('Title').fill('Dentist');
    await page.getByRole('switch', { name: 'Sync to Google Calendar' }).click();
    await waitForPreload(page);
    await pressDialogButton(page, 'Connect Google Calendar?', 'Connect');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect.poll(google.listEvents).toMatchObject([{ summary: 'Dentist' }]);
  } finally {
    await server.stopServer();
    await google.stopServer();
  }
});
