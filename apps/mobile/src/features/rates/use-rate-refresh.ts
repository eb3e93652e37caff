import { useEffect } from 'react';
import { subscribeToForeground } from '../../platform/app-lifecycle';
import { useAccount, useConnectionState, useInvalidateQueries } from '../../state';
import { RATE_AGE_TAG } from './queries';
import { refreshOperatorRate } from './stored-rates';

const REFRESH_INTERVAL_MS = 15 * 60 * 1_000;

/** Fetches the operator's rate on mount, on reconnect, on foreground and at an interval. */
export function useRateRefresh(): void {
  const account = useAccount();
  const isOnline = useConnectionState() === 'online';
  const invalidateRateAge = useInvalidateQueries(RATE_AGE_TAG);
  useEffect(() => {
    const refreshRate = (): void => {
      invalidateRateAge();
      // After a failure the cached rate stays in use, and screens show its date once it is stale.
      if (isOnline) refreshOperatorRate(account).catch(() => undefined);
    };
    refreshRate();
    const timer = setInterval(refreshRate, REFRESH_INTERVAL_MS);
    const unsubscribe = subscribeToForeground(refreshRate);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [account, isOnline, invalidateRateAge]);
}
