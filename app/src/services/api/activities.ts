import type { Activity, ActivityInput } from '@golf/core/schemas/activity';
import type { Visibility } from '@golf/core/schemas/common';
import type { UseQueryOptions } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './queryClient';

const refreshLists = (): void => void queryClient.invalidateQueries({ queryKey: ['activities', 'list'] });

export function activityQuery(activityId: string): UseQueryOptions<Activity> {
  return {
    queryKey: ['activities', activityId],
    queryFn: async ({ signal }) => (await api.get<Activity>(`/activities/${activityId}`, { signal })).data,
  };
}

export async function saveActivity(input: ActivityInput): Promise<void> {
  await api.post('/activities', input);
  refreshLists();
}

export async function shareActivity({
  activityId,
  visibility,
}: {
  activityId: string;
  visibility: Visibility;
}): Promise<void> {
  const { data } = await api.patch<Activity>(`/activities/${activityId}`, { visibility });
  queryClient.setQueryData(activityQuery(activityId).queryKey, data);
  refreshLists();
}

export async function deleteActivity(activityId: string): Promise<void> {
  await api.delete(`/activities/${activityId}`);
  refreshLists();
}
