import { bigint, customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads and writes as ISO 8601 UTC with milliseconds, the wire format. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** A 64-bit integer read as a number; amounts and microsecond timestamps both stay below 2^53. */
export const int64 = () => bigint({ mode: 'number' });
