import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';
import { subscribeToForeground } from './app-lifecycle';
import {
  toLocationFix,
  type DeviceLocation,
  type FixHandler,
  type LocationAccess,
  type WatchOptions,
} from './location.types';

const TASK_NAME = 'libreta.walk-location';

/** Keeps a start and the stop that follows it in order. */
const updatesMutex = new Mutex();
let activeWatch: WatchOptions | null = null;

/** Must run at module scope of the entry. `onHeadlessFixes` gets the fixes that arrive while no watch is attached. */
export function defineLocationTask(onHeadlessFixes: FixHandler): void {
  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    // Core Location reports a lost signal as an error and keeps trying.
    if (!error) await (activeWatch?.onFixes ?? onHeadlessFixes)(data.locations.map(toLocationFix));
  });
}

async function getAccess(): Promise<LocationAccess> {
  // Checked first, because iOS reports the permission as denied while Location Services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  const { granted, status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (android?.accuracy === 'coarse' || (granted && ios?.accuracy === 'reduced')) return 'approximate';
  return status;
}

/** Unlike `watchPositionAsync`, a task goes on with the screen locked, and needs only the foreground permission. */
function startUpdates(): void {
  const registerTask = async (): Promise<void> => {
    const access = await getAccess();
    // Android refuses to start a foreground service from the background.
    if (!activeWatch || access !== 'granted' || AppState.currentState === 'background') return;
    const { title, body } = activeWatch.notification;
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.Highest,
      activityType: Location.ActivityType.Fitness,
      timeInterval: 2_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    });
  };
  updatesMutex.runExclusive(registerTask).catch(() => activeWatch?.onStartError());
}

export const deviceLocation: DeviceLocation = {
  getAccess,

  async requestAccess() {
    await Location.requestForegroundPermissionsAsync();
    if (activeWatch) startUpdates();
    return getAccess();
  },

  watchFixes(options) {
    activeWatch = options;
    startUpdates();
    const unsubscribe = subscribeToForeground(startUpdates);
    return () => {
      activeWatch = null;
      unsubscribe();
    };
  },

  stopUpdates: () =>
    updatesMutex.runExclusive(async () => {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
    }),

  openSettings: (problem) =>
    problem === 'disabled' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
