import type { SearchKeyboard } from './keyboard.types';

/** React Native reports no hardware key events outside a text input. */
export const { useSearchShortcut, useResultKeyboardNavigation }: SearchKeyboard = {
  useSearchShortcut: () => undefined,
  useResultKeyboardNavigation: () => undefined,
};
