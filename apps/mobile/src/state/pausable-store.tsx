import type { Store } from '@reduxjs/toolkit';
import { useLayoutEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';
import { createLocalChannel } from '../platform/local-channel';

function createPausableView(store: Store): Store & { setIsPaused(isPaused: boolean): void } {
  const resumeChannel = createLocalChannel<void>();
  let pausedState: unknown;
  return {
    ...store,
    getState: (): unknown => pausedState ?? store.getState(),
    subscribe(listener) {
      const unsubscribeFunctions = [store.subscribe(listener), resumeChannel.subscribe(listener)];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    setIsPaused(isPaused) {
      pausedState = isPaused ? store.getState() : undefined;
      if (!isPaused) resumeChannel.publish();
    },
  };
}

/** While `isPaused`, `children` keep the state that they last saw, so a write renders only the screen in view. */
export function PausableStore({ isPaused, children }: PropsWithChildren<{ isPaused: boolean }>): ReactNode {
  const store = useStore();
  const storeView = useMemo(() => createPausableView(store), [store]);
  useLayoutEffect(() => storeView.setIsPaused(isPaused), [storeView, isPaused]);
  return <Provider store={storeView}>{children}</Provider>;
}
