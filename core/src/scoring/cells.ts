import type { Card } from '../schemas/round';
import type { HoleScore } from '../schemas/score';

export function isFilled(cell: Pick<HoleScore, 'strokes' | 'pickedUp'> | undefined): boolean {
  return cell !== undefined && (cell.strokes !== null || cell.pickedUp);
}

/** One player's holed scores and pick-ups, by hole number. */
export function filledCells(card: Pick<Card, 'scores'>, playerId: string): Map<number, HoleScore> {
  const cells = new Map<number, HoleScore>();
  for (const cell of card.scores) {
    if (cell.roundPlayerId === playerId && isFilled(cell)) cells.set(cell.hole, cell);
  }
  return cells;
}
