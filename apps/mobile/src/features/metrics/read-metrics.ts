import {
  computeMetrics,
  computePeriodTotals,
  getMetricsRange,
  getMonthKey,
  getPeriodRange,
  getPreviousPeriodDate,
  type CalendarDate,
  type Metrics,
  type MetricsRequest,
  type MonthlySum,
} from '@libreta/domain';
import { between } from 'drizzle-orm';
import { listMonthlySums, movements, sumByTypeAndCurrency, type Reader } from '../../database';

/** The expenses from the start of a period through `date`. */
interface ExpenseToDate {
  date: CalendarDate;
  amountMinor: number;
}

/** Carries its request, so that a screen never labels one period's or currency's figures with another's. */
export interface MetricsReport extends Metrics, MetricsRequest {
  /** The previous period's, through the day that corresponds to `today`. Null unless the period is in progress. */
  previousExpenseToDate: ExpenseToDate | null;
}

/** Takes the whole months from `monthlySums`, so it reads at most one month of movements. */
async function readPreviousExpenseToDate(
  reader: Reader,
  request: MetricsRequest,
  monthlySums: MonthlySum[],
): Promise<ExpenseToDate | null> {
  const { period, today, view } = request;
  const { startDate, endDate } = getPeriodRange(period, request.date);
  if (today < startDate || today >= endDate) return null;

  const date = getPreviousPeriodDate(period, today);
  const firstMonth = getMonthKey(getPeriodRange(period, date).startDate);
  const wholeMonthSums = monthlySums.filter(({ month }) => month >= firstMonth && month < getMonthKey(date));
  const isInPartialMonth = between(movements.date, getPeriodRange('month', date).startDate, date);
  const partialMonthSums = await sumByTypeAndCurrency(reader, movements, isInPartialMonth);
  return { date, amountMinor: computePeriodTotals([...wholeMonthSums, ...partialMonthSums], view).expense };
}

export async function readMetrics(reader: Reader, request: MetricsRequest): Promise<MetricsReport> {
  const monthlySums = await listMonthlySums(reader, getMetricsRange(request));
  const previousExpenseToDate = await readPreviousExpenseToDate(reader, request, monthlySums);
  return { ...request, ...computeMetrics(monthlySums, request), previousExpenseToDate };
}
