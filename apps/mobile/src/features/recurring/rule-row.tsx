import { getDueStatus, type CalendarDate, type MovementTemplate } from '@libreta/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import { AmountText, ListRow, Text, type ColorToken, type IconName } from '../../ui';
import { CategoryTile, useCategory } from '../categories';
import { useTranslate } from './translations';

const AMOUNT_COLORS: Partial<Record<MovementTemplate['type'], ColorToken>> = { income: 'success', saving: 'savings' };

/** Returns a function that names a posting: "Recurring", or "Installment 1/3" for an `installmentLabel`. */
export function usePostingLabelFormatter(): (installmentLabel: string | null) => string {
  const t = useTranslate();
  return (label) => (label ? t('installmentLabel', { label }) : t('recurring'));
}

interface RuleRowProps {
  ruleId: string;
  /** The next posting, or the last template of a rule that has ended. */
  posting: MovementTemplate & { date?: CalendarDate };
  detail: string;
  fallbackIcon?: IconName;
}

export function RuleRow({ ruleId, posting, detail, fallbackIcon = 'repeat-outline' }: RuleRowProps): ReactNode {
  const t = useTranslate();
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const { type, amountMinor, currency, categoryId, note, date } = posting;
  const category = useCategory(categoryId);
  const isDueSoon = date && type === 'expense' && getDueStatus(date, today) === 'soon';
  return (
    <ListRow
      testID="rule-row"
      title={note || category?.name || t(type)}
      subtitle={
        date ? (
          <>
            {`${detail} · `}
            <Text variant="footnote" color={isDueSoon ? 'warning' : 'textSecondary'}>
              {formatDay(date, today)}
            </Text>
          </>
        ) : (
          detail
        )
      }
      leading={<CategoryTile category={category} fallbackIcon={fallbackIcon} />}
      value={
        <AmountText
          amountMinor={amountMinor}
          currency={currency}
          hasPlusSign={type === 'income'}
          color={AMOUNT_COLORS[type]}
        />
      }
      onPress={() => router.push(`/recurring/${ruleId}`)}
    />
  );
}
