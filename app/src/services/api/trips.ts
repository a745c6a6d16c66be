import type { CupInput, MemberChange, MemberInput, Trip, TripChange, TripInput } from '@golf/core/schemas/trip';
import type { ItemInput, PairingRequest, Pairings, TeeSheetInput } from '@golf/core/schemas/tripItinerary';
import type { TripResults } from '@golf/core/schemas/tripResults';
import { shareFile } from '@/services/storage/shareFile';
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

const FILES = {
  'calendar.ics': { ending: '.ics', mimeType: 'text/calendar' },
  'results.csv': { ending: ' results.csv', mimeType: 'text/csv' },
};

export async function exportTripFile({ id, name }: Trip, file: keyof typeof FILES): Promise<void> {
  const { ending, mimeType } = FILES[file];
  // As bytes, since decoding would drop the byte-order mark by which a spreadsheet knows UTF-8.
  const { data } = await api.get<ArrayBuffer>(`/trips/${id}/${file}`, { responseType: 'arraybuffer' });
  await shareFile({ name: name + ending, mimeType, content: new Uint8Array(data) });
}

/** Shows the trip that a change replies with, and marks what follows from it as out of date. */
export async function showTrip(reply: Promise<{ data: Trip }>): Promise<Trip> {
  const { data: trip } = await reply;
  const queryKey = tripKeys.trip(trip.id);
  // A read that set out before the change must not land on top of it.
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, trip);
  void queryClient.invalidateQueries({ queryKey, predicate: (query) => query.queryKey.length > queryKey.length });
  void queryClient.invalidateQueries({ queryKey: tripKeys.lists });
  return trip;
}

/** For the changes that reply with less than the whole trip. */
async function reloadAfter(tripId: string, change: Promise<unknown>): Promise<void> {
  await change;
  void queryClient.invalidateQueries({ queryKey: tripKeys.lists });
  await queryClient.invalidateQueries({ queryKey: tripKeys.trip(tripId) });
}

/** Drops a trip that is gone, or no longer the user's, from the screen and the device. */
export async function forgetTrip(tripId: string): Promise<void> {
  queryClient.removeQueries({ queryKey: tripKeys.trip(tripId) });
  await queryClient.invalidateQueries({ queryKey: tripKeys.lists });
}

export function createTrip(input: TripInput): Promise<Trip> {
  return showTrip(api.post('/trips', input));
}

export function changeTrip(tripId: string, change: TripChange): Promise<Trip> {
  return showTrip(api.patch(`/trips/${tripId}`, change));
}

export async function deleteTrip(tripId: string): Promise<void> {
  await api.delete(`/trips/${tripId}`);
  await forgetTrip(tripId);
}

export function acceptInvitation(tripId: string): Promise<Trip> {
  return showTrip(api.post(`/trips/${tripId}/accept`));
}

/** Also declines an invitation. */
export async function leaveTrip(tripId: string): Promise<void> {
  await api.post(`/trips/${tripId}/leave`);
  await forgetTrip(tripId);
}

export function addMember(tripId: string, member: MemberInput): Promise<void> {
  return reloadAfter(tripId, api.post(`/trips/${tripId}/members`, member));
}

export function changeMember(tripId: string, memberId: string, change: MemberChange): Promise<Trip> {
  return showTrip(api.patch(`/trips/${tripId}/members/${memberId}`, change));
}

export function removeMember(tripId: string, memberId: string): Promise<void> {
  return reloadAfter(tripId, api.delete(`/trips/${tripId}/members/${memberId}`));
}

/** The guest gets the place and its cards back, and whoever claimed it stays on the trip as themselves. */
export function undoClaim(tripId: string, memberId: string): Promise<Trip> {
  return showTrip(api.delete(`/trips/${tripId}/members/${memberId}/claim`));
}

/** Any earlier link stops working. */
export function openJoinLink(tripId: string): Promise<Trip> {
  return showTrip(api.post(`/trips/${tripId}/join-link`));
}

export function closeJoinLink(tripId: string): Promise<Trip> {
  return showTrip(api.delete(`/trips/${tripId}/join-link`));
}

export function saveItem(tripId: string, itemId: string, item: ItemInput): Promise<void> {
  return reloadAfter(tripId, api.put(`/trips/${tripId}/items/${itemId}`, item));
}

export function deleteItem(tripId: string, itemId: string): Promise<void> {
  return reloadAfter(tripId, api.delete(`/trips/${tripId}/items/${itemId}`));
}

/** No ids puts the day back in time order. */
export function orderDay(tripId: string, day: string, itemIds: string[]): Promise<Trip> {
  return showTrip(api.put(`/trips/${tripId}/days/${day}/order`, { itemIds }));
}

export function countDay(tripId: string, day: string, counted: boolean): Promise<Trip> {
  return showTrip(api.put(`/trips/${tripId}/days/${day}`, { counted }));
}

export function saveTeeSheet(tripId: string, sheetId: string, sheet: TeeSheetInput): Promise<Trip> {
  return showTrip(api.put(`/trips/${tripId}/tee-sheets/${sheetId}`, sheet));
}

export function deleteTeeSheet(tripId: string, sheetId: string): Promise<void> {
  return reloadAfter(tripId, api.delete(`/trips/${tripId}/tee-sheets/${sheetId}`));
}

/** Member ids by round and group. Nothing is saved. */
export async function proposeGroups(
  tripId: string,
  request: Pick<PairingRequest, 'rounds'> & Partial<PairingRequest>,
): Promise<Pairings['rounds']> {
  return (await api.post<Pairings>(`/trips/${tripId}/pairings`, request)).data.rounds;
}

export function saveCup(tripId: string, cup: CupInput): Promise<Trip> {
  return showTrip(api.put(`/trips/${tripId}/cup`, cup));
}

export function deleteCup(tripId: string): Promise<Trip> {
  return showTrip(api.delete(`/trips/${tripId}/cup`));
}

export function linkRound(tripId: string, roundId: string, linked: boolean): Promise<void> {
  return reloadAfter(tripId, api.patch(`/rounds/${roundId}`, { tripId: linked ? tripId : null }));
}

export async function deletePost(tripId: string, postId: string): Promise<void> {
  await api.delete(`/trips/${tripId}/posts/${postId}`);
  await queryClient.invalidateQueries({ queryKey: tripKeys.feed(tripId) });
}
