import { gameStandings, type GameStanding } from '../games/standings';
import type { PlayerResult } from '../schemas/results';
import type { Card } from '../schemas/round';
import { sum } from '../scoring/arithmetic';
import { filledCells } from '../scoring/cells';
import { playedHoles, playerResult } from '../scoring/playerResult';

export interface Birdie {
  roundPlayerId: string;
  hole: number;
  par: number;
  strokes: number;
  scoredAt: string;
}

export interface GameDigest extends Pick<
  GameStanding,
  'sideGameId' | 'type' | 'title' | 'sides' | 'summary' | 'points' | 'finished' | 'winnerIds'
> {
  holesDecided: number;
  /** Holes won by the first side, less those won by any other. */
  lead: number;
}

/** All that a trip needs of a card, which is small enough to keep for as long as the card stays the same. */
export interface RoundDigest {
  results: PlayerResult[];
  games: GameDigest[];
  /** Birdies and better. */
  birdies: Birdie[];
}

function digestGame(standing: GameStanding): GameDigest {
  const { sideGameId, type, title, sides, summary, points, finished, winnerIds, holes } = standing;
  const winners = holes.flatMap((hole) => hole.winnerIds[0] ?? []);
  const lead = sum(winners.map((id) => (sides[0]?.includes(id) ? 1 : -1)));
  return { sideGameId, type, title, sides, summary, points, finished, winnerIds, holesDecided: holes.length, lead };
}

export function digestRound(card: Card): RoundDigest {
  const birdies = card.players.flatMap((player) => {
    const cells = filledCells(card, player.id);
    return playedHoles(card, player)
      .filter(({ pickedUp, gross, par }) => !pickedUp && gross < par)
      .map(({ hole, par, gross }) => {
        const cell = cells.get(hole)!;
        // Adding putts later moves the cell's updatedAt, but not the time of its strokes.
        const scoredAt = new Date(cell.strokesStamp?.split('/')[0] ?? cell.updatedAt).toISOString();
        return { roundPlayerId: player.id, hole, par, strokes: gross, scoredAt };
      });
  });
  return {
    results: card.players.map((player) => playerResult(card, player)),
    games: gameStandings(card).map(digestGame),
    birdies,
  };
}
