import type { Round } from '../schemas/round';
import { isFilled } from '../scoring/cells';
import { cardGaps } from '../scoring/gaps';
import { playingOrder } from '../scoring/holes';
import { mayWriteFor } from './roles';

export interface CellPlace {
  roundPlayerId: string;
  hole: number;
}

export function isSameCell(a: CellPlace | null | undefined, b: CellPlace | null | undefined): boolean {
  return a?.hole === b?.hole && a?.roundPlayerId === b?.roundPlayerId;
}

/** The empty cells that the user may fill, hole by hole in playing order and then by seat. */
export function cellsToFill(round: Round, userId: string): CellPlace[] {
  if (round.status === 'locked') return [];
  const gaps = cardGaps(round).filter(({ player }) => mayWriteFor(round, player, userId));
  return playingOrder(round).flatMap((hole) =>
    gaps.filter(({ holes }) => holes.includes(hole)).map(({ player }) => ({ roundPlayerId: player.id, hole })),
  );
}

/** Where the pad goes after a score: the next empty cell, and from the end of the card back to any gap. */
export function cellAfter(round: Round, userId: string, { roundPlayerId, hole }: CellPlace): CellPlace | null {
  const empty = cellsToFill(round, userId);
  const order = playingOrder(round);
  const seatOf = (id: string): number => round.players.findIndex((player) => player.id === id);
  const laterSeat = empty.find((cell) => cell.hole === hole && seatOf(cell.roundPlayerId) > seatOf(roundPlayerId));
  return laterSeat ?? empty.find((cell) => order.indexOf(cell.hole) > order.indexOf(hole)) ?? empty[0] ?? null;
}

/** Where the pad opens: the first empty cell from the furthest hole that the user has scored. */
export function cellToResume(round: Round, userId: string): CellPlace | null {
  const order = playingOrder(round);
  const written = round.scores.filter((cell) => cell.updatedBy === userId && isFilled(cell));
  const furthest = Math.max(0, ...written.map(({ hole }) => order.indexOf(hole)));
  const empty = cellsToFill(round, userId);
  return empty.find(({ hole }) => order.indexOf(hole) >= furthest) ?? empty[0] ?? null;
}
