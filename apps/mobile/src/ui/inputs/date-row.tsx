import type { CalendarDate } from '@libreta/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTranslate, useDateFormatter } from '../../i18n';
import { IconButton } from '../basics/buttons';
import { Icon } from '../basics/icon';
import { Column, Row } from '../basics/stack';
import { SPACING } from '../theme/tokens';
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
  const isClearable = Boolean(onClear) && props.value !== null;
  return (
    <Row>
      <Column isFlexible>
        <PickerRow {...props} hasChevron={!isClearable} valueText={props.valueText || (emptyText ?? t('none'))} />
      </Column>
      {isClearable && (
        <IconButton
          icon="close-circle"
          color="textTertiary"
          label={t('clearField', { label: props.label })}
          containerStyle={styles.clearButton}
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

// The button covers the row's padding, so that it stands where the chevron would.
const styles = StyleSheet.create({ clearButton: { marginLeft: -SPACING.lg, marginRight: 2 } });
