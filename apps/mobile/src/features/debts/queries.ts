import { getDebtDate, type CalendarDate, type Currency, type DateRange, type Debt } from '@libreta/domain';
import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import { debts, isLive, matchesMoneySearch, selectRecords, type Reader } from '../../database';
import { createPage, definePagedQuery, defineQuery, defineRecordQuery } from '../../state';

const PAGE_SIZE = 100;

export type DatedDebt = Debt & { date: CalendarDate };

interface DebtFilter extends Partial<DateRange> {
  currency?: Currency;
  searchText?: string;
}

const isOpenDebt = and(isLive(debts), eq(debts.status, 'open'));

export function listOpenDebts(reader: Reader, condition?: SQL): Promise<Debt[]> {
  return selectRecords(reader, 'debts', and(isOpenDebt, condition));
}

export const useStoredDebt = defineRecordQuery('debts');

/** The open debts by direction and due date, followed by the paid ones, newest first. */
export const useDebtPages = definePagedQuery(
  'debtPages',
  [debts],
  async ({ database }, _argument: void, offset: number | null) => {
    const rows: Debt[] = await database.reader
      .select()
      .from(debts)
      .where(isLive(debts))
      .orderBy(
        debts.status,
        desc(sql`iif(${debts.status} = 'paid', coalesce(${debts.paidDate}, ${debts.paidAt}), null)`),
        debts.direction,
        sql`${debts.dueDate} nulls last`,
        desc(debts.date),
        debts.id,
      )
      .limit(PAGE_SIZE)
      .offset(offset ?? 0);
    return createPage(rows, PAGE_SIZE, () => (offset ?? 0) + PAGE_SIZE);
  },
);

export const useOpenDebtTotals = defineQuery('openDebtTotals', [debts], async ({ database }) =>
  database.reader
    .select({
      direction: debts.direction,
      currency: debts.currency,
      amountMinor: sql<number>`sum(${debts.amountMinor})`,
      debtCount: count(),
    })
    .from(debts)
    .where(isOpenDebt)
    .groupBy(debts.direction, debts.currency)
    .orderBy(debts.currency),
);

/** The open debts that match `filter`. Each word of `searchText` must be in the name or the note, or be the amount. */
export const useOpenDebts = defineQuery(
  'openDebts',
  [debts],
  async ({ database }, filter: DebtFilter): Promise<DatedDebt[]> => {
    const { currency, startDate, endDate, searchText = '' } = filter;
    const condition = and(currency && eq(debts.currency, currency), matchesMoneySearch(debts, searchText));
    return (await listOpenDebts(database.reader, condition))
      .map((debt) => ({ ...debt, date: getDebtDate(debt) }))
      .filter(({ date }) => date >= (startDate ?? date) && date <= (endDate ?? date));
  },
);
