import { createApiGroup } from '../support/groups';
import { buildMovement } from '../support/records';
import { getMovementRows, pressDialogButton } from './support/actions';
import { createApiUser, DESKTOP_VIEWPORT, expect, signIn, submitSignIn, test } from './support/fixtures';
import { activateWithKeyboard, fillWithKeyboard } from './support/keyboard';

const getVisibleElements = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const pressLink = (page, name) => page.getByRole('link', { name, exact: true }).click();
const selectSegment = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function fillExpense(page, amount, description) {
  await page.getByLabel('Amount', { exact: true }).fill(amount);
  await page.getByLabel('Description').fill(description);
}

/** Whether any file of the origin's private file system, where SQLite keeps its databases, contains `text`. */
function hasStoredText(page, text) {
  return page.evaluate(async (expectedText) => {
    const handles = [await navigator.storage.getDirectory()];
    for (const handle of handles) {
      if (handle.kind === 'directory') for await (const child of handle.values()) handles.push(child);
      else if ((await (await handle.getFile()).text()).includes(expectedText)) return true;
    }
    return false;
  }, text);
}

test('three users join, split an expense and settle it', async ({ page, user, openDevice }) => {
  const [bruno, carla] = await Promise.all([createApiUser('Bruno'), createApiUser('Carla')]);
  const [brunoPage, carlaPage] = await Promise.all([openDevice(), openDevice()]);
  await Promise.all([signIn(page, user, '/groups'), signIn(carlaPage, carla, '/groups')]);
  await pressButton(page, 'Create group');
  await page.getByLabel('Name').fill('Mendoza');
  await page.keyboard.press('Enter');
  await page.getByLabel('Invite people').click();
  const link = await page.getByTestId('join-link').textContent();
  const code = await page.getByTestId('join-code').textContent();
  await pressButton(page, 'Close');

  await signIn(brunoPage, bruno, link);
  await pressButton(brunoPage, 'Join group');
  await expect(brunoPage.getByTestId('group-net')).toHaveText('$ 0');
  await pressButton(carlaPage, 'Join with a code');
  await carlaPage.getByLabel('Invitation code or link').fill(code.toLowerCase());
  await pressButton(carlaPage, 'Continue');
  await pressButton(carlaPage, 'Join group');

  await selectSegment(page, 'Balances');
  await expect(page.getByTestId('balance-row')).toHaveCount(3);
  await pressButton(page, 'Add expense');
  await fillExpense(page, '90', 'Dinner');
  await pressButton(page, /^Save expense/);
  await expect(page.getByTestId('balance-row')).toHaveText([/You.*\+\$\s60$/, /Bruno.*−\$\s30$/, /Carla.*−\$\s30$/]);
  await expect(page.getByTestId('transfer-row')).toHaveText([
    `${bruno.name} pays you$ 30`,
    `${carla.name} pays you$ 30`,
  ]);
  await expect(page.getByTestId('group-totals')).toHaveText('The group spent$ 90Your share$ 30');
  await expect(carlaPage.getByTestId('entry-row')).toContainText('You owe$ 30');

  await pressLink(page, 'Group settings');
  await pressLink(page, /^Payment alias/);
  await page.getByLabel('Alias, CBU or CVU').fill('ana.mate.mp');
  await pressButton(page, 'Save');
  await pressLink(brunoPage, 'Settle up');
  await brunoPage.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await pressButton(brunoPage, 'Copy alias: ana.mate.mp');
  await expect.poll(() => brunoPage.evaluate('navigator.clipboard.readText()')).toBe('ana.mate.mp');
  await pressButton(brunoPage, /^Record payment: You pay/);
  await brunoPage.getByLabel('Amount', { exact: true }).fill('10');
  await pressButton(brunoPage, /^Record payment ·/);
  await expect(brunoPage.getByTestId('transfer-row')).toHaveText([/\$\s20$/, /\$\s30$/]);
  await pressButton(brunoPage, 'Undo');
  await expect(brunoPage.getByTestId('transfer-row')).toHaveText([/\$\s30$/, /\$\s30$/]);
});

test('a group stays readable offline, a draft survives, and a concurrent edit is reported', async ({
  page,
  user,
  context,
}) => {
  const owner = await createApiUser('Ana');
  const group = await createApiGroup(owner, ['Bruno', 'Carla']);
  const expense = await group.addExpense(group.memberIds[0], 9_000);
  await signIn(page, user, `/join/${group.joinCode}`);
  await selectSegment(page, 'Bruno');
  await pressButton(page, 'Join group');
  await expect(page.getByTestId('entry-row')).toContainText('You owe$ 30');

  await context.route('**/groups{,/**}', (route) =>
    route.request().isNavigationRequest() ? route.fallback() : route.abort(),
  );
  await page.addInitScript(`new MutationObserver(() => {
    window.hasShownError ||= document.body?.textContent.includes('There is no connection');
  }).observe(document, { childList: true, subtree: true })`);
  await page.reload();
  await expect(page.getByText('Offline. This is the last known state.')).toBeVisible();
  await expect(page.getByTestId('entry-row')).toContainText('Dinner');
  expect(await page.evaluate('window.hasShownError')).toBe(false);
  await pressButton(page, 'Add expense');
  await fillExpense(page, '100', 'Taxi');
  await selectSegment(page, 'Exact amounts');
  for (const name of [owner.name, 'You', 'Carla']) await page.getByLabel(`Share: ${name}`).fill('33,33');
  await expect(page.getByText('$ 0.01 left')).toBeVisible();
  await page.getByLabel('Share: You').fill('33,34');
  await pressButton(page, /^Save expense/);
  await expect(page.getByText('Connect to add shared expenses')).toBeVisible();
  await context.route('**/groups{,/**}', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await pressButton(page, /^Save expense/);
  await expect(page.getByRole('dialog').getByText(/^The server is not answering/)).toBeVisible();
  await context.unrouteAll();
  await pressButton(page, /^Save expense/);
  await expect(page.getByTestId('entry-row').filter({ hasText: 'Taxi' })).toContainText('You lent$ 66.66');

  await pressLink(page, /^Dinner/);
  await fillExpense(page, '120', 'Dinner');
  await owner.requestBody('PUT', `${group.path}/expenses/${expense.id}`, {
    ...expense,
    amountMinor: 6_000,
    version: 1,
  });
  await pressButton(page, /^Save expense/);
  await pressDialogButton(page, 'Someone else changed this expense', 'Save my version');
  await expect(page.getByTestId('entry-row').filter({ hasText: 'Dinner' })).toContainText('You owe$ 40');
});

test('a share counts as spending while the rest shows as owed on the Dashboard', async ({ page, user }) => {
  const group = await createApiGroup(user, ['Bruno'], 'Flat');
  await group.addExpense(group.memberIds[0], 60_000_000, group.memberIds, { description: 'Rent' });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, user, '/groups');
  await pressLink(page, 'Group settings');
  await page.getByRole('switch', { name: /My share counts/ }).click();
  await page.getByRole('link', { name: 'Home' }).click();
  await expect(getVisibleElements(page, 'balance')).toHaveText('−$ 300,000');
  await expect(getVisibleElements(page, 'group-row')).toContainText('+$ 300,000');

  await getMovementRows(page).click();
  await pressLink(page, 'Group settings');
  await pressButton(page, 'Delete group');
  await pressDialogButton(page, 'Delete “Flat”?', 'Delete group');
  await expect(page.getByRole('heading', { name: 'No groups yet' })).toBeVisible();
  await expect(page).toHaveURL('/groups');
});

test('a group chosen beside the list loads its older entries while scrolling, and search finds them', async ({
  page,
  user,
}) => {
  const group = await createApiGroup(user, ['Bruno'], 'Flat');
  await group.addExpense(group.memberIds[0], 150_000, group.memberIds, { description: 'Oldest' });
  await Promise.all(Array.from({ length: 55 }, () => group.addExpense(group.memberIds[0], 100)));
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, user, (await createApiGroup(user)).path);
  await pressLink(page, /^Flat/);
  await getVisibleElements(page, 'entry-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(page.getByText('Oldest')).toBeVisible({ timeout: 300 });
  }).toPass();

  await page.keyboard.press('ControlOrMeta+k');
  await page.getByRole('searchbox').fill('$ 1.500');
  await expect(page.getByRole('link', { name: /^Oldest.*Flat/ })).toBeVisible();
  await page.getByRole('searchbox').fill('');
  await page.getByRole('searchbox').fill('ÓLDEST');
  await pressLink(page, /^Oldest/);
  await expect(page.getByLabel('Description')).toHaveValue('Oldest');
});

test('each start requests the groups once, and a group that is deleted meanwhile keeps the draft', async ({
  page,
  user,
}) => {
  const owner = await createApiUser('Ana');
  const group = await createApiGroup(owner, [user]);
  let listRequestCount = 0;
  page.on('request', (request) => request.url().endsWith('/groups') && listRequestCount++);
  for (const startApp of [() => signIn(page, user, group.path), () => page.reload()]) {
    listRequestCount = 0;
    await Promise.all([page.waitForResponse('**/groups'), page.waitForRequest(/groupsVersion=\d/), startApp()]);
    await expect(page.getByText('No expenses yet')).toBeVisible();
    expect(listRequestCount).toBe(1);
  }

  await pressButton(page, 'Add expense');
  await fillExpense(page, '100', 'Taxi');
  await owner.requestBody('DELETE', group.path);
  await expect(page.getByText('This group is not available')).toBeAttached();
  await pressButton(page, /^Save expense/);
  await expect(page.getByText('This group was deleted, or you are no longer a member.')).toBeVisible();
  await expect(page.getByLabel('Description')).toHaveValue('Taxi');
});

test('guests, an uneven expense and its payment are added by keyboard', async ({ page, user }) => {
  const activateControl = (role, name) => activateWithKeyboard(page.getByRole(role, { name }));
  await signIn(page, user, (await createApiGroup(user)).path);
  await activateControl('button', 'Add a guest');
  await fillWithKeyboard(page.getByLabel('Name'), 'Bruno');
  await activateControl('button', 'Save and add another');
  await expect(page.getByText('Added: Bruno')).toBeVisible();
  await expect(page.getByText(/^Add what someone paid/)).toBeAttached();
  await page.keyboard.type('bruno\n');
  await expect(page.getByText(/^Someone in the group has that name/)).toBeVisible();
  await fillWithKeyboard(page.getByLabel('Name'), 'Carla\n');
  await expect(page.getByRole('dialog')).toBeHidden();

  await activateControl('button', 'Add expense');
  await fillWithKeyboard(page.getByLabel('Amount', { exact: true }), '100');
  await fillWithKeyboard(page.getByLabel('Description'), 'Gas');
  await activateControl('radio', 'Exact amounts');
  await fillWithKeyboard(page.getByLabel('Share: Carla'), '50');
  await activateControl('button', 'Split the rest');
  await activateControl('button', 'Save expense');
  await expect(page.getByRole('dialog')).toBeHidden();
  await activateControl('link', 'Settle up');
  await activateControl('button', 'Record payment: Bruno');
  await fillWithKeyboard(page.getByLabel('Amount', { exact: true }), '30');
  await expect(page.getByText('This is $ 5 more than what is owed.')).toBeVisible();
  await fillWithKeyboard(page.getByLabel('Amount', { exact: true }), '20\n');
  await expect(page.getByTestId('transfer-row')).toHaveText(['Carla pays you$ 50', 'Bruno pays you$ 5']);
});

test('deleting the account signs out every device and leaves nothing on any', async ({ page, user, openDevice }) => {
  const otherPage = await openDevice();
  await signIn(otherPage, user);
  await user.seedRecords({ movements: [buildMovement({ note: 'Private note' })] });
  await signIn(page, user, '/settings');
  await expect.poll(() => hasStoredText(otherPage, 'Private note')).toBe(true);
  await pressButton(page, 'Delete account');
  await pressDialogButton(page, 'Delete your account?', 'Delete everything');
  for (const devicePage of [page, otherPage]) {
    await expect(devicePage.getByTestId('test-user-name')).toBeVisible();
    expect(await hasStoredText(devicePage, 'Private note')).toBe(false);
  }
  await submitSignIn(page, user);
  await expect(page.getByText('No movements yet')).toBeVisible();
  expect((await user.sendRequest('GET', '/sync/pull')).status).toBe(401);
});

test('a group form warns about a missing connection before anything is typed', async ({ page, context, user }) => {
  await signIn(page, user, '/groups/new');
  await page.getByLabel('Name', { exact: true }).waitFor();
  await context.setOffline(true);
  await expect(page.getByText('Connect to add shared expenses')).toBeVisible();
});
