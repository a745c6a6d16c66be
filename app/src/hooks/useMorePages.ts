import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Loads a list's next page for as long as `wanted`. */
export function useMorePages(query: UseInfiniteQueryResult<unknown>, wanted: boolean): void {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  // A quick page may never be seen to be fetching, so its data is what calls for the next.
  useEffect(() => {
    if (wanted && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [wanted, data, hasNextPage, isFetching, isError, fetchNextPage]);
}
