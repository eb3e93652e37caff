import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { int64, isoTimestamp } from '../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  googleSub: text().notNull().unique('users_google_sub_unique'),
  displayName: text().notNull(),
  createdAt: isoTimestamp().notNull(),
  /** The greatest `syncedAt` among the user's records, in microseconds. */
  lastSyncedAt: int64().notNull().default(0),
});

/** The owner of a personal row. Deleting the user deletes the row. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: ownerId(), expiresAt: isoTimestamp().notNull() },
  (table) => [index().on(table.userId)],
);

/** The ids of deleted accounts, which no later account may take. */
export const deletedUsers = pgTable('deleted_users', { id: uuid().primaryKey() });
