import { addMonthsToDate, RULE_FREQUENCIES } from '@libreta/domain';
import { useState, type ReactNode } from 'react';
import { capitalizeText, useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import {
  DateRow,
  defineStyles,
  Icon,
  ListRow,
  PlainInput,
  RADII,
  SelectRow,
  Separator,
  SPACING,
  SwitchRow,
  type FieldProps,
  type FormFields,
} from '../../ui';
import type { RepeatValues } from './repeat-values';
import { useTranslate } from './translations';

const FIRST_MONTH_OPTION_COUNT = 13;

/** Two rows of a `ListGroup`. */
export function ScheduleRows({
  frequency,
  endDate,
}: Pick<FormFields<RepeatValues>, 'frequency' | 'endDate'>): ReactNode {
  const t = useTranslate();
  return (
    <>
      <SelectRow
        icon="time-outline"
        label={t('frequency')}
        options={RULE_FREQUENCIES.map((value) => ({ value, label: t(value) }))}
        {...frequency}
      />
      <Separator />
      <DateRow
        label={t('endDate')}
        today={useToday()}
        emptyText={t('noEndDate')}
        onClear={() => endDate.onChange(null)}
        {...endDate}
      />
    </>
  );
}

interface RepeatFieldsProps {
  fields: FormFields<RepeatValues>;
  canUseInstallments: boolean;
}

function InstallmentRows({ fields, autoFocus }: Pick<RepeatFieldsProps, 'fields'> & { autoFocus: boolean }): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const countField = fields.installmentCount;
  const monthOptions = Array.from({ length: FIRST_MONTH_OPTION_COUNT }, (_, offset) => ({
    value: offset,
    label: capitalizeText(formatDate(addMonthsToDate(fields.date.value, offset), 'monthYear')),
  }));
  return (
    <>
      <Separator />
      <ListRow
        title={t('installmentCountLabel')}
        subtitle={countField.error}
        subtitleColor="danger"
        leading={<Icon name="layers-outline" />}
        trailingControl={
          <PlainInput
            {...countField}
            selectTextOnFocus
            autoFocus={autoFocus}
            label={t('installmentCountLabel')}
            inputMode="numeric"
            style={styles.countInput}
          />
        }
      />
      <Separator />
      <SelectRow
        icon="calendar-number-outline"
        label={t('firstInstallment')}
        options={monthOptions}
        {...fields.firstMonthOffset}
      />
    </>
  );
}

/** The "Recurring" and "In installments" switches of the Movement form, with the fields of the one that is on. */
export function RepeatFields({ fields, canUseInstallments }: RepeatFieldsProps): ReactNode {
  const t = useTranslate();
  const { value: repeat, onChange } = fields.repeat;
  // Focusing the count after the switch is turned on scrolls it out from under the form's footer.
  const [initialRepeat] = useState(repeat);
  const getSwitchProps = (mode: RepeatValues['repeat']): FieldProps<boolean> => ({
    value: repeat === mode,
    onChange: (isOn) => onChange(isOn ? mode : 'none'),
  });
  const hasRecurringSwitch = repeat !== 'installments';
  const hasInstallmentsSwitch = canUseInstallments && repeat !== 'recurring';
  return (
    <>
      {hasRecurringSwitch && (
        <SwitchRow icon="repeat-outline" label={t('recurring')} {...getSwitchProps('recurring')} />
      )}
      {hasRecurringSwitch && (hasInstallmentsSwitch || repeat === 'recurring') && <Separator />}
      {repeat === 'recurring' && <ScheduleRows frequency={fields.frequency} endDate={fields.endDate} />}
      {hasInstallmentsSwitch && (
        <SwitchRow icon="card-outline" label={t('inInstallments')} {...getSwitchProps('installments')} />
      )}
      {repeat === 'installments' && <InstallmentRows fields={fields} autoFocus={initialRepeat !== repeat} />}
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  countInput: {
    // Holds three digits at a font scale of 2.
    width: 68,
    marginRight: SPACING.sm,
    borderRadius: RADII.segment,
    backgroundColor: colors.surfaceMuted,
    textAlign: 'center',
  },
}));
