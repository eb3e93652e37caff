import { listSearchTerms, parseAmountOrZero, type ExpenseMatch, type GroupPage } from '@libreta/domain';
import { and, eq, inArray, not, or, sql } from 'drizzle-orm';
import type { QueryRunner } from '../database/connection';
import { readEntryPage } from './read-entries';
import { groupEntries, groupMembers } from './tables';

/** The SQL form of `normalizeSearchText`. */
const normalizedDescription = sql`
  lower(regexp_replace(normalize(${groupEntries.description}, nfd), '[\\u0300-\\u036f]', '', 'g'))
`;

/** Finds the expenses, in the current groups of `userId`, whose description or amount matches every word of `query`. */
export async function searchExpenses(
  queryRunner: QueryRunner,
  userId: string,
  query: string,
  cursor: string,
): Promise<GroupPage<'expenses', ExpenseMatch>> {
  const termConditions = listSearchTerms(query).map((term) =>
    or(sql`strpos(${normalizedDescription}, ${term}) > 0`, eq(groupEntries.amountMinor, parseAmountOrZero(term))),
  );
  if (termConditions.length === 0) return { expenses: [], nextCursor: null };
  const groupIds = queryRunner
    .select({ groupId: groupMembers.groupId })
    .from(groupMembers)
    .where(and(eq(groupMembers.userId, userId), not(groupMembers.isRemoved)));
  const condition = and(inArray(groupEntries.groupId, groupIds), eq(groupEntries.kind, 'expense'), ...termConditions);
  const { entries, nextCursor } = await readEntryPage(queryRunner, condition, cursor);
  return {
    expenses: entries.map(({ groupId, id, description, amountMinor, date }) => ({
      groupId,
      id,
      description,
      amountMinor,
      date,
    })),
    nextCursor,
  };
}
