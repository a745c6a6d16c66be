import type { PlayerParams } from '@/navigation/routes/player';
import type { Screens } from '@/navigation/types';
import DeleteAccountScreen from './DeleteAccountScreen';
import FriendsScreen from './FriendsScreen';
import HandicapRecordScreen from './HandicapRecordScreen';
import PlayerScreen from './PlayerScreen';
import ProfileScreen from './ProfileScreen';

export const playerScreens: Screens<keyof PlayerParams | 'Profile'> = {
  Profile: ProfileScreen,
  HandicapRecord: HandicapRecordScreen,
  Friends: FriendsScreen,
  Player: PlayerScreen,
  DeleteAccount: DeleteAccountScreen,
};
