import { completeRecord, EPOCH_TIMESTAMP, type Session } from '@libreta/domain';
import type { Store } from '@reduxjs/toolkit';
import { getTableName } from 'drizzle-orm';
import { findLiveRecord, openLocalDatabase, preferences, syncState } from '../database';
import { getDatabaseName } from '../database/sql-connection';
import { subscribeToForeground, subscribeToNetworkChange } from '../platform/app-lifecycle';
import {
  createApiClient,
  fetchPullPage,
  postDueOccurrences,
  readSyncState,
  renewCopiedDeviceId,
  SyncEngine,
  type Replica,
} from '../sync';
import type { Account } from './account';
import { removeExternalCopies } from './external-copy';
import { queryApi } from './queries';
import type { AppServices } from './services';
import { createAccountStore, setConnectionState, setSnapshot, type AccountSnapshot } from './store';

const DATE_CHECK_INTERVAL_MS = 15_000;
const SNAPSHOT_TABLE_NAMES: string[] = [getTableName(preferences), getTableName(syncState)];

export interface OpenAccount {
  account: Account;
  store: Store;
  /** Starts syncing and refreshing queries. Returns the function that stops both for good. */
  start(): () => void;
}

/** `unauthorized` keeps the local data and the current address for the user's next sign-in. */
export type EndSession = (reason: 'unauthorized' | 'signed_out') => Promise<void>;

export interface AccountOptions {
  services: AppServices;
  session: Session;
  endSession: EndSession;
  /** The user has just signed in, so the device probably holds none of their records. */
  isNewSession: boolean;
}

async function readSnapshot({ database, getDeviceNowMs }: Replica, userId: string): Promise<AccountSnapshot> {
  const [{ today, hasCompletedPull }, storedPreferences] = await Promise.all([
    readSyncState(database.reader, getDeviceNowMs()),
    findLiveRecord(database.reader, 'preferences', userId),
  ]);
  const emptyRecord = { id: userId, updatedAt: EPOCH_TIMESTAMP, deleted: false };
  return {
    today,
    hasCompletedPull,
    preferences: storedPreferences ?? completeRecord('preferences', emptyRecord, undefined),
  };
}

function startAccount(account: Account, store: Store): () => void {
  const { database, syncEngine } = account;
  const refreshSnapshot = async (): Promise<void> => {
    store.dispatch(setSnapshot(await readSnapshot(account, account.user.id)));
  };
  // A failure leaves the previous values; the next interval tries again.
  const checkDate = (): void => void Promise.allSettled([postDueOccurrences(account), refreshSnapshot()]);

  const dateTimer = setInterval(checkDate, DATE_CHECK_INTERVAL_MS);
  const unsubscribeFunctions = [
    database.subscribeToChanges((tableNames) => {
      store.dispatch(queryApi.util.invalidateTags(tableNames));
      if (tableNames.some((name) => SNAPSHOT_TABLE_NAMES.includes(name))) refreshSnapshot().catch(() => undefined);
    }),
    subscribeToNetworkChange(() => void syncEngine.syncNow()),
    subscribeToForeground(() => {
      checkDate();
      void syncEngine.syncNow();
    }),
  ];
  syncEngine.start();
  return () => {
    syncEngine.stop();
    clearInterval(dateTimer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    store.dispatch(queryApi.util.resetApiState());
  };
}

/** Opens the database of the session's user and builds everything that depends on it. It needs no network. */
export async function openAccount({
  services,
  session,
  endSession,
  isNewSession,
}: AccountOptions): Promise<OpenAccount> {
  const { token, user } = session;
  const getDeviceNowMs = (): number => Date.now();
  // The first page downloads while the database is created. The first sync cycle handles its failure.
  const prefetchedPage = isNewSession
    ? fetchPullPage({ api: createApiClient({ ...services, token }), getDeviceNowMs }, null)
    : undefined;
  prefetchedPage?.catch(() => undefined);
  const databaseName = getDatabaseName(user.id);
  const expireSession = (): Promise<void> => removeExternalCopies(user).then(() => endSession('unauthorized'));
  const removeLocalData = async (): Promise<void> => {
    account.syncEngine.stop();
    await Promise.allSettled([...account.dataRemovers].map((removeData) => removeData()));
    await services.sqliteStorage.deleteDatabase(databaseName);
    await endSession('signed_out');
  };
  // On the device that deletes the account, the long poll can start the removal before the request returns.
  let removalPromise: Promise<void> | undefined;
  const client = {
    database: await openLocalDatabase(await services.sqliteStorage.openConnection(databaseName), databaseName),
    api: createApiClient({
      ...services,
      token,
      onUnauthorized(code) {
        // A late 401 for a stopped account must not end the session of a later sign-in.
        if (account.syncEngine.isStopped()) return;
        void (code === 'account_deleted' ? account.removeFromDevice().catch(expireSession) : expireSession());
      },
    }),
    getDeviceNowMs,
  };
  const installationId = await services.sessionStorage.readInstallationId?.();
  if (installationId) await renewCopiedDeviceId(client.database, installationId);
  const account: Account = {
    ...client,
    user,
    services,
    syncEngine: new SyncEngine(client, user.id, (state) => store.dispatch(setConnectionState(state)), prefetchedPage),
    dataRemovers: new Set(),
    removeFromDevice() {
      removalPromise ??= removeLocalData().catch((error: unknown) => {
        removalPromise = undefined;
        throw error;
      });
      return removalPromise;
    },
  };
  // With full storage the posting fails, and what is already stored must still open.
  await postDueOccurrences(client).catch(() => undefined);
  const store = createAccountStore(account, await readSnapshot(client, user.id));
  return { account, store, start: () => startAccount(account, store) };
}
