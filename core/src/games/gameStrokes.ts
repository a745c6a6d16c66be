import type { RoundPlayer } from '../schemas/round';
import type { SideGame } from '../schemas/sideGame';
import { roundedQuotient } from '../scoring/arithmetic';
import { holeNumbers, parOver, teeOf, type Layout } from '../scoring/holes';
import { allocateStrokes } from '../scoring/strokes';

export interface GameStrokes {
  player: RoundPlayer;
  total: number;
  byHole: Map<number, number>;
}

/** The strokes that each of a game's players gets, off the lowest handicap among them. A gross game gives none. */
export function gameStrokes(card: Layout, { config }: SideGame, players: RoundPlayer[]): GameStrokes[] {
  if (!config.useNet) return players.map((player) => ({ player, total: 0, byHole: new Map() }));
  const holes = holeNumbers(card);
  // A course handicap is against its own tee's par, so adding the par lets unlike tees be compared.
  const target = (player: RoundPlayer): number => (player.courseHandicap ?? 0) + parOver(teeOf(card, player), holes);
  const lowest = Math.min(...players.map(target));
  return players.map((player) => {
    const total = roundedQuotient((target(player) - lowest) * (config.allowance ?? 100), 100);
    return { player, total, byHole: allocateStrokes(total, teeOf(card, player), holes) };
  });
}
