import {
  computeMoneyTotals,
  getPeriodRange,
  type CalendarDate,
  type Currency,
  type MoneyTotals,
} from '@libreta/domain';
import { movements } from '../../database';
import { defineQuery } from '../../state';
import { sumMovements } from '../movements';

/** Per currency: the balance and the savings over all time, and the result of the month of `today`. */
export const useDashboardTotals = defineQuery(
  'dashboardTotals',
  [movements],
  async ({ database }, today: CalendarDate): Promise<Record<Currency, MoneyTotals>> => {
    const [allSums, monthSums] = await Promise.all([
      sumMovements(database.reader, {}),
      sumMovements(database.reader, getPeriodRange('month', today)),
    ]);
    const totals = computeMoneyTotals(allSums);
    const monthTotals = computeMoneyTotals(monthSums);
    return {
      ARS: { ...totals.ARS, resultMinor: monthTotals.ARS.resultMinor },
      USD: { ...totals.USD, resultMinor: monthTotals.USD.resultMinor },
    };
  },
);
