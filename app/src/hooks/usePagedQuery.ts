import type { Page } from '@golf/core/schemas/common';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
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

export type PagedItems<Item> = Omit<UseInfiniteQueryResult<Item[]>, 'data'> & { data: Item[] | undefined };

/** The same query showing other items, as when unsent ones join the server's. */
export function withItems<Item>(query: UseInfiniteQueryResult<Item[]>, data: Item[] | undefined): PagedItems<Item> {
  return { ...query, data };
}
