import { useRef } from 'react';

/** Returns a function that runs `action`, or resolves to undefined while an earlier action is still running. */
export function useExclusiveRunner(): <Result>(action: () => Promise<Result>) => Promise<Result | undefined> {
  // A ref, because the second tap of a double tap arrives before a state update renders.
  const isRunningRef = useRef(false);
  return async (action) => {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    try {
      return await action();
    } finally {
      isRunningRef.current = false;
    }
  };
}
