import type { RoundSummary } from '@golf/core/schemas/round';
import type { PagedListProps } from '@/components/common/PagedList';
import { localDay } from '@/utils/dates';
import { mergeByDay } from '@/utils/mergeByDay';
import { useActivities, type ListedActivity } from './useActivities';
import { useRoundList } from './useRoundList';

type HistoryEntry = { id: string; day: string } & ({ round: RoundSummary } | { activity: ListedActivity });

/** The user's rounds and activities as one list, newest first. */
export function useHistory(): PagedListProps<HistoryEntry>['query'] {
  const rounds = useRoundList();
  const activities = useActivities();
  const sources = [rounds, activities];
  const data =
    rounds.data &&
    mergeByDay<HistoryEntry>([
      { items: rounds.data.map((round) => ({ id: round.id, day: round.date, round })), hasMore: rounds.hasNextPage },
      {
        items: (activities.data ?? []).map((activity) => ({
          id: activity.id,
          day: localDay(new Date(activity.startedAt)),
          activity,
        })),
        hasMore: activities.hasNextPage,
      },
    ]);
  return {
    data,
    error: rounds.error,
    isPaused: rounds.isPaused,
    refetch: () => Promise.all(sources.map((source) => source.refetch())),
    hasNextPage: sources.some((source) => source.hasNextPage),
    isFetchingNextPage: sources.some((source) => source.isFetchingNextPage),
    isFetchNextPageError: sources.some((source) => source.isFetchNextPageError),
    fetchNextPage: () => sources.forEach((source) => source.hasNextPage && source.fetchNextPage()),
  };
}
