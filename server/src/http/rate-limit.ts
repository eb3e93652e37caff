import { hash } from 'node:crypto';
import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import { lt, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { getOnlyRow } from '../database/rows';
import { HttpError } from './http-error';
import { rateLimitCounters } from './tables';

/** Per signed-in user, or per address before sign-in, where many users can share one address. */
const MAX_REQUESTS_PER_MINUTE = 3_000;

interface WindowState {
  current: number;
  ttl: number;
}

function createRequestCounter({
  database,
  getNowMs,
}: ServerContext): (key: string, windowMs: number) => Promise<WindowState> {
  const { keyHash, requestCount, expiresAt } = rateLimitCounters;
  const isExpired = sql`${expiresAt} <= ${sql.placeholder('now')}`;
  const countQuery = database
    .insert(rateLimitCounters)
    .values({ keyHash: sql.placeholder('keyHash'), requestCount: 1, expiresAt: sql.placeholder('expiresAt') })
    .onConflictDoUpdate({
      target: keyHash,
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${requestCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${expiresAt} end`,
      },
    })
    .returning()
    .prepare('count_request');

  return async (key, windowMs) => {
    const nowMs = getNowMs();
    const counters = await countQuery.execute({
      keyHash: hash('sha256', key),
      now: new Date(nowMs).toISOString(),
      expiresAt: new Date(nowMs + windowMs).toISOString(),
    });
    const counter = getOnlyRow(counters);
    return { current: counter.requestCount, ttl: Date.parse(counter.expiresAt) - nowMs };
  };
}

/**
 * Counts requests in PostgreSQL, so that a limit holds across API processes. A route with its own
 * `config.rateLimit` has its own counter, which routes with the same `groupId` share.
 */
export async function registerRateLimit(server: FastifyInstance, context: ServerContext): Promise<void> {
  const countRequest = createRequestCounter(context);

  class PostgresStore implements FastifyRateLimitStore {
    private scope = '';

    incr(key: string, callback: (error: Error | null, state?: WindowState) => void, windowMs: number): void {
      countRequest(`${this.scope} ${key}`, windowMs).then((state) => callback(null, state), callback);
    }

    child(routeOptions: object): PostgresStore {
      const { groupId, routeInfo } = routeOptions as { groupId?: string; routeInfo: { url: string } };
      const store = new PostgresStore();
      store.scope = groupId ?? routeInfo.url;
      return store;
    }
  }

  await server.register(rateLimit, {
    store: PostgresStore,
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: (request) => request.userId || request.ip,
    errorResponseBuilder: (_request, { max, after }) =>
      new HttpError(429, 'rate_limited', `More than ${max} requests in the window; retry in ${after}`),
  });
}

export async function deleteExpiredRateLimits({ database, getNowMs }: ServerContext): Promise<void> {
  await database.delete(rateLimitCounters).where(lt(rateLimitCounters.expiresAt, new Date(getNowMs()).toISOString()));
}
