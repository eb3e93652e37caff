import { sql, type SQLWrapper } from 'drizzle-orm';
import { bigint, customType, type PgColumn } from 'drizzle-orm/pg-core';

const TIMESTAMP_TYPE = 'timestamp(3) with time zone';

/** A `timestamptz` that reads and writes as ISO 8601 UTC with milliseconds, the wire format. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => TIMESTAMP_TYPE,
  fromDriver: (value) => new Date(value).toISOString(),
});

/** A 64-bit integer read as a number; amounts and microsecond timestamps both stay below 2^53. */
export const int64 = () => bigint({ mode: 'number' });

/** Returns an expression that PostgreSQL's JSON functions serialize as the wire format of `column`. */
export function toWireValue(column: PgColumn): SQLWrapper {
  if (column.getSQLType() !== TIMESTAMP_TYPE) return column;
  return sql`to_char(${column} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
