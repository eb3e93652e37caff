import { DATE_ORDERS, type AmbiguousDate, type DateOrder } from '@libreta/domain/import';
import type { ReactNode } from 'react';
import { useDateFormatter } from '../../i18n';
import { Icon, ListGroup, ListRow, Section, type ChoiceProps } from '../../ui';
import { useTranslate } from './translations';

export function Question<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }): ReactNode {
  return (
    <Section title={label}>
      <ListGroup role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            leading={<Icon name={option.value === value ? 'radio-button-on' : 'radio-button-off'} color="brandText" />}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListGroup>
    </Section>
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
