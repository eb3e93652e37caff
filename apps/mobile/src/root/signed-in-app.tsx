import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
// Evaluated with this bundle, so that it is ready while the user signs in or SQLite opens.
import '../features/dashboard';
import '../features/shell';
import { browserPage } from '../platform/browser-page';
import type { AccountOptions } from '../state/open-account';
import { preloadIconFont } from '../ui/basics/icon';
import { AccountProvider } from './account-provider';

export { warmUpDatabase } from './warm-up-database';

preloadIconFont();

const routeModules = require.context('../../app', true, /\.tsx?$/);

/** The router mounts only after sign-in, so a link that was opened while signed out is still the address. */
export function SignedInApp(props: AccountOptions): ReactNode {
  return (
    <AccountProvider {...props}>
      <ExpoRoot context={routeModules} location={browserPage?.getUrl()} />
    </AccountProvider>
  );
}
