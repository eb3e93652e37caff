import type { MovementType } from '@libreta/domain';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import { AmountText, ListRow, type ColorToken, type IconName } from '../../ui';
import { CategoryTile } from '../categories';
import type { ListedMovement } from './read-movements';
import { useTranslate } from './translations';

const ADJUSTMENT_STYLE = { icon: 'options-outline', amountColor: 'textSecondary' } as const;
const EXCHANGE_STYLE = { icon: 'swap-horizontal-outline', amountColor: 'savings' } as const;

const TYPE_STYLES: Record<MovementType, { icon: IconName; amountColor: ColorToken }> = {
  expense: { icon: 'arrow-up-outline', amountColor: 'textPrimary' },
  income: { icon: 'arrow-down-outline', amountColor: 'success' },
  saving: { icon: 'wallet-outline', amountColor: 'savings' },
  debt: { icon: 'swap-vertical-outline', amountColor: 'textSecondary' },
  withdrawal: { icon: 'wallet-outline', amountColor: 'savings' },
  balance_increase: ADJUSTMENT_STYLE,
  balance_decrease: ADJUSTMENT_STYLE,
  savings_increase: ADJUSTMENT_STYLE,
  savings_decrease: ADJUSTMENT_STYLE,
  usd_purchase: EXCHANGE_STYLE,
  usd_sale: EXCHANGE_STYLE,
  usd_purchase_to_savings: EXCHANGE_STYLE,
  usd_sale_from_savings: EXCHANGE_STYLE,
};

interface MovementRowProps {
  movement: ListedMovement;
  /** For lists that have no day headers. */
  hasDate?: boolean;
}

export const MovementRow = memo(function MovementRow({ movement, hasDate }: MovementRowProps): ReactNode {
  const t = useTranslate();
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const { id, type, amountMinor, currency, category, note, date } = movement;
  const { icon, amountColor } = TYPE_STYLES[type];
  const [title = '', detail] = [note, category?.name, t(type)].filter(Boolean);
  return (
    <ListRow
      testID="movement-row"
      title={title}
      subtitle={[detail, hasDate && formatDay(date, today)].filter(Boolean).join(' · ')}
      leading={<CategoryTile category={category} fallbackIcon={icon} />}
      value={
        <AmountText amountMinor={amountMinor} currency={currency} hasPlusSign={type === 'income'} color={amountColor} />
      }
      onPress={() => router.push(`/movements/${id}`)}
    />
  );
});
