import { ENTITY_DEFINITIONS, type EntityName, type EntityRecord } from '@libreta/domain';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { QueryRunner } from '../database/connection';
import * as tables from './tables';

/** Each table is exported under its entity's name, so an entity without one does not compile. */
export const ENTITY_TABLES: Pick<typeof tables, EntityName> = tables;

export interface OwnedRecord<Name extends EntityName> {
  userId: string;
  record: EntityRecord<Name>;
}

export function getRecordColumn(entity: EntityName, field: string): PgColumn {
  const columns: Record<string, PgColumn | undefined> = getTableColumns(ENTITY_TABLES[entity]);
  const column = columns[field];
  if (!column) throw new Error(`The table of entity=${entity} has no column for field=${field}`);
  return column;
}

/** Returns the columns of the fields that travel on the wire, by field name. */
export function getRecordColumns(entity: EntityName): Record<string, PgColumn> {
  const fields = Object.keys(ENTITY_DEFINITIONS[entity].schema.fields);
  return Object.fromEntries(fields.map((field) => [field, getRecordColumn(entity, field)]));
}

/** Returns the records of `userId` that match `condition`, tombstones included, in the order they were written. */
export async function selectRecords<Name extends EntityName>(
  queryRunner: QueryRunner,
  userId: string,
  entity: Name,
  condition?: SQL,
): Promise<EntityRecord<Name>[]> {
  const table = ENTITY_TABLES[entity as EntityName];
  const rows: unknown[] = await queryRunner
    .select(getRecordColumns(entity))
    .from(table)
    .where(and(eq(table.userId, userId), condition))
    .orderBy(table.syncedAt);
  return rows as EntityRecord<Name>[];
}

/** Returns the records of any user that match `condition`, tombstones included. */
export async function selectOwnedRecords<Name extends EntityName>(
  queryRunner: QueryRunner,
  entity: Name,
  condition: SQL,
): Promise<OwnedRecord<Name>[]> {
  const table = ENTITY_TABLES[entity as EntityName];
  const rows: unknown[] = await queryRunner
    .select({ userId: table.userId, record: getRecordColumns(entity) })
    .from(table)
    .where(condition);
  return rows as OwnedRecord<Name>[];
}
