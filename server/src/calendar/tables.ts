import { boolean, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../auth/tables';
import { int64 } from '../database/columns';

/** The row outlives a disconnection, because the scope does not allow finding `calendarId` again. */
export const calendarLinks = pgTable('calendar_links', {
  userId: ownerId().primaryKey(),
  /** Null while the calendar is not linked. */
  encryptedRefreshToken: text(),
  /** Whether the link ended because Google refused access. */
  isRevoked: boolean().notNull().default(false),
  calendarId: text(),
  /** Every task whose `syncedAt` is at most this value is exported, in `exportedTimeZone`. */
  exportedSyncedAt: int64().notNull().default(0),
  /** Null asks for a new export of every task. */
  exportedTimeZone: text(),
});

/** One row for each event that may exist at Google. It is committed before the call that creates the event. */
export const calendarEvents = pgTable(
  'calendar_events',
  {
    userId: ownerId(),
    taskId: uuid().notNull(),
    /** How many of the task's event ids Google has refused to reuse. */
    retiredIdCount: integer().notNull(),
    /** The hash of the event that Google holds; null while that is unknown. */
    contentHash: text(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.taskId] })],
);
