import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { users } from '../auth/tables';
import { requestGrantRevocation } from '../calendar/links';
import type { ServerContext } from '../context';
import { runTransaction } from '../database/connection';
import { lockUser } from '../groups/group-lifecycle';
import { releaseMemberships } from '../groups/release-memberships';
import { notifyUsers } from '../sync/change-notifications';

/** Every personal row and session cascades from the user's row. */
function deleteAccount({ database, getNowMs }: ServerContext, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    await releaseMemberships(transaction, userId, getNowMs());
    await requestGrantRevocation(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
    // Ends the long polls of the user's other devices, which then receive a 401.
    await notifyUsers(transaction, [userId]);
  });
}

export function registerAccountRoutes(server: FastifyInstance, context: ServerContext): void {
  server.delete('/account', async (request, reply) => {
    await deleteAccount(context, request.userId);
    return reply.code(204).send();
  });
}
