export * from './entries';
export * from './join-code';
export * from './requests';
export * from './responses';
export * from './settlement';
export * from './share-movement';
export * from './splits';
