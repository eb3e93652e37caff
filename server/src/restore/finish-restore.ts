import { inArray, sql } from 'drizzle-orm';
import { deleteAccount } from '../account/delete-account';
import { users } from '../auth/tables';
import { retireUserId } from '../auth/user-ids';
import { calendarLinks } from '../calendar/tables';
import type { ServerContext } from '../context';
import { runTransaction } from '../database/connection';
import { noteOrigins } from '../notes/tables';
import { groupsVersions } from '../sync/tables';
import { restores } from './tables';

/**
 * Prepares a database that was just loaded from a backup, before any API process uses it. `deletedUserIds` are the
 * accounts that were deleted after the backup was taken. It is safe to repeat.
 */
export async function finishRestore(context: ServerContext, deletedUserIds: string[]): Promise<void> {
  const { database } = context;
  for (const { id } of await database.select().from(users).where(inArray(users.id, deletedUserIds))) {
    await deleteAccount(context, id);
  }
  // An account that was both created and deleted after the backup has no row.
  for (const id of deletedUserIds) await retireUserId(database, id);

  const nowMs = context.getNowMs();
  await runTransaction(database, async (transaction) => {
    await transaction.insert(restores).values({ restoredAt: new Date(nowMs).toISOString() });
    // Both counters move past every value that a device holds, so its next long poll answers at once.
    await transaction.update(users).set({ lastSyncedAt: sql`greatest(${users.lastSyncedAt}, ${nowMs * 1000})` });
    await transaction.update(groupsVersions).set({ version: nowMs });
    await transaction.delete(noteOrigins);
    // Google holds events that are newer than the restored hashes.
    await transaction.update(calendarLinks).set({ exportedTimeZone: null });
  });
  // A dump holds no planner statistics.
  await database.execute(sql`analyze`);
}
