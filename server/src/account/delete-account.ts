import { eq } from 'drizzle-orm';
import { lockUser } from '../auth/lock-user';
import { users } from '../auth/tables';
import { retireUserId } from '../auth/user-ids';
import { requestGrantRevocation } from '../calendar/links';
import type { ServerContext } from '../context';
import { runUserTransaction } from '../database/user-transaction';
import { releaseMemberships } from '../groups/release-memberships';
import { notifyUsers } from '../sync/change-notifications';

/** Every personal row and session cascades from the user's row. */
export async function deleteAccount({ database, logger, getNowMs }: ServerContext, userId: string): Promise<void> {
  await runUserTransaction(database, userId, async (transaction) => {
    await lockUser(transaction, userId);
    await releaseMemberships(transaction, userId, getNowMs());
    await requestGrantRevocation(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
    await retireUserId(transaction, userId);
    // Ends the long polls of the user's other devices, which then receive `account_deleted`.
    await notifyUsers(transaction, [userId]);
  });
  // The only trace outside the database: after a restore the operator repeats the deletion from this line.
  logger.warn({ deletedUserId: userId }, 'Account deleted');
}
