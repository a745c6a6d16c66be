import type { ItemInput } from '@golf/core/schemas/tripItinerary';
import type { Paths } from './paths';

export type TripTab = 'itinerary' | 'group' | 'rounds' | 'feed' | 'planner';

/** What a new itinerary item starts from: a day, or a suggestion of the planner's. */
export type ItemStart = Partial<Omit<ItemInput, 'time'>>;

export type TripParams = {
  NewTrip: undefined;
  Trip: { tripId: string; tab?: TripTab };
  EditTrip: { tripId: string };
  JoinTrip: { token: string };
  ItineraryItem: { tripId: string; itemId?: string } & ItemStart;
  DayOrder: { tripId: string; day: string };
  DayRoute: { tripId: string; day: string };
  AddPlayers: { tripId: string };
  TripRoster: { tripId: string };
  CupTeams: { tripId: string };
  TeeTimes: { tripId: string; sheetId?: string; day?: string };
  Foursomes: { tripId: string; sheetId?: string };
  LinkRound: { tripId: string };
};

export const tripPaths: Paths<TripParams> = {
  NewTrip: 'trip/new',
  Trip: 'trip/:tripId',
  EditTrip: 'trip/:tripId/edit',
  JoinTrip: 'join/:token',
  ItineraryItem: { path: 'trip/:tripId/item', parse: { lat: Number, lng: Number } },
  DayOrder: 'trip/:tripId/order/:day',
  DayRoute: 'trip/:tripId/route/:day',
  AddPlayers: 'trip/:tripId/add',
  TripRoster: 'trip/:tripId/roster',
  CupTeams: 'trip/:tripId/cup',
  TeeTimes: 'trip/:tripId/tee-times',
  Foursomes: 'trip/:tripId/foursomes',
  LinkRound: 'trip/:tripId/link',
};
