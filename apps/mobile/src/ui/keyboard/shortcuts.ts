import type { Shortcuts } from './shortcuts.types';

/** React Native reports no hardware key events outside a text input. */
export const { formatShortcut, isShortcut, useUndoShortcut }: Shortcuts = {
  formatShortcut: () => null,
  isShortcut: () => false,
  useUndoShortcut: () => undefined,
};
