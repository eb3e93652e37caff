import { DEFAULT_TIME_ZONE, getDateInTimeZone } from '@libreta/domain';
import { test as baseTest, expect } from '@playwright/test';
import { createUserName, signInApiUser } from '../../support/api-user';

export { expect };

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

const EXPECTED_LOG_PATTERNS = [
  // Chromium, for a request that a test fails on purpose.
  /^Failed to load resource: (net::ERR_|the server responded with a status of)/,
  /^Service Worker registration blocked by Playwright$/,
  // expo-sqlite, when it repairs the header of a journal whose removal a test interrupted with SIGKILL.
  /^Disassociating file with bad digest\.$/,
];

export function getToday() {
  return getDateInTimeZone(Date.now(), DEFAULT_TIME_ZONE);
}

/** Creates an account through the API, for seeding and checking what the server holds. */
export function createApiUser(namePrefix) {
  return signInApiUser((path, init) => fetch(process.env.TEST_SERVER_URL + path, init), createUserName(namePrefix));
}

/** Signs in as `user` on the sign-in screen that `page` shows. */
export async function submitSignIn(page, user) {
  await page.getByTestId('test-user-name').fill(user.name);
  await page.getByRole('button', { name: /Google/ }).click();
  await expect(page).toHaveTitle(/ · Libreta$/);
}

export async function signIn(page, user, path = '/') {
  await page.goto(path);
  await submitSignIn(page, user);
}

/** Every test fails on a console error or warning in any of its pages. */
export const test = baseTest.extend({
  baseURL: ({}, provide) => provide(process.env.TEST_SERVER_URL),
  user: async ({}, provide) => provide(await createApiUser()),

  async watchConsole({}, provide) {
    const messages = [];
    await provide((context) => {
      context.on('weberror', (webError) => messages.push(webError.error().stack ?? webError.error().message));
      context.on('console', (message) => {
        const isProblem =
          ['error', 'warning'].includes(message.type()) &&
          !EXPECTED_LOG_PATTERNS.some((pattern) => pattern.test(message.text()));
        if (isProblem) messages.push(message.text());
      });
    });
    expect(messages).toEqual([]);
  },

  async context({ context, watchConsole }, provide) {
    watchConsole(context);
    await provide(context);
  },

  /** Opens a page with storage of its own, as on another device. */
  async openDevice({ browser, watchConsole }, provide) {
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchConsole(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
