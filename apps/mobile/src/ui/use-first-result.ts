import { useState } from 'react';

/** Returns the first data that `query` has while it is not fetching, and ignores later results. */
export function useFirstResult<Data>(query: { data?: Data | null; isFetching: boolean }): Data | undefined {
  const [firstData, setFirstData] = useState<Data>();
  if (!firstData && query.data && !query.isFetching) setFirstData(query.data);
  return firstData;
}
