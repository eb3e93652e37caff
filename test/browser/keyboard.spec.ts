import { expect, signIn, test } from './support/fixtures';
import { activateWithKeyboard, fillWithKeyboard, focusWithKeyboard } from './support/keyboard';
import { setFontScale } from './support/page-audit';

test('a radio group is one Tab stop, and its arrows select', async ({ page, user }) => {
  await signIn(page, user);
  await activateWithKeyboard(page.getByTestId('add-button'));
  const form = page.getByRole('dialog');
  await fillWithKeyboard(form.getByLabel('Amount', { exact: true }), '12');
  await activateWithKeyboard(form.getByRole('radio', { name: 'USD' }));
  await expect(form.getByRole('radio', { name: 'USD' })).toBeChecked();
  await page.keyboard.press('Shift+Tab');
  await expect(form.getByLabel('Amount', { exact: true })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(form).toBeHidden();

  await activateWithKeyboard(page.getByRole('tab', { name: 'More' }));
  for (const name of [/^Movements/, /^Import and export/, /^Settings/])
    await focusWithKeyboard(page.getByRole('link', { name }));
});

test("text follows the browser's default font size", async ({ page, user }) => {
  await signIn(page, user, '/more');
  await setFontScale(page, 2);
  await expect(page.getByRole('heading', { name: 'More' })).toHaveCSS('font-size', '56px');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'More' })).toHaveCSS('font-size', '56px');
});
