import { MAX_AMOUNT_MINOR } from '@libreta/domain';
import { buildMovement } from '../support/records';
import { addExpense, chooseOption, getMovementRows } from './support/actions';
import { DESKTOP_VIEWPORT, expect, getToday, signIn, test } from './support/fixtures';
import { setFontScale } from './support/page-audit';

async function expectTexts(page, textsByTestId) {
  for (const [testId, text] of Object.entries(textsByTestId)) await expect(page.getByTestId(testId)).toHaveText(text);
}

async function submitField(page, label, text) {
  await page.getByLabel(label, { exact: true }).fill(text);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function openTransferForm(page, name) {
  await page.getByRole('button', { name: 'Move or adjust money' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('dialog').getByRole('textbox').first()).toBeFocused();
}

test("a quarter's metrics rank Rent above Food, and a category opens its movements", async ({ page, user }) => {
  const categories = await user.pullRecords('categories');
  const movements = Object.entries({ Food: 30_000, Rent: 90_000 }).map(([name, amountMinor]) =>
    buildMovement({ amountMinor, date: getToday(), categoryId: categories.find((item) => item.name === name).id }),
  );
  await user.seedRecords({ movements });
  await signIn(page, user);
  await page.getByRole('link', { name: 'Metrics' }).click();
  await page.getByRole('radio', { name: 'Quarter' }).click();
  await expect(page).toHaveURL('/metrics?period=quarter');
  await expectTexts(page, {
    'top-expense-row': [/Rent.*75%\$\s900/, /Food.*25%\$\s300/],
    'metrics-expense': '$ 1,200',
  });

  await page.getByRole('button', { name: 'Next period' }).click();
  await expect(page.getByText('Nothing in pesos in this period')).toBeVisible();
  await expect(page.getByTestId('metrics-change-expense')).toContainText('100% less than $ 1,200');
  await page.getByRole('button', { name: 'Previous period' }).click();
  await page.getByRole('link', { name: /^Rent/ }).click();
  await expect(page.getByTestId('filter-summary')).toHaveText('1 movement$ 900');
  await expect(page.getByRole('button', { name: /^Period: \w{3} – \w{3} \d{4}$/ })).toBeVisible();
});

test('charts of billions and negatives respond to hover and touch', async ({ openDevice, user }) => {
  const buildLargest = (type, date) => buildMovement({ type, date, amountMinor: MAX_AMOUNT_MINOR });
  const expenses = Array.from({ length: 3 }, () => buildLargest('expense', '2020-01-31'));
  await user.seedRecords({ movements: [...expenses, buildLargest('income', '2020-12-01')] });
  const page = await openDevice({ viewport: DESKTOP_VIEWPORT, hasTouch: true });
  await signIn(page, user, '/metrics?period=year&date=2020-01-01');
  const [donutChart, lineChart] = [page.getByTestId('donut-chart'), page.getByTestId('line-chart')];

  await donutChart.hover({ position: { x: 125, y: 35 } });
  await expect(donutChart).toHaveText('Income25%$ 1B');
  await lineChart.hover({ position: { x: 55, y: 60 } });
  await expectTexts(page, { 'donut-chart': '', 'selected-month-result': 'January 2020: −\u2060$ 2,999,999,999.97' });
  await donutChart.tap({ position: { x: 78, y: 142 } });
  await expect(donutChart).toHaveText('Expenses75%$ 3B');
  await lineChart.tap({ position: { x: (await lineChart.boundingBox()).width - 5, y: 60 } });
  await expect(page.getByTestId('selected-month-result')).toHaveText('December 2020: +\u2060$ 999,999,999.99');
  await setFontScale(page, 2);
  await expect(lineChart.getByText('Jan')).toHaveCSS('font-size', '18px');

  await page.getByRole('button', { name: 'Show as a list' }).press('Enter');
  await expect(page.getByTestId('month-result-row')).toHaveCount(12);
});

test("the total stays split without a rate, dates an old one, and prefers the user's newer one", async ({
  page,
  user,
}) => {
  await user.seedRecords({
    movements: [buildMovement(), buildMovement({ type: 'income', currency: 'USD', amountMinor: 1_000 })],
  });
  // The operator's rate is global, so it is replaced for this context alone.
  let rate = null;
  await page.context().route('**/rates/latest', (route) => route.fulfill({ json: { rate } }));
  await signIn(page, user);
  await page.getByRole('radio', { name: 'Total' }).click();
  await expectTexts(page, { 'rate-caption': /totals stay split/, balance: '−$ 1,500', 'other-balance': 'US$ 10' });

  rate = { date: '2020-03-05', usdArs: '1450.50', fetchedAt: '2020-03-05T15:00:00.000Z' };
  await page.getByRole('radio', { name: 'USD' }).click();
  await page.getByRole('radio', { name: 'Total' }).click();
  await expectTexts(page, {
    balance: '$ 13,005',
    'rate-caption': 'Libreta’s rate: US$ 1 = $ 1,450.50 · rate from Mar 5, 2020',
  });

  await page.getByTestId('rate-caption').click();
  await submitField(page, 'Pesos per dollar', '1500');
  await expectTexts(page, { balance: '$ 13,500', 'rate-caption': 'My rate: US$ 1 = $ 1,500' });
});

test('an opening balance, a dollar purchase and a withdrawal leave the month result alone', async ({ page, user }) => {
  await signIn(page, user);
  await page.getByRole('button', { name: 'Enter what I have now' }).click();
  await submitField(page, 'Amount', '500000');
  await openTransferForm(page, 'Buy or sell dollars');
  await page.getByLabel('Dollars', { exact: true }).fill('200');
  await submitField(page, 'Pesos paid', '290.000');
  await expectTexts(page, { balance: '$ 210,000', 'other-balance': 'In dollars: US$ 200', 'month-result': '$ 0' });

  await expect(getMovementRows(page)).toHaveCount(2);
  await getMovementRows(page).first().click();
  await expect(page.getByLabel('Rate', { exact: true })).toHaveValue('1,450');
  const pesosInput = page.getByLabel('Pesos paid');
  for (const key of ['Home', 'ArrowRight', '1', '7']) await pesosInput.press(key);
  await expect(pesosInput).toHaveValue('21,790,000');
  await page.getByRole('switch', { name: 'Add to my savings' }).click();
  await submitField(page, 'Rate', '1500');
  await expectTexts(page, { balance: '$ 200,000', 'other-balance': 'In dollars: US$ 0', 'other-savings': 'US$ 200' });

  await openTransferForm(page, 'Withdraw from savings');
  await page.getByRole('dialog').getByRole('radio', { name: 'USD' }).click();
  await expect(page.getByText('You have US$ 200 saved.')).toBeVisible();
  await submitField(page, 'Amount', '50');
  await openTransferForm(page, 'I have this much now');
  await submitField(page, 'Amount', '0');
  await expectTexts(page, { balance: '$ 0', 'month-result': '$ 0' });
  await page.getByRole('radio', { name: 'USD' }).click();
  await expectTexts(page, { balance: 'US$ 50', savings: 'US$ 150', 'month-result': 'US$ 0' });
});

test('a budget appears on the Dashboard from 85%', async ({ page, user }) => {
  await user.seedRecords({ movements: [buildMovement({ amountMinor: 84_900, date: getToday() })] });
  await signIn(page, user, '/budgets');
  await page.getByRole('button', { name: 'Create budget' }).click();
  await submitField(page, 'Monthly limit', '1000');
  await page.getByRole('button', { name: 'New budget' }).click();
  await expect(page.getByLabel('Monthly limit')).toBeFocused();
  await expect(page.getByRole('button', { name: 'Category' })).not.toContainText('All expenses');
  await chooseOption(page, 'Category', 'Food');
  await submitField(page, 'Monthly limit', '300');
  await expectTexts(page, { 'budget-row': [/All expenses84%/, /Food0%/], 'budget-remainder': /^Not spent\$\s151\$/ });

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('budget-row')).toHaveCount(0);
  await addExpense(page, '1');
  await expectTexts(page, { 'budget-row': [/All expenses85%\$\s150 left of \$\s1,000/] });
  await page.getByTestId('budget-row').click();
  await page.getByRole('link', { name: 'Spent this month' }).click();
  await expect(page.getByTestId('filter-summary')).toHaveText('2 movements$ 850');
});
