import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sum } from '../scoring/arithmetic';
import { playingOrder } from '../scoring/holes';
import { roundResults } from '../scoring/roundResults';
import { strokesByHole } from '../scoring/strokes';
import { aCard, aChoice, aGame, aTee, IDS, times } from '../testing/cards';
import { gameStrokes } from './gameStrokes';
import { settle, totalPoints } from './settlement';
import { gameStandings } from './standings';
import { wolfRotation } from './wolf';

const SEEDED = { seed: 20270501, numRuns: 400 };

const eighteen = (item) => fc.array(item, { minLength: 18, maxLength: 18 });
const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });
const mark = fc.oneof(
  { arbitrary: fc.integer({ min: 2, max: 8 }), weight: 12 },
  { arbitrary: fc.constant('X'), weight: 1 },
);
const tee = (id) =>
  fc
    .record({ pars: eighteen(fc.integer({ min: 3, max: 5 })), strokeIndex: shuffled(aTee().strokeIndex) })
    .map((printed) => aTee({ id, ...printed }));
const seat = fc.record({
  marks: eighteen(mark),
  stopsAfter: fc.option(fc.nat(18), { freq: 2, nil: 18 }).chain((holes) => fc.constantFrom(holes, 18, 18)),
  courseHandicap: fc.integer({ min: -8, max: 60 }),
  teeSetId: fc.constantFrom('white', 'red'),
  withdrawn: fc.boolean(),
});

/** Four to ten players on two tees, with pick-ups, withdrawals and all five games among shuffled line-ups. */
const cards = fc
  .record({
    seats: fc.array(seat, { minLength: 4, maxLength: 10 }),
    tees: fc.tuple(tee('white'), tee('red')),
    holes: fc.constantFrom('all', 'all', 'front', 'back'),
    startHole: fc.integer({ min: 1, max: 18 }),
    draw: shuffled(IDS),
    picks: eighteen(fc.nat(3)),
    stake: fc.integer({ min: 1, max: 7 }),
    options: fc.record({
      useNet: fc.boolean(),
      carryover: fc.boolean(),
      presses: fc.boolean(),
      allowance: fc.integer({ min: 50, max: 100 }),
    }),
  })
  .map(({ seats, draw, picks, stake, options, ...layout }) => {
    const ids = draw.filter((id) => IDS.indexOf(id) < seats.length);
    const among = (type, count) => aGame(type, { ...options, playerIds: ids.slice(0, count) }, stake);
    const wolf = among('wolf', 4);
    const sideGames = [
      among('match', stake % 2 ? 2 : 4),
      among('skins', 10),
      among('nassau', 4),
      among('best_ball', ids.length & ~1),
      wolf,
    ];
    const holeCount = layout.holes === 'all' ? 18 : 9;
    const marks = seats.map(({ marks, stopsAfter }) => marks.slice(0, Math.min(stopsAfter, holeCount)));
    const card = aCard(marks, { ...layout, seats, sideGames });
    const wolfChoices = playingOrder(card).map((hole, at) => {
      const { wolfId, partnerIds } = wolfRotation(card, wolf, hole);
      return aChoice(hole, wolfId, partnerIds[picks[at]]);
    });
    return { ...card, wolfChoices };
  });

test("every game's points are whole and sum to zero", () => {
  const paying = new Set();
  fc.assert(
    fc.property(cards, (card) => {
      for (const { type, points } of gameStandings(card)) {
        expect(sum(Object.values(points))).toBe(0);
        expect(Object.values(points).every((n) => Number.isInteger(n) && !Object.is(n, -0))).toBe(true);
        if (Object.values(points).some(Boolean)) paying.add(type);
      }
    }),
    SEEDED,
  );
  expect(paying.size).toBe(5);
});

test('the strokes given add up to the handicap, spread within one of each other', () => {
  fc.assert(
    fc.property(cards, (card) => {
      for (const player of card.players) {
        const strokes = [...strokesByHole(card, player).values()];
        expect(sum(strokes)).toBe(player.courseHandicap);
        expect(Math.max(...strokes) - Math.min(...strokes)).toBeLessThanOrEqual(1);
      }
      const given = gameStrokes(card, card.sideGames[1], card.players);
      expect(given.map(({ byHole }) => sum([...byHole.values()]))).toEqual(given.map(({ total }) => total));
      expect(Math.min(...given.map(({ total }) => total))).toBe(0);
    }),
    SEEDED,
  );
});

test('the order of entry never matters', () => {
  const reordered = cards.chain((card) =>
    fc.tuple(fc.constant(card), fc.record({ scores: shuffled(card.scores), wolfChoices: shuffled(card.wolfChoices) })),
  );
  fc.assert(
    fc.property(reordered, ([card, entries]) => {
      expect(gameStandings({ ...card, ...entries })).toEqual(gameStandings(card));
      expect(roundResults({ ...card, ...entries })).toEqual(roundResults(card));
    }),
    { ...SEEDED, numRuns: 150 },
  );
});

test('a decided match never changes with later holes', () => {
  let closedEarly = 0;
  fc.assert(
    fc.property(cards, fc.integer({ min: 1, max: 15 }), (card, strokes) => {
      const [match] = gameStandings(card);
      if (!match.summary.match(/\d&\d/)) return;
      closedEarly += 1;
      const decided = ({ hole }) => match.holes.some((row) => row.hole === hole);
      const rewritten = card.scores.map((cell, at) =>
        decided(cell) || at % 2 ? cell : { ...cell, strokes, pickedUp: false },
      );
      for (const scores of [card.scores.filter(decided), rewritten]) {
        expect(gameStandings({ ...card, scores })[0]).toEqual(match);
      }
    }),
    SEEDED,
  );
  expect(closedEarly).toBeGreaterThan(100);
});

test('settlement clears everyone in fewer payments than players', () => {
  fc.assert(
    fc.property(cards, (card) => {
      const totals = totalPoints(gameStandings(card));
      const payments = settle(totals);
      const left = totalPoints([
        { points: totals },
        ...payments.map(({ from, to, points }) => ({ points: { [from]: points, [to]: -points } })),
      ]);
      expect(Object.values(left)).toEqual(times(card.players.length, 0));
      expect(payments.length).toBeLessThan(card.players.length);
      expect(payments.every(({ points }) => points > 0)).toBe(true);
    }),
    SEEDED,
  );
});
