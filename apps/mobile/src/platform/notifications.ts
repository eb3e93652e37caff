import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import type { LocalNotification, NotificationScheduler } from './notifications.types';

const IS_ANDROID = process.env.EXPO_OS === 'android';
const CHANNEL_ID = 'reminders';

/** Android reports `denied` with `canAskAgain` both before the first prompt and after the first refusal. */
const PERMISSION_REQUESTED_KEY = 'libreta.notificationPermissionRequested';

// Without a handler, a notification that is due while the app is in the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** A scheduled request reports its trigger differently on each platform, so the identifier carries the time. */
function getIdentifier({ id, triggerEpochMs }: LocalNotification): string {
  return `${id}.${triggerEpochMs}`;
}

export const notificationScheduler: NotificationScheduler | null = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    // An iOS backup carries the key to a phone that has never asked, where the settings offer no switch yet.
    const wasRefused = IS_ANDROID && (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
    return canAskAgain && !wasRefused ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  },

  async configureChannel(name) {
    if (!IS_ANDROID) return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
  },

  async replaceScheduled(notifications) {
    const identifiers = new Set(notifications.map(getIdentifier));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!identifiers.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    // A listed request is scheduled again, because Android still lists one whose alarm a force stop has cancelled.
    for (const notification of notifications) {
      const { title, body, path, triggerEpochMs } = notification;
      if (triggerEpochMs <= Date.now()) continue;
      await Notifications.scheduleNotificationAsync({
        identifier: getIdentifier(notification),
        content: { title, body, sound: true, data: { path } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerEpochMs, channelId: CHANNEL_ID },
      });
    }
  },

  async removeAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    Notifications.clearLastNotificationResponse();
  },

  subscribeToTaps(listener) {
    const handleResponse = (response: Notifications.NotificationResponse | null): void => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
