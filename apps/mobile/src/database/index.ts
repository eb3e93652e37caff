export * from './conditions';
export * from './local-database';
export * from './local-values';
export * from './movement-sums';
export * from './record-repository';
export * from './schema';
