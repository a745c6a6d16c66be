import type { TeeSet } from '../schemas/course';
import type { RoundPlayer } from '../schemas/round';
import { holeNumbers, parOn, teeOf, type Layout } from './holes';

/**
 * Deals strokes to the holes played, hardest first and round again. A plus handicap gives them back from the
 * easiest. The map is empty when the tee has no stroke indexes.
 */
export function allocateStrokes(strokes: number, tee: TeeSet, holes: number[]): Map<number, number> {
  const { strokeIndex } = tee;
  if (!strokeIndex) return new Map();
  const hardestFirst = [...holes].sort((a, b) => (strokeIndex[a - 1] ?? 0) - (strokeIndex[b - 1] ?? 0));
  const dealt = new Map<number, number>();
  hardestFirst.forEach((hole, rank) => dealt.set(hole, Math.floor((strokes - rank - 1) / holes.length) + 1));
  return dealt;
}

/** The player's full course handicap, hole by hole. Empty with no handicap or no stroke indexes. */
export function strokesByHole(
  card: Layout,
  player: Pick<RoundPlayer, 'teeSetId' | 'courseHandicap'>,
): Map<number, number> {
  if (player.courseHandicap === null) return new Map();
  return allocateStrokes(player.courseHandicap, teeOf(card, player), holeNumbers(card));
}

/** Net double bogey, or par + 5 where the strokes received are unknown. `received` is from `strokesByHole`. */
export function maxHoleScore(tee: TeeSet, hole: number, received: Map<number, number>): number {
  const strokes = received.get(hole);
  return parOn(tee, hole) + (strokes === undefined ? 5 : 2 + strokes);
}
