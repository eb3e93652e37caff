export * from './note';
export * from './note-links';
export * from './note-text';
