export interface Shortcuts {
  /** Returns the label of `key` pressed with Ctrl or Cmd, or null on a platform without shortcuts. */
  formatShortcut: (key: string) => string | null;
  /** Tells whether `event` is the upper-case letter `key` pressed with Ctrl or Cmd. */
  isShortcut: (event: KeyboardEvent, key: string) => boolean;
  /** Calls `onUndo` on Ctrl-Z or Cmd-Z, except in a text field, which has its own history. */
  useUndoShortcut: (onUndo?: () => void) => void;
}
