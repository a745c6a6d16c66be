import type { Person } from '@golf/core/schemas/friend';
import { api } from './client';
import { queryClient } from './queryClient';

const REQUESTS = {
  request: ({ id }) => api.post('/friendships', { addresseeId: id }),
  accept: ({ friendshipId }) => api.post(`/friendships/${friendshipId}/accept`),
  decline: ({ friendshipId }) => api.post(`/friendships/${friendshipId}/decline`),
  end: ({ friendshipId }) => api.delete(`/friendships/${friendshipId}`),
  block: ({ id }) => api.put(`/blocks/${id}`),
  unblock: ({ id }) => api.delete(`/blocks/${id}`),
} satisfies Record<string, (person: Subject) => Promise<unknown>>;

export type FriendAction = keyof typeof REQUESTS;
export type Subject = Pick<Person, 'id'> & Partial<Pick<Person, 'friendshipId'>>;

/** Resolves once the lists show the change. They are read again after a refusal too, as that means they were stale. */
export async function changeFriendship(action: FriendAction, person: Subject): Promise<void> {
  try {
    await REQUESTS[action](person);
  } catch (error) {
    void queryClient.invalidateQueries({ queryKey: ['friends'] });
    throw error;
  }
  // A friendship decides what may be seen of every kind of thing.
  void queryClient.invalidateQueries();
  await queryClient.invalidateQueries({ queryKey: ['friends'] }, { cancelRefetch: false });
}
