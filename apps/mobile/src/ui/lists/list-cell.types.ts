import type { Ref } from 'react';
import type { View, ViewProps } from 'react-native';

/** What FlashList passes to its `CellRendererComponent`. */
export interface ListCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/** Puts the cells under `scrollableNode` in visual order for keyboards and screen readers. */
export type SortListCells = (scrollableNode: unknown) => void;
