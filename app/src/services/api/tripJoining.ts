import type { JoinOffer, JoinRequest, Trip } from '@golf/core/schemas/trip';
import { api } from './client';
import { showTrip } from './trips';

const linkPath = (token: string): string => `/trip-links/${encodeURIComponent(token)}`;

export async function fetchJoinOffer(token: string, signal?: AbortSignal): Promise<JoinOffer> {
  return (await api.get<JoinOffer>(linkPath(token), { signal })).data;
}

export function joinByLink(token: string, request: JoinRequest): Promise<Trip> {
  return showTrip(api.post(linkPath(token), request));
}

/** Any earlier link stops working. */
export function openJoinLink(tripId: string): Promise<Trip> {
  return showTrip(api.post(`/trips/${tripId}/join-link`));
}

export function closeJoinLink(tripId: string): Promise<Trip> {
  return showTrip(api.delete(`/trips/${tripId}/join-link`));
}
