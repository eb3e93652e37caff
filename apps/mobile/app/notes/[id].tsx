export { NoteScreen as default } from '../../src/features/notes';
