export * from './meals';
export * from './money';
export * from './notes';
export * from './sync';
export * from './tasks';
export * from './walks';
