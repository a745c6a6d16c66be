import { gameStandings } from '../games/standings';
import type { RoundResults } from '../schemas/results';
import type { Card } from '../schemas/round';
import { playerResult } from './playerResult';

export function roundResults(card: Card): RoundResults {
  return {
    players: card.players.map((player) => playerResult(card, player)),
    games: gameStandings(card).map(({ sideGameId, summary, points }) => ({ sideGameId, summary, points })),
  };
}
