import type { User } from '@libreta/domain';
import { Mutex } from 'async-mutex';
import { useCallback, useEffect } from 'react';
import { subscribeToForeground } from '../platform/app-lifecycle';
import { useAccount, useDataRemover } from './account';

interface ExternalStorage<Data> {
  /** Replaces the whole copy. */
  writeData(data: Data): Promise<void>;
  removeData(): Promise<void>;
}

/** Each sign-in has its own `User` object, so membership identifies a session. */
const endedSessionUsers = new WeakSet<User>();
const copyRemovers: ((user: User) => Promise<void>)[] = [];

/**
 * Declares a copy of user data that the system shows outside the app, such as in a notification or a widget.
 * Returns the hook that keeps the copy equal to `data`, which is undefined while it loads.
 */
export function defineExternalCopy<Data>(storage: ExternalStorage<Data>): (data: Data | undefined) => void {
  const mutex = new Mutex();
  const removeCopy = (user: User): Promise<void> => {
    endedSessionUsers.add(user);
    return mutex.runExclusive(() => storage.removeData());
  };
  const writeCopy = (user: User, data: Data): Promise<void> =>
    mutex.runExclusive(async () => {
      if (!endedSessionUsers.has(user)) await storage.writeData(data);
    });
  copyRemovers.push(removeCopy);

  return function useExternalCopy(data) {
    const { user } = useAccount();
    useDataRemover(useCallback(() => removeCopy(user), [user]));
    useEffect(() => {
      if (data === undefined) return;
      // Writing on every foreground retries a failed write and applies a changed system permission.
      const refreshCopy = (): void => void writeCopy(user, data).catch(console.error);
      refreshCopy();
      return subscribeToForeground(refreshCopy);
    }, [user, data]);
  };
}

/** Removes every copy when the session of `user` expires, because anyone who holds the device can read them. */
export async function removeExternalCopies(user: User): Promise<void> {
  await Promise.allSettled(copyRemovers.map((removeCopy) => removeCopy(user)));
}
