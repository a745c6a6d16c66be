import { describe, expect, test } from 'vitest';
import { courseHandicap } from '../handicap/courseHandicap';
import { teeSetInput } from '../schemas/course';
import { aCard, aCell, aTee, handicaps, times } from '../testing/cards';
import { formatToPar } from './format';
import { cardGaps } from './gaps';
import { highlights } from './highlights';
import { playingOrder } from './holes';
import { shortName } from './names';
import { playerResult } from './playerResult';
import { rankBy } from './ranking';
import { strokesByHole } from './strokes';

const resultOf = (card, seat = 0) => playerResult(card, card.players[seat]);
const strokeHoles = (card, seat = 0) => [...strokesByHole(card, card.players[seat])].filter(([, n]) => n !== 0);

describe('faults reported in other golf apps', () => {
  test.each(['front', 'back'])('the %s nine gets half of an 18-hole handicap', (holes) => {
    const strokes = courseHandicap(20, aTee(), holes);
    const card = aCard([[...times(7, 5), 4, 4]], { holes, seats: handicaps(strokes) });
    expect([strokes, resultOf(card)]).toMatchObject([10, { gross: 43, net: 33, complete: true }]);
  });

  test('a plus 2 gives back two strokes, on the easiest holes', () => {
    const card = aCard([times(18, 4)], { seats: handicaps(-2) });
    expect(Object.fromEntries(strokeHoles(card))).toEqual({ 17: -1, 18: -1 });
    expect(resultOf(card).net).toBe(74);
  });

  test('rating less par is part of the course handicap', () => {
    const tee = aTee({ slope: 122, rating: 68.3 });
    const card = aCard([[...times(14, 5), ...times(4, 4)]], { seats: handicaps(courseHandicap(11.8, tee, 'all')) });
    expect(resultOf(card)).toMatchObject({ gross: 86, net: 77 });
  });

  test('against par counts only the holes played', () => {
    expect(formatToPar(resultOf(aCard([[3, 3, 3, 5, ...times(5, 4)]])).toPar)).toBe('−2');
  });

  test("strokes follow each player's own tee", () => {
    const strokeIndex = aTee().strokeIndex.with(2, 11).with(10, 3);
    const card = aCard([[], []], {
      tees: [aTee(), aTee({ id: 'red', strokeIndex })],
      seats: [{ courseHandicap: 5 }, { courseHandicap: 5, teeSetId: 'red' }],
    });
    expect(card.players.map((player) => strokesByHole(card, player).get(3))).toEqual([1, 0]);
  });

  test('a blank card is last, with no score', () => {
    const totalling = (gross) => [...times(gross - 72 - 2, 5), 6, ...times(18, 4)].slice(0, 18);
    const card = aCard([[], totalling(91), totalling(81), totalling(86)]);
    const board = rankBy(
      card.players.map((player) => playerResult(card, player)),
      ({ toPar }) => toPar,
    );
    expect(board.map(({ item, rank }) => [rank, item.gross])).toEqual([
      [1, 81],
      [2, 86],
      [3, 91],
      [null, null],
    ]);
  });

  test('a nine-hole rating on eighteen holes is refused by name', () => {
    const { error } = teeSetInput.safeParse({
      id: crypto.randomUUID(),
      name: 'Par 3',
      pars: times(18, 3),
      rating: 26.4,
    });
    expect(error.issues.map(({ path }) => path)).toEqual([['rating']]);
  });
});

test('play wraps round from the starting hole', () => {
  expect(playingOrder(aCard([], { holes: 'back', startHole: 16 }))).toEqual([16, 17, 18, 10, 11, 12, 13, 14, 15]);
  expect(playingOrder(aCard([], { holes: 'back', startHole: 1 }))[0]).toBe(10);
});

test('five strokes on a nine fall on five of its holes', () => {
  const card = aCard([[]], { holes: 'back', seats: handicaps(5) });
  expect(strokeHoles(card).map(([hole]) => hole)).toEqual([10, 11, 12, 13, 14]);
});

test('a pick-up counts as the cap, and a holed score is capped only in adjusted gross', () => {
  const card = aCard([['X', 12, 4], ['X']], { seats: handicaps(1, null) });
  expect(resultOf(card)).toMatchObject({ gross: 23, net: 22, adjustedGross: 17, pickedUp: true });
  expect(resultOf(card).byPar).toEqual({ 4: { holes: 2, strokes: 16 } });
  expect(resultOf(card, 1)).toMatchObject({ gross: 9, net: null });
});

test('without stroke indexes the net total still takes the whole handicap', () => {
  const card = aCard([times(18, 5), times(9, 5)], { tees: [aTee({ strokeIndex: null })], seats: handicaps(12, 12) });
  expect([resultOf(card).net, resultOf(card, 1).net]).toEqual([78, 39]);
});

test('putts are totalled only when every hole has them', () => {
  const card = aCard([[]], { holes: 'front' });
  const scores = playingOrder(card).map((hole) => aCell('ana', hole, 4, 2));
  expect(resultOf({ ...card, scores }).putts).toBe(18);
  expect(resultOf({ ...card, scores: scores.with(0, aCell('ana', 1, 4)) }).putts).toBeNull();
});

test('scores outside the holes played are ignored', () => {
  expect(resultOf({ ...aCard([times(18, 4)]), holes: 'front' })).toMatchObject({ gross: 36, holesPlayed: 9 });
});

test('a withdrawn player leaves no gaps', () => {
  const card = aCard([[4, null, ...times(6, 'X')], [4]], { holes: 'front', seats: [{}, { withdrawn: true }] });
  expect(cardGaps(card).map(({ player, holes }) => [player.name, holes])).toEqual([['Ana', [2, 9]]]);
});

test('ties share a rank, and later keys break them', () => {
  expect(rankBy([3, 1, 3, 7], (n) => n).map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
  expect(
    rankBy(
      [
        [1, 0],
        [0, 9],
        [0, 2],
      ],
      (key) => key,
    ).map(({ item }) => item[1]),
  ).toEqual([2, 9, 0]);
});

test('the best hole is the lowest against par, then the harder', () => {
  const card = aCard(
    [
      [4, 3, 3],
      [3, 4, 'X'],
    ],
    {
      tees: [aTee({ strokeIndex: aTee().strokeIndex.toReversed() })],
      sideGames: [{ id: 'skins', type: 'skins', stake: 2, config: {} }],
    },
  );
  expect(highlights(card)).toMatchObject({
    bestHole: { player: { name: 'Ana' }, hole: 3, strokes: 3 },
    birdies: [
      { player: { name: 'Ana' }, holes: [2, 3] },
      { player: { name: 'Ben' }, holes: [1] },
    ],
    biggestSkin: { hole: 1, skins: 1, points: 2 },
  });
  expect(highlights(aCard([[]]))).toEqual({ bestHole: null, birdies: [], biggestSkin: null });
});

test('long names shorten only while they stay distinct', () => {
  const group = ['Bartholomew Quill', 'Sam Harrington', 'Sam Okonkwo', 'Big Dave'].map((name) => ({ id: name, name }));
  expect(group.map((player) => shortName(player, group))).toEqual([
    'Bartholomew',
    'Sam Harrington',
    'Sam Okonkwo',
    'Big Dave',
  ]);
});
