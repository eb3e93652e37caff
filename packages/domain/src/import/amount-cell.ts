import { parseAmount, removeCurrencyMark } from '../money/parse-amount';

export type AmountCellError = 'amount_invalid' | 'amount_too_large';

const MAX_AMOUNT_CELL_LENGTH = 60;

/** Returns signed minor units, and 0 for an empty cell. `-5`, `5-` and `(5)` are negative. */
export function parseAmountCell(cell: string): number | AmountCellError {
  const trimmedCell = cell.trim();
  if (trimmedCell.length > MAX_AMOUNT_CELL_LENGTH) return 'amount_invalid';
  const text = removeCurrencyMark(trimmedCell.replace(/^'/, '').replace(/[−–—]/g, '-'));
  const negativeMatch = /^-(.*)$|^(.*)-$|^\((.*)\)$/.exec(text);
  const unsignedText = negativeMatch ? negativeMatch.slice(1).join('') : text;
  if (unsignedText.includes('-')) return 'amount_invalid';
  const amount = parseAmount(unsignedText);
  if (amount.ok) return negativeMatch ? -amount.amountMinor : amount.amountMinor;
  return amount.code === 'amount_not_positive' ? 0 : amount.code;
}

export function isAmountCell(cell: string): boolean {
  return /\d/.test(cell) && parseAmountCell(cell) !== 'amount_invalid';
}
