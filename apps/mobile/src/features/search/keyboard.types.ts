import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Starts the element id of every result. */
export const RESULT_ID_PREFIX = 'search-result-';

export interface SearchKeyboard {
  SHORTCUT_LABEL: string;
  /** Opens the search screen on Ctrl-K or Cmd-K. */
  useSearchShortcut: () => void;
  /** Arrows move between the field and the results in `containerRef`, Enter opens the first, and Escape goes back. */
  useResultKeyboardNavigation: (containerRef: RefObject<View | null>) => void;
}
