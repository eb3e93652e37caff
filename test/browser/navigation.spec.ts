import { createApiGroup } from '../support/groups';
import { buildMovement, buildNote, buildTask, buildWalk } from '../support/records';
import { getMovementRows, pressDialogButton } from './support/actions';
import { DESKTOP_VIEWPORT, expect, getToday, signIn, test } from './support/fixtures';
import { listAxeViolations, navigateInPage } from './support/page-audit';

test.use({ viewport: DESKTOP_VIEWPORT });

test('Back retraces a long sequence of sidebar links', async ({ page, user }) => {
  await signIn(page, user);
  const titles = ['More', 'Movements', 'Home', 'Movements', 'More', 'Movements', 'Home'];
  for (const title of titles) {
    await page.getByRole('navigation').getByRole('link', { name: title }).click();
    await expect(page).toHaveTitle(`${title} · Libreta`);
  }
  for (const [offset, path, title] of [
    [-6, '/more', 'More'],
    [6, '/', 'Home'],
  ]) {
    await page.evaluate((delta) => history.go(delta), offset);
    await expect(page).toHaveTitle(`${title} · Libreta`);
    await expect(page).toHaveURL(path);
  }
  for (const title of ['Home', ...titles].reverse().slice(1)) {
    await page.goBack();
    await expect(page).toHaveTitle(`${title} · Libreta`);
  }
});

test('the keyboard follows links, and a closed form returns the focus to its opener', async ({ page, user }) => {
  await signIn(page, user, '/more');
  const currentLink = page.getByRole('navigation').locator('a[aria-current=page]');
  await page.getByRole('link', { name: /^Budgets/ }).press('Enter');
  await expect(page).toHaveTitle('Budgets · Libreta');
  await page.getByLabel('New budget').press('Enter');
  await expect(page.getByRole('dialog').getByRole('textbox'), 'a form that loads first').toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByLabel('New budget')).toBeFocused();
  await page.getByTestId('add-button').press('Enter');
  await expect(page.getByLabel('Amount', { exact: true })).toBeFocused();
  await expect(currentLink).toHaveAttribute('href', '/more');
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('add-button')).toBeFocused();
});

test('a failed download of the signed-in app can be retried', async ({ page, user }) => {
  await page.route('**/signed-in-app-*', (route) => route.abort());
  await page.goto('/tasks');
  await page.getByTestId('test-user-name').fill(user.name);
  await page.getByRole('button', { name: /Google/ }).click();
  await expect(page.getByRole('alert')).toContainText('There is no connection');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page).toHaveTitle('Tasks · Libreta');
});

test('Back in a changed form asks first, and an unknown link has a screen', async ({ page, user }) => {
  await signIn(page, user);
  await page.getByTestId('add-button').click();
  await page.getByLabel('Amount', { exact: true }).fill('12');
  await page.goBack();
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' }).locator('[data-sheet]')).toHaveCSS(
    'opacity',
    '1',
  );
  expect(await listAxeViolations(page)).toEqual([]);
  await pressDialogButton(page, 'Discard your changes?', 'Keep editing');
  await expect(page.getByLabel('Amount', { exact: true })).toHaveValue('12');
  await page.getByRole('button', { name: /^Save expense/ }).click();
  await expect(page.getByTestId('balance')).toHaveText('−$ 12');
  await expect(page).toHaveURL('/');

  await page.goto('/no/such/page');
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
});

test('Back asks in a changed form at any depth of the history, each time', async ({ page, user }) => {
  await signIn(page, user);
  await page.getByRole('navigation').getByRole('link', { name: 'Movements' }).click();
  await page.getByTestId('add-button').click();
  await page.getByLabel('Amount', { exact: true }).fill('12');
  for (const [answer, expectedPath] of [
    ['Keep editing', '/movements/new'],
    ['Discard', '/movements'],
  ]) {
    await page.goBack();
    await pressDialogButton(page, 'Discard your changes?', answer);
    await expect(page).toHaveURL(expectedPath);
  }
  await page.goBack();
  await expect(page).toHaveTitle('Home · Libreta');
});

test('leaving a deep link leads through its parents, and later screens return to their opener', async ({
  page,
  user,
}) => {
  const group = await createApiGroup(user, ['Bruno']);
  await page.setViewportSize({ width: 390, height: 844 });
  await signIn(page, user, `/groups/${group.id}/rename`);
  await page.getByLabel('Name', { exact: true }).fill('Salta');
  await page.keyboard.press('Enter');
  await expect(page).toHaveTitle('Salta · Libreta');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/groups');

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByTestId('add-button').click();
  await page.getByRole('dialog').getByText('Task', { exact: true }).click();
  await pressDialogButton(page, 'New task', 'Close');
  await expect(page).toHaveURL('/more');
});

test('after a reload, leaving a screen returns to the one that opened it', async ({ page, user }) => {
  await signIn(page, user, '/more');
  await page.getByRole('link', { name: /^Settings/ }).click();
  await expect(page).toHaveURL('/settings');
  await page.reload();
  await expect(page).toHaveTitle('Settings · Libreta');
  await page.goBack();
  await expect(page).toHaveTitle('More · Libreta');
  await page.goForward();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveTitle('More · Libreta');

  await page.getByRole('navigation').getByRole('link', { name: 'Metrics' }).click();
  for (const isSaved of [false, true]) {
    await page.getByTestId('add-button').click();
    await expect(page).toHaveURL('/movements/new');
    await page.reload();
    await page.getByLabel('Amount', { exact: true }).fill('12');
    await page.keyboard.press(isSaved ? 'Enter' : 'Escape');
    if (!isSaved) await pressDialogButton(page, 'Discard your changes?', 'Discard');
    await expect(page).toHaveTitle('Metrics · Libreta');
  }
  await page.goBack();
  await expect(page).toHaveTitle('More · Libreta');
});

test('a double click on Close after a reload goes back once', async ({ page, user }) => {
  await page.goto('/auth/fake-calendar');
  await signIn(page, user);
  await page.getByTestId('add-button').click();
  await expect(page).toHaveURL('/movements/new');
  await page.reload();
  // In one task, so that both clicks precede the traversal.
  await page.getByRole('button', { name: 'Close' }).evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(page).toHaveTitle('Home · Libreta');
  await page.goForward();
  await expect(page).toHaveURL('/movements/new');
});

test('after a reload and the deletion of a walk, Back leaves the list', async ({ page, user }) => {
  const walk = buildWalk();
  await user.seedRecords({ walks: [walk] });
  await signIn(page, user, '/more');
  await page
    .getByRole('main')
    .getByRole('link', { name: /^Walks/ })
    .click();
  await page.locator(`a[href="/walks/${walk.id}"]`).click();
  await expect(page).toHaveURL(`/walks/${walk.id}`);
  await page.setViewportSize({ width: 390, height: 844 });
  await page.reload();
  await page.getByRole('button', { name: /^Delete/ }).click();
  await pressDialogButton(page, /^Delete/, 'Delete');
  await expect(page).toHaveTitle('Walks · Libreta');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveTitle('More · Libreta');
});

test('a toast clears the tab bar, and rests at the bottom where there is none', async ({ page, user }) => {
  await user.seedRecords({ tasks: [buildTask({ date: getToday() })] });
  await signIn(page, user, '/tasks');
  await page.getByRole('checkbox').click();
  // A focused toast has no timeout.
  await page.getByRole('button', { name: 'Undo' }).focus();
  await expect(page.getByRole('status')).toHaveCSS('bottom', '24px');
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.getByRole('status')).toHaveCSS('bottom', '92px');
});

test("a toast clears an open note's toolbar, also when that wraps", async ({ page, user }) => {
  await user.seedRecords({ notes: ['First', 'Second'].map((title) => buildNote({ title })) });
  await signIn(page, user, '/notes');
  await page.getByText('First').click();
  await page.getByRole('toolbar').waitFor();
  await page.getByRole('button', { name: 'Options: Second' }).click();
  await page.getByRole('button', { name: /^Delete/ }).click();
  const toast = page.getByRole('status').filter({ hasText: 'Undo' });
  await toast.getByRole('button').focus();
  const measureGap = async () => {
    const toastBounds = await toast.boundingBox();
    return (await page.getByRole('toolbar').boundingBox()).y - toastBounds.y - toastBounds.height;
  };
  await expect.poll(measureGap).toBe(8);
  await page.setViewportSize({ width: 1030, height: 800 });
  await expect(page.getByRole('toolbar')).toHaveCSS('height', '96px');
  await expect.poll(measureGap).toBe(8);
});

test("deleting a record from its form moves the focus to the list's title", async ({ page, user }) => {
  await user.seedRecords({ movements: [buildMovement()] });
  await signIn(page, user, '/movements');
  await getMovementRows(page).press('Enter');
  await pressDialogButton(page, 'Edit movement', 'Delete');
  await pressDialogButton(page, /^Delete/, 'Delete');
  await expect(page.getByRole('heading', { name: 'Movements', exact: true })).toBeFocused();
});

test('Back closes a sheet or a confirmation with its screen, and a toast shows above a form', async ({
  page,
  context,
  user,
}) => {
  const group = await createApiGroup(user, ['Bruno']);
  await signIn(page, user);
  await page.getByRole('link', { name: 'More' }).click();
  for (const name of [/^Theme/, 'Delete account', 'Record something else']) {
    await page.getByRole('link', { name: /^Settings/ }).click();
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await navigateInPage(page, `/groups/${group.id}/invite`);
  await page.getByRole('button', { name: 'Copy link' }).click();
  await page.getByRole('status').click({ trial: true });
});
