import type { ActivitySummary } from '@golf/core/schemas/activity';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { usePagedQuery } from './usePagedQuery';

/** The user's own activities, or those that another user shares with them, newest first. */
export function useActivities(userId?: string): UseInfiniteQueryResult<ActivitySummary[]> {
  return usePagedQuery<ActivitySummary>(['activities', 'list', userId ?? 'mine'], '/activities', { params: { userId }, offline: !userId });
}
