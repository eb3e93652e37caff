import { pgTable } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns';

/** One row for each time that the database was restored from a backup. */
export const restores = pgTable('restores', { restoredAt: isoTimestamp().primaryKey() });
