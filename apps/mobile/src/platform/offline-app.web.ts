import { Workbox } from 'workbox-window';
import { subscribeToForeground } from './app-lifecycle';
import { createLocalChannel } from './local-channel';
import type { OfflineApp } from './offline-app.types';

const updateChannel = createLocalChannel<void>();
let workbox: Workbox | undefined;
/** `active` means that another tab has already switched to the new service worker. */
let updateState: 'none' | 'waiting' | 'requested' | 'active' = 'none';

function setUpdateState(state: typeof updateState): void {
  updateState = state;
  updateChannel.publish();
}

export const offlineApp: OfflineApp = {
  install() {
    // Only an exported build has a service worker.
    if (workbox || process.env.NODE_ENV !== 'production' || !('serviceWorker' in navigator)) return;
    // Persistent storage is exempt from eviction, which would lose unsent changes. The browser may refuse it.
    navigator.storage.persist().catch(() => undefined);

    workbox = new Workbox('/service-worker.js');
    workbox.addEventListener('waiting', () => setUpdateState('waiting'));
    workbox.addEventListener('controlling', () => {
      if (updateState === 'requested') window.location.reload();
      if (updateState !== 'none') setUpdateState('active');
    });
    // Both fail while offline, and both run again: at the next start and at the next foreground.
    workbox.register().catch(() => undefined);
    subscribeToForeground(() => void workbox?.update().catch(() => undefined));
  },
  hasUpdate: () => updateState !== 'none',
  subscribeToUpdate: (listener) => updateChannel.subscribe(listener),
  applyUpdate() {
    if (updateState === 'active') return window.location.reload();
    setUpdateState('requested');
    workbox?.messageSkipWaiting();
  },
};
