import type { Page } from '@golf/core/schemas/common';
import type { Friend } from '@golf/core/schemas/friend';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api/client';

/** Every page is read, so that any friend can be put on a card with no signal. */
async function readAll({ signal }: { signal: AbortSignal }): Promise<Friend[]> {
  const people: Friend[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await api.get<Page<Friend>>('/friends', { params: { cursor }, signal });
    people.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return people;
}

const friendsQuery = { queryKey: ['friends'], queryFn: readAll, meta: { offline: true } };

const accepted = (people: Friend[]): Friend[] => people.filter(({ relation }) => relation === 'friends');

/** Accepted friends by name, each with the index that they play off. */
export function useFriends(): UseQueryResult<Friend[]> {
  return useQuery({ ...friendsQuery, select: accepted });
}

/** Friends, and those with whom a request is open in either direction. */
export function useFriendsAndRequests(): UseQueryResult<Friend[]> {
  return useQuery(friendsQuery);
}
