import { date, numeric, pgTable } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns';

export const exchangeRates = pgTable('exchange_rates', {
  date: date().primaryKey(),
  usdArs: numeric().notNull(),
  fetchedAt: isoTimestamp().notNull(),
});
