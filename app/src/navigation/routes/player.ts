import type { Paths } from './paths';

export type PlayerParams = {
  HandicapRecord: undefined;
  Friends: undefined;
  Player: { userId: string };
  DeleteAccount: undefined;
};

export const playerPaths: Paths<PlayerParams> = {
  HandicapRecord: 'handicap',
  Friends: 'friend',
  Player: 'player/:userId',
  DeleteAccount: 'settings/delete',
};
