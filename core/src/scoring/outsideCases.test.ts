import { describe, expect, test } from 'vitest';
import { gameStrokes } from '../games/gameStrokes';
import { gameStandings } from '../games/standings';
import { courseHandicap } from '../handicap/courseHandicap';
import { differential } from '../handicap/differential';
import { handicapIndex } from '../handicap/handicapIndex';
import { aCard, aChoice, aGame, aTee, handicaps, IDS, marksFromWinners, times } from '../testing/cards';
import cases from '../testing/outsideCases.json';
import { roundedQuotient } from './arithmetic';
import { playerResult } from './playerResult';
import { maxHoleScore, strokesByHole } from './strokes';

const SIDE = { Ana: 'A', Ben: 'B' };
const sideOf = (standing) => SIDE[standing.split(' ')[0]] ?? null;
const marginOf = (standing) => (standing === 'All square' ? 'AS' : standing.replace(/^\w+ /, ''));
const standingOf = (marks, game, changes = {}) => gameStandings(aCard(marks, { sideGames: [game], ...changes }))[0];

/** How this code answers each kind of published or recorded case. Every case names its source. */
const answer = {
  courseHandicap({ index, slope, rating, par, holes }) {
    const pars = [par - 4 * (holes - 1), ...times(holes - 1, 4)];
    return courseHandicap(index, aTee({ pars, rating, slope }), 'all');
  },
  differential,
  roundTenth: ({ value }) => roundedQuotient(Math.round(value * 100), 10) / 10,
  index: ({ differentials }) => handicapIndex(differentials),
  maxHoleScore({ courseHandicap, par, strokeIndex }) {
    const card = aCard([[]], { tees: [aTee({ pars: times(18, par) })], seats: [{ courseHandicap }] });
    return maxHoleScore(card.tees[0], strokeIndex, strokesByHole(card, card.players[0]));
  },
  allocation({ handicap }) {
    const card = aCard([[]], { seats: handicaps(handicap) });
    return { strokesByStrokeIndex: [...strokesByHole(card, card.players[0]).values()] };
  },
  matchStrokes({ courseHandicaps, allowancePercent }) {
    const card = aCard(times(4, []), { seats: handicaps(...courseHandicaps) });
    const game = aGame('match', { useNet: true, allowance: allowancePercent });
    return gameStrokes(card, game, card.players).map(({ total }) => total);
  },
  matchCard({ a, b }) {
    const after = (holes) => standingOf([a.slice(0, holes), b.slice(0, holes)], aGame('match'), { holes: 'front' });
    const { holes, summary } = after(9);
    return {
      leadOfAAfterEachHole: holes.map(({ standing }) =>
        sideOf(standing) ? parseInt(marginOf(standing)) * (sideOf(standing) === 'A' ? 1 : -1) : 0,
      ),
      dormieAfterHole: holes.find(({ hole }) => after(hole).nextWorth?.startsWith('Dormie')).hole,
      result: marginOf(summary),
      winner: sideOf(summary),
    };
  },
  matchHoles({ winners }) {
    const { summary, finished } = standingOf(marksFromWinners(winners), aGame('match'));
    expect(finished).toBe(true);
    return { winner: sideOf(summary), result: marginOf(summary) };
  },
  nassau({ winners }) {
    const [front, back, overall] = standingOf(marksFromWinners(winners), aGame('nassau')).bets;
    return { front: sideOf(front.standing), back: sideOf(back.standing), overall: sideOf(overall.standing) };
  },
  skins({ strokes, scores }) {
    const game = aGame('skins', { carryover: true, useNet: true });
    const { holes, summary } = standingOf(scores, game, { seats: handicaps(...strokes) });
    const won = (id) => holes.filter(({ winnerIds }) => winnerIds[0] === id).reduce((n, { pot }) => n + pot.skins, 0);
    return { skins: [won('ana'), won('ben')], carried: Number(/(\d+) carried/.exec(summary)?.[1] ?? 0) };
  },
  round({ index, scores, ...printed }) {
    const tee = aTee(printed);
    const strokes = courseHandicap(index, tee, 'all');
    const card = aCard([scores], { tees: [tee], seats: handicaps(strokes) });
    const { gross, net } = playerResult(card, card.players[0]);
    return { gross, courseHandicap: strokes, net };
  },
  wolf({ wolf, partner, scores }) {
    const wolfChoices = [aChoice(1, IDS[wolf], IDS[partner] ?? null)];
    const marks = scores.map((score) => [score]);
    const { points, holes } = standingOf(marks, aGame('wolf'), { wolfChoices });
    expect(holes).toHaveLength(1);
    return Object.values(points);
  },
};

describe.each(cases)('$id ($evidence)', ({ kind, rows }) => {
  test.each(rows)('row %#', ({ input, expected }) => {
    expect(answer[kind](input)).toEqual(expected);
  });
});
