import { ENTITY_DEFINITIONS, type EntityName, type EntityRecord, type RecordRepository } from '@libreta/domain';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { CasingCache } from 'drizzle-orm/casing';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { isAnyOf } from './conditions';
import { COLUMN_DERIVERS } from './derived-columns';
import type { Reader, Transaction } from './local-database';
import * as schema from './schema';

/** Each table is exported under its entity's name, so an entity without one does not compile. */
export const ENTITY_TABLES: Pick<typeof schema, EntityName> = schema;

const columnNames = new CasingCache('snake_case');

function listColumns(entity: EntityName): [field: string, column: SQLiteColumn][] {
  return Object.entries(getTableColumns(ENTITY_TABLES[entity]));
}

/** Returns the records that match `condition`, tombstones included, without their device-only columns. */
export async function selectRecords<Name extends EntityName>(
  reader: Reader,
  entity: Name,
  condition?: SQL,
): Promise<EntityRecord<Name>[]> {
  const recordColumns = listColumns(entity).filter(([field]) => field in ENTITY_DEFINITIONS[entity].schema.fields);
  const rows: unknown[] = await reader
    .select(Object.fromEntries(recordColumns))
    .from(ENTITY_TABLES[entity as EntityName])
    .where(condition);
  return rows as EntityRecord<Name>[];
}

/** Returns the record `id`, or null when it is absent or deleted. */
export async function findLiveRecord<Name extends EntityName>(
  reader: Reader,
  entity: Name,
  id: string,
): Promise<EntityRecord<Name> | null> {
  const [record] = await selectRecords(reader, entity, sql`${ENTITY_TABLES[entity].id} = ${id}`);
  return record && !record.deleted ? record : null;
}

/** Reads and writes records as they are, with no validation, timestamp or outbox entry. */
export function createRecordRepository(transaction: Transaction): RecordRepository {
  return {
    async findRecords(entity, field, values) {
      const column = listColumns(entity).find(([columnField]) => columnField === field)?.[1];
      if (!column) throw new Error(`The table of entity=${entity} has no column for field=${field}`);
      return values.length === 0 ? [] : selectRecords(transaction, entity, isAnyOf(column, values));
    },

    /**
     * Binds all rows as one JSON parameter, which on web is several times faster than a statement per row.
     * Materializing parses each row once, where `json_each` alone would parse it once per column.
     */
    async upsertRecords(entity, records) {
      if (records.length === 0) return;
      const columns = listColumns(entity);
      const rows = records.map((record) => {
        const derivedValues = COLUMN_DERIVERS[entity]?.(record);
        return columns.map(([field, column]) => {
          const value = derivedValues?.[field] ?? record[field as keyof typeof record];
          return value === null ? null : column.mapToDriverValue(value);
        });
      });
      const names = columns.map(([, column]) => `"${columnNames.getColumnCasing(column)}"`);
      const assignments = names.filter((name) => name !== '"id"').map((name) => `${name} = excluded.${name}`);
      await transaction.run(sql`
        insert into ${ENTITY_TABLES[entity]} (${sql.raw(names.join(', '))})
        with records as materialized (select jsonb(value) as value from json_each(${JSON.stringify(rows)}))
        select ${sql.raw(names.map((_, index) => `value ->> ${index}`).join(', '))}
        from records where true
        on conflict (id) do update set ${sql.raw(assignments.join(', '))}
      `);
    },
  };
}
