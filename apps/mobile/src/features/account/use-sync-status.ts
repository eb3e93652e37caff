import { useConnectionState } from '../../state';
import type { IconName } from '../../ui';
import { useOversizedNoteIds } from '../notes';
import { useOutboxCounts } from './queries';
import { useTranslate } from './translations';

interface SyncStatus {
  kind: 'synced' | 'waiting' | 'offline' | 'attention';
  icon: IconName;
  label: string;
  detail: string;
}

export function useSyncStatus(): SyncStatus {
  const t = useTranslate();
  const connectionState = useConnectionState();
  const { unsentCount: count = 0, rejectedCount = 0 } = useOutboxCounts().data ?? {};
  const oversizedNoteCount = useOversizedNoteIds().data?.length ?? 0;

  const attention = { kind: 'attention', icon: 'alert-circle-outline', label: t('attention') } as const;
  if (rejectedCount > 0) return { ...attention, detail: t('rejectedDetail') };
  if (connectionState === 'failing') return { ...attention, detail: t('failingDetail') };
  if (connectionState === 'offline') {
    const label = t(count > 0 ? 'offlineWaiting' : 'offline', { count });
    return { kind: 'offline', icon: 'cloud-offline-outline', label, detail: t('offlineDetail') };
  }
  if (count > 0 || connectionState === 'connecting') {
    const label = t(count > 0 ? 'waiting' : 'syncing', { count });
    return { kind: 'waiting', icon: 'cloud-upload-outline', label, detail: t('waitingDetail') };
  }
  if (oversizedNoteCount > 0) return { ...attention, detail: t('oversizedDetail') };
  return { kind: 'synced', icon: 'cloud-done-outline', label: t('synced'), detail: t('syncedDetail') };
}

export function useSyncStatusLabel(): string {
  return useSyncStatus().label;
}
