import { subscribeToForeground } from './app-lifecycle';
import {
  toLocationFix,
  type DeviceLocation,
  type FixHandler,
  type LocationAccess,
  type LocationProblem,
} from './location.types';

/** It starts once the user has answered the prompt. Reaching it means allowed, with no position yet. */
const REQUEST_TIMEOUT_MS = 2_000;

/** Why the last request failed. The Permissions API does not report location that is off for the whole device. */
let lastProblem: LocationProblem | null = null;
let activeWatch: { onFixes: FixHandler; release: () => void } | null = null;

function recordError(error: GeolocationPositionError): void {
  if (error.code === error.TIMEOUT) lastProblem = null;
  else lastProblem = error.code === error.PERMISSION_DENIED ? 'denied' : 'disabled';
}

async function getAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'denied') return state;
  // A watch prompts by itself, and Safari keeps reporting `prompt` after a one-time grant.
  return lastProblem ?? (state === 'granted' || activeWatch ? 'granted' : 'undetermined');
}

/** A hidden page gets no positions, so the screen is kept on. Returns the function that releases the lock. */
function holdWakeLock(): () => void {
  // A browser refuses the lock on low battery, and drops it whenever the page is hidden.
  const requestLock = async (): Promise<WakeLockSentinel | undefined> =>
    navigator.wakeLock?.request('screen').catch(() => undefined);
  let lockPromise = requestLock();
  const unsubscribe = subscribeToForeground(() => (lockPromise = requestLock()));
  return () => {
    unsubscribe();
    void lockPromise.then((lock) => lock?.release());
  };
}

function stopWatch(): void {
  activeWatch?.release();
  activeWatch = null;
}

function startWatch(onFixes: FixHandler): void {
  stopWatch();
  const startedAtMs = Date.now();
  let hasPosition = false;
  const releaseWakeLock = holdWakeLock();
  const watchId = navigator.geolocation.watchPosition(
    (position) => {
      hasPosition = true;
      lastProblem = null;
      const fix = toLocationFix(position);
      // A position that has not changed keeps its earlier timestamp, and is still the current one.
      void onFixes([fix.t < startedAtMs ? { ...fix, t: Date.now() } : fix]);
    },
    (error) => {
      // After a first position, POSITION_UNAVAILABLE is a lost signal, and the watch goes on.
      if (!hasPosition || error.code === error.PERMISSION_DENIED) recordError(error);
    },
    { enableHighAccuracy: true },
  );
  const release = (): void => {
    navigator.geolocation.clearWatch(watchId);
    releaseWakeLock();
  };
  activeWatch = { onFixes, release };
}

export const deviceLocation: DeviceLocation = {
  getAccess,

  async requestAccess() {
    if ((await getAccess()) !== 'granted') {
      await new Promise((resolve, reject) =>
        navigator.geolocation.getCurrentPosition(resolve, reject, {
          enableHighAccuracy: true,
          timeout: REQUEST_TIMEOUT_MS,
        }),
      ).then(() => (lastProblem = null), recordError);
    }
    if (activeWatch && !lastProblem) startWatch(activeWatch.onFixes);
    return lastProblem ?? 'granted';
  },

  watchFixes({ onFixes }) {
    startWatch(onFixes);
    return stopWatch;
  },

  stopUpdates: async () => stopWatch(),
};
