import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { browserPage } from '../../platform/browser-page';
import { CoverableScene } from './coverable-scene';
import { isFormRoute } from './navigation-routes';

/** Every sidebar link adds a screen, so that Back works. Deeper ones unmount, which bounds memory and live queries. */
const MAX_MOUNTED_SCREEN_COUNT = 4;

/** Wraps a screen of the stack in a browser. When the screen closes, the control that opened it gets the focus. */
export function WebScene({ route, children }: PropsWithChildren<{ route: { key: string; name: string } }>): ReactNode {
  // Captured while rendering, because an `autoFocus` field takes the focus before any effect runs.
  const [restoreFocus] = useState(() => browserPage?.captureFocus());
  useEffect(() => restoreFocus, [restoreFocus]);
  const isDeep = useNavigationState(({ routes }) =>
    routes.slice(0, -MAX_MOUNTED_SCREEN_COUNT).some(({ key }) => key === route.key),
  );
  const isCovered = useNavigationState(({ routes }) => {
    const topScreenIndex = routes.findLastIndex((candidate) => !isFormRoute(candidate));
    return routes.slice(0, topScreenIndex).some(({ key }) => key === route.key);
  });
  if (isFormRoute(route)) return children;
  return !isDeep && <CoverableScene isCovered={isCovered}>{children}</CoverableScene>;
}
