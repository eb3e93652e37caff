import { router, usePathname } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { setBackHandler } from '../../ui';
import { getParentPath } from './navigation-routes';

/** Returns undefined on a phone and in a browser without the Navigation API. */
function getPreviousHistoryEntry(): NavigationHistoryEntry | undefined {
  if (typeof navigation === 'undefined' || !navigation.currentEntry) return undefined;
  return navigation.entries()[navigation.currentEntry.index - 1];
}

function leaveRestoredScreen(pathname: string): void {
  const previousEntry = getPreviousHistoryEntry();
  // Both clicks of a double click arrive before the traversal, so `history.back()` would go back twice.
  if (previousEntry?.sameDocument) navigation.traverseTo(previousEntry.key);
  else router.dismissTo(getParentPath(pathname));
}

/**
 * After a deep link, a reload or a visit to a history entry from before a reload, the router restores the stack from the
 * URL: one screen above tabs that the user has not seen. Leaving that screen leads to its opener or else to its parent.
 * This is a component so that a navigation does not render the whole layout.
 */
export function BackPathTracker(): null {
  const pathname = usePathname();
  const stackDepth = useNavigationState(({ routes }) => routes[0]?.state?.routes.length ?? 1);
  // A state that was parsed from a URL is stale until the next navigation.
  const isRestored = useNavigationState(({ routes }) => routes[0]?.state?.stale !== false);
  const hasShownTabsRef = useRef(false);
  useEffect(() => {
    if (isRestored || stackDepth === 1) hasShownTabsRef.current = stackDepth === 1;
    if (stackDepth === 2 && !hasShownTabsRef.current) setBackHandler(() => leaveRestoredScreen(pathname));
    return () => setBackHandler(null);
  }, [pathname, stackDepth, isRestored]);
  return null;
}
