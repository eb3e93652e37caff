import { useEffect, useState } from 'react';

const FRAME_DURATION_MS = 16;

/** Follows `isVisible` one frame late on entering, so that a transition has a start, and `exitDurationMs` late on leaving. */
export function useDelayedVisibility(isVisible: boolean, exitDurationMs = 0): boolean {
  const [wasVisible, setWasVisible] = useState(false);
  useEffect(() => {
    if (isVisible === wasVisible) return;
    const timer = setTimeout(() => setWasVisible(isVisible), isVisible ? FRAME_DURATION_MS : exitDurationMs);
    return () => clearTimeout(timer);
  }, [isVisible, wasVisible, exitDurationMs]);
  return wasVisible;
}
