export { NoteScreen, NotesScreen } from './notes-screens';
export { useNoteDraftRecovery } from './session/use-note-session';
