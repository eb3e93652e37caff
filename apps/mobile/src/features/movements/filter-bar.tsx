import { MOVEMENT_TYPE_LABELS } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useCommonTranslate, useLanguage } from '../../i18n';
import { useToday } from '../../state';
import { Chip, DateRow, ListGroup, Row } from '../../ui';
import { toCategoryOption, useCategories, useNoCategoryOption } from '../categories';
import { FilterChip } from './filter-chip';
import { NO_CATEGORY_ID, TYPE_GROUP_NAMES, type FilterParameters, type TypeGroup } from './movement-filter';
import { useTranslate } from './translations';
import { usePeriodFilter } from './use-period-filter';

interface FilterBarProps {
  filter: FilterParameters;
  onChange: (changedFields: FilterParameters) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const language = useLanguage();
  const today = useToday();
  const periodFilter = usePeriodFilter(filter, onChange);
  const noCategoryOption = useNoCategoryOption(NO_CATEGORY_ID);
  const { type, currency, categoryId, startDate, endDate } = filter;
  const categories = (useCategories().data ?? []).filter(({ id, kind }) => !type || kind === type || id === categoryId);

  const getTypeLabel = (group: TypeGroup): string =>
    group === 'exchange' || group === 'adjustment' ? t(group) : MOVEMENT_TYPE_LABELS[group][language];
  const selectType = (newType: TypeGroup | undefined): void => {
    const excludesCategory = newType && categories.some(({ id, kind }) => id === categoryId && kind !== newType);
    onChange({ type: newType, categoryId: excludesCategory ? undefined : categoryId });
  };

  return (
    <>
      <Row isWrapping gap="sm">
        <FilterChip
          label={t('type')}
          options={[
            { value: undefined, label: t('allTypes') },
            ...TYPE_GROUP_NAMES.map((value) => ({ value, label: getTypeLabel(value) })),
          ]}
          value={type}
          onChange={selectType}
        />
        <FilterChip
          label={t('category')}
          options={[
            { value: undefined, label: t('allCategories') },
            ...categories.map(toCategoryOption),
            noCategoryOption,
          ]}
          value={categoryId}
          onChange={(value) => onChange({ categoryId: value })}
        />
        <FilterChip label={t('period')} {...periodFilter.chipProps} />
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
      {periodFilter.hasDateFields && (
        <ListGroup>
          <DateRow
            label={t('from')}
            today={today}
            value={startDate ?? null}
            onChange={(date) => periodFilter.changeBound({ startDate: date })}
          />
          <DateRow
            label={t('to')}
            today={today}
            value={endDate ?? null}
            error={startDate && endDate && endDate < startDate ? t('rangeReversed') : undefined}
            onChange={(date) => periodFilter.changeBound({ endDate: date })}
          />
        </ListGroup>
      )}
    </>
  );
}
