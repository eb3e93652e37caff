import type { FocusManagement } from './focus.types';

/** Android and iOS move the focus into a new screen or modal by themselves. */
export const { focusTitle, useTitleFocus, focusInitialControl }: FocusManagement = {
  focusTitle: () => undefined,
  useTitleFocus: () => undefined,
  focusInitialControl: () => undefined,
};
