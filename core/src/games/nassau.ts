import { counted } from '../scoring/format';
import { idsOf, noPoints } from './contest';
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
import type { Entrant, Field, GameHole, GameRules, Play } from './types';

const DOWN_TO_PRESS = 2;

interface Nine {
  name: string;
  /** In playing order. */
  holes: number[];
  bet: MatchBet;
  presses: { from: number; bet: MatchBet }[];
}

const openNine = (name: string, holes: number[]): Nine => ({ name, holes, bet: openBet(holes.length), presses: [] });

const betsOn = (nine: Nine): MatchBet[] => [nine.bet, ...nine.presses.map(({ bet }) => bet)];

/** Opens a press if the newest bet has just gone two down with holes left, and returns its first hole. */
function pressAfter(nine: Nine, hole: number): number | undefined {
  const newest = nine.presses.at(-1)?.bet ?? nine.bet;
  const holesLeft = nine.holes.slice(nine.holes.indexOf(hole) + 1);
  const [from] = holesLeft;
  if (from === undefined || Math.abs(newest.lead) < DOWN_TO_PRESS) return undefined;
  nine.presses.push({ from, bet: openBet(holesLeft.length) });
  return from;
}

function play(field: Field): Play {
  const { game, order, sides } = field;
  const front = openNine(
    'Front',
    order.filter((hole) => hole <= 9),
  );
  const back = openNine(
    'Back',
    order.filter((hole) => hole > 9),
  );
  const overall = openBet(order.length);
  const nineOf = (hole: number): Nine => (hole <= 9 ? front : back);
  const everyBet = (): MatchBet[] => [...betsOn(front), ...betsOn(back), overall];
  const standingOf = (nines: Nine[]): string =>
    [...nines, { name: 'Overall', bet: overall }]
      .map(({ name, bet }) => `${name}: ${betStanding(bet, field)}`)
      .join(' · ');
  const holes: GameHole[] = [];
  let verdict: string | null = null;

  for (const { hole, winner, reason } of contestedHoles(field)) {
    if (everyBet().every(isSettled)) break;
    const nine = nineOf(hole);
    for (const bet of [...betsOn(nine), overall]) recordHole(bet, field, winner);
    const pressFrom = game.config.presses ? pressAfter(nine, hole) : undefined;
    const press = pressFrom ? `. A press starts on ${pressFrom}` : '';
    holes.push({ hole, winnerIds: idsOf(winner ?? []), reason: reason + press, standing: standingOf([nine]) });
    verdict = press ? `Two down after ${hole}${press}.` : holeVerdict(hole, winner);
  }
  const bets = everyBet();
  verdict = concedeOpenBets(bets, field) ?? verdict;

  const points = noPoints(sides);
  for (const bet of bets) payBet(points, bet, field);
  const nextHole = bets.every(isSettled) ? undefined : order[holes.length];
  const pressCount = front.presses.length + back.presses.length;
  const pressed = pressCount === 0 ? '' : ` · ${pressCount} ${pressCount === 1 ? 'press' : 'presses'}`;
  const riding = (hole: number): number => [...betsOn(nineOf(hole)), overall].filter((bet) => !isSettled(bet)).length;
  const betsWon = (side: Entrant[]): number => bets.filter((bet) => winnerOf(bet, field) === side).length;
  const winner = sides.find((side) => sides.some((other) => betsWon(side) > betsWon(other)));
  const begun = ({ holes: [first] }: Nine): boolean => order.indexOf(first ?? 0) <= holes.length;
  return {
    summary: standingOf([front, back].filter((nine) => !nextHole || begun(nine))) + pressed,
    nextWorth: nextHole ? `Hole ${nextHole} counts in ${counted(riding(nextHole), 'bet')}` : null,
    verdict,
    points,
    finished: !nextHole,
    winnerIds: !nextHole && winner ? idsOf(winner) : null,
    holes,
    bets: [
      ...[front, back].flatMap((nine) => [
        { name: `${nine.name} nine`, bet: nine.bet },
        ...nine.presses.map(({ from, bet }) => ({ name: `Press from ${from}`, bet })),
      ]),
      { name: 'Overall', bet: overall },
    ].map(({ name, bet }) => ({ name, standing: betStanding(bet, field) })),
  };
}

export const nassau: GameRules = {
  title: 'Nassau',
  explanation: 'Three matches in one, each for the stake: front nine, back nine and overall.',
  lineUp: 'teams',
  maxSides: 2,
  options: [{ key: 'presses', label: 'Presses', explanation: 'Two down starts a new bet to the end of that nine' }],
  problem([first = [], second = [], ...more], holeCount) {
    if (more.length > 0 || first.length === 0 || first.length !== second.length) {
      return 'Nassau needs 2 players, or 2 teams of the same size';
    }
    return holeCount === 18 ? null : 'Nassau needs 18 holes';
  },
  play,
};
