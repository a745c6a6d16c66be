import { counted } from '../scoring/format';
import { withBanter } from './banter';
import { idsOf, noPoints, sideDoes } from './contest';
import {
  betStanding,
  concedeOpenBets,
  contestedHoles,
  holeVerdict,
  isSettled,
  openBet,
  payBet,
  recordHole,
  winnerOf,
  type MatchBet,
} from './matchBet';
import type { Field, GameHole, GameRules, Play } from './types';

function nextWorth({ lead, holesLeft }: MatchBet, hole: number | undefined): string {
  const margin = Math.abs(lead);
  if (margin === holesLeft) return `Dormie: a half on ${hole} ends it`;
  if (margin + 1 === holesLeft) return `Hole ${hole} can win the match`;
  return `${counted(holesLeft, 'hole')} to play`;
}

function play(field: Field): Play {
  const bet = openBet(field.order.length);
  const holes: GameHole[] = [];
  let verdict: string | null = null;

  for (const { hole, winner, reason } of contestedHoles(field)) {
    if (isSettled(bet)) break;
    recordHole(bet, field, winner);
    holes.push({ hole, winnerIds: idsOf(winner ?? []), reason, standing: betStanding(bet, field) });
    const champion = winnerOf(bet, field);
    verdict = champion
      ? withBanter(`${sideDoes(champion, 'win')} the match on ${hole}`, 'big', hole)
      : holeVerdict(hole, winner);
  }
  verdict = concedeOpenBets([bet], field) ?? verdict;

  const points = noPoints(field.sides);
  payBet(points, bet, field);
  const winner = winnerOf(bet, field);
  const finished = isSettled(bet);
  return {
    summary: betStanding(bet, field),
    nextWorth: finished ? null : nextWorth(bet, field.order[holes.length]),
    verdict,
    points,
    finished,
    winnerIds: winner && idsOf(winner),
    holes,
  };
}

export const match: GameRules = {
  title: 'Match play',
  explanation: 'Win more holes than the other side, one against one or two against two.',
  lineUp: 'teams',
  maxSides: 2,
  options: [],
  problem: (sides) =>
    sides.length === 2 && [1, 2].some((size) => sides.every((side) => side.length === size))
      ? null
      : 'Match play needs 2 players, or 2 teams of 2',
  play,
};
