export * from './note';
export * from './note-text';
