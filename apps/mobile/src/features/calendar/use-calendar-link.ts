import { CodedError } from '@libreta/domain';
import { useEffect, useRef, useState } from 'react';
import { translateError } from '../../i18n';
import { playHaptic } from '../../platform/haptics';
import { useAccount, useConnectionState, usePreferences } from '../../state';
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
  // A ref, because the second tap of a double tap arrives before a state update renders.
  const isRunningRef = useRef(false);

  useEffect(() => {
    if (status !== 'linked' && !isOffline) account.services.calendarGrantProvider.prepare?.();
  }, [account, status, isOffline]);

  async function changeLink(
    pendingAction: CalendarLink['pendingAction'],
    action: () => Promise<unknown>,
  ): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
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
    } finally {
      isRunningRef.current = false;
    }
  }

  return {
    status,
    pendingAction: state.pendingAction,
    errorText: state.error ? translateError(state.error) : undefined,
    connectCalendar: () => changeLink('connecting', () => linkCalendar(account)),
    disconnectCalendar: () => changeLink('disconnecting', () => unlinkCalendar(account)),
  };
}
