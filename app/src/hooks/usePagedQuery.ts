import type { Page } from '@golf/core/schemas/common';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Loadable } from '@/components/common/QueryView';
import { api } from '@/services/api/client';

interface PagedQueryOptions {
  params?: Record<string, string | number | undefined>;
  /** Keeps the first pages on the device. */
  offline?: boolean;
  enabled?: boolean;
  /** Shows the last key's items while the next load, as a search does between letters. */
  keepPrevious?: boolean;
}

function allItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A `{items, nextCursor}` list whose `data` is the items loaded so far. `ListLayout` loads more as it scrolls. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  path: string,
  { params, offline, enabled, keepPrevious }: PagedQueryOptions = {},
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam, signal }) =>
      (await api.get<Page<Item>>(path, { params: { ...params, cursor: pageParam ?? undefined }, signal })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<Item>,
    meta: { offline },
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

export interface Pageable {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

export type PagedItems<Item> = Loadable<Item[]> & Pageable;

/** The same query showing other items, as when unsent ones join the server's. */
export function withItems<Item>(query: UseInfiniteQueryResult<Item[]>, data: Item[] | undefined): PagedItems<Item> {
  // A query redraws its screen for each field that is read, so spreading it would redraw at every background fetch.
  const { error, isPaused, refetch, hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage } = query;
  return { data, error, isPaused, refetch, hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage };
}
