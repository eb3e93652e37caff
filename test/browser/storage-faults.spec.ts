import { buildMovement } from '../support/records';
import { addExpense } from './support/actions';
import { DESKTOP_VIEWPORT, expect, signIn } from './support/fixtures';
import { test } from './support/killable-browser';

test.use({ viewport: DESKTOP_VIEWPORT });

test('a browser killed during a migration, a first sync and a save recovers whole', async ({
  user,
  startBrowser,
  runUntilKilled,
}) => {
  await user.seedRecords({ movements: Array.from({ length: 5_500 }, () => buildMovement({ amountMinor: 100 })) });
  // Chromium writes localStorage to disk seconds later, so a kill right after sign-in also drops the session.
  const openApp = async (page) => {
    await page.addInitScript(
      (session) => localStorage.setItem('libreta.session', session),
      JSON.stringify(user.session),
    );
    await page.goto('/');
  };
  await runUntilKilled('CREATE TABLE', openApp);
  await runUntilKilled('insert into "movements"', openApp);
  await runUntilKilled('into "outbox"', (page) => openApp(page).then(() => addExpense(page, '7')));

  const page = await startBrowser();
  await openApp(page);
  await expect(page.getByTestId('sync-status')).toContainText('All synced');
  // The last kill raced the commit, so the expense exists once or not at all.
  const expectedBalance = { 5_500: '−$ 5,500', 5_501: '−$ 5,507' }[(await user.pullRecords('movements')).length];
  await expect(page.getByTestId('balance')).toHaveText(expectedBalance);
});

test('with full storage a save says so, keeps the draft, and succeeds once there is room', async ({
  user,
  startBrowser,
  baseURL,
}) => {
  const page = await startBrowser();
  await signIn(page, user);
  await addExpense(page, '100');
  await expect(page.getByTestId('sync-status')).toContainText('All synced');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  // A reload returns the capacity that the open files had already reserved.
  await page.goto('/movements/new');

  await page.getByLabel('Amount', { exact: true }).fill('20');
  await page.getByRole('button', { name: /^Save expense/ }).click();
  await expect(page.getByRole('alert')).toContainText('This change was not saved');
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await page.getByRole('button', { name: /^Save expense/ }).click();
  await expect(page.getByTestId('balance')).toHaveText('−$ 120');
});
