import { countDaysBetween, getDueStatus, produceDebtMovements, RECORD_COLORS, type Debt } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import { AmountText, getLinkProps, IconTile, ListRow, Text, type ColorToken, type ListRowProps } from '../../ui';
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

interface DebtRowProps extends Pick<ListRowProps, 'leadingControl' | 'trailingControl'> {
  debt: Debt;
  /** For lists whose section title does not say who owes whom. */
  hasDirection?: boolean;
}

export function DebtRow({ debt, hasDirection, ...controls }: DebtRowProps): ReactNode {
  const t = useTranslate();
  const statusText = useStatusText(debt);
  const { id, counterpart, direction, amountMinor, currency, note } = debt;
  const isPaid = debt.status === 'paid';
  const directionText = isPaid ? t(`${direction}_paid`) : hasDirection && t(direction);
  const tile = isPaid ? (
    <IconTile icon="checkmark-outline" />
  ) : (
    <IconTile icon="swap-vertical-outline" color={RECORD_COLORS.violet.light} />
  );
  return (
    <ListRow
      testID="debt-row"
      title={counterpart}
      subtitle={
        statusText ? (
          <>
            {directionText && `${directionText} · `}
            <Text variant="footnote" color={statusText.color}>
              {statusText.text}
            </Text>
            {!directionText && note !== '' && `\n${note}`}
          </>
        ) : (
          [directionText, note].filter(Boolean).join(' · ')
        )
      }
      leading={!controls.leadingControl && tile}
      value={
        <AmountText
          amountMinor={amountMinor}
          currency={currency}
          color={isPaid || hasDirection ? 'textSecondary' : undefined}
        />
      }
      {...controls}
      {...getLinkProps(`/debts/${id}`)}
    />
  );
}
