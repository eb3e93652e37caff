export * from './food';
export * from './meal-draft';
export * from './meal-entry';
