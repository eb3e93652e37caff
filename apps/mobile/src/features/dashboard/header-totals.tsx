import { getOtherCurrency } from '@libreta/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../i18n';
import { AmountText, Column, LargeAmount, Row, Text } from '../../ui';
import type { DashboardTotals } from './queries';
import { useTranslate } from './translations';

const LABEL_PROPS = { variant: 'footnote', color: 'headerTextSecondary' } as const;

/** `totals` has one element, or one per currency while "Total" has no rate. */
interface TotalsProps {
  totals: DashboardTotals[];
}

export function Balance({ totals }: TotalsProps): ReactNode {
  return (
    <Column accessible>
      <Text {...LABEL_PROPS}>{useTranslate()('balance')}</Text>
      {totals.map(({ currency, balanceMinor }, index) => (
        <LargeAmount
          key={index}
          testID={index === 0 ? 'balance' : 'other-balance'}
          amountMinor={balanceMinor}
          currency={currency}
          color="textOnBrand"
          detailColor="headerTextSecondary"
        />
      ))}
    </Column>
  );
}

export function OtherBalance({ currency, otherBalanceMinor }: DashboardTotals): ReactNode {
  const otherCurrency = getOtherCurrency(currency);
  return (
    <Text {...LABEL_PROPS} testID="other-balance">
      {useTranslate()(`balanceIn${otherCurrency}`, { amount: formatMoney(otherBalanceMinor, otherCurrency) })}
    </Text>
  );
}

export function ResultAndSavings({ totals }: TotalsProps): ReactNode {
  const t = useTranslate();
  const figures = [
    { field: 'resultMinor', label: t('monthResult'), testID: 'month-result' },
    { field: 'savingsMinor', label: t('savings'), testID: 'savings' },
  ] as const;
  return (
    <Row isWrapping gap="md">
      {figures.map(({ field, label, testID }) => (
        <Column key={field} accessible style={styles.figure}>
          <Text {...LABEL_PROPS}>{label}</Text>
          {totals.map((viewTotals, index) => (
            <AmountText
              key={index}
              hasPlusSign={field === 'resultMinor'}
              testID={index === 0 ? testID : undefined}
              amountMinor={viewTotals[field]}
              currency={viewTotals.currency}
              color="textOnBrand"
            />
          ))}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '45%' } });
