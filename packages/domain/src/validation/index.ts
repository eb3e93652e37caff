export * from './fields';
export * from './validate';
export * from './batch-validator';
