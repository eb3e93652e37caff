/** The state of the simulated system: its permission, its pending requests by identifier, and the launching tap. */
export const notificationState = {
  isGranted: false,
  grantsOnRequest: true,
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
  getPermissionsAsync: async () => ({ granted: notificationState.isGranted, canAskAgain: true }),
  requestPermissionsAsync: jest.fn(async () => {
    notificationState.isGranted = notificationState.grantsOnRequest;
  }),
  getAllScheduledNotificationsAsync: async () => [...notificationState.scheduledRequests.values()],
  scheduleNotificationAsync: async (request) => notificationState.scheduledRequests.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => notificationState.scheduledRequests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => notificationState.scheduledRequests.clear(),
  getLastNotificationResponse: () => notificationState.lastResponse,
  clearLastNotificationResponse: () => (notificationState.lastResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
};
