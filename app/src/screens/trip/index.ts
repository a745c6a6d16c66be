import type { TripParams } from '@/navigation/routes/trip';
import type { Screens } from '@/navigation/types';
import AddPlayersScreen from './AddPlayersScreen';
import CupTeamsScreen from './CupTeamsScreen';
import DayOrderScreen from './DayOrderScreen';
import DayRouteScreen from './DayRouteScreen';
import EditTripScreen from './EditTripScreen';
import FoursomesScreen from './FoursomesScreen';
import ItineraryItemScreen from './ItineraryItemScreen';
import JoinTripScreen from './JoinTripScreen';
import LinkRoundScreen from './LinkRoundScreen';
import NewTripScreen from './NewTripScreen';
import TeeTimesScreen from './TeeTimesScreen';
import TripListScreen from './TripListScreen';
import TripRosterScreen from './TripRosterScreen';
import TripScreen from './TripScreen';

export const tripScreens: Screens<keyof TripParams | 'Trips'> = {
  Trips: TripListScreen,
  NewTrip: NewTripScreen,
  Trip: TripScreen,
  EditTrip: EditTripScreen,
  ItineraryItem: ItineraryItemScreen,
  DayOrder: DayOrderScreen,
  DayRoute: DayRouteScreen,
  AddPlayers: AddPlayersScreen,
  TripRoster: TripRosterScreen,
  JoinTrip: JoinTripScreen,
  CupTeams: CupTeamsScreen,
  TeeTimes: TeeTimesScreen,
  Foursomes: FoursomesScreen,
  LinkRound: LinkRoundScreen,
};
