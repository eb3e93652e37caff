import type { Debt, Task } from '@libreta/domain';
import { and, desc, sql } from 'drizzle-orm';
import { debts, isLive, matchesMoneySearch, matchesSearch, tasks, type Reader } from '../../database';

export const PAGE_SIZE = 60;

/** Returns a page of debts, open first and then newest first. Each word must be in the text, or be the amount. */
export function listMatchingDebts(reader: Reader, searchText: string, offset: number): Promise<Debt[]> {
  return reader
    .select()
    .from(debts)
    .where(and(isLive(debts), matchesMoneySearch(debts, searchText)))
    .orderBy(debts.status, desc(debts.date), debts.id)
    .limit(PAGE_SIZE)
    .offset(offset);
}

/** Returns a page of tasks: the open ones, earliest first, and then the completed ones, latest first. */
export function listMatchingTasks(reader: Reader, searchText: string, offset: number): Promise<Task[]> {
  return reader
    .select()
    .from(tasks)
    .where(and(isLive(tasks), matchesSearch(tasks, searchText)))
    .orderBy(sql`iif(${tasks.status} = 'open', ${tasks.date}, null) nulls last`, desc(tasks.date), tasks.id)
    .limit(PAGE_SIZE)
    .offset(offset);
}
