import { eq, sql } from 'drizzle-orm';
import { createUnauthorizedError } from '../auth/require-session';
import { users } from '../auth/tables';
import type { QueryRunner } from '../database/connection';
import { groupsVersions } from './tables';

export const CHANGE_CHANNEL = 'user_changes';

/** Wakes the waiting devices of `userIds` on every API process when `transaction` commits. */
export async function notifyUsers(transaction: QueryRunner, userIds: readonly string[]): Promise<void> {
  await transaction.execute(sql`select pg_notify(${CHANGE_CHANNEL}, unnest(${sql.param(userIds)}::text[]))`);
}

/** Tells the devices of `userIds` to reload their groups. */
export async function publishGroupChange(transaction: QueryRunner, userIds: readonly string[]): Promise<void> {
  if (userIds.length === 0) return;
  // Sorted, so that concurrent transactions lock the rows in one order.
  const sortedIds = [...new Set(userIds)].sort();
  await transaction
    .insert(groupsVersions)
    .values(sortedIds.map((userId) => ({ userId, version: 1 })))
    .onConflictDoUpdate({ target: groupsVersions.userId, set: { version: sql`${groupsVersions.version} + 1` } });
  await notifyUsers(transaction, sortedIds);
}

export async function readChangeState(
  queryRunner: QueryRunner,
  userId: string,
): Promise<{ lastSyncedAt: number; groupsVersion: number }> {
  const [state] = await queryRunner
    .select({ lastSyncedAt: users.lastSyncedAt, groupsVersion: groupsVersions.version })
    .from(users)
    .leftJoin(groupsVersions, eq(groupsVersions.userId, users.id))
    .where(eq(users.id, userId));
  if (!state) throw createUnauthorizedError();
  return { ...state, groupsVersion: state.groupsVersion ?? 0 };
}
