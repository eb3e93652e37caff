export * from './entities';
export * from './entity-definition';
export * from './generated-records';
export * from './protocol';
