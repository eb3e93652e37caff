import { useSyncExternalStore, type ReactNode } from 'react';
import { offlineApp } from '../../platform/offline-app';
import type { OfflineApp } from '../../platform/offline-app.types';
import { Notice } from '../../ui';
import { useTranslate } from './translations';

function AvailableUpdateNotice({ subscribeToUpdate, hasUpdate, applyUpdate }: OfflineApp): ReactNode {
  const t = useTranslate();
  if (!useSyncExternalStore(subscribeToUpdate, hasUpdate)) return null;
  return <Notice message={t('message')} action={{ label: t('update'), onPress: applyUpdate }} />;
}

/** The app never reloads by itself, so an update cannot take a draft away. */
export function UpdateNotice(): ReactNode {
  return offlineApp && <AvailableUpdateNotice {...offlineApp} />;
}
