import type { ReactNode } from 'react';
import { askChoice, confirmDestructiveAction, Icon, ListRow, Text } from '../../ui';
import { LinkError } from './link-error';
import { useTranslate } from './translations';
import { useCalendarLink } from './use-calendar-link';

export function CalendarSettingsRow(): ReactNode {
  const t = useTranslate();
  const { status, pendingAction, errorText, connectCalendar, disconnectCalendar } = useCalendarLink();

  const confirmDisconnection = async (): Promise<void> => {
    const question = { title: t('disconnectTitle'), message: t('disconnectMessage'), confirmLabel: t('disconnect') };
    if (await confirmDestructiveAction(question)) await disconnectCalendar();
  };
  const resolveRevocation = async (): Promise<void> => {
    const choice = await askChoice({
      title: t('title'),
      message: t('revokedBanner'),
      choices: [
        { value: 'reconnect', label: t('reconnect') },
        { value: 'disconnect', label: t('disconnect'), isDestructive: true },
      ],
    });
    if (choice) await (choice === 'reconnect' ? connectCalendar() : disconnectCalendar());
  };
  const { label, handlePress } = {
    unlinked: { label: t('connect'), handlePress: connectCalendar },
    linked: { label: t('disconnect'), handlePress: confirmDisconnection },
    revoked: { label: t('reconnect'), handlePress: resolveRevocation },
  }[status];

  return (
    <>
      <ListRow
        title={t('title')}
        subtitle={t(pendingAction ?? status)}
        subtitleColor={status === 'revoked' ? 'warning' : undefined}
        leading={<Icon name="calendar-outline" />}
        value={
          <Text variant="secondary" weight="semibold" color="brandText">
            {label}
          </Text>
        }
        aria-busy={Boolean(pendingAction)}
        aria-live="polite"
        onPress={() => void handlePress()}
      />
      <LinkError errorText={errorText} />
    </>
  );
}
