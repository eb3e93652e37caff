import type { CurrencyAmount } from '@libreta/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../lists/list-group';
import { AmountText } from './amounts';
import { Column } from './stack';
import { Text } from './text';

/** Labelled totals above a list, with one line per currency. A total without `amounts` is not drawn. */
export function CurrencyTotals({ totals }: { totals: { label: string; amounts: CurrencyAmount[] }[] }): ReactNode {
  const visibleTotals = totals.filter(({ amounts }) => amounts.length > 0);
  if (visibleTotals.length === 0) return null;
  return (
    <Card testID="currency-totals" style={styles.totals}>
      {visibleTotals.map(({ label, amounts }) => (
        <Column key={label} accessible style={styles.total}>
          <Text variant="footnote" color="textSecondary">
            {label}
          </Text>
          {amounts.map(({ currency, amountMinor }) => (
            <AmountText key={currency} variant="title" amountMinor={amountMinor} currency={currency} />
          ))}
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap' },
  total: { flexGrow: 1, minWidth: '45%' },
});
