import { getErrorCode } from '@libreta/domain';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { getBearerToken } from '../auth/require-session';
import { readTokenUserId } from '../auth/session-token';
import type { SessionContext } from '../auth/sessions';
import { deletedUsers } from '../auth/tables';
import { HttpError } from '../http/http-error';

/** Turns the 401 of a deleted account's device into `account_deleted`, on which the device removes its data. */
export function registerDeletedAccountHandler(server: FastifyInstance, context: SessionContext): void {
  // An error that is thrown here goes to the parent scope's handler.
  server.setErrorHandler(async (error, request) => {
    if (getErrorCode(error) !== 'unauthorized') throw error;
    const userId = readTokenUserId(context.tokenEncryptionKey, getBearerToken(request));
    if (!userId || (await context.database.$count(deletedUsers, eq(deletedUsers.id, userId))) === 0) throw error;
    throw new HttpError(401, 'account_deleted', 'The account of the bearer token was deleted');
  });
}
