import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, syncColumns } from './columns';

export const noteFolders = sqliteTable('note_folders', {
  ...syncColumns,
  name: text().notNull(),
  color: text().notNull(),
});

/** The long columns come last, so that reading a list does not read their overflow pages. */
export const notes = sqliteTable(
  'notes',
  {
    ...syncColumns,
    folderId: text(),
    title: text().notNull(),
    color: text().notNull(),
    pinned: flag(),
    conflictOfNoteId: text(),
    excerpt: text().notNull(),
    searchText: text().notNull(),
    bodyHtml: text().notNull(),
  },
  (table) => [
    index('notes_order').on(table.deleted, table.pinned, table.updatedAt, table.folderId),
    index('notes_conflicts').on(table.conflictOfNoteId),
  ],
);
