/** Calls `listener` when the browser's Back or Forward button changes the screen under a modal. */
export type UseHistoryListener = (listener: () => void) => void;
