import {
  ADJUSTMENT_TYPES,
  getOtherCurrency,
  MOVEMENT_EFFECTS,
  MOVEMENT_TYPE_LABELS,
  type Movement,
  type MovementType,
} from '@libreta/domain';
import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormatter, useLanguage } from '../../i18n';
import { useToday } from '../../state';
import { AmountText, Column, getLinkProps, ListRow, type ColorToken, type IconName } from '../../ui';
import { CategoryTile } from '../categories';
import { usePostingLabelFormatter } from '../recurring';
import { getMovementPath } from './movement-path';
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

/** An adjustment shows its sign. An exchange shows the dollars above the pesos, each with its sign. */
function MovementAmounts({ movement }: { movement: Movement }): ReactNode {
  const { type, amountMinor, currency, counterAmountMinor } = movement;
  const { balance, savings, counterBalance } = MOVEMENT_EFFECTS[type];
  const isSigned = type === 'income' || counterBalance !== 0 || ADJUSTMENT_TYPES.some((value) => value === type);
  const amount = (
    <AmountText
      amountMinor={isSigned ? (balance + savings) * amountMinor : amountMinor}
      currency={currency}
      hasPlusSign={isSigned}
      color={TYPE_STYLES[type].amountColor}
    />
  );
  if (!counterAmountMinor) return amount;
  return (
    <Column style={styles.amounts}>
      {amount}
      <AmountText
        hasPlusSign
        variant="footnote"
        color="textSecondary"
        amountMinor={counterBalance * counterAmountMinor}
        currency={getOtherCurrency(currency)}
      />
    </Column>
  );
}

/** Names what produced `movement`, when the user did not enter it. */
function useOriginLabel({ groupId, debtId, recurringRuleId, installmentLabel }: Movement): string | undefined {
  const t = useTranslate();
  const formatPostingLabel = usePostingLabelFormatter();
  if (groupId) return t('groupShare');
  if (debtId) return t('debtPayment');
  return recurringRuleId ? formatPostingLabel(installmentLabel) : undefined;
}

interface MovementRowProps {
  movement: ListedMovement;
  /** For lists that have no day headers. */
  hasDate?: boolean;
}

/** Compared by value, because an insertion gives each later movement of a query's result a new identity. */
export const MovementRow = memo(function MovementRow({ movement, hasDate }: MovementRowProps): ReactNode {
  const language = useLanguage();
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const originLabel = useOriginLabel(movement);
  const { type, category, note, date } = movement;
  const [title = '', detail] = [note, category?.name, MOVEMENT_TYPE_LABELS[type][language]].filter(Boolean);
  return (
    <ListRow
      testID="movement-row"
      title={title}
      subtitle={[originLabel ?? detail, hasDate && formatDay(date, today)].filter(Boolean).join(' · ')}
      leading={<CategoryTile category={category} fallbackIcon={TYPE_STYLES[type].icon} />}
      value={<MovementAmounts movement={movement} />}
      {...getLinkProps(getMovementPath(movement))}
    />
  );
}, dequal);

const styles = StyleSheet.create({ amounts: { alignItems: 'flex-end' } });
