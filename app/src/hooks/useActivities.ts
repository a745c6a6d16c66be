import type { ActivitySummary } from '@golf/core/schemas/activity';
import { useMe } from '@/stores/session';
import { usePagedQuery, withItems, type PagedItems } from './usePagedQuery';
import { useQueued } from './useRound';

/** An unsent one is on this phone only, so it cannot be opened yet. */
export type ListedActivity = ActivitySummary & { unsent?: boolean };

/** The user's own activities, newest first, with the unsent ones on top. */
export function useActivities(): PagedItems<ListedActivity> {
  const me = useMe();

  const query = usePagedQuery<ActivitySummary>(['activities', 'list', me.id], '/activities', { offline: true });

  const unsent = useQueued('activity.create')
    .filter(({ write, refusal }) => !refusal && !query.data?.some(({ id }) => id === write.activity.id))
    .map(({ write: { activity } }): ListedActivity => ({
      ...activity,
      userId: me.id,
      visibility: activity.visibility ?? me.defaultVisibility,
      ...(activity.type === 'shooting'
        ? { shots: activity.shots, hits: activity.hits, discipline: activity.discipline ?? null, distanceM: null }
        : { shots: null, hits: null, discipline: null, distanceM: activity.distanceM ?? null }),
      unsent: true,
    }));

  return withItems(query, unsent.length > 0 ? [...unsent.reverse(), ...(query.data ?? [])] : query.data);
}
