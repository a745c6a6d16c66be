import { idParams, nothing } from '@golf/core/schemas/common';
import { trip, type Trip } from '@golf/core/schemas/trip';
import { editTrip, type TripEdit } from './editing';
import type { Services } from '../services';
import { readTrip } from './read';

export const params = idParams;
export const theTrip = { 200: trip };
export const noBody = { 204: nothing };

/** The organiser's change to the trip in the path, answered with the trip as it then is. */
export async function organise(
  services: Services,
  request: { userId: string; params: { id: string } },
  change: (edit: TripEdit) => Promise<unknown>,
): Promise<Trip> {
  await editTrip(services, request.userId, request.params.id, 'organiser', change);
  return readTrip(services, request.userId, request.params.id);
}
