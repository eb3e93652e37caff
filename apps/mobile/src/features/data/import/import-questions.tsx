import type { ReactNode } from 'react';
import { DateOrderQuestion, Question } from '../questions';
import { CardPaymentQuestions } from './card-payment-questions';
import type { ImportOptions, ImportPlan } from './plan-import';
import { useTranslate } from './translations';

export const POSITIVE_TYPES = ['expense', 'income'] as const;

export interface ImportOptionsProps {
  options: ImportOptions;
  onChange: (changedOptions: Partial<ImportOptions>) => void;
}

export function isSignAmbiguous(plan: ImportPlan): boolean {
  return plan.isTypedBySign && plan.isMostlyPositive;
}

export function hasOpenQuestion(plan: ImportPlan, options: ImportOptions): boolean {
  return (
    (plan.ambiguousDate !== null && !options.dateOrder) ||
    (isSignAmbiguous(plan) && !options.positiveType) ||
    plan.cardPayments.payments.some(({ isOmitted }) => isOmitted === undefined)
  );
}

/** Asks what the file itself leaves open. */
export function ImportQuestions({ plan, options, onChange }: ImportOptionsProps & { plan: ImportPlan }): ReactNode {
  const t = useTranslate();
  return (
    <>
      <DateOrderQuestion
        ambiguousDate={plan.ambiguousDate}
        value={options.dateOrder}
        onChange={(dateOrder) => onChange({ dateOrder })}
      />
      {isSignAmbiguous(plan) && (
        <Question
          label={t('signQuestion')}
          options={POSITIVE_TYPES.map((value) => ({ value, label: t(value) }))}
          value={options.positiveType}
          onChange={(positiveType) => onChange({ positiveType })}
        />
      )}
      <CardPaymentQuestions
        {...plan.cardPayments}
        isOmittedByPaymentId={options.isOmittedByPaymentId}
        onChange={(isOmittedByPaymentId) => onChange({ isOmittedByPaymentId })}
      />
    </>
  );
}
