export * from './api-client';
export * from './device-id';
export { countOutboxEntries, readBaseVersions } from './outbox';
export { READ_CHUNK_SIZES } from './push-batch';
export * from './record-writer';
export { postDueOccurrences } from './server-records';
export { readServerStatus } from './server-status';
export * from './sync-engine';
export * from './sync-state';
