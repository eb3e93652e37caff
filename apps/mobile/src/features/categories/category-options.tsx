import type { Category } from '@libreta/domain';
import { IconTile, type Option } from '../../ui';
import { CategoryTile } from './category-tile';
import { useTranslate } from './translations';

export function toCategoryOption(category: Category): Option<string> {
  return { value: category.id, label: category.name, leading: <CategoryTile category={category} /> };
}

export function useNoCategoryOption<Value>(value: Value): Option<Value> {
  return { value, label: useTranslate()('noCategory'), leading: <IconTile icon="remove-outline" /> };
}
