import { useEffect, useId, useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { translateCommon, translateError } from '../../i18n';
import { playHaptic } from '../../platform/haptics';
import { createLocalChannel } from '../../platform/local-channel';
import type { Action } from '../basics/buttons';

export interface Toast {
  id: number;
  message: string;
  action?: Action;
}

const changeChannel = createLocalChannel<void>();
/** In mounting order, which is also the stacking order. */
const mountedHostIds = new Set<string>();
let current: { toast: Toast; hostIds: string[] } | null = null;
let toastCount = 0;

export function showToast(message: string, action?: Action): void {
  current = { toast: { id: ++toastCount, message, action }, hostIds: [...mountedHostIds] };
  changeChannel.publish();
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  current = null;
  changeChannel.publish();
}

/** Runs a write that has no form: a commit plays the success haptic and a failure shows as a toast. */
export function runAction(action: () => Promise<unknown>): void {
  action().then(
    () => playHaptic('success'),
    (error: unknown) => showToast(translateError(error)),
  );
}

export function showUndoToast(message: string, undoWrite: () => Promise<unknown>): void {
  showToast(message, { label: translateCommon('undo'), onPress: () => runAction(undoWrite) });
}

/**
 * Returns the toast that the calling host draws. A modal covers the hosts under it, so a toast goes to the top one of
 * those that were mounted when it appeared, and moves down when that one closes.
 */
export function useHostedToast(): Toast | null {
  const hostId = useId();
  useEffect(() => {
    mountedHostIds.add(hostId);
    return () => {
      mountedHostIds.delete(hostId);
      changeChannel.publish();
    };
  }, [hostId]);
  return useSyncExternalStore(changeChannel.subscribe, () =>
    current?.hostIds.findLast((id) => mountedHostIds.has(id)) === hostId ? current.toast : null,
  );
}
