import { z } from 'zod';
import { GAME_TYPES } from '../games/registry';
import { MAX_PLAYERS, MAX_STAKE } from '../limits';
import { id, wholeNumber } from './common';

export const gameType = z.enum(GAME_TYPES);
export type GameType = z.infer<typeof gameType>;

const playerIds = z.array(id).max(MAX_PLAYERS);

export const gameConfig = z
  .object({
    playerIds,
    teams: z.array(playerIds).max(MAX_PLAYERS),
    wolfOrder: playerIds,
    carryover: z.boolean(),
    useNet: z.boolean(),
    allowance: wholeNumber(1, 100),
    presses: z.boolean(),
  })
  .partial()
  .describe('Holds round-player ids. With no playerIds, teams or wolfOrder the game is among all players.');
export type GameConfig = z.infer<typeof gameConfig>;

export const sideGame = z.object({
  id,
  type: gameType,
  stake: wholeNumber(0, MAX_STAKE),
  config: gameConfig.default({}),
});
export type SideGame = z.infer<typeof sideGame>;
