import type { GroupTotals } from '@libreta/domain';
import { and, not, sql, sum } from 'drizzle-orm';
import type { QueryRunner } from '../database/connection';
import type { GroupState } from './group-state';
import { matchGroupEntries } from './read-entries';
import { groupEntries } from './tables';

/** Reads every expense of the group, unlike the nets, which are stored. */
export async function readGroupTotals(queryRunner: QueryRunner, { group, actor }: GroupState): Promise<GroupTotals> {
  const actorShareMinor = sql`jsonb_path_query_first(
    ${groupEntries.shares}, '$[*] ? (@.memberId == $id).shareMinor', ${JSON.stringify({ id: actor.id })}
  )::bigint`;
  const payers = await queryRunner
    .select({
      memberId: groupEntries.payerMemberId,
      paidMinor: sum(groupEntries.amountMinor).mapWith(Number),
      shareMinor: sql`coalesce(sum(${actorShareMinor}), 0)`.mapWith(Number),
    })
    .from(groupEntries)
    .where(and(matchGroupEntries(group.id, 'expense'), not(groupEntries.deleted)))
    .groupBy(groupEntries.payerMemberId);
  return {
    spentMinor: payers.reduce((total, { paidMinor }) => total + paidMinor, 0),
    shareMinor: payers.reduce((total, { shareMinor }) => total + shareMinor, 0),
    paidMinorByMemberId: Object.fromEntries(payers.map(({ memberId, paidMinor }) => [memberId, paidMinor])),
  };
}
