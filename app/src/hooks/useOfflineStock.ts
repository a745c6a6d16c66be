import type { Me } from '@golf/core/schemas/account';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api/client';
import { setUser } from '@/stores/session';
import { useFavouriteCourses, usePlayedCourses } from './useCourseLists';
import { useFriends } from './useFriends';

async function refreshProfile({ signal }: { signal: AbortSignal }): Promise<Me> {
  const { data } = await api.get<Me>('/me', { signal });
  await setUser(data);
  return data;
}

/** Keeps fresh what New Round needs once the signal has gone: the user's own index, their friends and their courses. */
export function useOfflineStock(): void {
  useQuery({ queryKey: ['me'], queryFn: refreshProfile, notifyOnChangeProps: [] });
  useFriends();
  useFavouriteCourses();
  usePlayedCourses();
}
