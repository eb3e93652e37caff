import { useEffect, useId, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { translateCommon, translateError } from '../../i18n';
import { playHaptic } from '../../platform/haptics';
import { createLocalChannel } from '../../platform/local-channel';
import type { Action } from '../basics/buttons';

export interface Toast {
  id: number;
  message: string;
  action?: Action;
  /** Lets the undo shortcut press `action`. */
  isUndo?: boolean;
}

const changeChannel = createLocalChannel<void>();
/** In mounting order, which is also the stacking order. */
const mountedHostIds = new Set<string>();
let current: { toast: Toast; hostIds: string[] } | null = null;
let toastCount = 0;
let clearance = 0;

function publishToast(toast: Omit<Toast, 'id'>): void {
  current = { toast: { ...toast, id: ++toastCount }, hostIds: [...mountedHostIds] };
  changeChannel.publish();
  // Android and browsers read the host's live region.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showToast(message: string, action?: Action): void {
  publishToast({ message, action });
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
  const action = { label: translateCommon('undo'), onPress: () => runAction(undoWrite) };
  publishToast({ message, action, isUndo: true });
}

/** Keeps toasts `height` points above the keyboard or the window's edge, until the returned function is called. */
export function reserveToastClearance(height: number): () => void {
  const setClearance = (value: number): void => {
    clearance = value;
    changeChannel.publish();
  };
  setClearance(height);
  return () => setClearance(0);
}

export function useToastClearance(): number {
  return useSyncExternalStore(changeChannel.subscribe, () => clearance);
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
