import { runStatement } from '@libreta/server/database/local-postgres';
import { addExpense, chooseOption, getMovementRows, pressDialogButton } from './support/actions';
import { createApiUser, DESKTOP_VIEWPORT, expect, signIn, submitSignIn, test } from './support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

test('an expense added offline appears on another device after reconnecting', async ({ page, user, openDevice }) => {
  const otherPage = await openDevice();
  await Promise.all([signIn(page, user), signIn(otherPage, user)]);
  await page.context().setOffline(true);
  await addExpense(page, '999.999.999,99', 'Offline');
  await expect(page.getByTestId('sync-status')).toContainText('Offline · 1 waiting');
  await expect(otherPage.getByTestId('balance')).toHaveText('$ 0');

  await page.context().setOffline(false);
  await expect(otherPage.getByTestId('balance')).toHaveText('−$ 999,999,999.99');
  await expect(page.getByTestId('sync-status')).toContainText('All synced');
});

test('two tabs see each other’s writes without the server, and closing the first loses nothing', async ({
  page,
  context,
  user,
}) => {
  await signIn(page, user);
  await context.route('**/sync/**', (route) => route.abort());
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await addExpense(secondTab, '100');
  await expect(page.getByTestId('balance')).toHaveText('−$ 100');
  await addExpense(page, '20');
  await expect(secondTab.getByTestId('balance')).toHaveText('−$ 120');

  await page.close();
  await context.unrouteAll();
  await addExpense(secondTab, '3');
  await expect(secondTab.getByTestId('balance')).toHaveText('−$ 123');
  await expect.poll(() => user.pullRecords('movements')).toHaveLength(3);
});

test('a 401 keeps unsent changes for the same user and hides them from another', async ({ page, user }) => {
  const otherUser = await createApiUser();
  await signIn(page, user);
  await page.context().setOffline(true);
  await addExpense(page, '700', 'Unsent');
  await runStatement(`delete from sessions where user_id = '${user.id}'`, process.env.TEST_DATABASE_URL);
  await page.context().setOffline(false);

  await expect(page.getByText(/^Your session ended/)).toBeVisible();
  await submitSignIn(page, otherUser);
  await expect(page.getByText('No movements yet')).toBeVisible();
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await pressDialogButton(page, 'Sign out?', 'Sign out');
  expect(await otherUser.pullRecords('movements')).toEqual([]);

  await submitSignIn(page, user);
  await expect(getMovementRows(page)).toHaveText([/Unsent/]);
  await expect(page.getByTestId('sync-status')).toContainText('All synced');
});

test('signing out warns about unsent changes and then removes the local data', async ({ page, user }) => {
  await signIn(page, user);
  await page.context().route('**/sync/push', (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));
  await addExpense(page, '700');
  await expect(page.getByTestId('sync-status')).toContainText('Sync needs attention');
  const otherTab = await page.context().newPage();
  await otherTab.goto('/search?q=private');
  await expect(otherTab.getByRole('searchbox')).toHaveValue('private');
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 change has not been sent yet.')).toBeVisible();
  await pressDialogButton(page, 'Sign out?', 'Sign out');
  await expect(otherTab).toHaveURL('/');

  await submitSignIn(page, user);
  await expect(page.getByText('No movements yet')).toBeVisible();
});

test('a failed sign-in shows the retry message and can be retried', async ({ page, user }) => {
  await page.route('**/auth/google', (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in with Google' }).click();
  await expect(page.getByRole('alert')).toContainText('try again');
  await submitSignIn(page, user);
});

test('theme and language apply at once and follow the account', async ({ page, user, openDevice }) => {
  await signIn(page, user, '/settings');
  await chooseOption(page, 'Theme', 'Dark');
  await chooseOption(page, 'Language', 'Español');
  await expect(page).toHaveTitle('Ajustes · Libreta');

  const otherPage = await openDevice();
  await signIn(otherPage, user);
  await expect(otherPage.getByText('Todavía no hay movimientos')).toBeVisible();
  await expect(otherPage.locator('html')).toHaveCSS('color-scheme', 'dark');
});
