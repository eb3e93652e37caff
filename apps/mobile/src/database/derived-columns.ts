import {
  extractNoteExcerpt,
  extractNoteText,
  normalizeSearchText,
  type EntityName,
  type EntityRecord,
} from '@libreta/domain';

/** Values of the columns that exist only on the device, computed whenever a record is written. */
export const COLUMN_DERIVERS: { [Name in EntityName]?: (record: EntityRecord<Name>) => Record<string, string> } = {
  movements: ({ note }) => ({ searchText: normalizeSearchText(note) }),
  debts: ({ counterpart, note }) => ({ searchText: normalizeSearchText(`${counterpart} ${note}`) }),
  tasks: ({ title, notes }) => ({ searchText: normalizeSearchText(`${title} ${notes}`) }),
  notes: ({ title, bodyHtml }) => ({
    excerpt: extractNoteExcerpt(bodyHtml),
    searchText: normalizeSearchText(`${title} ${extractNoteText(bodyHtml)}`),
  }),
};
