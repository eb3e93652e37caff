import { CURRENCIES, getOtherCurrency, type Currency, type MoneyTotals } from '@libreta/domain';
import { useState, type ReactNode } from 'react';
import { capitalize, formatMoney, useCommonTranslate, useDateFormatter } from '../../i18n';
import { usePreferences, useToday } from '../../state';
import {
  AmountText,
  Column,
  defineStyles,
  LargeAmount,
  QueryView,
  Row,
  SegmentedControl,
  SPACING,
  Text,
  useIsWideLayout,
} from '../../ui';
import { useDashboardTotals } from './queries';
import { useTranslate } from './translations';

const HEADER_RADIUS = 28;

function HeaderTotals({ totals, currency }: { totals: Record<Currency, MoneyTotals>; currency: Currency }): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { balanceMinor, resultMinor, savingsMinor } = totals[currency];
  const otherCurrency = getOtherCurrency(currency);
  const labelProps = { variant: 'footnote', color: 'headerTextSecondary' } as const;
  return (
    <>
      <Column accessible>
        <Text {...labelProps}>{t('balance')}</Text>
        <LargeAmount
          testID="balance"
          amountMinor={balanceMinor}
          currency={currency}
          color="textOnBrand"
          detailColor="headerTextSecondary"
        />
        <Text {...labelProps} testID="other-balance">
          {t(`balanceIn${otherCurrency}`, { amount: formatMoney(totals[otherCurrency].balanceMinor, otherCurrency) })}
        </Text>
      </Column>
      <Row isWrapping gap="md">
        <Column accessible style={styles.figure}>
          <Text {...labelProps}>{t('monthResult')}</Text>
          <AmountText
            hasPlusSign
            testID="month-result"
            amountMinor={resultMinor}
            currency={currency}
            color="textOnBrand"
          />
        </Column>
        <Column accessible style={styles.figure}>
          <Text {...labelProps}>{t('savings')}</Text>
          <AmountText testID="savings" amountMinor={savingsMinor} currency={currency} color="textOnBrand" />
        </Column>
      </Row>
    </>
  );
}

export function DashboardHeader(): ReactNode {
  const tCommon = useCommonTranslate();
  const styles = useStyles();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const { defaultCurrency } = usePreferences();
  const [currency = defaultCurrency, setCurrency] = useState<Currency>();
  return (
    <Column gap="lg" style={[styles.header, useIsWideLayout() ? styles.card : styles.fullWidth]}>
      <Row isSpread isWrapping gap="sm">
        <Text variant="title" color="textOnBrand" headingLevel={1}>
          {capitalize(formatDate(today, 'month'))}
        </Text>
        <SegmentedControl
          isCompact
          isOnHeader
          label={tCommon('currency')}
          options={CURRENCIES.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={setCurrency}
        />
      </Row>
      <QueryView query={useDashboardTotals(today)}>
        {(totals) => <HeaderTotals totals={totals} currency={currency} />}
      </QueryView>
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  header: { minHeight: 244, backgroundColor: colors.headerBackground },
  card: { padding: SPACING.xxl, borderRadius: HEADER_RADIUS },
  fullWidth: {
    marginHorizontal: -SPACING.xl,
    marginTop: -SPACING.sm,
    padding: SPACING.xl,
    borderBottomLeftRadius: HEADER_RADIUS,
    borderBottomRightRadius: HEADER_RADIUS,
  },
  figure: { flexGrow: 1, minWidth: '45%' },
}));
