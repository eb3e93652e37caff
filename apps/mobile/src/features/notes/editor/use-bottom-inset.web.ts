import { useSyncExternalStore } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function subscribeToViewport(listener: () => void): () => void {
  const abortController = new AbortController();
  for (const type of ['resize', 'scroll']) {
    window.visualViewport?.addEventListener(type, listener, { signal: abortController.signal });
  }
  return () => abortController.abort();
}

function measureKeyboardOverlap(): number {
  const viewport = window.visualViewport;
  if (viewport?.scale !== 1) return 0;
  return Math.round(document.documentElement.clientHeight - viewport.height - viewport.offsetTop);
}

/** The covered height at the bottom of the page. Safari lays its keyboard over the page instead of resizing it. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, useSyncExternalStore(subscribeToViewport, measureKeyboardOverlap));
}
