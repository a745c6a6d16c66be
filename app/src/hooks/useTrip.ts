import type { RoundSummary } from '@golf/core/schemas/round';
import type { Trip, TripSummary } from '@golf/core/schemas/trip';
import type { FeedEntry } from '@golf/core/schemas/tripFeed';
import type { TripResults } from '@golf/core/schemas/tripResults';
import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { fetchTrip, fetchTripResults, tripKeys } from '@/services/api/trips';
import { usePagedQuery } from './usePagedQuery';

/** Upcoming trips include those under way, and invitations. */
export function useTripList(when: 'upcoming' | 'past'): UseInfiniteQueryResult<TripSummary[]> {
  return usePagedQuery(tripKeys.list(when), '/trips', { params: { when }, offline: true });
}

export function useTrip(tripId: string): UseQueryResult<Trip> {
  return useQuery({
    queryKey: tripKeys.trip(tripId),
    queryFn: ({ signal }) => fetchTrip(tripId, signal),
    meta: { offline: true },
  });
}

export function useTripResults(tripId: string): UseQueryResult<TripResults> {
  return useQuery({
    queryKey: tripKeys.results(tripId),
    queryFn: ({ signal }) => fetchTripResults(tripId, signal),
    meta: { offline: true },
  });
}

export function useTripRounds(tripId: string): UseInfiniteQueryResult<RoundSummary[]> {
  return usePagedQuery(tripKeys.rounds(tripId), `/trips/${tripId}/rounds`, { offline: true });
}

export function useTripFeed(tripId: string): UseInfiniteQueryResult<FeedEntry[]> {
  return usePagedQuery(tripKeys.feed(tripId), `/trips/${tripId}/feed`, { offline: true });
}
