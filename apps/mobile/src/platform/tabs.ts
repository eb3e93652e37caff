import { Mutex } from 'async-mutex';
import { createLocalChannel } from './local-channel';
import type { TabChannel, TabLock } from './tabs.types';

// A phone runs one instance of the app, so `name` has nothing to connect to.

export function createTabChannel<Message>(_name: string): TabChannel<Message> {
  return createLocalChannel();
}

export function createTabLock(_name: string): TabLock {
  const mutex = new Mutex();
  return (work) => mutex.runExclusive(work);
}
