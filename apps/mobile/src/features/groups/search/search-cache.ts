import {
  listMoneySearchTerms,
  normalizeSearchText,
  parseAmountOrZero,
  type ExpenseMatch,
  type GroupDetail,
  type GroupEntry,
  type GroupPage,
  type GroupSummary,
} from '@libreta/domain';
import type { Replica } from '../../../sync';
import { readCachedResponse } from '../server-data/response-cache';

interface CachedMatches {
  groups: GroupSummary[];
  /** The groups whose name or other members match. */
  matchingGroups: GroupSummary[];
  /** Newest first. */
  matchingExpenses: ExpenseMatch[];
  /** Whether a group has entries that the cache does not hold. */
  isPartial: boolean;
}

function matchesTerms(terms: string[], text: string, amountMinor?: number): boolean {
  const searchText = normalizeSearchText(text);
  return terms.every((term) => searchText.includes(term) || parseAmountOrZero(term) === amountMinor);
}

export async function searchGroupCache(replica: Replica, searchText: string): Promise<CachedMatches> {
  const terms = listMoneySearchTerms(searchText);
  const groups = (await readCachedResponse<{ groups: GroupSummary[] }>(replica, '/groups'))?.groups ?? [];
  const matches: CachedMatches = { groups, matchingGroups: [], matchingExpenses: [], isPartial: false };
  const cachedGroups = await Promise.all(
    groups.map((group) =>
      Promise.all([
        group,
        readCachedResponse<GroupDetail>(replica, `/groups/${group.id}`),
        readCachedResponse<GroupPage<'entries', GroupEntry>>(replica, `/groups/${group.id}/entries`),
      ]),
    ),
  );
  for (const [group, detail, page] of cachedGroups) {
    const otherMembers = detail?.members.filter(({ id }) => id !== detail.membership.memberId) ?? [];
    const names = [group, ...otherMembers].map(({ name }) => name);
    if (matchesTerms(terms, names.join(' '))) matches.matchingGroups.push(group);

    matches.isPartial ||= page?.nextCursor !== null;
    for (const { id, kind, description, amountMinor, date } of page?.entries ?? []) {
      if (kind !== 'expense' || !matchesTerms(terms, description, amountMinor)) continue;
      matches.matchingExpenses.push({ groupId: group.id, id, description, amountMinor, date });
    }
  }
  matches.matchingExpenses.sort((first, second) => second.date.localeCompare(first.date));
  return matches;
}
