import { SPLITWISE_CSV, STATEMENT_CSV } from '../support/import-files';
import { buildMovement } from '../support/records';
import { createApiUser, expect, signIn, test } from './support/fixtures';
import { buildCsvFile } from './support/files';
import { activateWithKeyboard, fillWithKeyboard } from './support/keyboard';

// Every flow in this file runs by keyboard alone.

const pressButton = (scope, name) => activateWithKeyboard(scope.getByRole('button', { name }));

function pressDialogButton(page, dialogName, buttonName) {
  return pressButton(page.getByRole('dialog', { name: dialogName }), buttonName);
}

async function chooseOption(page, buttonName, optionName) {
  await pressButton(page, buttonName);
  await activateWithKeyboard(page.getByRole('dialog').getByRole('radio', { name: optionName, exact: true }));
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await chooser.setFiles(file);
}

async function downloadFile(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return download.path();
}

async function listLiveNotes(user) {
  return (await user.pullRecords('movements'))
    .filter(({ deleted }) => !deleted)
    .map(({ note }) => note)
    .sort();
}

test('a statement is previewed, corrected, imported once and undone', async ({ page, user }) => {
  await signIn(page, user, '/data/import');
  await chooseFile(page, 'Choose a file', buildCsvFile('resumen.csv', STATEMENT_CSV, 'latin1'));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');

  const file = buildCsvFile('resumen.csv', STATEMENT_CSV.replace('Descripción', 'Dónde'));
  await chooseFile(page, 'Choose a file', file);
  await expect(page.getByText('Row 7: the amount cannot be read')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Answer above to import' })).toBeDisabled();
  await activateWithKeyboard(page.getByRole('radio', { name: 'Dec 1, 2026' }));
  await chooseOption(page, /^Description/, 'Dónde Acreditación de haberes');
  await pressButton(page, 'Import 3 movements');
  await expect.poll(() => listLiveNotes(user)).toEqual(['Acreditación de haberes', 'Café Martínez', 'Café Martínez']);

  await chooseFile(
    page,
    'Import another file',
    buildCsvFile('resumen.csv', `${STATEMENT_CSV}14/12/2026;Pago Visa;9;;1`),
  );
  await expect(page.getByRole('button', { name: 'Answer above to import' })).toBeDisabled();
  await activateWithKeyboard(page.getByRole('radio', { name: /^Yes: leave out/ }));
  await expect(page.getByTestId('import-summary')).toContainText('Nothing new to import3 are already in your account.');
  await page.reload();
  await pressButton(page, 'Undo: 3 movements');
  await pressDialogButton(page, 'Undo this import?', 'Undo');
  await expect.poll(() => listLiveNotes(user)).toEqual([]);
});

test('a card statement replaces the payment that the user confirms, until it is undone', async ({ page, user }) => {
  const paymentNotes = ['Pago Amex', 'Pago Visa'];
  await user.seedRecords({ movements: paymentNotes.map((note) => buildMovement({ note, date: '2026-12-05' })) });
  await signIn(page, user, '/data/import');
  await chooseFile(page, 'Choose a file', buildCsvFile('visa.csv', 'Fecha;Descripción;Importe\n25/11/2026;Coto;1400'));
  await activateWithKeyboard(page.getByRole('radio', { name: 'Expenses' }));
  await expect(page.getByRole('switch', { name: 'Pago Visa' })).not.toBeChecked();
  await expect(page.getByRole('button', { name: 'Answer above to import' })).toBeDisabled();
  await activateWithKeyboard(page.getByRole('switch', { name: 'Pago Visa' }));
  await expect(page.getByTestId('import-summary')).toContainText('1 card payment is deleted from your account');
  await pressButton(page, 'Import 1 movement');
  await expect.poll(() => listLiveNotes(user)).toEqual(['Coto', 'Pago Amex']);

  await pressButton(page, 'Undo: 1 movement');
  await expect(page.getByRole('dialog')).toContainText('The card payment that it replaced counts as an expense again.');
  await pressDialogButton(page, 'Undo this import?', 'Undo');
  await expect.poll(() => listLiveNotes(user)).toEqual(paymentNotes);
});

test('a filtered XLSX export and a backup open in another account', async ({ page, user, openDevice }) => {
  await user.seedRecords({
    movements: [buildMovement({ note: '=1+1' }), buildMovement({ type: 'income', note: 'Salary' })],
  });
  await signIn(page, user, '/movements?type=expense');
  await pressButton(page, 'Export movements');
  const workbookPath = await downloadFile(page, () => pressDialogButton(page, 'Export 1 movement', 'Excel'));
  await page.goto('/data');
  const backupPath = await downloadFile(page, () => pressButton(page, 'Save a backup'));

  const [otherPage, otherUser] = await Promise.all([openDevice(), createApiUser()]);
  await signIn(otherPage, otherUser, '/data');
  await chooseFile(otherPage, 'Restore a backup', backupPath);
  await pressDialogButton(otherPage, /^Restore the backup/, 'Restore');
  await expect.poll(() => listLiveNotes(otherUser)).toEqual(['=1+1', 'Salary']);
  await activateWithKeyboard(otherPage.getByRole('link', { name: 'From Mercado Pago' }));
  await chooseFile(otherPage, 'Choose a file', workbookPath);
  await expect(otherPage.getByTestId('import-summary')).toHaveText(
    'Nothing new to import1 is already in your account.',
  );
});

test('a Splitwise export becomes a group in one currency', async ({ page, user }) => {
  await signIn(page, user, '/data/splitwise');
  await chooseFile(page, 'Choose a file', buildCsvFile('europa.csv', SPLITWISE_CSV.replaceAll('ARS', 'EUR')));
  await expect(page.getByText('This file is in EUR, CLP.')).toBeVisible();
  await chooseFile(page, 'Change file', buildCsvFile('bariloche_2027-01-05_export.csv', SPLITWISE_CSV));
  await expect(page.getByText('1 row in CLP is left out')).toBeVisible();
  const nameField = page.getByRole('textbox', { name: 'Group name' });
  await fillWithKeyboard(nameField, ' ');
  await pressButton(page, 'Create group');
  await expect(nameField).toBeFocused();
  await fillWithKeyboard(nameField, 'Bariloche');
  await chooseOption(page, 'Create group', 'Ana');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Create group');
  await expect(page).toHaveURL(/\/groups/);
  expect((await user.requestBody('GET', '/groups')).groups).toMatchObject([{ name: 'Bariloche', netMinor: 550_000 }]);
});
