/** What a trip's own screens change. It is apart from trips.ts, which Home needs and so is in the web entry bundle. */
import type { CupInput, MemberChange, MemberInput, Trip, TripChange, TripInput } from '@golf/core/schemas/trip';
import type { ItemInput, PairingRequest, Pairings, TeeSheetInput } from '@golf/core/schemas/tripItinerary';
import { api } from './client';
import { queryClient } from './queryClient';
import { forgetTrip, outdateAround, showTrip, tripKeys } from './trips';

/** For the changes that reply with less than the whole trip. It waits for the trip alone. */
async function reloadAfter(tripId: string, change: Promise<unknown>): Promise<void> {
  await change;
  outdateAround(tripId);
  await queryClient.invalidateQueries({ queryKey: tripKeys.trip(tripId), exact: true });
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

export function addMember(tripId: string, member: MemberInput): Promise<void> {
  return reloadAfter(tripId, api.post(`/trips/${tripId}/members`, member));
}

export function addRoster(tripId: string, members: MemberInput[]): Promise<Trip> {
  return showTrip(api.post(`/trips/${tripId}/roster`, { members }));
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
