import type { NotificationScheduler } from './notifications.types';

/** A browser cannot schedule a notification without a push service. */
export const notificationScheduler: NotificationScheduler | null = null;
