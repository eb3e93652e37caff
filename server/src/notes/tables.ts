import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../auth/tables';

/** What the server knows about the origin of each stored note; never on the wire. */
export const noteOrigins = pgTable(
  'note_origins',
  {
    userId: ownerId(),
    id: uuid().notNull(),
    /** The device that wrote the stored title and body. */
    textDeviceId: text(),
    /** The text that the stored version started from. */
    baseTextHash: text(),
    /** The greatest `updatedAt` received from each device, as `[deviceId, updatedAt]` pairs. */
    receivedVersions: jsonb().$type<[string, string][]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
