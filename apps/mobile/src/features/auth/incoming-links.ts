import { Linking } from 'react-native';

const AUTHORIZATION_RETURN_PATTERN = /\/auth\/app(?:[?#]|$)/;

/** The last link that arrived while the router was not mounted, as on the sign-in screen. */
let pendingUrl: string | undefined;

/** Returns the function that stops listening. */
export function recordIncomingLinks(): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (!AUTHORIZATION_RETURN_PATTERN.test(url)) pendingUrl = url;
  });
  return () => subscription.remove();
}

/** Android also hands Google's return link to the router; it must not navigate or replace the user's own link. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  const isAuthorizationReturn = AUTHORIZATION_RETURN_PATTERN.test(path);
  if (!initial) return isAuthorizationReturn ? null : path;
  const initialPath = pendingUrl ?? (isAuthorizationReturn ? '/' : path);
  pendingUrl = undefined;
  return initialPath;
}
