import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { browserPage } from '../../platform/browser-page';
import { CoverableScene } from './coverable-scene';
import { isFormRoute } from './navigation-routes';

/** Every sidebar link adds a screen, so that Back works. Deeper ones unmount, which bounds memory and live queries. */
const MAX_MOUNTED_SCREEN_COUNT = 4;

interface WebSceneProps extends PropsWithChildren {
  route: { key: string; name: string };
  /** The stack's routes as of this render. `useNavigationState` lags by one, after the router has computed the URL. */
  routes: readonly WebSceneProps['route'][];
}

/** Wraps a screen of the stack in a browser. When the screen closes, the control that opened it gets the focus. */
export function WebScene({ route, routes, children }: WebSceneProps): ReactNode {
  // Captured while rendering, because an `autoFocus` field takes the focus before any effect runs.
  const [restoreFocus] = useState(() => browserPage?.captureFocus());
  useEffect(() => restoreFocus, [restoreFocus]);
  if (isFormRoute(route)) return children;
  const laterRoutes = routes.slice(routes.findIndex(({ key }) => key === route.key) + 1);
  if (laterRoutes.length >= MAX_MOUNTED_SCREEN_COUNT) return null;
  return <CoverableScene isCovered={!laterRoutes.every(isFormRoute)}>{children}</CoverableScene>;
}
