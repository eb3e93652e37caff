import { DEFAULT_TIME_ZONE, getDateInTimeZone, usdArsField, validateValue, type ExchangeRate } from '@libreta/domain';
import { desc } from 'drizzle-orm';
import type { QueryRunner } from '../database/connection';
import { exchangeRates } from './tables';

export async function findLatestRate(database: QueryRunner): Promise<ExchangeRate | null> {
  const [rate] = await database.select().from(exchangeRates).orderBy(desc(exchangeRates.date)).limit(1);
  return rate ?? null;
}

/** Stores `usdArs` as the rate of the Buenos Aires date of `nowMs`, replacing that date's earlier rate. */
export async function saveRate(database: QueryRunner, usdArs: string, nowMs: number): Promise<ExchangeRate> {
  const rate = {
    date: getDateInTimeZone(nowMs, DEFAULT_TIME_ZONE),
    usdArs: validateValue(usdArsField, usdArs),
    fetchedAt: new Date(nowMs).toISOString(),
  };
  await database.insert(exchangeRates).values(rate).onConflictDoUpdate({ target: exchangeRates.date, set: rate });
  return rate;
}
