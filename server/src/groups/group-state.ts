import { findTransfer, isRecordId, type GroupDetail, type GroupSummary, type NamedMember } from '@libreta/domain';
import { and, desc, eq, getTableColumns, not, sql } from 'drizzle-orm';
import { users } from '../auth/tables';
import type { QueryRunner } from '../database/connection';
import { HttpError } from '../http/http-error';
import { groupMembers, groups } from './tables';

export type GroupRow = typeof groups.$inferSelect;
export type MemberRow = typeof groupMembers.$inferSelect & { name: string };

export interface GroupState {
  group: GroupRow;
  /** In join order, removed members included. */
  members: MemberRow[];
  /** The element of `members` that makes the request. */
  actor: MemberRow;
}

export function listMembers(queryRunner: QueryRunner, groupId: string): Promise<MemberRow[]> {
  const name = sql<string>`coalesce(${users.displayName}, ${groupMembers.guestName})`;
  return queryRunner
    .select({ ...getTableColumns(groupMembers), name })
    .from(groupMembers)
    .leftJoin(users, eq(users.id, groupMembers.userId))
    .where(eq(groupMembers.groupId, groupId))
    .orderBy(groupMembers.joinIndex);
}

/** Throws the same 404 for a group that does not exist and for one that `userId` is not a current member of. */
export async function readGroupState(
  queryRunner: QueryRunner,
  userId: string,
  groupId: string,
  { isLocking = false } = {},
): Promise<GroupState> {
  const query = queryRunner.select().from(groups).where(eq(groups.id, groupId));
  const [group] = isRecordId(groupId) ? await (isLocking ? query.for('update') : query) : [];
  const members = group ? await listMembers(queryRunner, groupId) : [];
  const actor = members.find((member) => member.userId === userId && !member.isRemoved);
  if (!group || !actor) throw new HttpError(404, 'group_not_found', 'groupId matches no group of this user');
  return { group, members, actor };
}

/** Returns the user ids of the current members that have an account. */
export function listMemberUserIds(members: readonly MemberRow[]): string[] {
  return members.flatMap(({ userId, isRemoved }) => (userId && !isRemoved ? [userId] : []));
}

export function toNamedMember({ id, name, joinIndex }: MemberRow): NamedMember {
  return { id, name, joinIndex };
}

export function toGroupDetail({ group, members, actor }: GroupState): GroupDetail {
  const { createdAt, ...groupFields } = group;
  const { id: memberId, role, netMinor, paymentAlias, countsShareAsSpending, shareCategoryId } = actor;
  const isAliasVisible = (toMemberId: string): boolean =>
    toMemberId === memberId || findTransfer(group.settlement, { fromMemberId: memberId, toMemberId }) !== undefined;
  return {
    ...groupFields,
    netMinor,
    membership: { memberId, role, paymentAlias, countsShareAsSpending, shareCategoryId },
    formerMembers: members.filter(({ isRemoved }) => isRemoved).map(toNamedMember),
    members: members
      .filter(({ isRemoved }) => !isRemoved)
      .map((member) => ({
        ...toNamedMember(member),
        userId: member.userId,
        role: member.role,
        netMinor: member.netMinor,
        paymentAlias: isAliasVisible(member.id) ? member.paymentAlias : '',
        claimedGuestName: member.userId && member.guestName,
      })),
  };
}

export function listGroupSummaries(queryRunner: QueryRunner, userId: string): Promise<GroupSummary[]> {
  const { id, name, currency, revision } = groups;
  return queryRunner
    .select({ id, name, currency, revision, netMinor: groupMembers.netMinor })
    .from(groupMembers)
    .innerJoin(groups, eq(groups.id, groupMembers.groupId))
    .where(and(eq(groupMembers.userId, userId), not(groupMembers.isRemoved)))
    .orderBy(desc(groups.createdAt), groups.id);
}
