import type { RoundParams } from '@/navigation/routes/round';
import type { Screens } from '@/navigation/types';
import ClaimSeatScreen from './ClaimSeatScreen';
import EditRoundScreen from './EditRoundScreen';
import GameScreen from './GameScreen';
import NewRoundScreen from './NewRoundScreen';
import RecapScreen from './RecapScreen';
import RoundOptionsScreen from './RoundOptionsScreen';

export const roundScreens: Screens<keyof RoundParams> = {
  ClaimSeat: ClaimSeatScreen,
  EditRound: EditRoundScreen,
  Game: GameScreen,
  NewRound: NewRoundScreen,
  Recap: RecapScreen,
  RoundOptions: RoundOptionsScreen,
};
