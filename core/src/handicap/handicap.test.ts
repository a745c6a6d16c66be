import { expect, test } from 'vitest';
import { playerResult } from '../scoring/playerResult';
import { aCard, aTee, handicaps, times } from '../testing/cards';
import { courseHandicap } from './courseHandicap';
import { differential, roundDifferential } from './differential';
import { countingPositions, handicapIndex } from './handicapIndex';
import { formatHandicap, parseHandicap } from './handicapText';

test('an unrated tee plays to the index', () => {
  expect(courseHandicap(12.5, aTee({ rating: null, slope: null }), 'all')).toBe(13);
});

test('half of a tee takes half of rating less par', () => {
  // 5.0 × 130 / 113 − 3.0 / 2 = 4.25
  expect(courseHandicap(10, aTee({ rating: 69, slope: 130 }), 'back')).toBe(4);
});

test('nothing comes out as minus zero', () => {
  expect(courseHandicap(-0.4, aTee(), 'all')).toBe(0);
  expect(differential({ adjustedGross: 72, rating: 72, slope: 113, pcc: 0 })).toBe(0);
  expect(parseHandicap('+0').value).toBe(0);
});

test('differentials of 12, 15 and 18 give an index of 10.0', () => {
  expect(handicapIndex([12, 15, 18])).toBe(10);
});

test('the number that count, and the adjustment, follow the length of the record', () => {
  const record = (length) => Array.from({ length }, (_, at) => 10 + at);
  const lengths = Array.from({ length: 18 }, (_, at) => at + 3);
  expect(lengths.map((length) => countingPositions(record(length)).length).join('')).toBe('111222333444556678');
  expect([3, 4, 5, 6, 7].map((length) => handicapIndex(record(length)))).toEqual([8, 9, 10, 9.5, 10.5]);
  expect(countingPositions(record(22))).toEqual([2, 3, 4, 5, 6, 7, 8, 9]);
  expect(handicapIndex(times(5, 70))).toBe(54);
});

test.each([
  [{}, null, 21],
  [{ pcc: 2 }, null, 19],
  [{ status: 'in_progress' }, 'unlocked', null],
  [{ holes: 'front' }, 'nineHoles', null],
  [{ incomplete: true }, 'incomplete', null],
  [{ seats: [{ withdrawn: true }] }, 'withdrawn', null],
  [{ tees: [aTee({ slope: null })] }, 'unrated', null],
])('a round with %j is excluded as %s', ({ holes = 'all', ...changes }, exclusion, expected) => {
  const card = aCard([[15, ...times(17, 5)]], { seats: handicaps(20), ...changes });
  const round = { status: 'locked', incomplete: false, pcc: 0, ...card, holes };
  const [player] = round.players;
  expect(roundDifferential(round, player, playerResult(round, player))).toMatchObject({
    exclusion,
    differential: expected,
  });
});

test.each([
  ['12.4', 12.4],
  [' 12,4 ', 12.4],
  ['+2.1', -2.1],
  ['+ 2', -2],
  ['54', 54],
  ['12.', 12],
  ['8.50', 8.5],
  ['Scratch', 0],
  ['', null],
])('%j reads as %s', (text, value) => {
  expect(parseHandicap(text)).toEqual({ value, problem: null });
});

test.each([
  ['-2', /minus/],
  ['54.1', /\+10.0 to 54.0/],
  ['+11', /\+10.0 to 54.0/],
  ['12.45', /such as/],
  ['1 2', /such as/],
  ['1e1', /such as/],
])('%j is refused', (text, problem) => {
  expect(parseHandicap(text)).toEqual({ value: null, problem: expect.stringMatching(problem) });
});

test('a course handicap is whole, and a plus shows its sign', () => {
  expect(parseHandicap('14.5', 'course').problem).toMatch(/whole number/);
  expect([formatHandicap(-2, 'course'), formatHandicap(-2), formatHandicap(10)]).toEqual(['+2', '+2.0', '10.0']);
});
