import type { PlaceResults, Point } from '@golf/core/schemas/place';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api/client';
import { roughly } from '@/services/position';
import { useSettled } from './useSettled';

export const SHORTEST_PLACE_SEARCH = 2;

export function usePlaceSearch(typed: string, near: Point | null | undefined): UseQueryResult<PlaceResults> {
  const params = { q: useSettled(typed.trim().slice(0, 200)), ...roughly(near) };
  return useQuery({
    queryKey: ['places', params],
    queryFn: async ({ signal }) => (await api.get<PlaceResults>('/places', { params, signal })).data,
    enabled: params.q.length >= SHORTEST_PLACE_SEARCH,
    placeholderData: keepPreviousData,
    retry: false,
  });
}
