import type { Page } from '@golf/core/schemas/common';
import { useInfiniteQuery, type InfiniteData, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api/client';

interface PagedQueryOptions {
  params?: Record<string, string | number | undefined>;
  /** Keeps the first pages on the device. */
  offline?: boolean;
  enabled?: boolean;
}

function allItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A `{items, nextCursor}` list whose `data` is the items loaded so far. `ListLayout` loads more as it scrolls. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  path: string,
  { params, offline, enabled }: PagedQueryOptions = {},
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
  });
}
