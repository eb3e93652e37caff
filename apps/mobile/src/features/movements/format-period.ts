import { getPeriodRange, type CalendarDate, type PeriodKind } from '@libreta/domain';
import type { DateFormatter } from '../../i18n';

/** Names the period of `date`, shifted by `periodOffset`: "January 2027", "Jul – Dec 2026" or "2026". */
export function formatPeriod(
  { formatDate }: DateFormatter,
  { period, date }: { period: PeriodKind; date: CalendarDate },
  periodOffset = 0,
): string {
  const { startDate, endDate } = getPeriodRange(period, date, periodOffset);
  const year = startDate.slice(0, 4);
  if (period === 'year') return year;
  if (period === 'month') return formatDate(startDate, 'monthYear');
  return `${formatDate(startDate, 'monthShort')} – ${formatDate(endDate, 'monthShort')} ${year}`;
}
