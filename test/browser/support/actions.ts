import { expect } from '@playwright/test';

/** Records an expense from the Dashboard: "+", the digits, Save. */
export async function addExpense(page, amount, note) {
  await page.getByTestId('add-button').filter({ visible: true }).click();
  await expect(page.getByLabel('Amount', { exact: true })).toBeFocused();
  await page.keyboard.type(amount);
  if (note) await page.getByLabel('Note (optional)').fill(note);
  await page.getByRole('button', { name: /^Save expense/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function getMovementRows(page) {
  return page.getByTestId('movement-row').filter({ visible: true });
}

/** Presses the button `buttonName`, and chooses `optionName` in the sheet that it opens. */
export async function chooseOption(page, buttonName, optionName) {
  await page.getByRole('button', { name: buttonName }).click();
  const option = await page.getByRole('dialog').getByRole('radio', { name: optionName, exact: true }).elementHandle();
  await option.click();
  await option.waitForElementState('hidden');
}

/** Sends the second click of a double click, at the position of the previous click. */
export async function repeatClick(page) {
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}

export function pressDialogButton(page, dialogName, buttonName) {
  return page.getByRole('dialog', { name: dialogName }).getByRole('button', { name: buttonName, exact: true }).click();
}
