import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ListCellProps, SortListCells } from './list-cell.types';

export function ListCell({ index, ...props }: ListCellProps): ReactNode {
  const webProps = { dataSet: { cellIndex: index } };
  return <View {...props} {...webProps} />;
}

function isBefore(element: Element, otherElement: Element): boolean {
  return Boolean(element.compareDocumentPosition(otherElement) & Node.DOCUMENT_POSITION_FOLLOWING);
}

/** FlashList positions recycled cells absolutely, while the Tab key and screen readers follow the document order. */
export const sortListCells: SortListCells = (scrollableNode) => {
  if (!(scrollableNode instanceof HTMLElement)) return;
  const cells = [...scrollableNode.querySelectorAll<HTMLElement>('[data-cell-index]')].sort(
    (first, second) => Number(first.dataset.cellIndex) - Number(second.dataset.cellIndex),
  );
  // A moved element loses the focus, so the others move around the focused cell.
  const focusedIndex = cells.findIndex((cell) => cell.contains(document.activeElement));
  const anchorIndex = focusedIndex >= 0 ? focusedIndex : Math.floor(cells.length / 2);
  for (let index = anchorIndex + 1; index < cells.length; index++) {
    const [previousCell, cell] = [cells[index - 1], cells[index]];
    if (previousCell && cell && !isBefore(previousCell, cell)) previousCell.after(cell);
  }
  for (let index = anchorIndex - 1; index >= 0; index--) {
    const [cell, nextCell] = [cells[index], cells[index + 1]];
    if (cell && nextCell && !isBefore(cell, nextCell)) nextCell.before(cell);
  }
};
