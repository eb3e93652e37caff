import type { ReactNode } from 'react';
import { Notice } from '../../ui';
import { useIsCalendarRevoked } from './queries';
import { useTranslate } from './translations';
import { useCalendarLink } from './use-calendar-link';

function ReconnectNotice(): ReactNode {
  const t = useTranslate();
  const { pendingAction, errorText, connectCalendar } = useCalendarLink();
  return (
    <Notice
      tone={errorText ? 'danger' : 'warning'}
      message={errorText ?? t('revokedBanner')}
      action={{ label: t(pendingAction ?? 'reconnect'), onPress: () => void connectCalendar() }}
    />
  );
}

/** Drawn only after Google has refused access, until the user reconnects or disconnects. */
export function CalendarRevokedBanner(): ReactNode {
  return useIsCalendarRevoked().data ? <ReconnectNotice /> : null;
}
