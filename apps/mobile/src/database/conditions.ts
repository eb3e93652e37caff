import { listMoneySearchTerms, listSearchTerms, parseAmountOrZero } from '@libreta/domain';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

export function isLive(table: { deleted: SQLiteColumn }): SQL {
  return sql`${table.deleted} = 0`;
}

/** Like `inArray`, with one bound parameter however many `values` there are. */
export function isAnyOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Matches rows whose `searchText` contains every word of `query`. `instr` treats `%` and `_` as ordinary text. */
export function matchesSearch(table: { searchText: SQLiteColumn }, query: string): SQL | undefined {
  const terms = listSearchTerms(query);
  return and(...terms.map((term) => sql`instr(${table.searchText}, ${term}) > 0`));
}

/** Like `matchesSearch`, but a word of `query` can also be the row's `amountMinor`. */
export function matchesMoneySearch(
  table: { searchText: SQLiteColumn; amountMinor: SQLiteColumn },
  query: string,
): SQL | undefined {
  const terms = listMoneySearchTerms(query);
  return and(...terms.map((term) => or(matchesSearch(table, term), eq(table.amountMinor, parseAmountOrZero(term)))));
}
