import type { ReactNode } from 'react';
import { askChoice, SwitchRow, type FieldProps } from '../../ui';
import { LinkError } from './link-error';
import { useTranslate } from './translations';
import { useCalendarLink } from './use-calendar-link';

/** The task form's switch. Turning it on without a linked calendar offers to connect one. */
export function CalendarSyncRow({ value, onChange, error }: FieldProps<boolean>): ReactNode {
  const t = useTranslate();
  const { status, pendingAction, errorText, connectCalendar } = useCalendarLink();
  const subtitleKey = pendingAction ?? (value && status !== 'linked' ? 'waitsForConnection' : undefined);

  const changeValue = async (isEnabled: boolean): Promise<void> => {
    onChange(isEnabled);
    if (!isEnabled || status === 'linked') return;
    const shouldConnect = await askChoice({
      title: t('connectTitle'),
      message: t('connectMessage'),
      choices: [{ value: true, label: t('connect') }],
      cancelLabel: t('notNow'),
    });
    if (shouldConnect) await connectCalendar();
  };

  return (
    <>
      <SwitchRow
        icon="sync-outline"
        label={t('syncTask')}
        subtitle={subtitleKey && t(subtitleKey)}
        value={value}
        error={error}
        onChange={(isEnabled) => void changeValue(isEnabled)}
      />
      {value && <LinkError errorText={errorText} />}
    </>
  );
}
