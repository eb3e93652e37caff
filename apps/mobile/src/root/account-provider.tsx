import { use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { FirstSyncStatus, useDeviceTimeZone } from '../features/account';
import { useRateRefresh } from '../features/rates';
import { useOfflineInstallation } from '../features/app-update';
import { useGroupCacheRefresh } from '../features/groups';
import { useNoteDraftRecovery } from '../features/notes';
import { useReminders } from '../features/reminders';
import { useWalkRecorder } from '../features/walks';
import { useTasksWidget } from '../features/widget';
import { browserPage } from '../platform/browser-page';
import { deleteCachedFiles } from '../platform/files';
import { useDataRemover, useHasCompletedPull, usePreferences } from '../state';
import { AccountContext } from '../state/account';
import { openAccount, type AccountOptions, type OpenAccount } from '../state/open-account';
import { DialogHost, ErrorNotice, ToastHost } from '../ui';
import { ApplyAppearanceContext } from './appearance-provider';
import { OpeningIndicator } from './opening-indicator';
import { StartupScreen } from './startup-screen';

/** What runs for as long as a user is signed in, whichever screen is open. */
function AccountEffects(): null {
  const { theme, language } = usePreferences();
  const applyAppearance = use(ApplyAppearanceContext);
  useEffect(() => applyAppearance({ theme, language }), [applyAppearance, theme, language]);
  useDataRemover(deleteCachedFiles);
  useDeviceTimeZone();
  useRateRefresh();
  useGroupCacheRefresh();
  useNoteDraftRecovery();
  useReminders();
  useTasksWidget();
  useWalkRecorder();
  useOfflineInstallation();
  return null;
}

/** Screens wait for the device's first complete pull, because a part of the records would give wrong totals. */
function FirstSyncGate({ children }: PropsWithChildren): ReactNode {
  if (!useHasCompletedPull()) {
    return (
      <StartupScreen>
        <FirstSyncStatus />
      </StartupScreen>
    );
  }
  return (
    <>
      {children}
      <AccountEffects />
    </>
  );
}

export function AccountProvider({
  services,
  session,
  endSession,
  isNewSession,
  children,
}: PropsWithChildren<AccountOptions>): ReactNode {
  const [state, setState] = useState<{ openedAccount?: OpenAccount; error?: unknown }>({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const stopPromise = openAccount({ services, session, endSession, isNewSession }).then(
      (openedAccount) => {
        setState({ openedAccount });
        return openedAccount.start();
      },
      (error: unknown) => setState({ error }),
    );
    return () => void stopPromise.then((stopAccount) => stopAccount?.());
  }, [services, session, endSession, isNewSession, attemptCount]);

  if (!state.openedAccount) {
    // After a failed first open, expo-sqlite's web worker fails every later one.
    const retryOpen = browserPage?.reloadPage ?? (() => setAttemptCount(attemptCount + 1));
    return (
      <StartupScreen>
        {state.error ? <ErrorNotice error={state.error} onRetry={retryOpen} /> : <OpeningIndicator />}
      </StartupScreen>
    );
  }
  return (
    <AccountContext value={state.openedAccount.account}>
      <Provider store={state.openedAccount.store}>
        <FirstSyncGate>{children}</FirstSyncGate>
        <ToastHost />
        <DialogHost />
      </Provider>
    </AccountContext>
  );
}
