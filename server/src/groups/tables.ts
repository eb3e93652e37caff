import type { ActivityDetails, ActivityKind, Currency, GroupEntry, GroupMember, Transfer } from '@libreta/domain';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../auth/tables';
import { int64, isoTimestamp } from '../database/columns';

export const groups = pgTable('groups', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  currency: text().$type<Currency>().notNull(),
  joinCode: text().notNull().unique('groups_join_code_unique'),
  createdAt: isoTimestamp().notNull(),
  revision: int64().notNull().default(0),
  /** Stored, because paying one transfer must leave the others as they were. */
  settlement: jsonb().$type<Transfer[]>().notNull().default([]),
});

const parentGroupId = () =>
  uuid()
    .notNull()
    .references(() => groups.id, { onDelete: 'cascade' });

export const groupMembers = pgTable(
  'group_members',
  {
    groupId: parentGroupId(),
    id: uuid().notNull(),
    /** Null for a guest. It does not cascade: account deletion turns the row into a guest first. */
    userId: uuid().references(() => users.id),
    /** Kept when an account holder takes the guest over, so that the owner can undo it. */
    guestName: text(),
    role: text().$type<GroupMember['role']>().notNull().default('member'),
    joinIndex: integer().notNull(),
    /** The sum over all live entries, updated in the transaction that writes one. */
    netMinor: int64().notNull().default(0),
    isClaimable: boolean().notNull().default(false),
    isRemoved: boolean().notNull().default(false),
    paymentAlias: text().notNull().default(''),
    countsShareAsSpending: boolean().notNull().default(false),
    shareCategoryId: uuid(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.id] }), uniqueIndex().on(table.userId, table.groupId)],
);

export const groupEntries = pgTable(
  'group_entries',
  {
    groupId: parentGroupId(),
    id: uuid().notNull(),
    /** Orders the entries of one day. */
    sequenceNumber: int64().generatedAlwaysAsIdentity(),
    kind: text().$type<GroupEntry['kind']>().notNull(),
    description: text().notNull(),
    amountMinor: int64().notNull(),
    payerMemberId: uuid().notNull(),
    splitMode: text().$type<GroupEntry['splitMode']>().notNull(),
    date: date().notNull(),
    shares: jsonb().$type<GroupEntry['shares']>().notNull(),
    version: integer().notNull().default(1),
    createdAt: isoTimestamp().notNull(),
    /** A tombstone keeps a repeated request from creating the entry again. */
    deleted: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.id] }),
    index().on(table.groupId, table.date, table.sequenceNumber),
  ],
);

export const groupActivities = pgTable(
  'group_activities',
  {
    groupId: parentGroupId(),
    id: int64().generatedAlwaysAsIdentity(),
    kind: text().$type<ActivityKind>().notNull(),
    actorMemberId: uuid().notNull(),
    createdAt: isoTimestamp().notNull(),
    details: jsonb().$type<ActivityDetails>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.id] })],
);
