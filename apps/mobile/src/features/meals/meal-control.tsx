import { MEALS, type Meal } from '@libreta/domain';
import type { ReactNode } from 'react';
import { SegmentedControl, type FieldProps } from '../../ui';
import { useTranslate } from './translations';

export function MealControl({ value, onChange }: FieldProps<Meal>): ReactNode {
  const t = useTranslate();
  const options = MEALS.map((meal) => ({ value: meal, label: t(meal) }));
  return <SegmentedControl label={t('meal')} options={options} value={value} onChange={onChange} />;
}
