import { groupByKey } from '../collections';
import { addMonthsToDate, countMonthsBetween, getMonthKey, type CalendarDate } from '../dates/calendar-date';
import { getPeriodRange, type DateRange, type PeriodKind } from '../dates/periods';
import { combineTotals, type CurrencyView } from './exchange-rate';
import {
  computeMoneyTotals,
  MOVEMENT_EFFECTS,
  type MoneyTotals,
  type MovementAmount,
  type MovementEffect,
} from './movement-effects';

/** The length of the monthly result line when the period is a single month. */
const TREND_MONTH_COUNT = 6;

export const CASH_FLOWS = ['income', 'expense', 'saving'] as const;
type CashFlow = (typeof CASH_FLOWS)[number];

/** Minor units. `saving` is net of withdrawals, so it can be negative. */
export type PeriodTotals = Record<CashFlow | 'result', number>;

/** The sum of the movements that share a month, a type, a currency and a category. */
export interface MonthlySum extends MovementAmount {
  /** `YYYY-MM`. */
  month: string;
  categoryId: string | null;
  movementCount: number;
}

export interface CategoryTotal {
  categoryId: string | null;
  amountMinor: number;
  movementCount: number;
}

interface MonthResult {
  startDate: CalendarDate;
  /** Null for a month after both today and the last movement. */
  resultMinor: number | null;
}

export interface MetricsRequest {
  period: PeriodKind;
  /** Any date of the period. */
  date: CalendarDate;
  today: CalendarDate;
  view: CurrencyView;
}

export interface Metrics {
  totals: PeriodTotals;
  previousTotals: PeriodTotals;
  /** Every category with movements in the period, largest first. */
  categoryTotals: Record<'expense' | 'income', CategoryTotal[]>;
  monthResults: MonthResult[];
}

/** An adjustment, an open debt and an exchange within the balance belong to no flow. */
function classifyEffect({ result, savings, balance, counterBalance }: MovementEffect): CashFlow | null {
  if (result !== 0) return result > 0 ? 'income' : 'expense';
  return savings !== 0 && (balance !== 0 || counterBalance !== 0) ? 'saving' : null;
}

function filterByFlow<Sum extends MovementAmount>(sums: Sum[], flow: CashFlow): Sum[] {
  return sums.filter(({ type }) => classifyEffect(MOVEMENT_EFFECTS[type]) === flow);
}

/** Returns the total `field` of `sums` as `view` shows it. */
export function computeViewTotal(sums: MovementAmount[], field: keyof MoneyTotals, view: CurrencyView): number {
  const totals = computeMoneyTotals(sums);
  return combineTotals(view, (currency) => totals[currency][field]);
}

export function computePeriodTotals(sums: MovementAmount[], view: CurrencyView): PeriodTotals {
  const income = computeViewTotal(filterByFlow(sums, 'income'), 'resultMinor', view);
  const expense = Math.abs(computeViewTotal(filterByFlow(sums, 'expense'), 'resultMinor', view));
  const saving = computeViewTotal(filterByFlow(sums, 'saving'), 'savingsMinor', view);
  return { income, expense, saving, result: income - expense };
}

function rankCategories(sums: MonthlySum[], flow: CashFlow, view: CurrencyView): CategoryTotal[] {
  return [...groupByKey(filterByFlow(sums, flow), (sum) => sum.categoryId)]
    .map(([categoryId, categorySums]) => ({
      categoryId,
      amountMinor: computePeriodTotals(categorySums, view)[flow],
      movementCount: categorySums.reduce((count, sum) => count + sum.movementCount, 0),
    }))
    .sort((first, second) => second.amountMinor - first.amountMinor);
}

function filterByRange(sums: MonthlySum[], { startDate, endDate }: DateRange): MonthlySum[] {
  return sums.filter(({ month }) => month >= getMonthKey(startDate) && month <= getMonthKey(endDate));
}

function getTrendRange({ period, date }: MetricsRequest): DateRange {
  const range = getPeriodRange(period, date);
  return period === 'month' ? { ...range, startDate: addMonthsToDate(range.startDate, 1 - TREND_MONTH_COUNT) } : range;
}

function listMonthResults(sums: MonthlySum[], request: MetricsRequest): MonthResult[] {
  const range = getTrendRange(request);
  const sumsByMonth = groupByKey(filterByRange(sums, range), (sum) => sum.month);
  const knownMonths = [getMonthKey(request.today), ...sumsByMonth.keys()];
  return Array.from({ length: countMonthsBetween(range.startDate, range.endDate) + 1 }, (_, index) => {
    const startDate = addMonthsToDate(range.startDate, index);
    const month = getMonthKey(startDate);
    if (knownMonths.every((knownMonth) => knownMonth < month)) return { startDate, resultMinor: null };
    return { startDate, resultMinor: computePeriodTotals(sumsByMonth.get(month) ?? [], request.view).result };
  });
}

/** Returns the months whose sums `computeMetrics` needs: the period, the previous one and the line's. */
export function getMetricsRange(request: MetricsRequest): DateRange {
  const { period, date } = request;
  const range = getTrendRange(request);
  return period === 'month' ? range : { ...range, startDate: getPeriodRange(period, date, -1).startDate };
}

export function computeMetrics(monthlySums: MonthlySum[], request: MetricsRequest): Metrics {
  const { period, date, view } = request;
  const sums = monthlySums.filter(({ currency }) => view.usdArs !== undefined || currency === view.currency);
  const periodSums = filterByRange(sums, getPeriodRange(period, date));
  return {
    totals: computePeriodTotals(periodSums, view),
    previousTotals: computePeriodTotals(filterByRange(sums, getPeriodRange(period, date, -1)), view),
    categoryTotals: {
      expense: rankCategories(periodSums, 'expense', view),
      income: rankCategories(periodSums, 'income', view),
    },
    monthResults: listMonthResults(sums, request),
  };
}
