import { findPeriodKind, getPeriodRange, type DateRange } from '@libreta/domain';
import { useState } from 'react';
import { capitalizeText, useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import type { ChoiceProps } from '../../ui';
import { formatPeriod } from './format-period';
import { useTranslate } from './translations';

const PRESETS = [
  { name: 'thisMonth', kind: 'month', offset: 0 },
  { name: 'lastMonth', kind: 'month', offset: -1 },
  { name: 'thisYear', kind: 'year', offset: 0 },
] as const;
type PeriodOption = (typeof PRESETS)[number]['name'] | 'customRange';

interface PeriodFilter {
  chipProps: ChoiceProps<PeriodOption | undefined> & { valueText?: string };
  /** True when the user asked for a custom range, or when the range is no calendar period that the chip could name. */
  hasDateFields: boolean;
  /** Never moves the other bound, because a date field also reports the intermediate dates of a typed one. */
  changeBound: (bound: Partial<DateRange>) => void;
}

export function usePeriodFilter(
  { startDate, endDate }: Partial<DateRange>,
  onChange: (range: Partial<DateRange>) => void,
): PeriodFilter {
  const t = useTranslate();
  const today = useToday();
  const dateFormatter = useDateFormatter();
  const [isRangeCustom, setIsRangeCustom] = useState(false);
  const hasRange = Boolean(startDate ?? endDate);
  const period = !isRangeCustom && startDate && endDate ? findPeriodKind({ startDate, endDate }) : undefined;
  const matchingPreset = PRESETS.find(
    ({ kind, offset }) => kind === period && getPeriodRange(kind, today, offset).startDate === startDate,
  );

  const selectOption = (option: PeriodOption | undefined): void => {
    const preset = PRESETS.find(({ name }) => name === option);
    setIsRangeCustom(option === 'customRange');
    if (!option) onChange({ startDate: undefined, endDate: undefined });
    else if (preset) onChange(getPeriodRange(preset.kind, today, preset.offset));
    else if (!hasRange) onChange(getPeriodRange('month', today));
  };
  return {
    hasDateFields: hasRange && !period,
    changeBound(bound) {
      setIsRangeCustom(true);
      onChange(bound);
    },
    chipProps: {
      options: [
        { value: undefined, label: t('allTime') },
        ...PRESETS.map(({ name }) => ({ value: name, label: t(name) })),
        { value: 'customRange', label: t('customRange') },
      ],
      value: hasRange ? (matchingPreset?.name ?? 'customRange') : undefined,
      valueText:
        period && startDate && !matchingPreset
          ? capitalizeText(formatPeriod(dateFormatter, { period, date: startDate }))
          : undefined,
      onChange: selectOption,
    },
  };
}
