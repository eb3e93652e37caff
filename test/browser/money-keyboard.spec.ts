import { buildDebt, buildMovement } from '../support/records';
import { getMovementRows } from './support/actions';
import { DESKTOP_VIEWPORT, expect, getToday, signIn, test } from './support/fixtures';
import { activateWithKeyboard, fillWithKeyboard } from './support/keyboard';

function activateControl(scope, role, name) {
  return activateWithKeyboard(scope.getByRole(role, { name }));
}

async function submitText(field, text) {
  await fillWithKeyboard(field, text);
  await field.page().keyboard.press('Enter');
}

test('by keyboard, a purchase in installments gets a new category, and is filtered and deleted', async ({
  page,
  user,
}) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, user, '/movements');
  await activateControl(page, 'button', 'New movement');
  await activateControl(page, 'button', 'See all: Categories');
  await submitText(page.getByLabel('Find or create a category'), 'Pets');
  await expect(page.getByRole('dialog', { name: 'Category' })).toBeHidden();
  await activateControl(page, 'switch', 'In installments');
  await fillWithKeyboard(page.getByLabel('Total amount'), '900');
  await submitText(page.getByLabel('Number of installments'), '6');
  await expect(getMovementRows(page)).toHaveText([/PetsInstallment 1\/6\$\s150$/]);

  await activateControl(page, 'button', 'Period');
  await activateControl(page, 'radio', 'This year');
  await expect(page.getByRole('dialog')).toBeHidden();
  await activateWithKeyboard(getMovementRows(page));
  await activateControl(page, 'button', 'Delete');
  await activateControl(page, 'button', 'This and future ones');
  await expect(page.getByText('Nothing matches')).toBeVisible();
});

test('by keyboard, a debt is corrected and then paid', async ({ page, user }) => {
  await user.seedRecords({ debts: [buildDebt()] });
  await signIn(page, user, '/debts');
  await activateControl(page, 'link', /^Bruno/);
  const amountField = page.getByLabel('Amount', { exact: true });
  await submitText(amountField, '0');
  await expect(page.getByRole('dialog')).toContainText('Enter an amount above zero.');
  await submitText(amountField, '3500');
  await expect(page.getByTestId('currency-totals')).toHaveText('I owe$ 3,500');

  await activateControl(page, 'button', 'Mark paid: Bruno');
  await activateControl(page, 'button', 'Back');
  await expect(page.getByTestId('balance')).toHaveText('−$ 3,500');
});

test('by keyboard, Metrics changes its period and currency and lists every category', async ({ page, user }) => {
  const categories = (await user.pullRecords('categories')).filter(({ kind }) => kind === 'expense').slice(0, 7);
  await user.seedRecords({
    movements: categories.map(({ id }, index) =>
      buildMovement({ categoryId: id, date: getToday(), currency: 'USD', amountMinor: 100 * (index + 1) }),
    ),
  });
  await signIn(page, user, '/metrics');
  await activateControl(page, 'button', 'Currency: ARS');
  await activateControl(page, 'radio', 'Dollars only');
  await expect(page.getByRole('dialog')).toBeHidden();
  await activateControl(page, 'radio', 'Quarter');
  await expect(page.getByTestId('top-expense-row')).toHaveCount(5);
  await activateControl(page, 'button', /^2 more categories.*US\$\s3$/);
  await activateWithKeyboard(page.getByTestId('top-expense-row').nth(6));
  await expect(page.getByTestId('filter-summary')).toHaveText('1 movementUS$ 1');
});
