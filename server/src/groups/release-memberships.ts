import { and, eq, not, sql } from 'drizzle-orm';
import { users } from '../auth/tables';
import type { QueryRunner } from '../database/connection';
import { publishGroupChange } from '../sync/change-notifications';
import { deleteGroup } from './group-lifecycle';
import { listMemberUserIds } from './group-state';
import { GroupWriter } from './group-writer';
import { GUEST_FIELDS, transferOwnership } from './members';
import { groupMembers, groups } from './tables';

/**
 * Turns every membership of `userId` into a guest that cannot be taken over, and changes no net. A group without
 * another account holder is deleted. `transaction` must hold the lock on the user's row.
 */
export async function releaseMemberships(transaction: QueryRunner, userId: string, nowMs: number): Promise<void> {
  const isOwnMembership = eq(groupMembers.userId, userId);
  // Ordered, so that two account deletions lock their common groups without a deadlock.
  await transaction
    .select({ id: groups.id })
    .from(groups)
    .innerJoin(groupMembers, eq(groupMembers.groupId, groups.id))
    .where(isOwnMembership)
    .orderBy(groups.id)
    .for('update', { of: groups });
  const memberships = await transaction
    .select({ groupId: groupMembers.groupId })
    .from(groupMembers)
    .where(and(isOwnMembership, not(groupMembers.isRemoved)));

  const affectedUserIds = [];
  for (const { groupId } of memberships) {
    const writer = await GroupWriter.lockGroup(transaction, userId, groupId, nowMs);
    affectedUserIds.push(...listMemberUserIds(writer.members));
    await writer.logActivity('account_deleted');
    if (writer.actor.role === 'owner' && !(await transferOwnership(writer, writer.actor))) await deleteGroup(writer);
  }
  const guestName = sql`(select ${users.displayName} from ${users} where ${users.id} = ${userId})`;
  await transaction
    .update(groupMembers)
    .set({ ...GUEST_FIELDS, guestName })
    .where(isOwnMembership);
  await publishGroupChange(transaction, affectedUserIds);
}
