import {
  listSearchTerms,
  normalizeSearchText,
  parseAmountOrZero,
  type GroupDetail,
  type GroupEntry,
  type GroupSummary,
} from '@libreta/domain';
import type { Replica } from '../../../sync';
import { readCachedResponse } from './response-cache';

/** A group, or one of its expenses. */
export interface GroupMatch {
  id: string;
  group: GroupSummary;
  expense?: GroupEntry;
}

function matchesTerms(terms: string[], text: string, amountMinor?: number): boolean {
  const searchText = normalizeSearchText(text);
  return terms.every((term) => searchText.includes(term) || parseAmountOrZero(term) === amountMinor);
}

/** Returns the cached groups whose name or other members match, then the cached expenses that match, newest first. */
export async function searchGroupCache(replica: Replica, searchText: string): Promise<GroupMatch[]> {
  const terms = listSearchTerms(searchText);
  const groupMatches: GroupMatch[] = [];
  const expenseMatches: Required<GroupMatch>[] = [];
  const groupList = await readCachedResponse<{ groups: GroupSummary[] }>(replica, '/groups');
  for (const group of groupList?.groups ?? []) {
    const detail = await readCachedResponse<GroupDetail>(replica, `/groups/${group.id}`);
    const otherMembers = detail?.members.filter(({ id }) => id !== detail.membership.memberId) ?? [];
    const names = [group, ...otherMembers].map(({ name }) => name);
    if (matchesTerms(terms, names.join(' '))) groupMatches.push({ id: group.id, group });

    const page = await readCachedResponse<{ entries: GroupEntry[] }>(replica, `/groups/${group.id}/entries`);
    for (const entry of page?.entries ?? []) {
      if (entry.kind !== 'expense' || !matchesTerms(terms, entry.description, entry.amountMinor)) continue;
      expenseMatches.push({ id: `${group.id}-${entry.id}`, group, expense: entry });
    }
  }
  expenseMatches.sort((first, second) => second.expense.date.localeCompare(first.expense.date));
  return [...groupMatches, ...expenseMatches];
}
