import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { deviceLocation } from '../../platform/location';
import type { LocationAccess, LocationProblem } from '../../platform/location.types';

/** Polled because no event reports a change made from a phone's quick settings. */
const POLL_INTERVAL_MS = 2_000;

export interface LocationAccessState {
  /** Undefined until the first check has answered. */
  access: LocationAccess | undefined;
  problem: LocationProblem | undefined;
  /** Resolves to whether precise location can be used. */
  requestAccess: () => Promise<boolean>;
}

export function useLocationAccess(): LocationAccessState {
  const [access, setAccess] = useState<LocationAccess>();
  useFocusEffect(
    useCallback(() => {
      // A failed check keeps the previous value until the next one.
      const checkAccess = (): void => void deviceLocation.getAccess().then(setAccess, () => undefined);
      checkAccess();
      const timer = setInterval(checkAccess, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return {
    access,
    problem: access === 'granted' || access === 'undetermined' ? undefined : access,
    async requestAccess() {
      const requestedAccess = await deviceLocation.requestAccess();
      setAccess(requestedAccess);
      return requestedAccess === 'granted';
    },
  };
}
