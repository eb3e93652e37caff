export { DeleteAccountButton } from './delete-account-button';
export { FirstSyncStatus } from './first-sync-status';
export { SignOutButton } from './sign-out-button';
export { SyncProblemNotice } from './sync-problem-notice';
export { SyncScreen } from './sync-screen';
export { useDeviceTimeZone } from './use-device-time-zone';
export { useSyncStatus, useSyncStatusLabel } from './use-sync-status';
