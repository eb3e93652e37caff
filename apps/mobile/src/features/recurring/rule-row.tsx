import { getDueStatus, MOVEMENT_TYPE_LABELS, type CalendarDate, type MovementTemplate } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useDateFormatter, useLanguage } from '../../i18n';
import { useToday } from '../../state';
import { AmountText, getLinkProps, ListRow, Text, type ColorToken, type IconName } from '../../ui';
import { CategoryTile, useCategory } from '../categories';

const AMOUNT_COLORS: Partial<Record<MovementTemplate['type'], ColorToken>> = { income: 'success', saving: 'savings' };

interface RuleRowProps {
  ruleId: string;
  /** The next posting, or the last template of a rule that has ended. */
  posting: MovementTemplate & { date?: CalendarDate };
  detail: string;
  fallbackIcon?: IconName;
}

export function RuleRow({ ruleId, posting, detail, fallbackIcon = 'repeat-outline' }: RuleRowProps): ReactNode {
  const language = useLanguage();
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const { type, amountMinor, currency, categoryId, note, date } = posting;
  const category = useCategory(categoryId);
  const isDueSoon = date && type === 'expense' && getDueStatus(date, today) === 'soon';
  return (
    <ListRow
      testID="rule-row"
      title={note || category?.name || MOVEMENT_TYPE_LABELS[type][language]}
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
      {...getLinkProps(`/recurring/${ruleId}`)}
    />
  );
}
