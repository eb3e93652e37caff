import { extractNoteText, normalizeSearchText, type EntityName, type EntityRecord } from '@libreta/domain';

const EXCERPT_LENGTH = 160;

/** Values of the columns that exist only on the device, computed whenever a record is written. */
export const COLUMN_DERIVERS: { [Name in EntityName]?: (record: EntityRecord<Name>) => Record<string, string> } = {
  movements: ({ note }) => ({ searchText: normalizeSearchText(note) }),
  debts: ({ counterpart, note }) => ({ searchText: normalizeSearchText(`${counterpart} ${note}`) }),
  tasks: ({ title, notes }) => ({ searchText: normalizeSearchText(`${title} ${notes}`) }),
  notes: ({ title, bodyHtml }) => {
    const text = extractNoteText(bodyHtml);
    const excerpt = [...text.slice(0, 2 * EXCERPT_LENGTH)].slice(0, EXCERPT_LENGTH).join('');
    return { excerpt, searchText: normalizeSearchText(`${title} ${text}`) };
  },
};
