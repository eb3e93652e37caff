import { groupDigits, type NumberSeparators } from './format-amount';
import { removeCurrencyMark } from './parse-amount';

// An amount field stores a draft: the characters that the user typed. The grouping that it displays is
// derived from the draft and never reaches the parser.

/** Marks a separator that exists only in the displayed text. */
const DISPLAY_SEPARATOR = '\uE000';

function insertDisplaySeparators(draft: string): string {
  return draft.replace(/^\d+(?=(?:[.,]\d{0,2})?$)/, (digits) => groupDigits(digits, DISPLAY_SEPARATOR));
}

/** Shows `draft` the way the parser reads it, in the user's `separators`. Malformed text shows as typed. */
export function formatAmountDraft(draft: string, separators: NumberSeparators): string {
  if (!/^(?:\d*|[1-9]\d{0,2}(?:[.,]\d{3})+)(?:[.,]\d{0,2})?$/.test(draft)) return draft;
  return insertDisplaySeparators(draft).replace(/\D(?=(\d{3})?)/g, (_, digitGroup?: string) =>
    digitGroup ? separators.grouping : separators.decimal,
  );
}

/** Returns the draft that results when the field's displayed text changes to `editedText`. */
export function applyAmountEdit(draft: string, editedText: string, separators: NumberSeparators): string {
  const displayedText = formatAmountDraft(draft, separators);
  const maxSharedLength = Math.min(displayedText.length, editedText.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && displayedText[prefixLength] === editedText[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    suffixLength < maxSharedLength - prefixLength &&
    displayedText.at(-1 - suffixLength) === editedText.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }

  const markedDraft = insertDisplaySeparators(draft);
  const suffixIndex = markedDraft.length - suffixLength;
  const removedText = markedDraft.slice(prefixLength, suffixIndex);
  const insertedText = editedText.slice(prefixLength, editedText.length - suffixLength);
  // A paste is read as it stands, because its separators are the user's own. A key typed over a selection is no paste.
  const isPaste = insertedText.length > 1 && (removedText !== '' || /\D/.test(insertedText));
  if (isPaste) return removeCurrencyMark(editedText);

  // Backspace over a display-only separator deletes the digit before it.
  const prefixEndIndex = removedText === DISPLAY_SEPARATOR && !insertedText ? prefixLength - 1 : prefixLength;
  const editedDraft = markedDraft.slice(0, prefixEndIndex) + insertedText + markedDraft.slice(suffixIndex);
  return editedDraft.replaceAll(DISPLAY_SEPARATOR, '');
}
