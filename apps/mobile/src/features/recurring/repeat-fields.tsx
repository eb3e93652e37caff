import {
  addMonthsToDate,
  countOccurrences,
  getRuleSchedule,
  listRulePostings,
  MAX_DATE,
  RULE_FREQUENCIES,
  type RuleTerms,
} from '@libreta/domain';
import type { ReactNode } from 'react';
import { capitalizeText, formatMoney, formatNumber, useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import {
  DateRow,
  defineStyles,
  Icon,
  ListRow,
  Notice,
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

/** Says how much each installment of `plan` is, once it has an amount. */
function useInstallmentsText(plan: RuleTerms | null): string | undefined {
  const t = useTranslate();
  const installments = plan?.installmentCount && plan.template.amountMinor ? listRulePostings(plan, MAX_DATE) : [];
  const amounts = installments.map(({ amountMinor, currency }) => formatMoney(amountMinor, currency));
  const groups = [...new Set(amounts)].map((amount) =>
    t('installmentGroup', { amount, installmentCount: amounts.filter((candidate) => candidate === amount).length }),
  );
  return groups.join(' + ') || undefined;
}

interface RepeatFieldsProps {
  fields: FormFields<RepeatValues>;
  /** The rule that the form would save. */
  rule: RuleTerms | null;
  canUseInstallments: boolean;
}

function InstallmentRows({ fields }: Pick<RepeatFieldsProps, 'fields'>): ReactNode {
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
export function RepeatFields({ fields, rule, canUseInstallments }: RepeatFieldsProps): ReactNode {
  const t = useTranslate();
  const installmentsText = useInstallmentsText(rule);
  const { value: repeat, onChange } = fields.repeat;
  const getSwitchProps = (mode: RepeatValues['repeat']): FieldProps<boolean> => ({
    value: repeat === mode,
    onChange: (isOn) => onChange(isOn ? mode : 'none'),
  });
  return (
    <>
      <SwitchRow icon="repeat-outline" label={t('recurring')} {...getSwitchProps('recurring')} />
      {repeat === 'recurring' && (
        <>
          <Separator />
          <ScheduleRows frequency={fields.frequency} endDate={fields.endDate} />
        </>
      )}
      {canUseInstallments && repeat !== 'recurring' && (
        <>
          <Separator />
          <SwitchRow
            icon="card-outline"
            label={t('inInstallments')}
            subtitle={installmentsText}
            {...getSwitchProps('installments')}
          />
        </>
      )}
      {repeat === 'installments' && <InstallmentRows fields={fields} />}
    </>
  );
}

/** Says how many movements saving `rule` posts at once, or else when its first one is due. */
export function PostingNotice({ rule }: { rule: Omit<RuleTerms, 'template' | 'templateChanges'> }): ReactNode {
  const t = useTranslate();
  const { formatDate } = useDateFormatter();
  const count = countOccurrences(getRuleSchedule(rule), useToday());
  const values = { count, formattedCount: formatNumber(count), date: formatDate(rule.startDate, 'dayMonthYear') };
  return (
    <Notice tone={count > 1 ? 'warning' : 'neutral'} message={t(count > 0 ? 'willPost' : 'willPostLater', values)} />
  );
}

const useStyles = defineStyles((colors) => ({
  countInput: {
    width: 64,
    marginRight: SPACING.sm,
    borderRadius: RADII.segment,
    backgroundColor: colors.surfaceMuted,
    textAlign: 'center',
  },
}));
