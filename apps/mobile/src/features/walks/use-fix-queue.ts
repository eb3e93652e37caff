import { useAccount, type Account } from '../../state';
import { createFixBackup } from './fix-backup';
import { createFixQueue, type FixQueue } from './fix-queue';

const fixQueues = new WeakMap<Account, FixQueue>();

function getFixQueue(account: Account): FixQueue {
  const queue = fixQueues.get(account) ?? createFixQueue(account.database, createFixBackup(account.user.id));
  fixQueues.set(account, queue);
  return queue;
}

/** The recorder fills this queue, and the controls flush it before they pause or stop the walk. */
export function useFixQueue(): FixQueue {
  return getFixQueue(useAccount());
}
