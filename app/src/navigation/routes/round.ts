import type { Paths } from './paths';

export type RoundParams = {
  NewRound: { courseId?: string } | undefined;
  EditRound: { roundId: string };
  RoundOptions: { roundId: string };
  Recap: { roundId: string };
  Game: { roundId: string; sideGameId: string };
  ClaimSeat: { token: string };
};

export const roundPaths: Paths<RoundParams> = {
  NewRound: 'round/new',
  EditRound: 'round/:roundId/edit',
  RoundOptions: 'round/:roundId/options',
  Recap: 'round/:roundId/recap',
  Game: 'round/:roundId/game/:sideGameId',
  ClaimSeat: 'seat/:token',
};
