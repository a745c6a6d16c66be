import { summaryOf } from '@golf/core/rounds/summary';
import type { RoundSummary } from '@golf/core/schemas/round';
import type { InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryClient } from '@/services/api/queryClient';
import { useLocalRounds } from './useLocalRounds';
import { usePagedQuery, withItems, type PagedItems } from './usePagedQuery';
import { useQueued } from './useRound';

const queryKey = ['rounds', 'mine'];

/** Every page that is held is fetched again at each change, and Home needs only the first. */
export function dropLaterPages(): void {
  queryClient.setQueryData<InfiniteData<unknown>>(queryKey, (list) =>
    list && list.pages.length > 1
      ? { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) }
      : undefined,
  );
}

/** The user's rounds, newest first, with what was started, scored, locked or discarded with no signal. */
export function useRoundList(): PagedItems<RoundSummary> {
  const query = usePagedQuery<RoundSummary>(queryKey, '/rounds', { offline: true });
  const local = useLocalRounds();
  const discards = useQueued('round.discard');
  const listed = query.data;

  const rounds = useMemo(() => {
    if (!listed && local.length === 0) return undefined;
    const discarded = discards.filter(({ refusal }) => !refusal).map(({ write }) => write.roundId);
    const replaced = new Set([...local.map(({ id }) => id), ...discarded]);
    const own = local.map((round) => ({
      ...summaryOf(round),
      coverUrl: listed?.find(({ id }) => id === round.id)?.coverUrl ?? null,
    }));
    return [...own, ...(listed ?? []).filter(({ id }) => !replaced.has(id))].sort(
      (a, b) => Number(a.date < b.date) - Number(a.date > b.date),
    );
  }, [listed, local, discards]);

  return withItems(query, rounds);
}
