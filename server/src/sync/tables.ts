import type {
  Category,
  Currency,
  Debt,
  MealEntry,
  MovementType,
  Preferences,
  RecurringRule,
  Task,
  TaskSeries,
  WalkPoint,
} from '@libreta/domain';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { ownerId } from '../auth/tables';
import { int64, isoTimestamp } from '../database/columns';

// One table per personal entity. There are no foreign keys between them, because records arrive in any order.

const syncColumns = {
  userId: ownerId(),
  id: uuid().notNull(),
  updatedAt: isoTimestamp().notNull(),
  /** Server time in microseconds, strictly increasing per user. Pulls page by it. */
  syncedAt: int64().notNull(),
  /** An upper bound of the record's size as JSON. */
  byteCount: integer().notNull(),
  deleted: boolean().notNull(),
};

type KeyColumns = Record<'userId' | 'id' | 'syncedAt', ExtraConfigColumn>;

/** `sourceIdColumns` link generated records to their sources. */
function createSyncIndexes(table: KeyColumns, ...sourceIdColumns: ExtraConfigColumn[]): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.syncedAt),
    ...sourceIdColumns.map((column) => index().on(table.userId, column).where(isNotNull(column))),
  ];
}

export const preferences = pgTable(
  'preferences',
  {
    ...syncColumns,
    defaultCurrency: text().$type<Currency>().notNull(),
    theme: text().$type<Preferences['theme']>().notNull(),
    language: text().$type<Preferences['language']>().notNull(),
    timeZone: text().notNull(),
    calendarLinked: boolean().notNull(),
    ownUsdArs: text(),
    ownRateSetAt: isoTimestamp(),
  },
  (table) => createSyncIndexes(table),
);

export const categories = pgTable(
  'categories',
  {
    ...syncColumns,
    name: text().notNull(),
    kind: text().$type<Category['kind']>().notNull(),
    color: text().notNull(),
    icon: text().notNull(),
  },
  (table) => createSyncIndexes(table),
);

export const movements = pgTable(
  'movements',
  {
    ...syncColumns,
    type: text().$type<MovementType>().notNull(),
    amountMinor: int64().notNull(),
    currency: text().$type<Currency>().notNull(),
    categoryId: uuid(),
    date: date().notNull(),
    note: text().notNull(),
    recurringRuleId: uuid(),
    debtId: uuid(),
    createdAt: isoTimestamp().notNull(),
    counterAmountMinor: int64(),
    installmentLabel: text(),
    importId: uuid(),
    groupId: uuid(),
  },
  (table) => createSyncIndexes(table, table.recurringRuleId, table.debtId, table.groupId),
);

export const recurringRules = pgTable(
  'recurring_rules',
  {
    ...syncColumns,
    template: jsonb().$type<RecurringRule['template']>().notNull(),
    templateChanges: jsonb().$type<RecurringRule['templateChanges']>().notNull(),
    frequency: text().$type<RecurringRule['frequency']>().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    lastPostedDate: date(),
    installmentCount: integer(),
    /** The first occurrence that the server has not posted; null once the rule has ended. Never on the wire. */
    nextDueDate: date(),
  },
  (table) => [...createSyncIndexes(table), index().on(table.nextDueDate)],
);

export const debts = pgTable(
  'debts',
  {
    ...syncColumns,
    direction: text().$type<Debt['direction']>().notNull(),
    counterpart: text().notNull(),
    amountMinor: int64().notNull(),
    currency: text().$type<Currency>().notNull(),
    dueDate: date(),
    status: text().$type<Debt['status']>().notNull(),
    paidAt: isoTimestamp(),
    paidDate: date(),
    date: date(),
    note: text().notNull(),
  },
  (table) => createSyncIndexes(table),
);

export const budgets = pgTable(
  'budgets',
  { ...syncColumns, categoryId: uuid(), amountMinor: int64().notNull(), currency: text().$type<Currency>().notNull() },
  (table) => createSyncIndexes(table),
);

export const tasks = pgTable(
  'tasks',
  {
    ...syncColumns,
    title: text().notNull(),
    notes: text().notNull(),
    date: date().notNull(),
    time: text(),
    priority: integer().$type<Task['priority']>().notNull(),
    color: text().notNull(),
    repeat: text().$type<Task['repeat']>().notNull(),
    status: text().$type<Task['status']>().notNull(),
    completedAt: isoTimestamp(),
    calendarEventId: text(),
    syncCalendar: boolean().notNull(),
    series: jsonb().$type<TaskSeries>(),
    occurrenceDate: date(),
    previousTaskId: uuid(),
    skippedAt: isoTimestamp(),
    closedDate: date(),
  },
  (table) => createSyncIndexes(table, table.previousTaskId),
);

export const noteFolders = pgTable(
  'note_folders',
  { ...syncColumns, name: text().notNull(), color: text().notNull() },
  (table) => createSyncIndexes(table),
);

export const notes = pgTable(
  'notes',
  {
    ...syncColumns,
    folderId: uuid(),
    title: text().notNull(),
    bodyHtml: text().notNull(),
    color: text().notNull(),
    pinned: boolean().notNull(),
    conflictOfNoteId: uuid(),
  },
  (table) => createSyncIndexes(table),
);

export const walks = pgTable(
  'walks',
  {
    ...syncColumns,
    startedAt: isoTimestamp().notNull(),
    endedAt: isoTimestamp().notNull(),
    distanceM: integer().notNull(),
    durationS: integer().notNull(),
    previewPoints: jsonb().$type<WalkPoint[]>().notNull(),
    points: jsonb().$type<WalkPoint[]>().notNull(),
  },
  (table) => createSyncIndexes(table),
);

export const mealEntries = pgTable(
  'meal_entries',
  {
    ...syncColumns,
    date: date().notNull(),
    meal: text().$type<MealEntry['meal']>().notNull(),
    name: text().notNull(),
    kcal: integer().notNull(),
    grams: doublePrecision(),
    source: text().$type<MealEntry['source']>().notNull(),
    foodId: text(),
    kcalPer100g: doublePrecision('kcal_per_100g'),
  },
  (table) => createSyncIndexes(table),
);

/** Kept apart from `users`, so that a group write never waits for a member's push. */
export const groupsVersions = pgTable('groups_versions', {
  userId: ownerId().primaryKey(),
  version: int64().notNull(),
});
