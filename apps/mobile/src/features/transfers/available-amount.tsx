import {
  computeMoneyTotals,
  MAX_AMOUNT_MINOR,
  toAmountDraft,
  type Currency,
  type Fund,
  type Movement,
} from '@libreta/domain';
import type { ReactNode } from 'react';
import { formatMoney } from '../../i18n';
import { useToday } from '../../state';
import { ErrorNotice, Notice } from '../../ui';
import { useFundAmounts } from './queries';
import { useTranslate } from './translations';

interface AvailableAmountProps {
  fund: Fund;
  currency: Currency;
  /** What the form takes out of the fund. */
  amountMinor: number;
  /** The movement being edited; its stored effect is left out. */
  movement?: Movement;
  onUseAll: (amountDraft: string) => void;
}

/** Shows what a fund holds and warns when a form takes more. It never blocks, since the ledger may be incomplete. */
export function AvailableAmount({ fund, currency, amountMinor, movement, onUseAll }: AvailableAmountProps): ReactNode {
  const t = useTranslate();
  const { currentData: amounts, error, refetch } = useFundAmounts({ fund, currency, today: useToday() });
  if (error || !amounts) return <ErrorNotice error={error} onRetry={refetch} />;
  const storedEffectMinor = computeMoneyTotals(movement ? [movement] : [])[currency][`${fund}Minor`];
  const availableMinor = amounts.currentMinor + amounts.futureMinor - storedEffectMinor;
  const isExceeded = amountMinor > Math.max(availableMinor, 0);
  const message = t(`${fund}Available`, { amount: formatMoney(availableMinor, currency, { isInSentence: true }) });
  const canUseAll = availableMinor > 0 && availableMinor <= MAX_AMOUNT_MINOR;
  return (
    <Notice
      tone={isExceeded ? 'warning' : 'neutral'}
      message={isExceeded ? `${message} ${t('goesNegative')}` : message}
      action={canUseAll ? { label: t('useAll'), onPress: () => onUseAll(toAmountDraft(availableMinor)) } : undefined}
    />
  );
}
