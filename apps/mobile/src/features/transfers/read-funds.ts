import { computeMoneyTotals, type CalendarDate, type Currency, type Fund, type MovementAmount } from '@libreta/domain';
import { gt } from 'drizzle-orm';
import { movements, movementTotals, sumByTypeAndCurrency, type Reader } from '../../database';

export interface FundRequest {
  fund: Fund;
  currency: Currency;
  today: CalendarDate;
}

export interface FundAmounts {
  /** The effect of the movements up to and including today. */
  currentMinor: number;
  /** The effect of the movements dated after today. The Dashboard shows the sum of both. */
  futureMinor: number;
}

export async function readFundAmounts(reader: Reader, { fund, currency, today }: FundRequest): Promise<FundAmounts> {
  const getFundTotal = (sums: MovementAmount[]): number => computeMoneyTotals(sums)[currency][`${fund}Minor`];
  const totalMinor = getFundTotal(await sumByTypeAndCurrency(reader, movementTotals));
  const futureMinor = getFundTotal(await sumByTypeAndCurrency(reader, movements, gt(movements.date, today)));
  return { currentMinor: totalMinor - futureMinor, futureMinor };
}
