export { useAccount, useDataRemover, type Account } from './account';
export { defineExternalCopy } from './external-copy';
export {
  createPage,
  definePagedQuery,
  defineQuery,
  defineServerQuery,
  useInvalidateQueries,
  type PagedQueryResult,
  type QueryResult,
} from './queries';
export * from './record-query';
export { useConnectionState, useHasCompletedPull, usePreferences, useToday } from './store';
export { defineUnsharedQuery } from './unshared-query';
