import type { SearchKeyboard } from './keyboard.types';

/** React Native reports no hardware key events outside a text input. */
export const { SHORTCUT_LABEL, useSearchShortcut, useResultKeyboardNavigation }: SearchKeyboard = {
  SHORTCUT_LABEL: '',
  useSearchShortcut: () => undefined,
  useResultKeyboardNavigation: () => undefined,
};
