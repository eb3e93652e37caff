import type { CalendarDate } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useCommonTranslate, useDateFormatter } from '../../i18n';
import { IconButton } from '../basics/buttons';
import { Icon } from '../basics/icon';
import { Column, Row } from '../basics/stack';
import { PickerRow } from './picker-row';
import type { PickerRowProps } from './picker-row.types';

interface ValueRowProps extends Pick<PickerRowProps, 'label' | 'value' | 'onChange' | 'error'> {
  /** Makes the value optional: a button clears it. */
  onClear?: () => void;
  /** Shown while `value` is null. */
  emptyText?: string;
}

function ClearablePickerRow({ onClear, emptyText, ...props }: ValueRowProps & PickerRowProps): ReactNode {
  const t = useCommonTranslate();
  return (
    <Row>
      <Column isFlexible>
        <PickerRow {...props} valueText={props.valueText || (emptyText ?? t('none'))} />
      </Column>
      {onClear && props.value !== null && (
        <IconButton
          icon="close-circle"
          color="textTertiary"
          label={t('clearField', { label: props.label })}
          onPress={onClear}
        />
      )}
    </Row>
  );
}

export function DateRow({ today, ...props }: ValueRowProps & { today: CalendarDate }): ReactNode {
  const { formatDay } = useDateFormatter();
  const valueText = props.value ? formatDay(props.value, today) : '';
  return (
    <ClearablePickerRow
      {...props}
      mode="date"
      leading={<Icon name="calendar-outline" />}
      defaultValue={today}
      valueText={valueText}
    />
  );
}

export function TimeRow(props: ValueRowProps): ReactNode {
  return (
    <ClearablePickerRow
      {...props}
      mode="time"
      leading={<Icon name="time-outline" />}
      defaultValue="09:00"
      valueText={props.value ?? ''}
    />
  );
}
