import type { ComponentType } from 'react';
import type { ListCellProps, SortListCells } from './list-cell.types';

// A phone's screen reader follows the position on screen, so FlashList's own cells need no sorting.
export const ListCell: ComponentType<ListCellProps> | undefined = undefined;
export const sortListCells: SortListCells | undefined = undefined;
