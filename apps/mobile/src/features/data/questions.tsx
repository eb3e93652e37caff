import { DATE_ORDERS, type AmbiguousDate, type DateOrder } from '@libreta/domain/import';
import type { ReactNode } from 'react';
import { useDateFormatter } from '../../i18n';
import { Column, SegmentedControl, Text, type ChoiceProps } from '../../ui';
import { useTranslate } from './translations';

export function Question<Value>({ label, ...choiceProps }: ChoiceProps<Value> & { label: string }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="heading" headingLevel={2}>
        {label}
      </Text>
      <SegmentedControl label={label} {...choiceProps} />
    </Column>
  );
}

interface DateOrderQuestionProps extends Omit<ChoiceProps<DateOrder | undefined>, 'options'> {
  ambiguousDate: AmbiguousDate | null;
}

export function DateOrderQuestion({ ambiguousDate, ...choiceProps }: DateOrderQuestionProps): ReactNode {
  const t = useTranslate();
  const { formatDate } = useDateFormatter();
  if (!ambiguousDate) return null;
  const options = DATE_ORDERS.map((value) => ({ value, label: formatDate(ambiguousDate[value], 'dayMonthYear') }));
  return <Question {...choiceProps} label={t('dateQuestion', { text: ambiguousDate.text })} options={options} />;
}
