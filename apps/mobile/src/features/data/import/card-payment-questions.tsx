import type { ReactNode } from 'react';
import { formatMoney, useDateFormatter } from '../../../i18n';
import { SwitchRow } from '../../../ui';
import { ExpandableSection } from '../expandable-section';
import { Question } from '../questions';
import type { CardPaymentPlan, PlannedPayment } from './plan-card-payments';
import { useTranslate } from './translations';

interface CardPaymentQuestionsProps extends CardPaymentPlan {
  /** Newer than `payments` while the next plan is computed. */
  isOmittedByPaymentId: Record<string, boolean> | undefined;
  onChange: (isOmittedByPaymentId: Record<string, boolean>) => void;
}

/** One question for the payments that match no statement exactly, and a switch for each payment. */
export function CardPaymentQuestions({
  origin,
  payments,
  isOmittedByPaymentId,
  onChange,
}: CardPaymentQuestionsProps): ReactNode {
  const t = useTranslate();
  const { formatDate } = useDateFormatter();
  const getChoice = (payment: PlannedPayment): boolean | undefined =>
    isOmittedByPaymentId?.[payment.id] ?? payment.isOmitted;
  const setChoice = (chosenPayments: PlannedPayment[], isOmitted: boolean): void =>
    onChange({
      ...Object.fromEntries(payments.map((payment) => [payment.id, getChoice(payment) ?? false])),
      ...Object.fromEntries(chosenPayments.map(({ id }) => [id, isOmitted])),
    });
  const inexactPayments = payments.filter(({ statement }) => !statement?.isExact);
  const [answer, ...otherAnswers] = new Set(inexactPayments.map(getChoice));
  const hasExactPayment = inexactPayments.length < payments.length;
  const question = inexactPayments.length > 0 && (
    <Question
      label={t(hasExactPayment ? 'otherPaymentQuestion' : `${origin}PaymentQuestion`, {
        count: inexactPayments.length,
      })}
      options={[
        { value: true, label: t(`${origin}PaymentOmit`) },
        { value: false, label: t(`${origin}PaymentKeep`) },
      ]}
      value={otherAnswers.length > 0 ? undefined : answer}
      onChange={(isOmitted) => setChoice(inexactPayments, isOmitted === true)}
    />
  );

  return (
    <>
      {!hasExactPayment && question}
      <ExpandableSection
        title={t(`${origin}Payments`)}
        items={payments}
        renderRow={(payment) => {
          const detail = `${formatMoney(payment.amountMinor, payment.currency)} · ${formatDate(payment.date, 'dayMonthYear')}`;
          return (
            <SwitchRow
              key={payment.id}
              label={payment.note || t('cardPayment')}
              subtitle={payment.statement?.isExact ? `${detail}\n${t(`${origin}PaymentExact`)}` : detail}
              value={getChoice(payment) ?? false}
              onChange={(isOmitted) => setChoice([payment], isOmitted)}
            />
          );
        }}
      />
      {hasExactPayment && question}
    </>
  );
}
