/** Keeps the app's code and data on the device, and reports a downloaded update. */
export interface OfflineApp {
  install(): void;
  hasUpdate(): boolean;
  /** Returns the function that unsubscribes. */
  subscribeToUpdate(listener: () => void): () => void;
  /** Reloads this tab with the new version. Other tabs keep running, so their drafts stay. */
  applyUpdate(): void;
}
