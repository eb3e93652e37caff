import { useFocusEffect } from 'expo-router';
import type { FocusManagement } from './focus.types';

function isVisible(element: Element): boolean {
  return getComputedStyle(element).visibility === 'visible' && element.getClientRects().length > 0;
}

export const focusTitle: FocusManagement['focusTitle'] = () => {
  const title = [...document.querySelectorAll('h1')].find(isVisible);
  title?.setAttribute('tabindex', '-1');
  title?.focus({ preventScroll: true });
};

function recoverFocus(): void {
  const { activeElement } = document;
  const isOnControl = activeElement && !activeElement.matches('body, nav a') && isVisible(activeElement);
  if (!isOnControl && !document.querySelector('[aria-modal]')) focusTitle();
}

/** Waits for the paint: by then the previous screen is hidden, and a closed one has returned the focus. */
function scheduleTitleFocus(): () => void {
  let timer: number | undefined;
  // A form that deleted its record returns the focus to a row that is about to go. Removal resizes it to zero.
  const removalObserver = new ResizeObserver(([entry]) => !entry?.target.isConnected && recoverFocus());
  const checkFocus = (): void => {
    recoverFocus();
    if (document.activeElement) removalObserver.observe(document.activeElement);
  };
  const frame = requestAnimationFrame(() => (timer = window.setTimeout(checkFocus)));
  return () => {
    removalObserver.disconnect();
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

export const useTitleFocus: FocusManagement['useTitleFocus'] = () => useFocusEffect(scheduleTitleFocus);

export const focusInitialControl: FocusManagement['focusInitialControl'] = () => {
  const control = document.querySelector<HTMLElement>('[role=dialog] [data-initial-focus]');
  if (!control || control === document.activeElement) return;
  control.focus({ preventScroll: true });
  // After a tap a sheet of options stays at its top, where its other controls are.
  if (control.matches(':focus-visible')) control.scrollIntoView({ block: 'nearest' });
};
