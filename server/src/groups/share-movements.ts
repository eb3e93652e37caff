import { isDeepStrictEqual } from 'node:util';
import { getNextTimestamp, getShareMovementId, indexById, produceShareMovements, type Movement } from '@libreta/domain';
import { and, eq, gt, not } from 'drizzle-orm';
import { users } from '../auth/tables';
import type { ServerContext } from '../context';
import type { QueryRunner } from '../database/connection';
import { enqueueJobs } from '../jobs/enqueue-jobs';
import { resolveByLastWrite, type PushRule } from '../sync/push-rule';
import { writeUserRecords, type RecordWriter } from '../sync/record-writer';
import type { GroupRow, MemberRow } from './group-state';
import type { GroupWriter } from './group-writer';
import { groupEntries, groupMembers, groups } from './tables';

const READ_BATCH_SIZE = 1_000;

interface ShareSyncPayload {
  userId: string;
  groupId: string;
  /** Without it the job covers every expense of the group. */
  expenseId?: string;
}

type MovementContent = Omit<Movement, 'updatedAt'>;

/** Enqueues `syncShareMovements` for each of `members` that counts their share as spending. */
export function enqueueShareSync(
  { transaction, group }: GroupWriter,
  members: readonly Pick<MemberRow, 'userId' | 'countsShareAsSpending'>[],
  expenseId?: string,
): Promise<void> {
  const jobs = members
    .filter(({ countsShareAsSpending }) => countsShareAsSpending)
    .map(({ userId }) => ({
      name: 'sync_share_movements',
      key: `share:${userId}:${group.id}:${expenseId ?? 'all'}`,
      payload: { userId, groupId: group.id, expenseId },
    }));
  return enqueueJobs(transaction, jobs);
}

async function readShareMovements(
  queryRunner: QueryRunner,
  { group, member }: { group: GroupRow; member: Omit<MemberRow, 'name'> },
  expenseId: string | undefined,
): Promise<MovementContent[]> {
  const isLive = and(eq(groupEntries.groupId, group.id), not(groupEntries.deleted));
  const isRequested = expenseId ? eq(groupEntries.id, expenseId) : undefined;
  const movements: MovementContent[] = [];
  let lastId: string | undefined;
  do {
    const entries = await queryRunner
      .select()
      .from(groupEntries)
      .where(and(isLive, isRequested, lastId ? gt(groupEntries.id, lastId) : undefined))
      .orderBy(groupEntries.id)
      .limit(READ_BATCH_SIZE);
    movements.push(...entries.flatMap((entry) => produceShareMovements(group, member, entry)));
    lastId = entries[READ_BATCH_SIZE - 1]?.id;
  } while (lastId);
  return movements;
}

async function listExpectedMovements(
  { transaction, userId }: RecordWriter,
  { groupId, expenseId }: ShareSyncPayload,
  linkedMovements: Movement[],
): Promise<MovementContent[]> {
  const [membership] = await transaction
    .select({ group: groups, member: groupMembers })
    .from(groupMembers)
    .innerJoin(groups, eq(groups.id, groupMembers.groupId))
    .where(and(eq(groupMembers.groupId, groupId), eq(groupMembers.userId, userId)))
    // Without the lock, a group deleted before its entries are read would appear to have no expenses.
    .for('key share', { of: groups });
  if (membership?.member.countsShareAsSpending === false) return [];
  if (membership && !membership.member.isRemoved) return readShareMovements(transaction, membership, expenseId);
  // The money was spent even though the membership ended, so the movements stay, as ordinary ones.
  return linkedMovements.map((movement) => ({ ...movement, groupId: null }));
}

/** Makes the user's linked movements equal to their current shares. The result does not depend on the order of jobs. */
export async function syncShareMovements(context: ServerContext, payload: ShareSyncPayload): Promise<void> {
  const { userId, groupId, expenseId } = payload;
  if ((await context.database.$count(users, eq(users.id, userId))) === 0) return;

  await writeUserRecords(context, userId, async (writer) => {
    const candidates = await (expenseId
      ? writer.findRecords('movements', 'id', [getShareMovementId(groupId, expenseId)])
      : writer.findRecords('movements', 'groupId', [groupId]));
    const linkedMovements = candidates.filter((movement) => movement.groupId === groupId && !movement.deleted);
    // A later element replaces an earlier one, so only a movement that is no longer expected stays a tombstone.
    const expectedById = indexById([
      ...linkedMovements.map((movement) => ({ ...movement, deleted: true })),
      ...(await listExpectedMovements(writer, payload, linkedMovements)),
    ]);
    const storedById = indexById(await writer.findRecords('movements', 'id', [...expectedById.keys()]));
    const writes = [...expectedById.values()].flatMap((movement) => {
      const storedMovement = storedById.get(movement.id);
      if (isDeepStrictEqual({ ...movement, updatedAt: storedMovement?.updatedAt }, storedMovement)) return [];
      return [{ ...movement, updatedAt: getNextTimestamp(storedMovement?.updatedAt, writer.nowMs) }];
    });
    await writer.upsertRecords('movements', writes);
  });
}

/** A push never changes or deletes a linked movement: the device receives the stored one back. */
export const movementPushRule: PushRule<'movements'> = {
  resolveVersions: (versions) =>
    versions.map((version) =>
      version.storedRecord?.groupId
        ? { id: version.storedRecord.id, supersedingRecord: version.storedRecord }
        : resolveByLastWrite(version),
    ),
};
