import { dateField, getPeriodRange, PERIOD_KINDS } from '@libreta/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { capitalizeText, useCommonTranslate, useDateFormatter } from '../../i18n';
import { usePreferences, useToday } from '../../state';
import {
  Chip,
  Column,
  OptionSheet,
  PeriodStepper,
  QueryView,
  Screen,
  SegmentedControl,
  SPACING,
  useIsWideLayout,
  type FieldProps,
} from '../../ui';
import { formatPeriod } from '../movements';
import {
  CURRENCY_SELECTIONS,
  RateCaption,
  useCurrencyOptions,
  useCurrencyViews,
  type CurrencySelection,
} from '../rates';
import { useMetrics } from './queries';
import { Report } from './report';
import { ResponsiveColumns } from './responsive-columns';
import { useTranslate } from './translations';

const MAX_WIDTH = 1_120;

function CurrencySelector(field: FieldProps<CurrencySelection>): ReactNode {
  const label = useCommonTranslate()('currency');
  const options = useCurrencyOptions();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(({ value }) => value === field.value)?.label ?? label;
  return (
    <Column style={{ marginRight: SPACING.md }}>
      {useIsWideLayout() ? (
        <SegmentedControl isCompact label={label} options={options} {...field} />
      ) : (
        <Chip
          label={selectedLabel}
          aria-label={`${label}: ${selectedLabel}`}
          trailingIcon="chevron-down"
          onPress={() => setIsOpen(true)}
        />
      )}
      <OptionSheet {...field} options={options} title={label} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </Column>
  );
}

export function MetricsScreen(): ReactNode {
  const t = useTranslate();
  const today = useToday();
  const { defaultCurrency } = usePreferences();
  const parameters = useLocalSearchParams();
  const period = PERIOD_KINDS.find((kind) => kind === parameters.period) ?? 'month';
  const date = dateField.isValidSync(parameters.date, { strict: true }) ? parameters.date : today;
  const selection = CURRENCY_SELECTIONS.find((value) => value === parameters.currency) ?? defaultCurrency;
  const query = useMetrics(useCurrencyViews(selection)?.map((view) => ({ period, date, today, view })) ?? skipToken);

  const stepPeriod = (offset: number): void => {
    const { startDate, endDate } = getPeriodRange(period, date, offset);
    // The current period keeps `today` as its date, so that choosing a shorter period shows the current one.
    const isCurrent = startDate <= today && today <= endDate;
    if (dateField.isValidSync(startDate)) router.setParams({ date: isCurrent ? today : startDate });
  };

  return (
    <Screen
      title={t('title')}
      level="section"
      maxWidth={MAX_WIDTH}
      actions={<CurrencySelector value={selection} onChange={(currency) => router.setParams({ currency })} />}
    >
      <Column>
        <ResponsiveColumns stackGap="sm">
          <SegmentedControl
            label={t('period')}
            options={PERIOD_KINDS.map((value) => ({ value, label: t(value) }))}
            value={period}
            onChange={(value) => router.setParams({ period: value })}
          />
          <PeriodStepper
            title={capitalizeText(formatPeriod(useDateFormatter(), { period, date }))}
            previousLabel={t('previousPeriod')}
            nextLabel={t('nextPeriod')}
            onStep={stepPeriod}
          />
        </ResponsiveColumns>
        {selection === 'total' && <RateCaption />}
      </Column>
      <QueryView query={query}>
        {(reports) =>
          reports.map((report, index) => <Report key={index} report={report} hasHeading={reports.length > 1} />)
        }
      </QueryView>
    </Screen>
  );
}
