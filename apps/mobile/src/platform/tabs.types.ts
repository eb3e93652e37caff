/** Delivers each message to the listeners of every tab, the sending one included. */
export interface TabChannel<Message> {
  publish(message: Message): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (message: Message) => void): () => void;
}

/** Runs `work` while no other holder of the lock, in any tab, runs. */
export type TabLock = <Result>(work: () => Promise<Result>) => Promise<Result>;
