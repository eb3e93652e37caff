import type { FocusManagement } from './focus.types';

/** Android and iOS move the focus into a new screen or modal by themselves. */
export const { focusTitle, useTitleFocus, focusCheckedOption }: FocusManagement = {
  focusTitle: () => undefined,
  useTitleFocus: () => undefined,
  focusCheckedOption: () => undefined,
};
