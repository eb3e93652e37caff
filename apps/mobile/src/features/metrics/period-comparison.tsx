import { CASH_FLOWS } from '@libreta/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney, formatNumber, useDateFormatter } from '../../i18n';
import { AmountText, ListGroup, ListRow, Section, SPACING, Text } from '../../ui';
import { formatPeriod } from '../movements';
import type { MetricsReport } from './read-metrics';
import { useTranslate } from './translations';

const COMPARED_TOTALS = [...CASH_FLOWS, 'result'] as const;

export function PeriodComparison({ report }: { report: MetricsReport }): ReactNode {
  const t = useTranslate();
  const dateFormatter = useDateFormatter();
  const { totals, previousTotals, previousExpenseToDate, today, view } = report;
  return (
    <Section title={t('changeFrom', { period: formatPeriod(dateFormatter, report, -1) })}>
      {previousExpenseToDate && (
        <Text variant="footnote" color="textSecondary" style={styles.note}>
          {t('periodInProgress', {
            date: dateFormatter.formatDay(previousExpenseToDate.date, today),
            amount: formatMoney(previousExpenseToDate.amountMinor, view.currency),
          })}
        </Text>
      )}
      <ListGroup>
        {COMPARED_TOTALS.filter((name) => totals[name] !== 0 || previousTotals[name] !== 0).map((name) => {
          const changeMinor = totals[name] - previousTotals[name];
          // A percentage of a zero or negative base has no meaning.
          const percent = previousTotals[name] > 0 ? Math.round(Math.abs(changeMinor / previousTotals[name]) * 100) : 0;
          const textKey = percent === 0 ? 'previousAmount' : changeMinor > 0 ? 'percentMore' : 'percentLess';
          const amount = formatMoney(previousTotals[name], view.currency, { isInSentence: true });
          return (
            <ListRow
              key={name}
              testID={`metrics-change-${name}`}
              title={t(name)}
              subtitle={t(textKey, { percent: formatNumber(percent), amount })}
              value={<AmountText hasPlusSign amountMinor={changeMinor} currency={view.currency} />}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ note: { marginBottom: SPACING.md } });
