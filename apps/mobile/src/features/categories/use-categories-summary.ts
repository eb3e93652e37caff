import { useCategories } from './queries';
import { useTranslate } from './translations';

export function useCategoriesSummary(): string | undefined {
  const t = useTranslate();
  const categories = useCategories().data;
  return categories && t('categoryCount', { count: categories.length });
}
