import { buildTask } from '../support/records';
import { DESKTOP_VIEWPORT, expect, getToday, signIn, test } from './support/fixtures';
import { activateWithKeyboard, fillWithKeyboard, focusWithKeyboard } from './support/keyboard';

test('on a phone the keyboard signs in, fills a form, chooses in a sheet and signs out', async ({ page, user }) => {
  await page.goto('/');
  await fillWithKeyboard(page.getByTestId('test-user-name'), user.name);
  await activateWithKeyboard(page.getByRole('button', { name: /Google/ }));
  await activateWithKeyboard(page.getByTestId('add-button'));
  const dialog = page.getByRole('dialog');
  const amountField = dialog.getByLabel('Amount', { exact: true });
  await activateWithKeyboard(dialog.getByRole('button', { name: /^Save/ }));
  await expect(amountField, 'the invalid field').toBeFocused();
  await page.keyboard.press('Enter');
  await page.keyboard.type('12');
  for (const key of ['Tab', 'ArrowRight', 'Shift+Tab']) await page.keyboard.press(key);
  await expect(amountField, 'a radio group is one Tab stop').toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('movement-row')).toContainText('US$ 12');

  await activateWithKeyboard(page.getByRole('tab', { name: 'More' }));
  await focusWithKeyboard(page.getByRole('link', { name: /^Import and export/ }));
  await activateWithKeyboard(page.getByRole('link', { name: /^Settings/ }));
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeFocused();
  await activateWithKeyboard(page.getByRole('button', { name: /^Theme/ }));
  await expect(dialog.getByRole('radio', { name: 'System' })).toBeFocused();
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('button', { name: 'Theme Dark' })).toBeFocused();

  await activateWithKeyboard(page.getByRole('button', { name: 'Sign out' }));
  await focusWithKeyboard(dialog.getByRole('button', { name: 'Cancel' }));
  await page.keyboard.press('Tab');
  await expect(dialog.getByRole('button', { name: 'Close' }), 'the dialog traps the focus').toBeFocused();
  await activateWithKeyboard(dialog.getByRole('button', { name: 'Sign out' }));
  await expect(page.getByRole('button', { name: 'Sign in with Google' })).toBeVisible();
});

test('on a desktop the keyboard skips the sidebar, and undoes with Ctrl-Z', async ({ page, user }) => {
  await user.seedRecords({ tasks: [buildTask({ title: 'Pay rent', date: getToday() })] });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, user);
  const title = page.getByRole('heading', { name: 'Tasks' });
  await activateWithKeyboard(page.getByRole('navigation').getByRole('link', { name: 'Tasks' }));
  await expect(title).toBeFocused();
  await activateWithKeyboard(page.getByRole('button', { name: 'Skip to content' }));
  await expect(title).toBeFocused();

  const checkbox = page.getByRole('checkbox', { name: /Pay rent/ });
  await activateWithKeyboard(page.getByRole('button', { name: 'Delete: Pay rent' }));
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await expect(checkbox).toBeHidden();
  await page.keyboard.press('Control+z');
  await expect(checkbox).toBeVisible();

  const menuButton = page.getByRole('button', { name: 'Record something else' });
  await activateWithKeyboard(menuButton);
  await activateWithKeyboard(page.getByRole('dialog').getByRole('button', { name: 'Income' }));
  await expect(page.getByLabel('Amount', { exact: true })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(title.or(menuButton).and(page.locator(':focus'))).toBeVisible();
});
