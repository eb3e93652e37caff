import type { Currency, EntityName, Preferences } from '@libreta/domain';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, syncColumns } from './columns';

export const preferences = sqliteTable('preferences', {
  ...syncColumns,
  defaultCurrency: text().$type<Currency>().notNull(),
  theme: text().$type<Preferences['theme']>().notNull(),
  language: text().$type<Preferences['language']>().notNull(),
  timeZone: text().notNull(),
  calendarLinked: flag(),
  ownUsdArs: text(),
  ownRateSetAt: text(),
});

/** One entry for each record whose local version the server has not acknowledged. */
export const outbox = sqliteTable(
  'outbox',
  {
    entity: text().$type<EntityName>().notNull(),
    recordId: text().notNull(),
    /** The queued version. It differs from the sent one once the record is queued again. */
    updatedAt: text().notNull(),
    rejectionCode: text(),
    baseUpdatedAt: text(),
    baseTextHash: text(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.recordId] })],
);

/** Exactly one row. */
export const syncState = sqliteTable('sync_state', {
  deviceId: text().notNull(),
  cursor: text(),
  hasCompletedPull: flag().default(false),
  /** Server time minus device time. */
  clockOffsetMs: integer().notNull().default(0),
  /** The value of today when every recurring rule was last reconciled. */
  reconciledDate: text(),
});

/** Sources touched by a pull that has not completed. They outlive a restart in the middle of the pull. */
export const unreconciledSources = sqliteTable(
  'unreconciled_sources',
  { entity: text().$type<EntityName>().notNull(), recordId: text().notNull() },
  (table) => [primaryKey({ columns: [table.entity, table.recordId] })],
);

/** JSON values that belong to this device and never sync, such as cached API responses. */
export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
