import { buildMovement } from '../support/records';
import { addExpense } from './support/actions';
import { buildCsvFile, chooseFile } from './support/files';
import { DESKTOP_VIEWPORT, expect, signIn } from './support/fixtures';
import { test } from './support/killable-browser';

test.use({ viewport: DESKTOP_VIEWPORT });

/** Chromium writes localStorage to disk seconds later, so a kill right after sign-in also drops the session. */
async function openWithSession(page, user, path) {
  await page.addInitScript((session) => localStorage.setItem('libreta.session', session), JSON.stringify(user.session));
  await page.goto(path);
}

test('a browser killed during a migration, a first sync and a save recovers whole', async ({
  user,
  startBrowser,
  runUntilKilled,
}) => {
  await user.seedRecords({ movements: Array.from({ length: 5_500 }, () => buildMovement({ amountMinor: 100 })) });
  const openApp = (page) => openWithSession(page, user, '/');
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

test('a browser killed during an import keeps all of it or none, and a retry doubles nothing', async ({
  user,
  startBrowser,
  runUntilKilled,
}) => {
  const file = buildCsvFile('gastos.csv', `Fecha;Detalle;Monto\n${'15/01/2026;Café;-1\n'.repeat(1_200)}`);
  const previewImport = (page) =>
    openWithSession(page, user, '/data/import').then(() => chooseFile(page, 'Choose a file', file));
  const getImportButton = (page) => page.getByRole('button', { name: 'Import 1,200 movements' });
  await runUntilKilled('insert into "movements"', (page) =>
    previewImport(page).then(() => getImportButton(page).click()),
  );

  const page = await startBrowser();
  await previewImport(page);
  // The kill raced the commit.
  await expect(page.getByTestId('import-summary')).toContainText(/^1,200 new movements|1,200 are already/);
  if (await getImportButton(page).isVisible()) await getImportButton(page).click();
  await expect.poll(async () => (await user.pullRecords('movements')).length).toBe(1_200);
  await page.goto('/');
  await expect(page.getByTestId('balance')).toHaveText('−$ 1,200');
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
