import { getOtherCurrency } from '@libreta/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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

export function OtherBalance({ currency, otherTotals }: DashboardTotals): ReactNode {
  const otherCurrency = getOtherCurrency(currency);
  return (
    <Row accessible isWrapping testID="other-balance">
      <Text {...LABEL_PROPS}>{`${useTranslate()(`balanceIn${otherCurrency}`)}:\u00A0`}</Text>
      <AmountText {...LABEL_PROPS} isTabular={false} amountMinor={otherTotals.balanceMinor} currency={otherCurrency} />
    </Row>
  );
}

interface ResultAndSavingsProps extends TotalsProps {
  /** Adds under each figure that of the other currency, unless it is zero. */
  hasOtherCurrency: boolean;
}

export function ResultAndSavings({ totals, hasOtherCurrency }: ResultAndSavingsProps): ReactNode {
  const [firstTotals] = totals;
  const t = useTranslate();
  const figures = [
    { field: 'resultMinor', label: t('monthResult'), testID: 'month-result' },
    { field: 'savingsMinor', label: t('savings'), testID: 'savings' },
  ] as const;
  return (
    <Row isWrapping gap="md" style={styles.figures}>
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
          {hasOtherCurrency && firstTotals && firstTotals.otherTotals[field] !== 0 && (
            <AmountText
              {...LABEL_PROPS}
              isTabular={false}
              hasPlusSign={field === 'resultMinor'}
              testID={`other-${testID}`}
              amountMinor={firstTotals.otherTotals[field]}
              currency={getOtherCurrency(firstTotals.currency)}
            />
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start' }, figure: { flexGrow: 1, minWidth: '45%' } });
