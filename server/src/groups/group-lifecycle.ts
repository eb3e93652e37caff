import { randomBytes, randomUUID } from 'node:crypto';
import { createJoinCode, isJoinCode, type NewGroup } from '@libreta/domain';
import { eq } from 'drizzle-orm';
import { lockUser } from '../auth/lock-user';
import type { QueryRunner } from '../database/connection';
import type { GroupRow } from './group-state';
import { appendMembers, createIdConflictError, GroupWriter } from './group-writer';
import { enqueueShareSync } from './share-movements';
import { groups } from './tables';

/** Returns null when a group with this id exists. */
async function insertGroup(transaction: QueryRunner, input: NewGroup, nowMs: number): Promise<GroupRow | null> {
  const { id, currency } = input;
  const joinCode = input.joinCode && isJoinCode(input.joinCode) ? input.joinCode : createJoinCode(randomBytes);
  const [group] = await transaction
    .insert(groups)
    .values({ id, name: input.name.trim(), currency, joinCode, createdAt: new Date(nowMs).toISOString() })
    .onConflictDoNothing()
    .returning();
  if (group) return group;
  const isIdTaken = (await transaction.$count(groups, eq(groups.id, id))) > 0;
  return isIdTaken ? null : insertGroup(transaction, { ...input, joinCode: undefined }, nowMs);
}

/** Creates the group with `userId` as its owner, unless a repeated request already did, and runs `work` on it. */
export async function createGroup<Result>(
  transaction: QueryRunner,
  userId: string,
  input: NewGroup,
  nowMs: number,
  work: (writer: GroupWriter, isNewGroup: boolean) => Result | Promise<Result>,
): Promise<Result> {
  await lockUser(transaction, userId);
  const group = await insertGroup(transaction, input, nowMs);
  if (group) await appendMembers(transaction, { group, members: [] }, [{ id: randomUUID(), userId, role: 'owner' }]);
  return GroupWriter.runLocked(transaction, userId, input.id, nowMs, async (writer) => {
    if (writer.group.name !== input.name.trim() || writer.group.currency !== input.currency) {
      throw createIdConflictError(input.id);
    }
    if (group) await writer.logActivity('group_created', { name: group.name });
    return work(writer, group !== null);
  });
}

export async function renameGroup(writer: GroupWriter, name: string): Promise<void> {
  if (name === writer.group.name) return;
  await writer.updateGroup({ name });
  await writer.logActivity('group_renamed', { name });
}

export async function replaceJoinCode(writer: GroupWriter): Promise<void> {
  const joinCode = createJoinCode(randomBytes);
  const isTaken = (await writer.transaction.$count(groups, eq(groups.joinCode, joinCode))) > 0;
  await (isTaken ? replaceJoinCode(writer) : writer.updateGroup({ joinCode }));
}

export async function deleteGroup(writer: GroupWriter): Promise<void> {
  writer.requireOwner();
  await writer.transaction.delete(groups).where(eq(groups.id, writer.group.id));
  await enqueueShareSync(writer, writer.members);
}
