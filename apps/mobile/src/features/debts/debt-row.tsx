import { countDaysBetween, getDueStatus, produceDebtMovements, RECORD_COLORS, type Debt } from '@libreta/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import { AmountText, IconTile, ListRow, Text, type ColorToken } from '../../ui';
import { useTranslate } from './translations';

const DUE_COLORS = { overdue: 'danger', soon: 'warning', later: 'textSecondary' } as const;

/** Says when `debt` was paid or is due; it is null for an open debt without a due date. */
function useStatusText(debt: Debt): { text: string; color: ColorToken } | null {
  const t = useTranslate();
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const [payment] = produceDebtMovements(debt);
  if (payment) return { text: formatDay(payment.date, today), color: 'textSecondary' };
  if (!debt.dueDate) return null;
  const status = getDueStatus(debt.dueDate, today);
  const count = Math.abs(countDaysBetween(today, debt.dueDate));
  const text = count === 0 ? t('dueToday') : t(status, { count, date: formatDay(debt.dueDate, today) });
  return { text, color: DUE_COLORS[status] };
}

interface DebtRowProps {
  debt: Debt;
  /** For lists whose section title does not say who owes whom. */
  hasDirection?: boolean;
  trailingControl?: ReactNode;
}

export function DebtRow({ debt, hasDirection, trailingControl }: DebtRowProps): ReactNode {
  const t = useTranslate();
  const statusText = useStatusText(debt);
  const { id, counterpart, direction, amountMinor, currency, note } = debt;
  const isPaid = debt.status === 'paid';
  const directionText = isPaid ? t(`${direction}_paid`) : hasDirection && t(direction);
  const detail = (statusText && directionText) || [directionText, note].filter(Boolean).join(' · ');
  return (
    <ListRow
      testID="debt-row"
      title={counterpart}
      subtitle={
        statusText ? (
          <>
            {detail && `${detail} · `}
            <Text variant="footnote" color={statusText.color}>
              {statusText.text}
            </Text>
          </>
        ) : (
          detail
        )
      }
      leading={
        isPaid ? (
          <IconTile icon="checkmark-outline" />
        ) : (
          <IconTile icon="swap-vertical-outline" color={RECORD_COLORS.violet.light} />
        )
      }
      value={
        <AmountText
          amountMinor={amountMinor}
          currency={currency}
          color={isPaid || hasDirection ? 'textSecondary' : undefined}
        />
      }
      trailingControl={trailingControl}
      onPress={() => router.push(`/debts/${id}`)}
    />
  );
}
