import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { goBack, isShortcut } from '../../ui';
import { RESULT_ID_PREFIX, SHORTCUT_KEY, type SearchKeyboard } from './keyboard.types';

/** Listens in the capture phase, because a `TextInput` stops propagation. An open form or sheet keeps its keys. */
function subscribeToKeyDown(target: Window | Document, listener: (event: KeyboardEvent) => void): () => void {
  const handleKeyDown = (event: Event): void => {
    const isDialogOpen = document.querySelector('[aria-modal="true"]') !== null;
    if (event instanceof KeyboardEvent && !event.isComposing && !isDialogOpen) listener(event);
  };
  target.addEventListener('keydown', handleKeyDown, true);
  return () => target.removeEventListener('keydown', handleKeyDown, true);
}

export const useSearchShortcut: SearchKeyboard['useSearchShortcut'] = () => {
  useEffect(
    () =>
      subscribeToKeyDown(document, (event) => {
        // In a note's body the same keys add a link.
        if (!isShortcut(event, SHORTCUT_KEY) || (event.target as HTMLElement).isContentEditable) return;
        event.preventDefault();
        router.navigate('/search');
      }),
    [],
  );
};

function listResultLinks(container: HTMLElement): HTMLElement[] {
  return [...container.querySelectorAll(`[id^="${RESULT_ID_PREFIX}"]`)].flatMap(
    (result) => result.querySelector<HTMLElement>('[role="link"], [role="button"]') ?? [],
  );
}

function subscribeToResultKeys(container: HTMLElement, input: HTMLInputElement): () => void {
  // Enter can precede the results of the typed text, so it waits until they are no longer `aria-busy`.
  const busyObserver = new MutationObserver(openFirstResult);
  function openFirstResult(): void {
    if (container.querySelector('[aria-busy="true"]')) {
      busyObserver.observe(container, { subtree: true, attributeFilter: ['aria-busy'] });
      return;
    }
    busyObserver.disconnect();
    listResultLinks(container)[0]?.click();
  }
  function moveFocus(step: 1 | -1): void {
    const elements = [input, ...listResultLinks(container)];
    const focusedIndex = elements.findIndex((element) => element === document.activeElement);
    elements[Math.max(focusedIndex, 0) + step]?.focus();
  }
  function selectSearchText(): void {
    input.focus();
    input.select();
  }

  // `window` captures before `document`, so stopping the event here keeps it from `useSearchShortcut`.
  const unsubscribe = subscribeToKeyDown(window, (event) => {
    busyObserver.disconnect();
    if (isShortcut(event, SHORTCUT_KEY)) selectSearchText();
    else if (event.key === 'ArrowDown') moveFocus(1);
    else if (event.key === 'ArrowUp') moveFocus(-1);
    else if (event.key === 'Enter' && event.target === input) openFirstResult();
    else if (event.key === 'Escape' && !event.repeat) goBack();
    else return;
    event.preventDefault();
    event.stopPropagation();
  });
  return () => {
    busyObserver.disconnect();
    unsubscribe();
  };
}

export const useResultKeyboardNavigation: SearchKeyboard['useResultKeyboardNavigation'] = (containerRef) => {
  useFocusEffect(
    useCallback(() => {
      const container = containerRef.current as HTMLElement | null;
      const input = container?.querySelector('input');
      return container && input ? subscribeToResultKeys(container, input) : undefined;
    }, [containerRef]),
  );
};
