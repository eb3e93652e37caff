export { NotesScreen as default } from '../../src/features/notes';
