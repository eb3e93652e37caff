import { addDaysToDate } from '@libreta/domain';
import { buildMovement } from '../support/records';
import { addExpense, chooseOption, getMovementRows, pressDialogButton } from './support/actions';
import { DESKTOP_VIEWPORT, expect, getToday, signIn, test } from './support/fixtures';

test('a fresh account shows the empty state and zero balances', async ({ page, user }) => {
  await signIn(page, user);
  await expect(page.getByText('No movements yet')).toBeVisible();
  await expect(page.getByTestId('balance')).toHaveText('$ 0');
  await expect(page.getByTestId('other-balance')).toHaveText('In dollars: US$ 0');
});

test.describe('on a device set to Argentina', () => {
  test.use({ locale: 'es-AR' });

  test('an expense of 1.500 lowers the balance and the month result and tops the list', async ({ page, user }) => {
    await user.seedRecords({ movements: [buildMovement({ currency: 'USD', date: getToday(), note: 'Anterior' })] });
    await signIn(page, user);
    await page.getByTestId('add-button').click();
    const amountInput = page.getByLabel('Monto', { exact: true });
    await amountInput.pressSequentially('15000');
    await amountInput.press('Backspace');
    await expect(amountInput).toHaveValue('1.500');
    await page.getByRole('button', { name: /^Guardar gasto/ }).evaluate((button) => [button.click(), button.click()]);

    await expect(page.getByTestId('balance')).toHaveText('−$ 1.500');
    await expect(page.getByTestId('month-result')).toHaveText('−$ 1.500');
    await expect(getMovementRows(page)).toHaveText([/Gasto.*\$\s1\.500/, /Anterior/]);
  });
});

test('filters and search list only matching movements, with their count and total', async ({ page, user }) => {
  const categoryIds = Object.fromEntries((await user.pullRecords('categories')).map(({ name, id }) => [name, id]));
  await user.seedRecords({
    movements: [
      buildMovement({ note: 'Puré', categoryId: categoryIds.Food, amountMinor: 30_000, date: '2026-04-30' }),
      buildMovement({ note: 'May rent', categoryId: categoryIds.Rent, amountMinor: 90_000, date: '2026-05-01' }),
      buildMovement({ note: 'Refund 50%', categoryId: categoryIds.Food, type: 'income', date: '2026-03-31' }),
    ],
  });
  await signIn(page, user, '/movements');
  await chooseOption(page, 'Type', 'Expense');
  await chooseOption(page, 'Category', 'Food');
  await expect(getMovementRows(page)).toHaveText([/Puré/]);
  await page.reload();
  await expect(page.getByTestId('filter-summary')).toHaveText('1 movement$ 300');

  await page.getByRole('searchbox').fill('rent');
  await expect(page).toHaveURL(/searchText=rent/);
  await chooseOption(page, 'Type', 'Income');
  await expect(page).not.toHaveURL(/categoryId/);
  await page.getByRole('button', { name: 'Reset filters' }).click();
  await expect(getMovementRows(page)).toHaveCount(3);
  await chooseOption(page, 'Period', 'Custom range');
  await page.getByLabel('From', { exact: true }).fill('2026-04-01');
  await page.getByLabel('To', { exact: true }).fill('2026-01-30');
  await expect(page.getByText('It cannot be before “From”.')).toBeVisible();
  await page.getByLabel('To', { exact: true }).fill('2026-04-30');
  await expect(getMovementRows(page)).toHaveText([/Puré/]);
});

test('a movement is edited with a new category, guarded against discarding, and deleted', async ({ page, user }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, user);
  await addExpense(page, '4,70', 'Kibble');
  await getMovementRows(page).click();
  await expect(page.getByLabel('Amount', { exact: true })).toHaveValue('4.70');
  await page.getByRole('button', { name: 'See all: Categories' }).click();
  await page.getByLabel('Find or create a category').fill('Pets');
  await page.getByRole('button', { name: 'Create “Pets”' }).click();
  await expect(page.getByRole('dialog', { name: 'Edit movement' }).getByRole('radio', { name: 'Pets' })).toBeChecked();

  await page.keyboard.press('Escape');
  await pressDialogButton(page, 'Discard your changes?', 'Keep editing');
  await page.getByLabel('Note (optional)').press('Enter');
  await expect(getMovementRows(page)).toHaveText([/KibblePets · Today\$\s4\.70/]);

  await getMovementRows(page).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await pressDialogButton(page, 'Delete this movement?', 'Delete');
  await expect(page.getByText('No movements yet')).toBeVisible();
});

test('the list loads further pages as it scrolls, and keeps its rows and position while covered', async ({
  page,
  user,
}) => {
  const movements = Array.from({ length: 230 }, (_, index) =>
    buildMovement({ note: `Row ${index}`, date: addDaysToDate('2026-12-31', -index) }),
  );
  await user.seedRecords({ movements });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, user);
  await page.getByRole('navigation').getByRole('link', { name: 'Movements' }).click();
  await page.getByTestId('filter-summary').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(page.getByText('Row 229')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await page.getByRole('navigation').getByRole('link', { name: 'Debts' }).click();
  await expect(page.getByRole('heading', { name: 'Debts', exact: true })).toBeVisible();
  await expect(getMovementRows(page)).toHaveCount(0);
  expect(await page.getByTestId('movement-row').count()).toBeLessThan(60);
  await page.goBack();
  await expect(page.getByText('Row 226')).toBeInViewport();
});
