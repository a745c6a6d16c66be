import type { Round } from '@golf/core/schemas/round';
import type { HoleBests } from '@golf/core/schemas/score';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api/client';

/** The user's best on each hole of the round's course, while the round is open. */
export function useHoleBests(round: Pick<Round, 'courseId' | 'status'> | undefined): HoleBests | undefined {
  const courseId = round?.courseId;
  const open = round !== undefined && round.status !== 'locked';
  const { data } = useQuery({
    queryKey: ['statistics', 'bests', courseId],
    queryFn: async () => (await api.get<HoleBests>('/me/bests', { params: { courseId } })).data,
    enabled: open,
    meta: { offline: true },
  });
  return open ? data : undefined;
}
