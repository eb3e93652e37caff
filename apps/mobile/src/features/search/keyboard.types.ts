import type { RefObject } from 'react';
import type { View } from 'react-native';

export const SHORTCUT_KEY = 'K';

/** Starts the element id of every result. */
export const RESULT_ID_PREFIX = 'search-result-';

export interface SearchKeyboard {
  /** Opens the search screen on Ctrl-K or Cmd-K. */
  useSearchShortcut: () => void;
  /** Arrows move between the field and the results in `containerRef`, Enter opens the first, and Escape goes back. */
  useResultKeyboardNavigation: (containerRef: RefObject<View | null>) => void;
}
