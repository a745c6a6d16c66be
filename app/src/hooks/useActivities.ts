import type { ActivitySummary } from '@golf/core/schemas/activity';
import { useMe } from '@/stores/session';
import { usePagedQuery, withItems, type PagedItems } from './usePagedQuery';
import { useQueued } from './useRound';

/** An unsent one is on this phone only, so it cannot be opened yet. */
export type ListedActivity = ActivitySummary & { unsent?: boolean };

/** The user's own activities, unsent ones first, or those that another user shares with them. Newest first. */
export function useActivities(userId?: string): PagedItems<ListedActivity> {
  const me = useMe();
  const own = !userId || userId === me.id;
  const query = usePagedQuery<ActivitySummary>(['activities', 'list', userId ?? me.id], '/activities', {
    params: { userId },
    offline: own,
  });

  const unsent = useQueued('activity.create')
    .filter(({ write, refusal }) => own && !refusal && !query.data?.some(({ id }) => id === write.activity.id))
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
