import { expect } from '@playwright/test';

const MAX_KEY_PRESS_COUNT = 150;

/** Runs in the page. Returns the key that moves the focus toward `target`, or null when `target` has it. */
function getNextKey(target) {
  const { activeElement } = document;
  if (target.contains(activeElement)) return null;
  const isBackward = activeElement.compareDocumentPosition(target) === Node.DOCUMENT_POSITION_PRECEDING;
  const getGroup = (element) =>
    element.closest('[role=radio], [role=tab]')?.closest('[role=radiogroup], [role=tablist]');
  if (getGroup(target) && getGroup(target) === getGroup(activeElement)) return isBackward ? 'ArrowLeft' : 'ArrowRight';
  return isBackward ? 'Shift+Tab' : 'Tab';
}

/** Runs in the page. Returns why a user cannot see which element has the focus, or null when they can. */
function getFocusFault() {
  const element = document.activeElement;
  const { outlineStyle, outlineWidth, outlineColor } = getComputedStyle(element);
  const hasOutline = outlineStyle !== 'none' && outlineWidth !== '0px' && outlineColor !== 'rgba(0, 0, 0, 0)';
  const hasRing = getComputedStyle(element, '::after').content !== 'none';
  const hasCaret = element.matches('input, textarea, [contenteditable=true]');
  if (!hasOutline && !hasRing && !hasCaret) return 'it has no focus ring';
  if (!element.checkVisibility({ opacityProperty: true })) return 'it is transparent';
  const { left, right, top, bottom } = element.getBoundingClientRect();
  const centerY = (Math.max(top, 0) + Math.min(bottom, innerHeight)) / 2;
  const topElement = document.elementFromPoint((Math.max(left, 0) + Math.min(right, innerWidth)) / 2, centerY);
  return element.contains(topElement) ? null : `it is out of view or under ${topElement?.outerHTML.slice(0, 200)}`;
}

/**
 * Moves the focus to `locator` with Tab and Shift-Tab, and with the arrows inside a radio group, where they also
 * select. Fails if the control cannot be reached or its focus cannot be seen.
 */
export async function focusWithKeyboard(locator) {
  const page = locator.page();
  for (let pressCount = 0; pressCount < MAX_KEY_PRESS_COUNT; pressCount++) {
    const key = await locator.evaluate(getNextKey);
    if (!key) return expect.poll(() => page.evaluate(getFocusFault), `focus on ${locator}`).toBeNull();
    await page.keyboard.press(key);
  }
  throw new Error(`${locator} has no focus after ${MAX_KEY_PRESS_COUNT} key presses`);
}

/** Focuses `locator` and presses the key of its role: Space for a choice or a toggle, and otherwise Enter. */
export async function activateWithKeyboard(locator) {
  const initialState = await locator.getAttribute('aria-checked');
  await focusWithKeyboard(locator);
  const [role, state] = await locator
    .page()
    .evaluate(() => [document.activeElement.role, document.activeElement.ariaChecked]);
  // An arrow has selected the radio already.
  if (role === 'radio' && state !== initialState) return;
  await locator.page().keyboard.press(['checkbox', 'radio', 'switch', 'tab'].includes(role) ? 'Space' : 'Enter');
}

/** Focuses the field `locator` and replaces its text with `text`. */
export async function fillWithKeyboard(locator, text) {
  await focusWithKeyboard(locator);
  // react-native-web applies `selectTextOnFocus` in a timer, which must not fire between two typed keys.
  await locator.page().evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await locator.page().keyboard.press('ControlOrMeta+a');
  await locator.page().keyboard.type(text);
}
