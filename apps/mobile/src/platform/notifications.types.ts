export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  triggerEpochMs: number;
  /** The route that a tap opens. */
  path: string;
}

/** `undetermined` means that the app has not asked yet. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Creates or renames the Android channel. Android shows the permission prompt only once a channel exists. */
  configureChannel(name: string): Promise<void>;
  /** Makes `notifications` the app's only scheduled ones. One whose time has passed is kept but never added. */
  replaceScheduled(notifications: readonly LocalNotification[]): Promise<void>;
  /** Removes scheduled and delivered notifications. */
  removeAll(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
