import { useEffect } from 'react';
import { offlineApp } from '../../platform/offline-app';

/** Lets the first screen load its data before the rest of the app downloads. */
const INSTALL_DELAY_MS = 500;

export function useOfflineInstallation(): void {
  useEffect(() => {
    const timer = setTimeout(() => offlineApp?.install(), INSTALL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
