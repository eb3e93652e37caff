import type { TabChannel } from './tabs.types';

/** A channel whose messages stay in this JavaScript context. */
export function createLocalChannel<Message>(): TabChannel<Message> {
  const listeners = new Set<(message: Message) => void>();
  return {
    publish: (message) => listeners.forEach((listener) => listener(message)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
