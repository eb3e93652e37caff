import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns';

export const rateLimitCounters = pgTable('rate_limit_counters', {
  /** SHA-256 of the route and the caller, so that the table holds no address or user id. */
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});
