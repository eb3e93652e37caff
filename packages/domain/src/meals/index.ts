export * from './meal-entry';
