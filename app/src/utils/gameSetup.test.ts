import { gameSides } from '@golf/core/games/registry';
import { newGame, shuffleSides, togglePlayer, usualTerms, withPlayersRenamed } from './gameSetup';

const group = (ids: string) => [...ids].map((id) => ({ id }));
const tap = (type, sides: string, ids: string) =>
  [...ids]
    .reduce(
      (now, id) => togglePlayer(type, now, id),
      sides.split(' ').map((side) => [...side]),
    )
    .map((side) => side.join(''))
    .join(' ');

test.each([
  ['match', 'ab cd', 'bccb', 'ac db'],
  ['match', 'a b', 'ac', 'c b'],
  ['best_ball', 'ab cd', 'ef', 'ab cd ef'],
  ['best_ball', 'ab cd ef', 'ab', 'cd ef'],
  ['wolf', 'a b c d', 'aa', 'b c d a'],
])('in %s, %j tapped %j becomes %j', (type, before, taps, after) => {
  expect(tap(type, before, taps)).toBe(after);
});

test('a shuffle keeps the players and the sizes of the sides', () => {
  const sides = shuffleSides([['a', 'b'], ['c']]);
  expect([sides.map((side) => side.length), sides.flat().sort()]).toEqual([
    [2, 1],
    ['a', 'b', 'c'],
  ]);
});

test('a new game follows the group, unless the group is too large for it', () => {
  expect(gameSides(newGame(usualTerms('skins'), group('ab')), { players: group('abc') })).toHaveLength(3);
  expect(newGame(usualTerms('wolf'), group('abcde')).config.wolfOrder).toEqual([...'abcd']);
});

test('a removed player leaves a place to fill', () => {
  const game = newGame(usualTerms('match'), group('abcde'));
  expect(withPlayersRenamed(game, (id) => (id < 'c' ? undefined : id)).config.teams).toEqual([[], ['c', 'd']]);
});
