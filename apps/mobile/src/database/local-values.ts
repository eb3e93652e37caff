import { eq } from 'drizzle-orm';
import type { Reader, Transaction } from './local-database';
import { localValues } from './schema';

export interface LocalValue<Value> {
  read(reader: Reader): Promise<Value | null>;
  write(transaction: Transaction, value: Value | null): Promise<void>;
}

/** Declares a JSON value that stays on this device, in the signed-in user's database. */
export function defineLocalValue<Value>(key: string): LocalValue<Value> {
  return {
    async read(reader) {
      const [row] = await reader.select().from(localValues).where(eq(localValues.key, key));
      return (row?.value ?? null) as Value | null;
    },
    async write(transaction, value) {
      await transaction
        .insert(localValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: localValues.key, set: { value } });
    },
  };
}
