import type { Activity, ActivityInput } from '@golf/core/schemas/activity';
import type { Visibility } from '@golf/core/schemas/common';
import type { UseQueryOptions } from '@tanstack/react-query';
import { enqueue } from '@/services/sync/connection';
import { formatDay, localDay } from '@/utils/dates';
import { api } from './client';
import { queryClient } from './queryClient';

const refreshLists = (): void => void queryClient.invalidateQueries({ queryKey: ['activities', 'list'] });

export function activityQuery(activityId: string): UseQueryOptions<Activity> {
  return {
    queryKey: ['activities', activityId],
    queryFn: async ({ signal }) => (await api.get<Activity>(`/activities/${activityId}`, { signal })).data,
  };
}

/** Needs no signal: it goes through the queue. */
export function saveActivity(activity: ActivityInput): void {
  enqueue(
    { kind: 'activity.create', activity },
    `Your ${activity.type} on ${formatDay(localDay(new Date(activity.startedAt)))}`,
  );
}

export async function shareActivity(activityId: string, visibility: Visibility): Promise<void> {
  const { data } = await api.patch<Activity>(`/activities/${activityId}`, { visibility });
  queryClient.setQueryData(activityQuery(activityId).queryKey, data);
  refreshLists();
}

export async function deleteActivity(activityId: string): Promise<void> {
  await api.delete(`/activities/${activityId}`);
  refreshLists();
}
