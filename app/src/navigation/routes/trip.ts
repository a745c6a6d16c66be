import type { Paths } from './paths';

export type TripParams = {
  NewTrip: undefined;
  Trip: { tripId: string };
  JoinTrip: { token: string };
};

export const tripPaths: Paths<TripParams> = {
  NewTrip: 'trip/new',
  Trip: 'trip/:tripId',
  JoinTrip: 'join/:token',
};
