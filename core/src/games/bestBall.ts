import { counted } from '../scoring/format';
import { withBanter } from './banter';
import { betterBall, idsOf, nameOf, noPoints, pay, PICKED_UP, sideOutFrom, stillIn } from './contest';
import type { Entrant, Field, GameHole, GameRules, Play } from './types';

const MAX_TEAMS = 5;

interface Team {
  side: Entrant[];
  total: number;
  outFrom: number;
}

/** The lower holed ball. Only when nobody holed out does a pick-up count, as the most that the hole allows. */
function teamScore(side: Entrant[], position: number): number {
  const ball = betterBall(side, position);
  return ball === PICKED_UP
    ? Math.min(...stillIn(side, position).map(({ pickUpScore }) => pickUpScore(position)))
    : ball;
}

function standingOf(teams: Team[], finished: boolean): string {
  const [first, second] = [...teams].sort((a, b) => a.total - b.total);
  if (!first) return 'Abandoned';
  if (!second) return `${nameOf(first.side)} by concession`;
  if (first.total < second.total)
    return `${nameOf(first.side)} ${finished ? 'win' : 'lead'} by ${second.total - first.total}`;
  const level = teams.filter(({ total }) => total === first.total);
  return level.length === teams.length ? 'All level' : `${level.length} teams tied on ${first.total}`;
}

function play({ game, order, sides, scored }: Field): Play {
  const teams: Team[] = sides.map((side) => ({ side, total: 0, outFrom: sideOutFrom(side) }));
  const playing = (position: number): Team[] => teams.filter(({ outFrom }) => position < outFrom);
  const isOver = (position: number): boolean => position === order.length || playing(position).length < 2;
  const holes: GameHole[] = [];
  let verdict: string | null = null;

  for (const [position, hole] of order.slice(0, scored).entries()) {
    if (isOver(position)) break;
    const balls = playing(position).map((team) => ({ team, score: teamScore(team.side, position) }));
    for (const { team, score } of balls) team.total += score;
    const lowest = Math.min(...balls.map(({ score }) => score));
    const [best, ...level] = balls.filter(({ score }) => score === lowest);
    const winner = level.length === 0 ? best?.team.side : undefined;
    const scoreText = (score: number): string => (game.config.useNet ? `net ${score}` : `${score}`);
    holes.push({
      hole,
      winnerIds: idsOf(winner ?? []),
      reason: balls.map(({ team, score }) => `${nameOf(team.side)} ${scoreText(score)}`).join(', '),
      standing: standingOf(playing(position), position === order.length - 1),
    });
    verdict = winner
      ? withBanter(`${nameOf(winner)} gain on ${hole} with ${scoreText(lowest)}`, 'won', hole)
      : withBanter(`Hole ${hole} shared with ${scoreText(lowest)}`, 'tied', hole);
  }

  const played = holes.length;
  const finished = isOver(played);
  const beats = (team: Team, other: Team): boolean =>
    other.outFrom <= played
      ? team.outFrom > other.outFrom
      : played === order.length && team.outFrom > played && team.total < other.total;
  const points = noPoints(sides);
  for (const team of teams) {
    for (const other of teams) if (beats(team, other)) pay(points, team.side, other.side, game.stake);
  }
  const winner = teams.find((team) => teams.every((other) => other === team || beats(team, other)));
  return {
    summary: standingOf(playing(played), finished),
    nextWorth: finished ? null : `${counted(order.length - played, 'hole')} to play`,
    verdict,
    points,
    finished,
    winnerIds: winner ? idsOf(winner.side) : null,
    holes,
    bets: teams.map(({ side, total, outFrom }) => ({
      name: nameOf(side),
      standing: outFrom <= played ? 'Withdrew' : `${played === 0 ? '–' : total}`,
    })),
  };
}

export const bestBall: GameRules = {
  title: 'Best ball',
  explanation: 'Each pair counts its lower score on every hole. The lowest total wins a stake from each other team.',
  lineUp: 'teams',
  maxSides: MAX_TEAMS,
  options: [],
  problem: (sides) =>
    sides.length >= 2 && sides.length <= MAX_TEAMS && sides.every((side) => side.length === 2)
      ? null
      : `Best ball needs 2 to ${MAX_TEAMS} teams of 2`,
  play,
};
