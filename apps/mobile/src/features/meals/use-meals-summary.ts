import { useToday } from '../../state';
import { formatKcal } from './meal-format';
import { useKcalByDate } from './queries';
import { useTranslate } from './translations';

export function useMealsSummary(): string | undefined {
  const t = useTranslate();
  const today = useToday();
  const kcalByDate = useKcalByDate({ startDate: today, endDate: today }).data;
  return kcalByDate && t('todaySummary', { kcal: formatKcal(kcalByDate[today] ?? 0) });
}
