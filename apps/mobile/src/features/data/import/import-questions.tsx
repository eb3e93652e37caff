import { DATE_ORDERS } from '@libreta/domain/import';
import type { ReactNode } from 'react';
import { useDateFormatter } from '../../../i18n';
import { Card, SegmentedControl, Text, type ChoiceProps } from '../../../ui';
import type { ImportOptions, ImportPlan } from './plan-import';
import { useTranslate } from './translations';

export const POSITIVE_TYPES = ['expense', 'income'] as const;

export interface ImportOptionsProps {
  options: ImportOptions;
  onChange: (changedOptions: Partial<ImportOptions>) => void;
}

/** A list of expenses and a list of incomes look the same when no amount has a sign. */
export function isSignAmbiguous(plan: ImportPlan): boolean {
  return plan.isTypedBySign && !plan.hasNegativeAmounts && plan.newMovements.length + plan.duplicateCount > 0;
}

export function hasOpenQuestion(plan: ImportPlan, { dateOrder, positiveType }: ImportOptions): boolean {
  return (plan.ambiguousDate !== null && !dateOrder) || (isSignAmbiguous(plan) && !positiveType);
}

function Question<Value>({ label, ...choiceProps }: ChoiceProps<Value> & { label: string }): ReactNode {
  return (
    <Card>
      <Text variant="heading" headingLevel={2}>
        {label}
      </Text>
      <SegmentedControl label={label} {...choiceProps} />
    </Card>
  );
}

/** Asks what the file itself leaves open. */
export function ImportQuestions({ plan, options, onChange }: ImportOptionsProps & { plan: ImportPlan }): ReactNode {
  const t = useTranslate();
  const { formatDate } = useDateFormatter();
  const { ambiguousDate } = plan;
  return (
    <>
      {ambiguousDate && (
        <Question
          label={t('dateQuestion', { text: ambiguousDate.text })}
          options={DATE_ORDERS.map((value) => ({ value, label: formatDate(ambiguousDate[value], 'dayMonthYear') }))}
          value={options.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {isSignAmbiguous(plan) && (
        <Question
          label={t('signQuestion')}
          options={POSITIVE_TYPES.map((value) => ({ value, label: t(value) }))}
          value={options.positiveType}
          onChange={(positiveType) => onChange({ positiveType })}
        />
      )}
    </>
  );
}
