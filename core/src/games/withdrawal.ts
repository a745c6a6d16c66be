import type { RoundPlayer } from '../schemas/round';
import type { HoleScore } from '../schemas/score';

/** The position in `order` from which a player is out: a withdrawn player's first blank, else Infinity. */
export function outFrom(player: RoundPlayer, cells: Map<number, HoleScore>, order: number[]): number {
  const firstBlank = player.withdrawn ? order.findIndex((hole) => !cells.has(hole)) : -1;
  return firstBlank === -1 ? Infinity : firstBlank;
}
