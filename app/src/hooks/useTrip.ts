import type { RoundSummary } from '@golf/core/schemas/round';
import type { Trip, TripSummary } from '@golf/core/schemas/trip';
import type { FeedEntry } from '@golf/core/schemas/tripFeed';
import type { TripResults } from '@golf/core/schemas/tripResults';
import {
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '@/services/api/queryClient';
import { fetchTrip, fetchTripResults, tripKeys } from '@/services/api/trips';
import { usePagedQuery } from './usePagedQuery';

/** Upcoming trips include those under way, and invitations. */
export function useTripList(when: 'upcoming' | 'past'): UseInfiniteQueryResult<TripSummary[]> {
  return usePagedQuery(tripKeys.list(when), '/trips', { params: { when }, offline: true });
}

function tripQuery(tripId: string): UseQueryOptions<Trip> {
  return {
    queryKey: tripKeys.trip(tripId),
    queryFn: ({ signal }) => fetchTrip(tripId, signal),
    meta: { offline: true },
  };
}

export function useTrip(tripId: string): UseQueryResult<Trip> {
  return useQuery(tripQuery(tripId));
}

/** Puts a listed trip on the phone, so that it opens at once, and with no signal even if it never was opened. */
export function useTripAtHand(trip: TripSummary, wanted: boolean): void {
  useEffect(() => {
    if (wanted) void queryClient.prefetchQuery(tripQuery(trip.id));
  }, [trip, wanted]);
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
