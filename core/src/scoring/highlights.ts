import { gameStandings } from '../games/standings';
import type { Card, RoundPlayer } from '../schemas/round';
import { teeOf } from './holes';
import { playedHoles } from './playerResult';
import { rankBy } from './ranking';

export interface HoledScore {
  player: RoundPlayer;
  hole: number;
  strokes: number;
  par: number;
}

export interface Highlights {
  /** The lowest against par. A tie goes to the harder hole. */
  bestHole: HoledScore | null;
  /** Each player's holes of birdie or better, the player with most first. */
  birdies: { player: RoundPlayer; holes: number[] }[];
  biggestSkin: { player: RoundPlayer; hole: number; skins: number; points: number } | null;
}

const UNKNOWN_STROKE_INDEX = 19;

function holedScores(card: Card): HoledScore[] {
  return card.players.flatMap((player) =>
    playedHoles(card, player)
      .filter(({ pickedUp }) => !pickedUp)
      .map(({ hole, gross, par }) => ({ player, hole, strokes: gross, par })),
  );
}

function biggestSkin(card: Card): Highlights['biggestSkin'] {
  const won = gameStandings(card)
    .flatMap(({ holes }) => holes)
    .flatMap(({ hole, winnerIds, pot }) => {
      const player = card.players.find(({ id }) => id === winnerIds[0]);
      return player && pot ? { player, hole, ...pot } : [];
    });
  return rankBy(won, ({ points, skins }) => [-points, -skins])[0]?.item ?? null;
}

export function highlights(card: Card): Highlights {
  const scores = holedScores(card);
  const [best] = rankBy(scores, ({ player, hole, strokes, par }) => [
    strokes - par,
    teeOf(card, player).strokeIndex?.[hole - 1] ?? UNKNOWN_STROKE_INDEX,
  ]);
  const underPar = scores.filter(({ strokes, par }) => strokes < par);
  const birdies = card.players
    .map((player) => ({ player, holes: underPar.filter((score) => score.player === player).map(({ hole }) => hole) }))
    .filter(({ holes }) => holes.length > 0)
    .sort((a, b) => b.holes.length - a.holes.length);
  return { bestHole: best?.item ?? null, birdies, biggestSkin: biggestSkin(card) };
}
