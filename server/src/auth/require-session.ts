import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { HttpError } from '../http/http-error';
import { createTokenAuthenticator } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that `requireSession` guards. */
    userId: string;
  }
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'The bearer token is missing, expired or revoked');
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw createUnauthorizedError();
  return token;
}

/** Guards every route of `server`. It runs before the request body is read. */
export function requireSession(server: FastifyInstance, context: ServerContext): void {
  const authenticateToken = createTokenAuthenticator(context);
  server.decorateRequest('userId', '');
  server.addHook('onRequest', async (request) => {
    const userId = await authenticateToken(getBearerToken(request));
    if (!userId) throw createUnauthorizedError();
    request.userId = userId;
  });
}
