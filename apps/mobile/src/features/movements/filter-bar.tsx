import { getEarlierDate, getLaterDate, getPeriodRange } from '@libreta/domain';
import { useState, type ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { useToday } from '../../state';
import { Chip, DateRow, ListGroup, OptionSheet, Row, type ChoiceProps } from '../../ui';
import { toCategoryOption, useCategories } from '../categories';
import { NO_CATEGORY_ID, TYPE_GROUP_NAMES, type MovementFilter } from './movement-filter';
import { useTranslate } from './translations';

const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'customRange'] as const;
type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** An undefined `value` means that the filter is off. */
function FilterChip<Value>({ label, ...choiceProps }: ChoiceProps<Value | undefined> & { label: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { options, value } = choiceProps;
  const selectedLabel = value === undefined ? undefined : options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        aria-label={selectedLabel ? `${label}: ${selectedLabel}` : label}
        trailingIcon="chevron-down"
        isActive={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...choiceProps} title={label} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

interface FilterBarProps {
  filter: MovementFilter;
  onChange: (changedFields: MovementFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const today = useToday();
  const [isRangeCustom, setIsRangeCustom] = useState(false);
  const { type, currency, categoryId, startDate, endDate } = filter;
  const categories = (useCategories().data ?? []).filter(({ id, kind }) => !type || kind === type || id === categoryId);

  const getPresetRange = (preset: PeriodPreset) => getPeriodRange('month', today, preset === 'lastMonth' ? -1 : 0);
  const matchingPreset = PERIOD_PRESETS.find((preset) => {
    const range = getPresetRange(preset);
    return !isRangeCustom && range.startDate === startDate && range.endDate === endDate;
  });
  const period = startDate || endDate ? (matchingPreset ?? 'customRange') : undefined;
  const selectPeriod = (preset: PeriodPreset | undefined): void => {
    setIsRangeCustom(preset === 'customRange');
    if (preset === 'customRange' && period) return;
    onChange(preset ? getPresetRange(preset) : { startDate: undefined, endDate: undefined });
  };

  return (
    <>
      <Row isWrapping gap="sm">
        <FilterChip
          label={t('type')}
          options={[
            { value: undefined, label: t('allTypes') },
            ...TYPE_GROUP_NAMES.map((value) => ({ value, label: t(value) })),
          ]}
          value={type}
          onChange={(value) => onChange({ type: value })}
        />
        <FilterChip
          label={t('category')}
          options={[
            { value: undefined, label: t('allCategories') },
            ...categories.map(toCategoryOption),
            { value: NO_CATEGORY_ID, label: t('noCategory') },
          ]}
          value={categoryId}
          onChange={(value) => onChange({ categoryId: value })}
        />
        <FilterChip
          label={t('period')}
          options={[
            { value: undefined, label: t('allTime') },
            ...PERIOD_PRESETS.map((value) => ({ value, label: t(value) })),
          ]}
          value={period}
          onChange={selectPeriod}
        />
        {currency && (
          <Chip
            isActive
            label={currency}
            aria-label={tCommon('clearField', { label: currency })}
            trailingIcon="close"
            onPress={() => onChange({ currency: undefined })}
          />
        )}
      </Row>
      {period === 'customRange' && (
        <ListGroup>
          <DateRow
            label={t('from')}
            today={today}
            value={startDate ?? null}
            onChange={(date) => onChange({ startDate: date, endDate: getLaterDate(date, endDate) })}
          />
          <DateRow
            label={t('to')}
            today={today}
            value={endDate ?? null}
            onChange={(date) => onChange({ startDate: getEarlierDate(date, startDate), endDate: date })}
          />
        </ListGroup>
      )}
    </>
  );
}
