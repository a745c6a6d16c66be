import type { MyStatistics } from '@golf/core/schemas/statistics';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api/client';
import { today } from '@/utils/dates';

export function useStatistics(): UseQueryResult<MyStatistics> {
  return useQuery({
    queryKey: ['statistics'],
    queryFn: async ({ signal }) =>
      (await api.get<MyStatistics>('/me/stats', { params: { today: today() }, signal })).data,
    meta: { offline: true },
  });
}
