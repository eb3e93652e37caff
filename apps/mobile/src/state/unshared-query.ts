import { skipToken } from '@reduxjs/toolkit/query/react';
import { useId } from 'react';
import { defineQuery } from './queries';

/**
 * Like `defineQuery`, but each mounted hook reads for itself, as the initial values of a form require. A shared result
 * can predate a committed write, because RTK Query defers an invalidation while any query is pending.
 */
export const defineUnsharedQuery: typeof defineQuery = (name, dependencies, read) => {
  const useQuery = defineQuery(
    name,
    dependencies,
    (account, { argument }: { argument: Parameters<typeof read>[1]; hookId: string }) => read(account, argument),
  );
  return function useUnsharedQuery(argument) {
    const hookId = useId();
    return useQuery(argument === skipToken ? skipToken : { argument, hookId });
  };
};
