/** The state of the simulated system: its permission, its pending requests by identifier, and the launching tap. */
export const notificationState = {
  isGranted: false,
  grantsOnRequest: true,
  canAskAgain: true,
  scheduledRequests: new Map(),
  lastResponse: null,
};

/** Stands in for expo-notifications, whose scheduler is native code. */
export const fakeNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: async () => ({
    granted: notificationState.isGranted,
    canAskAgain: notificationState.canAskAgain,
  }),
  requestPermissionsAsync: jest.fn(async () => {
    notificationState.isGranted = notificationState.grantsOnRequest;
    // iOS prompts once, and Android once more after a refusal.
    notificationState.canAskAgain = process.env.EXPO_OS === 'android';
  }),
  getAllScheduledNotificationsAsync: async () => [...notificationState.scheduledRequests.values()],
  scheduleNotificationAsync: async (request) => notificationState.scheduledRequests.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => notificationState.scheduledRequests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => notificationState.scheduledRequests.clear(),
  getLastNotificationResponse: () => notificationState.lastResponse,
  clearLastNotificationResponse: () => (notificationState.lastResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
};
