import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { SignInScreen, useSession } from '../features/auth';
import { browserPage } from '../platform/browser-page';
import type { AppServices } from '../state/services';
import { ErrorNotice } from '../ui/feedback/notice';
import { useAreFontsReady } from '../ui/theme/fonts';
import { AppearanceProvider } from './appearance-provider';
import type * as SignedInBundle from './signed-in-app';
import { StartupScreen } from './startup-screen';

void SplashScreen.preventAutoHideAsync();

/** On the sign-in screen the download starts this much later, so that it does not delay that screen. */
const PRELOAD_DELAY_MS = 200;

interface LoadState {
  bundle?: typeof SignedInBundle;
  error?: unknown;
}

/** Expo rejects with an `AsyncRequireError` when the download fails. Any other error was thrown by a module. */
function classifyLoadError(error: Error): unknown {
  if (error.name === 'AsyncRequireError') return { code: 'offline' };
  console.error(error);
  return error;
}

/** Loads the signed-in app as a separate bundle. Suspense is not used, because React holds its fallback for 300 ms. */
function useSignedInApp(hasSession: boolean): LoadState & { retryLoad: () => void } {
  const [state, setState] = useState<LoadState>({});
  const [attemptCount, setAttemptCount] = useState(0);
  useEffect(() => {
    const loadBundle = (): void =>
      void import('./signed-in-app').then(
        (bundle) => setState({ bundle }),
        (error: Error) => setState({ error: hasSession && classifyLoadError(error) }),
      );
    const timer = setTimeout(loadBundle, hasSession ? 0 : PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasSession, attemptCount]);
  return { ...state, retryLoad: () => setAttemptCount(attemptCount + 1) };
}

/** Returns why this browser cannot store an account. The check does not delay the first screen. */
function useStorageError({ sqliteStorage }: AppServices): unknown {
  const [error, setError] = useState<unknown>();
  useEffect(() => void sqliteStorage.checkAvailability?.().catch(setError), [sqliteStorage]);
  return error;
}

interface AppProps {
  services: AppServices;
  /** Drawn under the sign-in button. */
  signInFooter?: ReactNode;
}

function SessionGate({ services, signInFooter }: AppProps): ReactNode {
  const { session, hasExpired, signIn, endSession } = useSession(services);
  const { bundle, error, retryLoad } = useSignedInApp(Boolean(session));
  const storageError = useStorageError(services);
  const areFontsReady = useAreFontsReady();
  const [hasShownSignIn, setHasShownSignIn] = useState(false);
  if (session === null && !hasShownSignIn) setHasShownSignIn(true);

  useEffect(() => {
    // SQLite starts while the user signs in. The signed-in app reports any failure to open it.
    if (session === null) bundle?.warmUpDatabase(services.sqliteStorage).catch(() => undefined);
  }, [services, session, bundle]);
  useEffect(() => {
    if (areFontsReady && session !== undefined) SplashScreen.hide();
  }, [areFontsReady, session]);

  if (!areFontsReady || session === undefined) return null;
  if (storageError) {
    return (
      <StartupScreen>
        <ErrorNotice error={storageError} onRetry={browserPage?.reloadPage} />
      </StartupScreen>
    );
  }
  if (!session) return <SignInScreen hasExpired={hasExpired} onSignIn={signIn} footer={signInFooter} />;
  if (bundle)
    return (
      <bundle.SignedInApp
        key={session.token}
        services={services}
        session={session}
        endSession={endSession}
        isNewSession={hasShownSignIn}
      />
    );
  return (
    <StartupScreen>
      <ErrorNotice error={error} onRetry={retryLoad} />
    </StartupScreen>
  );
}

export function App(props: AppProps): ReactNode {
  return (
    <AppearanceProvider>
      <SessionGate {...props} />
    </AppearanceProvider>
  );
}
