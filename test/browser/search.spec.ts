import { createApiGroup } from '../support/groups';
import { buildDebt, buildMovement, buildNote, buildTask } from '../support/records';
import { getMovementRows } from './support/actions';
import { DESKTOP_VIEWPORT, expect, signIn, test } from './support/fixtures';

test('one search finds every kind offline, and lists the rest of one kind', async ({ page, user, context }) => {
  await user.seedRecords({
    movements: Array.from({ length: 5 }, () => buildMovement({ note: 'Regalo para Ramón' })),
    debts: [buildDebt({ counterpart: 'Ramón' })],
    tasks: [buildTask({ title: 'Call Ramón' }), buildTask()],
    notes: [buildNote({ bodyHtml: '<p>Ask <b>Ramón</b></p>' })],
  });
  const group = await createApiGroup(user, ['Ramón'], 'Mendoza');
  await group.addExpense(group.memberIds[0], 9_000, group.memberIds, { description: 'Asado' });
  // Without the server's search, the two matches show that the members and the expenses are stored for offline use.
  await page.route('**/groups/expenses?*', (route) => route.abort());
  await signIn(page, user);
  await page.getByRole('link', { name: 'Search everything' }).click();
  await page.getByRole('searchbox').fill('mendoza ramon');
  await expect(page.getByRole('link', { name: /^Mendoza/ })).toBeVisible();
  await page.getByRole('searchbox').fill('asado 90');
  await expect(page.getByRole('link', { name: /^Asado Mendoza/ })).toBeVisible();

  await expect(page).toHaveURL(/q=asado/);
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('asado 90');

  await context.setOffline(true);
  await page.getByRole('searchbox').fill('RAMON');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Movements', 'Debts', 'Tasks', 'Notes', 'Groups']);
  await expect(getMovementRows(page)).toHaveCount(3);
  await page.getByRole('button', { name: 'See all: Movements' }).click();
  await expect(getMovementRows(page)).toHaveCount(5);
  await page.getByRole('searchbox').fill('mendoza');
  await page.getByRole('button', { name: 'Search everything' }).click();
  await page.getByRole('link', { name: /^Mendoza/ }).click();
  await expect(page.getByTestId('entry-row')).toContainText('Asado');
});

test('search works by keyboard alone, and its shortcut leaves an open form in place', async ({ page, user }) => {
  await user.seedRecords({ debts: [buildDebt({ counterpart: 'Walter' })], tasks: [buildTask()] });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, user, '/settings');
  await page.keyboard.press('Control+k');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('water');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog', { name: 'Edit task' }).getByLabel('Title')).toBeVisible();
  await page.keyboard.press('Control+k');
  await expect(page).toHaveURL(/\/tasks\//);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.keyboard.press('Meta+k');
  await page.keyboard.type('wa');
  await expect(page.getByTestId('debt-row')).toBeVisible();
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowUp']) await page.keyboard.press(key);
  await expect(page.getByTestId('debt-row')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page).toHaveURL('/settings');
});
