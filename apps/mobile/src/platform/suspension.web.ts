import type { SubscribeToSuspension } from './suspension.types';

export const subscribeToSuspension: SubscribeToSuspension = (listener) => {
  const abortController = new AbortController();
  const { signal } = abortController;
  window.addEventListener('pagehide', listener, { signal });
  // A phone's browser discards a hidden tab without a `pagehide` event.
  document.addEventListener('visibilitychange', () => document.hidden && listener(), { signal });
  return () => abortController.abort();
};
