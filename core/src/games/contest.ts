import { listed } from '../scoring/format';
import type { Entrant, Field, Points } from './types';

/** Worse than any holed score, and level with another pick-up. */
export const PICKED_UP = Infinity;

export const idsOf = (side: Entrant[]): string[] => side.map(({ id }) => id);

export const nameOf = (side: Entrant[]): string =>
  side.reduce((names, { name }) => (names ? `${names} & ${name}` : name), '');

/** "Ana wins", "Ana & Ben win". */
export const sideDoes = (side: Entrant[], verb: string): string =>
  `${nameOf(side)} ${verb}${side.length > 1 ? '' : 's'}`;

export const stillIn = (side: Entrant[], position: number): Entrant[] =>
  side.filter(({ outFrom }) => position < outFrom);

/** The position from which a side has nobody left. */
export const sideOutFrom = (side: Entrant[]): number => side.reduce((last, { outFrom }) => Math.max(last, outFrom), 0);

export function betterBall(side: Entrant[], position: number): number {
  let best = PICKED_UP;
  for (const { scores, outFrom } of side) {
    if (position < outFrom) best = Math.min(best, scores[position] ?? PICKED_UP);
  }
  return best;
}

export interface HoleContest {
  /** The side with the lowest ball, if only one has it. */
  winner: Entrant[] | null;
  reason: string;
}

/** Plays one hole between sides, better ball against better ball. */
export function contestHole({ game }: Field, sides: Entrant[][], position: number): HoleContest {
  const balls = sides.map((side) => betterBall(side, position));
  const lowest = Math.min(...balls);
  if (lowest === PICKED_UP) return { winner: null, reason: 'Everyone picked up' };

  const lowSides = sides.filter((_, at) => balls[at] === lowest);
  const scorers = lowSides.map(
    (side) => stillIn(side, position).find(({ scores }) => scores[position] === lowest)?.name ?? '',
  );
  const score = game.config.useNet ? `net ${lowest}` : `${lowest}`;
  if (lowSides.length > 1) return { winner: null, reason: `${listed(scorers)} tie with ${score}` };

  const nextBest = Math.min(...balls.filter((ball) => ball !== lowest));
  const beaten = nextBest === PICKED_UP ? 'a pick-up' : nextBest;
  return { winner: lowSides[0] ?? null, reason: `${scorers[0]}'s ${score} beats ${beaten}` };
}

export function noPoints(sides: Entrant[][]): Points {
  const points: Points = {};
  for (const side of sides) for (const { id } of side) points[id] = 0;
  return points;
}

/** Each player of the larger side wins or loses `each`, and the other side shares the balance. */
export function pay(points: Points, winners: Entrant[], losers: Entrant[], each: number): void {
  const pot = each * Math.max(winners.length, losers.length);
  for (const { id } of winners) points[id] = (points[id] ?? 0) + pot / winners.length;
  for (const { id } of losers) points[id] = (points[id] ?? 0) - pot / losers.length;
}

/** The player alone at the top of a game that is scored player by player. */
export function outrightLeader(points: Points): string[] | null {
  const most = Math.max(...Object.values(points));
  const leaders = Object.keys(points).filter((id) => points[id] === most);
  return leaders.length === 1 ? leaders : null;
}
