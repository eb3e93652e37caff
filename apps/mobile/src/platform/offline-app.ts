import type { OfflineApp } from './offline-app.types';

/** On a phone the app store installs and updates the app. */
export const offlineApp = null as OfflineApp | null;
