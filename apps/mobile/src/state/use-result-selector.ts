import { skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, useState } from 'react';

interface SelectedResult<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
}

interface QueryState<Data> extends Partial<SelectedResult<Data>> {
  isUninitialized: boolean;
  startedTimeStamp?: number;
}

/**
 * Returns a `selectFromResult` for RTK Query whose value does not change when a query starts. With the default one,
 * every write renders each subscribed screen twice: when the rerun starts and when it ends.
 */
export function useResultSelector<Data>(argument: unknown): (state: QueryState<Data>) => SelectedResult<Data> {
  const [mountTimeMs] = useState(() => Date.now());
  const isSkipped = argument === skipToken;
  return useCallback(
    ({ data, currentData, error, hasNextPage = false, isFetching = false, isUninitialized, startedTimeStamp = 0 }) => {
      const isRerun = currentData !== undefined && startedTimeStamp > mountTimeMs;
      return {
        data,
        currentData,
        error,
        hasNextPage,
        isFetching: isUninitialized ? !isSkipped : isFetching && !isRerun,
      };
    },
    [mountTimeMs, isSkipped],
  );
}
