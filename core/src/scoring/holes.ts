import type { TeeSet } from '../schemas/course';
import type { Card, RoundPlayer } from '../schemas/round';
import { sum } from './arithmetic';

/** The part of a card that says which holes are played, and from where. */
export type Layout = Pick<Card, 'tees' | 'teeSetId' | 'holes' | 'startHole'>;

export function teeOf(card: Pick<Card, 'tees'>, player: Pick<RoundPlayer, 'teeSetId'>): TeeSet {
  const tee = card.tees.find(({ id }) => id === player.teeSetId);
  if (!tee) throw new Error(`The card has no tee ${player.teeSetId}`);
  return tee;
}

/** The holes of the round by their numbers on the course, ascending. */
export function holeNumbers(card: Omit<Layout, 'startHole'>): number[] {
  const everyHole = teeOf(card, card).pars.map((_, at) => at + 1);
  if (card.holes === 'all') return everyHole;
  return card.holes === 'front' ? everyHole.slice(0, 9) : everyHole.slice(-9);
}

/** The holes from the starting hole round to the one before it. */
export function playingOrder(card: Layout): number[] {
  const holes = holeNumbers(card);
  const start = Math.max(holes.indexOf(card.startHole), 0);
  return [...holes.slice(start), ...holes.slice(0, start)];
}

export function parOn(tee: TeeSet, hole: number): number {
  const par = tee.pars[hole - 1];
  if (par === undefined) throw new Error(`The ${tee.name} tee has no hole ${hole}`);
  return par;
}

export function parOver(tee: TeeSet, holes: number[]): number {
  return sum(holes.map((hole) => parOn(tee, hole)));
}
