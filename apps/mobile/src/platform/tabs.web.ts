import { createLocalChannel } from './local-channel';
import type { TabChannel, TabLock } from './tabs.types';

export function createTabChannel<Message>(name: string): TabChannel<Message> {
  const localChannel = createLocalChannel<Message>();
  const broadcastChannel = new BroadcastChannel(name);
  broadcastChannel.onmessage = (event: MessageEvent<Message>) => localChannel.publish(event.data);
  return {
    ...localChannel,
    publish(message) {
      localChannel.publish(message);
      broadcastChannel.postMessage(message);
    },
  };
}

export function createTabLock(name: string): TabLock {
  return async (work) => await navigator.locks.request(name, work);
}
