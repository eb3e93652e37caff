import type { AppliedRate } from '@libreta/domain';
import { useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import { formatRate } from './format-rate';
import { useTranslate } from './translations';

/** Returns whose `rate` it is, its value and, once it is stale, its date. */
export function useRateDescription(rate: AppliedRate | null | undefined): string | undefined {
  const t = useTranslate();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  if (!rate) return undefined;
  const description = t('rateDescription', { source: t(rate.source), rate: formatRate(rate.usdArs) });
  const date = formatDate(rate.date, today.startsWith(rate.date.slice(0, 4)) ? 'dayMonth' : 'dayMonthYear');
  return rate.isStale ? `${description} · ${t('rateFrom', { date })}` : description;
}
