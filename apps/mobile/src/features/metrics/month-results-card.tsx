import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { capitalizeText, formatMoney, NUMBER_SEPARATORS, useDateFormatter, useLanguage } from '../../i18n';
import { Card, Column, IconButton, Row, SPACING, Text } from '../../ui';
import { formatCompactAmount } from './chart-labels';
import { LineChart } from './line-chart';
import type { MetricsReport } from './read-metrics';
import { useTranslate } from './translations';

/** The result of each month, as a line or as a list. */
export function MonthResultsCard({ report: { monthResults, view } }: { report: MetricsReport }): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  const { formatDate } = useDateFormatter();
  const [isListVisible, setIsListVisible] = useState(false);
  const [selectedDate, setSelectedDate] = useState<string>();
  const rows = monthResults.flatMap(({ startDate, resultMinor }, index) =>
    resultMinor === null
      ? []
      : {
          index,
          startDate,
          month: capitalizeText(formatDate(startDate, 'monthYear')),
          amount: formatMoney(resultMinor, view.currency, { hasPlusSign: true, isInSentence: true }),
        },
  );
  const selectedRow = rows.find(({ startDate }) => startDate === selectedDate) ?? rows.at(-1);
  if (!selectedRow) return null;

  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="heading" headingLevel={2}>
            {t('monthResults')}
          </Text>
          {!isListVisible && (
            <Text isTabular testID="selected-month-result" variant="footnote" color="textSecondary">
              {`${selectedRow.month}: ${selectedRow.amount}`}
            </Text>
          )}
        </Column>
        <IconButton
          icon={isListVisible ? 'analytics-outline' : 'list-outline'}
          color="textSecondary"
          label={t(isListVisible ? 'showChart' : 'showList')}
          containerStyle={styles.toggle}
          onPress={() => setIsListVisible(!isListVisible)}
        />
      </Row>
      {isListVisible ? (
        rows.map(({ month, amount }) => (
          <Row key={month} accessible isSpread isWrapping testID="month-result-row">
            <Text variant="secondary" color="textSecondary">
              {month}
            </Text>
            <Text isTabular variant="secondary" weight="semibold">
              {amount}
            </Text>
          </Row>
        ))
      ) : (
        <LineChart
          series={monthResults.map((month) => ({
            label: formatDate(month.startDate, 'monthShort'),
            value: month.resultMinor,
          }))}
          description={`${t('monthResults')}: ${rows.map(({ month, amount }) => `${month}, ${amount}`).join('; ')}`}
          formatTick={(amountMinor) =>
            formatCompactAmount(amountMinor, view.currency, language, NUMBER_SEPARATORS.decimal)
          }
          selectedIndex={selectedRow.index}
          onSelect={(index) => setSelectedDate(index === null ? undefined : rows[index]?.startDate)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, toggle: { marginRight: -SPACING.sm } });
