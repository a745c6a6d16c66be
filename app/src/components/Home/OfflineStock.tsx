import type { Me } from '@golf/core/schemas/account';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useFavouriteCourses, usePlayedCourses } from '@/hooks/useCourseLists';
import { useFirstPaintDone } from '@/hooks/useFirstPaintDone';
import { useFriends } from '@/hooks/useFriends';
import { api } from '@/services/api/client';
import { setUser } from '@/stores/session';

async function refreshProfile({ signal }: { signal: AbortSignal }): Promise<Me> {
  const { data } = await api.get<Me>('/me', { signal });
  await setUser(data);
  return data;
}

function Queries(): null {
  useQuery({ queryKey: ['me'], queryFn: refreshProfile, notifyOnChangeProps: [] });
  useFriends();
  useFavouriteCourses();
  usePlayedCourses();
  return null;
}

/** Draws nothing. It keeps fresh what New Round needs with no signal: the user's index, friends and courses. */
export default function OfflineStock(): ReactElement | null {
  return useFirstPaintDone() ? <Queries /> : null;
}
