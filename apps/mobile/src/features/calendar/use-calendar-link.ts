import { CodedError } from '@libreta/domain';
import { useEffect, useState } from 'react';
import { translateError } from '../../i18n';
import { playHaptic } from '../../platform/haptics';
import { useAccount, useConnectionState, usePreferences } from '../../state';
import { useExclusiveRunner } from '../../ui';
import { linkCalendar, unlinkCalendar } from './mutations';
import { useIsCalendarRevoked } from './queries';

interface CalendarLink {
  status: 'linked' | 'unlinked' | 'revoked';
  pendingAction: 'connecting' | 'disconnecting' | undefined;
  /** Why the last action failed, translated. */
  errorText: string | undefined;
  /** Each resolves to whether the link changed, and never rejects. */
  connectCalendar: () => Promise<boolean>;
  disconnectCalendar: () => Promise<boolean>;
}

export function useCalendarLink(): CalendarLink {
  const account = useAccount();
  const isOffline = useConnectionState() === 'offline';
  const storedStatus = usePreferences().calendarLinked ? 'linked' : 'unlinked';
  const status = useIsCalendarRevoked().data ? 'revoked' : storedStatus;
  const [state, setState] = useState<{ pendingAction?: CalendarLink['pendingAction']; error?: unknown }>({});
  const runExclusively = useExclusiveRunner();

  useEffect(() => {
    if (status !== 'linked' && !isOffline) account.services.calendarGrantProvider.prepare?.();
  }, [account, status, isOffline]);

  async function changeLink(
    pendingAction: CalendarLink['pendingAction'],
    action: () => Promise<unknown>,
  ): Promise<boolean> {
    setState({ pendingAction });
    try {
      // Without a connection Google's page would open on the browser's own error.
      if (isOffline && !(await account.syncEngine.syncNow())) throw new CodedError('offline', 'The sync cycle failed');
      const hasChanged = (await action()) !== false;
      if (hasChanged) playHaptic('success');
      setState({});
      return hasChanged;
    } catch (error) {
      setState({ error });
      return false;
    }
  }

  return {
    status,
    pendingAction: state.pendingAction,
    errorText: state.error ? translateError(state.error) : undefined,
    connectCalendar: () => runExclusively(() => changeLink('connecting', () => linkCalendar(account))).then(Boolean),
    disconnectCalendar: () =>
      runExclusively(() => changeLink('disconnecting', () => unlinkCalendar(account))).then(Boolean),
  };
}
