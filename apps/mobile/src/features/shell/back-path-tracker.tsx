import { usePathname } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { setBackPath } from '../../ui';
import { getParentPath } from './navigation-routes';

/**
 * A deep link or a reload opens its screen directly above a Home that the user has not seen. Leaving that screen leads
 * to its parent instead. This is a component so that a navigation does not render the whole layout.
 */
export function BackPathTracker(): null {
  const pathname = usePathname();
  const stackDepth = useNavigationState(({ routes }) => routes[0]?.state?.routes.length ?? 1);
  const hasShownTabsRef = useRef(false);
  useEffect(() => {
    if (stackDepth === 1) hasShownTabsRef.current = true;
    if (stackDepth === 2 && !hasShownTabsRef.current) setBackPath(getParentPath(pathname));
    return () => setBackPath(null);
  }, [pathname, stackDepth]);
  return null;
}
