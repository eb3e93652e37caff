import { signInRequestSchema, validateValue, type GoogleClientSettings, type Session } from '@libreta/domain';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { HttpError } from '../http/http-error';
import type { IdentityVerifier } from './google-verifier';
import { getBearerToken } from './require-session';
import { createSession, deleteSession, type SessionContext } from './sessions';
import { upsertUser } from './users';

export interface SignInDependencies extends SessionContext {
  verifyIdentity: IdentityVerifier;
  googleClient?: GoogleClientSettings;
}

export function registerSignInRoutes(server: FastifyInstance, dependencies: SignInDependencies): void {
  const { googleClient, verifyIdentity } = dependencies;
  if (googleClient) server.get('/auth/google', () => googleClient);

  server.post('/auth/google', { bodyLimit: 16 * 1024 }, async (request): Promise<Session> => {
    const body = validateValue(signInRequestSchema, request.body);
    const identity = await verifyIdentity(body);
    if (!identity) throw new HttpError(401, 'sign_in_refused', 'idToken or nonceVerifier failed verification');
    const user = await upsertUser(dependencies, identity, body);
    return { token: await createSession(dependencies, user.id), user };
  });
}

export function registerSignOutRoute(server: FastifyInstance, context: ServerContext): void {
  server.post('/auth/sign-out', async (request, reply) => {
    await deleteSession(context, getBearerToken(request));
    return reply.code(204).send();
  });
}
