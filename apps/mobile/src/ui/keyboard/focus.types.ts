/** Keeps the keyboard focus where the user continues. */
export interface FocusManagement {
  /** Focuses the screen's title, so that screen readers announce it and the next Tab is past the sidebar. */
  focusTitle: () => void;
  /** When the route opens or is returned to, focuses its title unless the focus is on a control in view. */
  useTitleFocus: () => void;
  /** Focuses the first control of the top modal that has `INITIAL_FOCUS_PROPS`. */
  focusInitialControl: () => void;
}

export const INITIAL_FOCUS_PROPS = { dataSet: { initialFocus: true } };
