export * from './task-series';
export * from './task';
