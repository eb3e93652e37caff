import { useEffect, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { subscribeToForeground } from '../../platform/app-lifecycle';
import { notificationScheduler } from '../../platform/notifications';
import type { NotificationPermission } from '../../platform/notifications.types';
import { Notice } from '../../ui';
import { useTranslate } from './translations';

/** Says that no reminder will appear, when the user has refused notifications. */
export function ReminderPermissionNotice(): ReactNode {
  const t = useTranslate();
  const [permission, setPermission] = useState<NotificationPermission>();
  useEffect(() => {
    const readPermission = (): void => void notificationScheduler?.getPermission().then(setPermission, console.error);
    readPermission();
    return subscribeToForeground(readPermission);
  }, []);

  if (permission !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      message={t('permissionDenied')}
      action={{ label: t('openSettings'), onPress: () => void Linking.openSettings() }}
    />
  );
}
