import { describe, expect, test } from 'vitest';
import { aCard, aChoice, aGame, aTee, handicaps, marksFromWinners, times } from '../testing/cards';
import { gameStrokes } from './gameStrokes';
import { gameStandings } from './standings';
import { wolfTurn } from './wolf';

const play = (game, marks, changes = {}) => gameStandings(aCard(marks, { sideGames: [game], ...changes }))[0];
const out = (...seats) => ({ seats: times(10, 0).map((_, at) => ({ withdrawn: seats.includes(at) })) });

describe('skins', () => {
  const carrying = aGame('skins', { carryover: true });

  test('4, 4, 5 then 3, 4, 4 gives the first player two skins', () => {
    expect(
      play(carrying, [
        [4, 3],
        [4, 4],
        [5, 4],
      ]),
    ).toMatchObject({
      summary: 'Ana 2',
      points: { ana: 4, ben: -2, cara: -2 },
      nextWorth: 'Hole 3 is worth 1 skin',
      holes: [{ reason: 'Ana and Ben tie with 4: 1 skin carried' }, { reason: "Ana's 3 beats 4 for 2 skins" }],
    });
  });

  test('without carryover a tied skin is void', () => {
    expect(
      play(aGame('skins', {}, 5), [
        [4, 3],
        [4, 4],
      ]),
    ).toMatchObject({ summary: 'Ana 1', points: { ana: 5 } });
  });

  test('skins still carried at the end are void', () => {
    const standing = play(carrying, marksFromWinners('B--------'), { holes: 'front' });
    expect(standing).toMatchObject({
      summary: 'Ben 1, 8 void',
      points: { ben: 1 },
      finished: true,
      winnerIds: ['ben'],
    });
  });

  test('a pick-up loses to any holed score, and ties with pick-ups', () => {
    expect(
      play(carrying, [
        ['X', 'X'],
        ['X', 15],
      ]).summary,
    ).toBe('Ben 2');
  });

  test('they go on without a withdrawn player', () => {
    const { points, summary } = play(carrying, [[4, 3], [4, 4], [3]], out(2));
    expect([summary, points]).toEqual(['Cara 1, Ana 1', { ana: 0, ben: -2, cara: 2 }]);
  });

  test('the game waits at a gap, and names it', () => {
    expect(
      play(carrying, [
        [3, 3],
        [null, 4],
      ]),
    ).toMatchObject({
      summary: 'No skins yet',
      waitingFor: "Waiting for Ben's score on hole 1",
      stalled: true,
    });
    expect(play(carrying, [[3], []]).stalled).toBe(false);
  });

  test('a game among some players does not wait for the rest', () => {
    expect(play(aGame('skins', { playerIds: ['ana', 'cara'] }), [[4], [], [3]]).points).toEqual({ ana: -1, cara: 1 });
  });

  test('carries follow the playing order', () => {
    const { holes } = play(carrying, marksFromWinners('-A'), { startHole: 18 });
    expect(holes[1]).toMatchObject({ hole: 1, pot: { skins: 2 } });
  });
});

describe('match play', () => {
  const match = aGame('match', {}, 3);

  test.each([
    ['', 'All square', 0],
    ['BB', 'Ben 2 up', 0],
    ['AAA-------------', 'Ana 3&2', 3],
    ['AAA-------------BB', 'Ana 3&2', 3],
    ['-----------------B', 'Ben 1 up', -3],
    ['AB----------------', 'All square', 0],
  ])('%j stands at %s', (winners, summary, ana) => {
    expect(play(match, marksFromWinners(winners))).toMatchObject({ summary, points: { ana } });
  });

  test.each([
    ['A', '17 holes to play'],
    ['AA-------------', 'Hole 16 can win the match'],
    ['AAA------------', 'Dormie: a half on 16 ends it'],
  ])('after %j: %s', (winners, nextWorth) => {
    expect(play(match, marksFromWinners(winners)).nextWorth).toBe(nextWorth);
  });

  test('strokes fall where the index is within the difference', () => {
    const { holes } = play(aGame('match', { useNet: true }), times(2, [5, 5, 5]), { seats: handicaps(10, 12) });
    expect(holes.map(({ winnerIds }) => winnerIds)).toEqual([['ben'], ['ben'], []]);
    expect(holes[0].reason).toBe("Ben's net 4 beats 5");
  });

  test('a player on the higher par adds the difference', () => {
    const tees = [aTee(), aTee({ id: 'red', pars: [5, 5, ...times(16, 4)] })];
    const card = aCard([[], []], { tees, seats: [{ courseHandicap: 10 }, { courseHandicap: 9, teeSetId: 'red' }] });
    expect(gameStrokes(card, aGame('match', { useNet: true }), card.players).map(({ total }) => total)).toEqual([0, 1]);
  });

  test('a team plays its better ball, and a partner plays on alone', () => {
    const teams = [
      ['ana', 'cara'],
      ['ben', 'dev'],
    ];
    const standing = play(aGame('match', { teams }), [[7], times(10, 4), times(10, 3), times(10, 5)], out(0));
    expect(standing).toMatchObject({ summary: 'Ana & Cara 10&8', points: { ana: 1, ben: -1, cara: 1, dev: -1 } });
  });

  test('a side with nobody left concedes an open match, but not a decided one', () => {
    expect(play(match, marksFromWinners('AA'), out(0))).toMatchObject({
      summary: 'Ben by concession',
      winnerIds: ['ben'],
    });
    expect(play(match, marksFromWinners('A'.repeat(10)), out(0)).summary).toBe('Ana 10&8');
    expect(play(match, marksFromWinners('AA'), out(0, 1))).toMatchObject({ finished: true, points: { ana: 0 } });
  });
});

describe('Nassau', () => {
  const betsOf = (standing) => standing.bets.map(({ name, standing }) => `${name}: ${standing}`);

  test('a nine pays as soon as it is decided', () => {
    expect(play(aGame('nassau', {}, 2), marksFromWinners('AAAAA'))).toMatchObject({
      summary: 'Front: Ana 5&4 · Overall: Ana 5 up',
      points: { ana: 2, ben: -2 },
      nextWorth: 'Hole 6 counts in 1 bet',
    });
  });

  test('the nines are holes 1–9 and 10–18, wherever play starts', () => {
    const standing = play(aGame('nassau'), marksFromWinners('B'), { startHole: 10 });
    expect(standing.summary).toBe('Back: Ben 1 up · Overall: Ben 1 up');
  });

  test('each newest bet that goes two down starts a press, but not on the last hole of a nine', () => {
    const standing = play(aGame('nassau', { presses: true }), marksFromWinners('AA-AA-B--' + '-------BB'));
    expect(betsOf(standing)).toEqual([
      'Front nine: Ana 4&3',
      'Press from 3: Ana 1 up',
      'Press from 6: Ben 1 up',
      'Back nine: Ben 2 up',
      'Overall: Ana 3&2',
    ]);
    expect(standing).toMatchObject({ points: { ana: 1, ben: -1 }, winnerIds: ['ana'] });
  });

  test('a withdrawal concedes only the open bets', () => {
    expect(play(aGame('nassau'), marksFromWinners('AAAAA'), out(0)).points).toEqual({ ana: -1, ben: 1 });
  });
});

describe('best ball', () => {
  const nine = { holes: 'front' };

  test('each pair of teams settles, and only at the end', () => {
    const marks = [3, 9, 4, 9, 4, 5].map((score) => times(9, score));
    expect(play(aGame('best_ball'), marks, nine)).toMatchObject({
      summary: 'Ana & Ben win by 9',
      points: { ana: 2, ben: 2, cara: -1, dev: -1, eli: -1, fay: -1 },
    });
    expect(play(aGame('best_ball'), marks)).toMatchObject({ summary: 'Ana & Ben lead by 9', points: { ana: 0 } });
  });

  test('strokes come off before the lower ball is taken', () => {
    const { holes } = play(aGame('best_ball', { useNet: true }), [[4], [5], [4], [4]], {
      seats: handicaps(0, 19, 0, 0),
    });
    expect(holes[0].reason).toBe('Ana & Ben net 3, Cara & Dev net 4');
  });

  test('a holed ball counts before a pick-up, and two pick-ups count as the cap', () => {
    expect(play(aGame('best_ball'), [['X'], [11], ['X'], ['X']]).holes[0].reason).toBe('Ana & Ben 11, Cara & Dev 9');
  });

  test('a team with nobody left concedes to the others', () => {
    const marks = [[2], [2], ...times(4, times(9, 4))];
    expect(play(aGame('best_ball'), marks, { ...nine, ...out(0, 1) }).points).toMatchObject({
      ana: -2,
      cara: 1,
      eli: 1,
    });
  });
});

describe('wolf', () => {
  const wolf = aGame('wolf');

  test('a lone wolf who wins has +3, and each opponent −1', () => {
    expect(play(wolf, [[3], [4], [4], [5]], { wolfChoices: [aChoice(1, 'ana')] })).toMatchObject({
      summary: 'Ana +3, Ben −1, Cara −1, Dev −1',
      points: { ana: 3, ben: -1, cara: -1, dev: -1 },
    });
  });

  test('a lone wolf who loses pays each opponent the stake', () => {
    const { points } = play(aGame('wolf', {}, 2), [[5], [4], [6], [6]], { wolfChoices: [aChoice(1, 'ana')] });
    expect(points).toEqual({ ana: -6, ben: 2, cara: 2, dev: 2 });
  });

  test('the rotation follows the playing order, through 17 and 18', () => {
    const game = aGame('wolf', { wolfOrder: ['eli', 'dev', 'cara', 'ben'] });
    const card = aCard(times(5, []), { startHole: 10 });
    expect([10, 11, 8, 9].map((hole) => wolfTurn(card, game, hole).wolfId)).toEqual(['eli', 'dev', 'eli', 'dev']);
    expect(wolfTurn(card, game, 10).partnerIds).toEqual(['dev', 'cara', 'ben']);
    expect(wolfTurn({ ...card, holes: 'back' }, game, 3)).toBeNull();
  });

  test.each([[[]], [[aChoice(1, 'ben')]], [[aChoice(1, 'ana', 'eli')]]])(
    'it waits without a choice that stands',
    (wolfChoices) => {
      expect(play(wolf, [[3], [4], [4], [5]], { wolfChoices })).toMatchObject({
        points: { ana: 0 },
        waitingFor: "Waiting for Ana's choice as wolf on hole 1",
        stalled: true,
      });
    },
  );

  test('it ends where a player withdraws', () => {
    const card = aCard([[3, 3], [4, 4], [4, 4], [5]], {
      sideGames: [wolf],
      wolfChoices: [aChoice(1, 'ana'), aChoice(2, 'ben')],
      ...out(3),
    });
    expect(gameStandings(card)[0]).toMatchObject({ finished: true, points: { ana: 3 }, waitingFor: null });
    expect([wolfTurn(card, wolf, 1)?.wolfId, wolfTurn(card, wolf, 2)]).toEqual(['ana', null]);
  });
});

test('a game that cannot be played pays nothing and says why', () => {
  expect(play(aGame('wolf'), [[3], [4]])).toMatchObject({ points: {}, waitingFor: 'Wolf needs 4 players' });
});
