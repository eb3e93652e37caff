import type { FastifyInstance } from 'fastify';

/** Closes each connection with its last response during a shutdown; kept alive, it would delay the exit. */
export function registerConnectionDraining(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
