import {
  getOwnRate,
  selectAppliedRate,
  type AppliedRate,
  type ExchangeRate,
  type LatestRateResponse,
} from '@libreta/domain';
import { defineLocalValue, selectRecords } from '../../database';
import { readSyncState, writeRecords, type Replica, type SyncClient } from '../../sync';

const cachedOperatorRate = defineLocalValue<ExchangeRate>('operatorRate');

export interface Rates {
  operatorRate: ExchangeRate | null;
  ownRate: ExchangeRate | null;
  /** The one that combined totals use. */
  appliedRate: AppliedRate | null;
}

export async function readRates({ database: { reader }, getDeviceNowMs }: Replica): Promise<Rates> {
  const [operatorRate, [preferences], { nowMs }] = await Promise.all([
    cachedOperatorRate.read(reader),
    selectRecords(reader, 'preferences'),
    readSyncState(reader, getDeviceNowMs()),
  ]);
  const ownRate = preferences ? getOwnRate(preferences) : null;
  return { operatorRate, ownRate, appliedRate: selectAppliedRate(operatorRate, ownRate, nowMs) };
}

/** Replaces the cached operator's rate with the server's. A failed request rejects and keeps the cache. */
export async function refreshOperatorRate({ api, database }: SyncClient): Promise<void> {
  const { rate } = await api.request<LatestRateResponse>('GET', '/rates/latest');
  const cachedRate = await cachedOperatorRate.read(database.reader);
  if (rate?.fetchedAt === cachedRate?.fetchedAt && rate?.usdArs === cachedRate?.usdArs) return;
  await database.runTransaction((transaction) => cachedOperatorRate.write(transaction, rate));
}

/** Sets the user's own rate as of now, or removes it when `ownUsdArs` is null. */
export function saveOwnRate(replica: Replica, userId: string, ownUsdArs: string | null): Promise<void> {
  return writeRecords(replica, (writer) =>
    writer.updateRecord('preferences', userId, { ownUsdArs, ownRateSetAt: ownUsdArs && writer.now }),
  );
}
