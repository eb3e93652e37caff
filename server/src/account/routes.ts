import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { deleteAccount } from './delete-account';

export function registerAccountRoutes(server: FastifyInstance, context: ServerContext): void {
  server.delete('/account', async (request, reply) => {
    await deleteAccount(context, request.userId);
    return reply.code(204).send();
  });
}
