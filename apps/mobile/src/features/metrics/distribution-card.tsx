import { CASH_FLOWS, RECORD_COLORS } from '@libreta/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoney, NUMBER_SEPARATORS, useCommonTranslate, useLanguage } from '../../i18n';
import {
  AmountText,
  Card,
  Column,
  defineStyles,
  MIN_TARGET_SIZE,
  RADII,
  Row,
  Separator,
  SPACING,
  Text,
  Touchable,
  useColors,
  useRecordColor,
} from '../../ui';
import { formatCompactAmount, formatShare } from './chart-labels';
import { DonutChart } from './donut-chart';
import type { MetricsReport } from './read-metrics';
import { useTranslate } from './translations';

/** The period's totals, as the legend of their donut, and its result. */
export function DistributionCard({ report: { totals, view } }: { report: MetricsReport }): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const styles = useStyles();
  const language = useLanguage();
  const { success, savings } = useColors();
  const flowColors = { income: success, expense: useRecordColor(RECORD_COLORS.orange.light), saving: savings };
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const totalMinor = CASH_FLOWS.reduce((sum, flow) => sum + Math.max(totals[flow], 0), 0);
  const series = CASH_FLOWS.map((flow) => {
    const value = totals[flow];
    const share = value > 0 ? tCommon('percent', { percent: formatShare(value, totalMinor) }) : null;
    return { flow, value, share, color: flowColors[flow], label: share ? `${t(flow)} · ${share}` : t(flow) };
  });
  const selectedItem = series.find((_, index) => index === selectedIndex);
  const valuesText = series.map(({ label, value }) => `${label}, ${formatMoney(value, view.currency)}`).join('; ');
  const captionProps = { variant: 'caption', color: 'textSecondary', allowFontScaling: false } as const;

  return (
    <Card style={styles.card}>
      <Row isWrapping gap="xs" style={styles.chartRow}>
        <DonutChart
          series={series}
          description={`${t('distribution')}: ${valuesText}`}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        >
          {selectedItem?.share && (
            <>
              <Text {...captionProps}>{t(selectedItem.flow)}</Text>
              <Text variant="title" allowFontScaling={false}>
                {selectedItem.share}
              </Text>
              <Text {...captionProps}>
                {formatCompactAmount(selectedItem.value, view.currency, language, NUMBER_SEPARATORS.decimal)}
              </Text>
            </>
          )}
        </DonutChart>
        <Column style={styles.legend}>
          {series.map(({ flow, value, color, label }, index) => (
            <Touchable
              key={flow}
              feedback="tint"
              style={[styles.legendItem, index === selectedIndex && styles.selectedLegendItem]}
              onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
            >
              <Row gap="xs">
                <View style={[styles.swatch, { backgroundColor: color }]} />
                <Text variant="footnote" color="textSecondary">
                  {label}
                </Text>
              </Row>
              <AmountText
                testID={`metrics-${flow}`}
                variant="secondary"
                weight="semibold"
                amountMinor={value}
                currency={view.currency}
              />
            </Touchable>
          ))}
        </Column>
      </Row>
      <Separator />
      <Row accessible isSpread isWrapping gap="sm">
        <Text variant="secondary" color="textSecondary">
          {t('result')}
        </Text>
        <AmountText
          hasPlusSign
          testID="metrics-result"
          variant="cardTitle"
          color={totals.result > 0 ? 'success' : 'textPrimary'}
          amountMinor={totals.result}
          currency={view.currency}
        />
      </Row>
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { flexGrow: 1 },
  chartRow: { flexGrow: 1, justifyContent: 'space-evenly', alignContent: 'center', marginHorizontal: -SPACING.sm },
  legend: { maxWidth: '100%' },
  legendItem: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.segment,
  },
  selectedLegendItem: { backgroundColor: colors.surfaceMuted },
  swatch: { width: 8, height: 8, borderRadius: RADII.pill },
}));
