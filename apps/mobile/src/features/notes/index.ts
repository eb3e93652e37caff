export { ListedNoteOptions } from './list/listed-note-options';
export { NoteRow } from './list/note-row';
export { NoteScreen, NotesScreen } from './notes-screens';
export { useNoteFolder, useNotePages, useOversizedNoteIds } from './queries';
export { countUnqueuedNoteEdits, recoverDrafts } from './session/note-drafts';
export { useNoteDraftRecovery } from './session/use-note-session';
