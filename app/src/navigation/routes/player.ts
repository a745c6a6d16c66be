import type { Paths } from './paths';

export type PlayerParams = {
  Friends: undefined;
  Player: { userId: string };
  DeleteAccount: undefined;
};

export const playerPaths: Paths<PlayerParams> = {
  Friends: 'friend',
  Player: 'player/:userId',
  DeleteAccount: 'settings/delete',
};
