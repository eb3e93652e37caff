import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState, type ReactNode } from 'react';
import { capitalizeText, useCommonTranslate, useDateFormatter } from '../../i18n';
import { usePreferences, useToday } from '../../state';
import {
  Column,
  defineStyles,
  QueryView,
  Row,
  SegmentedControl,
  SPACING,
  Text,
  useIsWideLayout,
  useScaledWidth,
} from '../../ui';
import { RateCaption, useCurrencyOptions, useCurrencyViews, type CurrencySelection } from '../rates';
import { TransferMenuButton } from '../transfers';
import { Balance, OtherBalance, ResultAndSavings } from './header-totals';
import { useDashboardTotals } from './queries';

const HEADER_RADIUS = 28;
/** When the caption would get less than this, the transfer button moves under it. */
const MIN_CAPTION_WIDTH = 140;

export function DashboardHeader(): ReactNode {
  const tCommon = useCommonTranslate();
  const styles = useStyles();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const { defaultCurrency } = usePreferences();
  const [selection = defaultCurrency, setSelection] = useState<CurrencySelection>();
  const views = useCurrencyViews(selection);
  const query = useDashboardTotals(views ? { today, views } : skipToken);
  const totals = query.error ? undefined : query.data;
  return (
    <Column gap="md" style={[styles.header, useIsWideLayout() ? styles.card : styles.fullWidth]}>
      <Row isSpread isWrapping gap="sm">
        <Text variant="title" color="textOnBrand" headingLevel={1}>
          {capitalizeText(formatDate(today, 'month'))}
        </Text>
        <SegmentedControl
          isCompact
          isOnHeader
          label={tCommon('currency')}
          options={useCurrencyOptions()}
          value={selection}
          onChange={setSelection}
        />
      </Row>
      <Column>
        <QueryView query={query}>{(loadedTotals) => <Balance totals={loadedTotals} />}</QueryView>
        <Row isWrapping gap="sm" style={styles.captionRow}>
          <Column style={[styles.caption, { flexBasis: useScaledWidth(MIN_CAPTION_WIDTH) }]}>
            {selection === 'total' ? (
              <RateCaption color="headerTextSecondary" />
            ) : (
              totals?.[0] && <OtherBalance {...totals[0]} />
            )}
          </Column>
          {totals && <TransferMenuButton />}
        </Row>
        {totals && <ResultAndSavings totals={totals} hasOtherCurrency={selection !== 'total'} />}
      </Column>
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  header: { minHeight: 258, backgroundColor: colors.headerBackground },
  card: { padding: SPACING.xxl, borderRadius: HEADER_RADIUS },
  fullWidth: {
    marginHorizontal: -SPACING.xl,
    marginTop: -SPACING.sm,
    padding: SPACING.xl,
    borderBottomLeftRadius: HEADER_RADIUS,
    borderBottomRightRadius: HEADER_RADIUS,
  },
  caption: { flexGrow: 1, flexShrink: 1 },
  captionRow: { marginBottom: SPACING.sm },
}));
