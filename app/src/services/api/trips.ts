import type { Trip } from '@golf/core/schemas/trip';
import type { TripResults } from '@golf/core/schemas/tripResults';
import { api } from './client';
import { queryClient } from './queryClient';

/** Sync puts everything under `trips` out of date when a trip or one of its rounds changes. */
export const tripKeys = {
  lists: ['trips', 'list'] as const,
  list: (when: 'upcoming' | 'past') => ['trips', 'list', when] as const,
  /** Also the prefix of everything below. */
  trip: (tripId: string) => ['trips', tripId] as const,
  results: (tripId: string) => ['trips', tripId, 'results'] as const,
  rounds: (tripId: string) => ['trips', tripId, 'rounds'] as const,
  feed: (tripId: string) => ['trips', tripId, 'feed'] as const,
};

export async function fetchTrip(tripId: string, signal?: AbortSignal): Promise<Trip> {
  return (await api.get<Trip>(`/trips/${tripId}`, { signal })).data;
}

export async function fetchTripResults(tripId: string, signal?: AbortSignal): Promise<TripResults> {
  return (await api.get<TripResults>(`/trips/${tripId}/results`, { signal })).data;
}

/** Marks what follows from a trip as out of date: its results, rounds and feed, and the lists that hold it. */
export function outdateAround(tripId: string): void {
  const queryKey = tripKeys.trip(tripId);
  void queryClient.invalidateQueries({ queryKey, predicate: (query) => query.queryKey.length > queryKey.length });
  void queryClient.invalidateQueries({ queryKey: tripKeys.lists });
}

/** Shows the trip that a change replies with. */
export async function showTrip(reply: Promise<{ data: Trip }>): Promise<Trip> {
  const { data: trip } = await reply;
  const queryKey = tripKeys.trip(trip.id);
  // A read that set out before the change must not land on top of it.
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, trip);
  outdateAround(trip.id);
  return trip;
}

/** Drops a trip that is gone, or no longer the user's, from the screen and the device. */
export async function forgetTrip(tripId: string): Promise<void> {
  queryClient.removeQueries({ queryKey: tripKeys.trip(tripId) });
  await queryClient.invalidateQueries({ queryKey: tripKeys.lists });
}

export function acceptInvitation(tripId: string): Promise<Trip> {
  return showTrip(api.post(`/trips/${tripId}/accept`));
}

/** Also declines an invitation. */
export async function leaveTrip(tripId: string): Promise<void> {
  await api.post(`/trips/${tripId}/leave`);
  await forgetTrip(tripId);
}
