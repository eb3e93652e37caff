const GRANTED_PERMISSION = { granted: true, status: 'granted' };

/** The phone's location state, which a test changes as a user would in the system settings. */
export const fakeLocationState = {
  isEnabled: true,
  permission: GRANTED_PERMISSION,
  /** The options of the running location task, or null. */
  taskOptions: null,
  taskExecutor: null,
};

export function resetFakeLocation() {
  Object.assign(fakeLocationState, { isEnabled: true, permission: GRANTED_PERMISSION, taskOptions: null });
}

/** Delivers `fixes` as the system does: to the task, and only while it runs. */
export async function deliverFixes(fixes) {
  const locations = fixes.map(({ lat, lng, t, accuracyM }) => ({
    coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
    timestamp: t,
  }));
  if (fakeLocationState.taskOptions) await fakeLocationState.taskExecutor({ data: { locations }, error: null });
}

export const fakeTaskManager = { defineTask: (_taskName, executor) => (fakeLocationState.taskExecutor = executor) };

export const fakeLocation = {
  Accuracy: { Highest: 5 },
  ActivityType: { Fitness: 3 },
  hasServicesEnabledAsync: async () => fakeLocationState.isEnabled,
  getForegroundPermissionsAsync: async () => fakeLocationState.permission,
  requestForegroundPermissionsAsync: async () => fakeLocationState.permission,
  hasStartedLocationUpdatesAsync: async () => fakeLocationState.taskOptions !== null,
  startLocationUpdatesAsync: async (_taskName, options) => void (fakeLocationState.taskOptions = options),
  stopLocationUpdatesAsync: async () => void (fakeLocationState.taskOptions = null),
};

const MapColorScheme = { LIGHT: 'LIGHT', DARK: 'DARK' };

export const fakeMaps = {
  AppleMaps: { View: 'AppleMapsView', MapColorScheme },
  GoogleMaps: { View: 'GoogleMapsView', MapColorScheme },
};
