import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { HttpError } from './http-error';

export function registerHealthRoute(server: FastifyInstance, { database }: ServerContext): void {
  server.get('/health', { config: { rateLimit: false }, logLevel: 'warn' }, async () => {
    await database.execute(sql`select 1`).catch(() => {
      throw new HttpError(503, 'database_unavailable', 'PostgreSQL did not answer');
    });
    return { status: 'ok' };
  });
}
