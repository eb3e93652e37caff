import { addDaysToDate, addMonthsToDate } from '@libreta/domain';
import { buildDebt, buildRule } from '../support/records';
import { chooseOption, getMovementRows, pressDialogButton, repeatClick } from './support/actions';
import { DESKTOP_VIEWPORT, expect, getToday, signIn, test } from './support/fixtures';

function getVisible(page, testId) {
  return page.getByTestId(testId).filter({ visible: true });
}

async function startMovement(page, type, amount) {
  await getVisible(page, 'add-button').click();
  const form = page.getByRole('dialog', { name: 'New movement' });
  await form.getByRole('radio', { name: type, exact: true }).click();
  await form.getByLabel('Amount', { exact: true }).fill(amount);
  return form;
}

test('a monthly income from two months ago posts three movements, and reopening adds none', async ({ page, user }) => {
  await signIn(page, user);
  const form = await startMovement(page, 'Income', '100');
  await form.getByRole('radio', { name: 'USD' }).click();
  await form.getByLabel('Date', { exact: true }).fill(addMonthsToDate(getToday(), -2));
  await form.getByRole('switch', { name: 'Recurring' }).click();
  await form.getByLabel('End date', { exact: true }).fill('2020-01-01');
  await form.getByRole('button', { name: /^Save income/ }).click();
  await expect(form).toContainText('The end cannot be before the first date.');
  await form.getByRole('button', { name: 'Clear End date' }).click();
  await expect(form).toContainText('Saving will post 3 movements');
  await form.getByRole('button', { name: /^Save income/ }).click();

  const expectedRows = Array(3).fill(/Recurring.*\+US\$\s100$/);
  await expect(getMovementRows(page)).toHaveText(expectedRows);
  await expect.poll(() => user.pullRecords('movements')).toHaveLength(3);
  await page.reload();
  await expect(getMovementRows(page)).toHaveText(expectedRows);
});

test('a posted movement changes alone or with future ones, and its rule is repriced, ended, restarted and deleted', async ({
  page,
  user,
}) => {
  await user.seedRecords({
    recurringRules: [buildRule({ frequency: 'weekly', startDate: addDaysToDate(getToday(), -15) })],
  });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, user);
  for (const [rowIndex, amount, scope] of [
    [2, '900', 'Only this one'],
    [1, '1200', 'This and future ones'],
  ]) {
    await getMovementRows(page).nth(rowIndex).click();
    await page.getByLabel('Amount', { exact: true }).fill(amount);
    await page.keyboard.press('Enter');
    await pressDialogButton(page, 'Which movements change?', scope);
  }
  await expect(getMovementRows(page)).toHaveText([/1,200$/, /1,200$/, /900$/]);
  const ruleRow = getVisible(page, 'rule-row');
  await expect(ruleRow).toHaveText(/1,200$/);

  await page.goto('/recurring');
  await ruleRow.click();
  await page.getByLabel('Amount', { exact: true }).fill('1500');
  await pressDialogButton(page, 'Recurring movement', 'Save from now on');
  await expect(getVisible(page, 'currency-totals')).toHaveText('Expenses$ 6,000');
  await ruleRow.click();
  await pressDialogButton(page, 'Recurring movement', 'End');
  await pressDialogButton(page, 'End this recurring movement?', 'End');
  await expect(page.getByRole('heading', { name: 'Ended' })).toBeVisible();
  await ruleRow.click();
  await pressDialogButton(page, 'Recurring movement', 'Restart');
  await expect(page.getByRole('heading', { name: 'Active' })).toBeVisible();
  await ruleRow.click();
  await page.getByLabel('End date', { exact: true }).fill(addDaysToDate(getToday(), 1));
  await pressDialogButton(page, 'Recurring movement', 'Save from now on');
  await expect(page.getByRole('heading', { name: 'Ended' })).toBeVisible();
  await ruleRow.click();
  await pressDialogButton(page, 'Recurring movement', 'Delete');
  await pressDialogButton(page, 'Delete this recurring movement?', 'Delete, keep the movements');
  await expect(page.getByText('Nothing recurring yet')).toBeVisible();
  await page.getByRole('link', { name: 'Home' }).click();
  await expect(getVisible(page, 'balance')).toHaveText('−$ 3,300');
});

test('100.000 in three installments posts the first and shows what each coming month holds', async ({ page, user }) => {
  await signIn(page, user);
  const form = await startMovement(page, 'Expense', '100000');
  await form.getByRole('switch', { name: 'In installments' }).click();
  await expect(form.getByLabel('Number of installments')).toBeFocused();
  await form.getByLabel('Number of installments').fill('1');
  await page.keyboard.press('Enter');
  await expect(form).toContainText('The minimum is 2.');
  await form.getByLabel('Number of installments').fill('3');
  await expect(form).toContainText('1 of $ 33,333.34 + 2 of $ 33,333.33');
  await form.getByRole('button', { name: /^Save expense/ }).click();
  await expect(getMovementRows(page)).toHaveText([/Installment 1\/3.*33,333\.34$/]);

  await page.goto('/installments');
  await expect(getVisible(page, 'currency-totals')).toHaveText('Left to pay$ 66,666.66');
  await expect(getVisible(page, 'installment-month')).toHaveText([/33,333\.33$/, /33,333\.33$/]);

  await page.goto('/movements/new?repeat=installments');
  await form.getByLabel('Total amount').fill('300');
  await form.getByLabel('Date', { exact: true }).fill(addMonthsToDate(getToday(), 2));
  await form.getByRole('button', { name: /^Save expense/ }).click();
  await page.getByRole('button', { name: 'View', exact: true }).click();
  await expect(getVisible(page, 'currency-totals')).toHaveText('Left to pay$ 66,966.66');
});

test('a loan is listed under type debt, marked paid and undone through its movement', async ({ page, user }) => {
  await user.seedRecords({
    debts: [buildDebt({ counterpart: 'Carla', dueDate: addDaysToDate(getToday(), -1), date: '2020-01-01' })],
  });
  await signIn(page, user);
  const form = await startMovement(page, 'Debt', '50000');
  await form.getByRole('radio', { name: 'Owed to me' }).click();
  await form.getByLabel('Who owes you?').fill('Bruno');
  await form.getByRole('switch', { name: 'Money moves now' }).click();
  await form.getByRole('button', { name: /^Save debt/ }).click();
  await expect(page.getByTestId('balance')).toHaveText('−$ 50,000');
  await expect(page.getByTestId('upcoming-section')).toContainText('CarlaI owe · Overdue since yesterday');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Coming up', 'Latest movements']);

  await page.getByRole('link', { name: 'Debts' }).click();
  await expect(getVisible(page, 'currency-totals')).toHaveText('I owe$ 5,000Owed to me$ 50,000');
  await page.getByRole('button', { name: 'Mark paid: Carla' }).click();
  await expect(getVisible(page, 'debt-row')).toHaveText([/Bruno/, /Carla/]);
  await page.getByRole('button', { name: 'Mark paid: Bruno' }).hover();
  await repeatClick(page);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getVisible(page, 'currency-totals')).toHaveText('I owe$ 5,000Owed to me$ 50,000');
  await page.getByRole('button', { name: 'Mark paid: Bruno' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('balance')).toHaveText('$ 0');

  await getMovementRows(page).filter({ hasText: 'Debt payment' }).click();
  await pressDialogButton(page, 'Edit debt', 'Undo payment');
  await expect(page.getByTestId('balance')).toHaveText('−$ 50,000');
  await page.getByRole('link', { name: 'Movements', exact: true }).click();
  await chooseOption(page, 'Type', 'Debt');
  await expect(getVisible(page, 'debt-row')).toHaveCount(2);
  await expect(page.getByTestId('filter-summary')).toHaveText('2 open debts');
  await expect(getMovementRows(page)).toHaveCount(0);
});
