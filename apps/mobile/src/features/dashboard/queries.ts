import {
  computePeriodTotals,
  computeViewTotal,
  getOtherCurrency,
  getPeriodRange,
  type CalendarDate,
  type Currency,
  type CurrencyView,
  type MoneyTotals,
} from '@libreta/domain';
import { movements } from '../../database';
import { defineQuery } from '../../state';
import { sumMovements } from '../movements';

export interface DashboardTotals extends MoneyTotals {
  currency: Currency;
  /** The totals of the other currency alone. */
  otherTotals: MoneyTotals;
}

/** For each of `views`: the balance and the savings over all time, and the result of the month of `today`. */
export const useDashboardTotals = defineQuery(
  'dashboardTotals',
  [movements],
  async (
    { database },
    { today, views }: { today: CalendarDate; views: CurrencyView[] },
  ): Promise<DashboardTotals[]> => {
    const [allSums, monthSums] = await Promise.all([
      sumMovements(database.reader, {}),
      sumMovements(database.reader, getPeriodRange('month', today)),
    ]);
    const computeTotals = (view: CurrencyView): MoneyTotals => ({
      balanceMinor: computeViewTotal(allSums, 'balanceMinor', view),
      savingsMinor: computeViewTotal(allSums, 'savingsMinor', view),
      resultMinor: computePeriodTotals(monthSums, view).result,
    });
    return views.map((view) => ({
      ...computeTotals(view),
      currency: view.currency,
      otherTotals: computeTotals({ currency: getOtherCurrency(view.currency) }),
    }));
  },
);
