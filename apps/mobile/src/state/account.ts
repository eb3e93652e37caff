import type { User } from '@libreta/domain';
import { createContext, use, useEffect } from 'react';
import type { SyncClient, SyncEngine } from '../sync';
import type { AppServices } from './services';

/** The signed-in user's database, API client and sync engine. Queries and mutations take it as a parameter. */
export interface Account extends SyncClient {
  user: User;
  services: AppServices;
  syncEngine: SyncEngine;
  /** Each removes user data that a feature keeps outside SQLite. */
  dataRemovers: Set<() => Promise<void>>;
  /** Removes the user's data and session from this device and returns to the sign-in screen. */
  removeFromDevice(): Promise<void>;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext provider');
  return account;
}

/** Registers `removeData`, a stable function, to run on sign-out and on account deletion. */
export function useDataRemover(removeData: () => Promise<void>): void {
  const { dataRemovers } = useAccount();
  // Never unregistered: the 401 of a concurrent request can unmount the app before `removeFromDevice` is called.
  useEffect(() => void dataRemovers.add(removeData), [dataRemovers, removeData]);
}
