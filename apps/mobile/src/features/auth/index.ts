// This feature is in the first download, so it imports single modules in place of the `ui` and `i18n` indexes.
export { createGoogleProviders } from './google-providers';
export { SignInScreen } from './sign-in-screen';
export { useSession } from './use-session';
export { redirectSystemPath } from './incoming-links';
