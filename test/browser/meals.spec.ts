import { addDaysToDate } from '@libreta/domain';
import { buildMealEntry } from '../support/records';
import { pressDialogButton } from './support/actions';
import { expect, getToday, signIn, test } from './support/fixtures';
import { activateWithKeyboard, fillWithKeyboard } from './support/keyboard';

test.beforeEach(({ user }) => user.buildFoodIndex());

test('a day is logged by copying, editing, searching and deleting', async ({ page, user }) => {
  const yesterdayEntry = { date: addDaysToDate(getToday(), -1), source: 'search', grams: 100, kcalPer100g: 250 };
  await user.seedRecords({ mealEntries: [buildMealEntry(yesterdayEntry)] });
  await signIn(page, user, '/meals');
  const dayTotal = page.getByTestId('day-calories');
  await expect(dayTotal).toHaveText('0 kcal');
  await page.getByRole('button', { name: /Copy from yesterday/ }).click();
  await page.getByRole('link', { name: /^Tarta/ }).click();
  await page.getByLabel('Grams').fill('150');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('link', { name: /^Tarta/ })).toContainText('375 kcal');
  await expect(dayTotal).toHaveText('375 kcal');

  await page.getByRole('button', { name: 'Add food: Breakfast' }).click();
  await page.getByRole('searchbox', { name: 'Search foods' }).fill('manzanas');
  await page.getByTestId('food-row').first().click();
  await page.getByRole('radio', { name: /1 small/ }).click();
  await page.getByRole('button', { name: 'Increase quantity' }).click();
  await page.getByRole('button', { name: /^Save · 135/ }).click();
  await expect(page.getByTestId('meal-breakfast')).toContainText(/135\skcal.*Apple260\sg/);
  await expect(dayTotal).toHaveText('510 kcal');

  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(dayTotal).toHaveText('250 kcal');
  await page.getByRole('radio', { name: /510/ }).click();
  await page.getByRole('link', { name: /^Tarta 150/ }).click();
  await pressDialogButton(page, 'Edit food', 'Delete');
  await pressDialogButton(page, 'Delete “Tarta”?', 'Delete');
  await expect(dayTotal).toHaveText('135 kcal');
  await expect
    .poll(() => user.pullRecords('mealEntries'))
    .toContainEqual(expect.objectContaining({ foodId: '09003', grams: 260, kcal: 135, source: 'search' }));
});

test('a slow, failing or offline search offers manual entry and the recent foods', async ({ page, context, user }) => {
  await context.route('**/foods?q=slow*', () => undefined);
  await context.route('**/foods?q=Guiso*', (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));
  await signIn(page, user, '/meals');
  const searchBox = page.getByRole('searchbox', { name: 'Search foods' });
  const failureNotice = page.getByText(/Search is not available/);
  await page.getByRole('button', { name: 'Add food: Lunch' }).click();
  await searchBox.fill('slow');
  await expect(failureNotice).toBeVisible();
  await searchBox.fill('milanesa');
  await expect(page.getByTestId('food-row').first()).toContainText('≈');
  await searchBox.fill('Guiso de la abuela');
  await expect(failureNotice).toBeVisible();

  await page.getByRole('button', { name: 'Enter manually' }).click();
  await expect(page.getByLabel('Name')).toHaveValue('Guiso de la abuela');
  await expect(page.getByLabel('Calories (kcal)')).toBeFocused();
  await page.keyboard.type('480');
  await page.getByRole('button', { name: 'Choose another food' }).click();
  await pressDialogButton(page, 'Discard your changes?', 'Keep editing');
  await page.getByLabel('Grams (optional)').fill('400');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('day-calories')).toHaveText('480 kcal');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Add food: Dinner' }).click();
  await searchBox.fill('abuela');
  await expect(failureNotice).toBeVisible();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Guiso de la abuela/ })
    .click();
  await page.getByLabel('Grams (optional)').fill('200');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('day-calories')).toHaveText('720 kcal');
});

test('several foods are logged in one visit, edited and deleted with the keyboard alone', async ({ page, user }) => {
  const date = addDaysToDate(getToday(), -2);
  await user.seedRecords({
    mealEntries: [buildMealEntry({ date }), buildMealEntry({ date: addDaysToDate(date, -1), name: 'Flan', kcal: 200 })],
  });
  await signIn(page, user, '/meals');
  const activateControl = (role, name) => activateWithKeyboard(page.getByRole(role, { name, exact: true }).last());
  await activateControl('button', 'Add food: Lunch');
  await activateControl('radio', 'Snack');
  for (const [name, addedCount] of [
    ['Flan', 1],
    ['Tarta', 2],
    ['Tarta', 1],
  ]) {
    await activateControl('checkbox', `Add ${name}`);
    await expect(page.getByRole('button', { name: `Done · ${addedCount}` })).toBeVisible();
    await expect(page.getByTestId('recent-food-row')).toHaveText([/Tarta/, /Flan/]);
  }
  await fillWithKeyboard(page.getByRole('searchbox'), 'manzana');
  await activateControl('checkbox', 'Add Apple');
  await expect(page.getByRole('button', { name: 'Done · 2' })).toBeVisible();
  // The row of a food that was just logged edits that entry.
  await activateWithKeyboard(page.getByTestId('food-row').first());
  await fillWithKeyboard(page.getByLabel('Grams'), '100\n');
  await expect(page.getByTestId('meal-snack').getByRole('link')).toHaveText([/Flan200/, /Apple100\sg52/]);

  await activateControl('link', /^Flan/);
  await activateControl('button', 'Delete');
  await activateWithKeyboard(
    page.getByRole('dialog', { name: 'Delete “Flan”?' }).getByRole('button', { name: 'Delete' }),
  );
  await expect(page.getByTestId('day-calories')).toHaveText('52 kcal');
  await page.setViewportSize({ width: 320, height: 568 });
  const earlierDay = page.getByRole('radio', { name: /250/ });
  await activateWithKeyboard(earlierDay);
  await expect(page.getByTestId('day-calories')).toHaveText('250 kcal');
  expect((await earlierDay.boundingBox()).width).toBeGreaterThanOrEqual(44);
});
