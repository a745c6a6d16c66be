import { expect, test } from 'vitest';
import { aCard, aGame, aTee, handicaps, times } from '../testing/cards';
import { gameProblem, gameSides, gameTitle } from './registry';

test.each([
  ['skins', 1, {}, 'Skins needs at least 2 players'],
  ['skins', 10, {}, null],
  ['skins', 2, { playerIds: ['ana', 'zed'] }, 'Skins names a player who is not in the round'],
  ['wolf', 3, {}, 'Wolf needs 4 players'],
  ['wolf', 5, {}, 'Wolf needs 4 players'],
  ['wolf', 5, { playerIds: ['ana', 'ben', 'dev', 'eli'] }, null],
  ['wolf', 4, { wolfOrder: ['ana', 'ben', 'ana', 'dev'] }, 'Wolf names a player twice'],
  ['match', 2, {}, null],
  ['match', 3, {}, 'Match play needs 2 players, or 2 teams of 2'],
  ['match', 3, { teams: [['ana'], ['ben', 'cara']] }, 'Match play needs 2 players, or 2 teams of 2'],
  [
    'match',
    3,
    {
      teams: [
        ['ana', 'ben'],
        ['ben', 'cara'],
      ],
    },
    'Match play names a player twice',
  ],
  ['nassau', 3, {}, 'Nassau needs 2 players, or 2 teams of the same size'],
  [
    'nassau',
    6,
    {
      teams: [
        ['ana', 'ben', 'cara'],
        ['dev', 'eli', 'fay'],
      ],
    },
    null,
  ],
  ['best_ball', 2, {}, 'Best ball needs 2 to 5 teams of 2'],
  ['best_ball', 5, {}, 'Best ball needs 2 to 5 teams of 2'],
  ['best_ball', 10, {}, null],
  ['skins', 2, { useNet: true }, 'A net game needs a handicap for Ana and Ben'],
])('%s in a round of %i with %j: %s', (type, players, config, problem) => {
  expect(gameProblem(aGame(type, config), aCard(times(players, [])))).toBe(problem);
});

test('a Nassau needs 18 holes, and a net game stroke indexes', () => {
  const card = aCard([[], []], { holes: 'front', tees: [aTee({ strokeIndex: null })], seats: handicaps(4, 9) });
  expect(gameProblem(aGame('nassau'), card)).toBe('Nassau needs 18 holes');
  expect(gameProblem(aGame('match', { useNet: true }), card)).toBe('A net game needs stroke indexes for the White tee');
});

test('with no teams given, players pair off in seat order', () => {
  expect(gameSides(aGame('match'), aCard(times(4, [])))).toEqual([
    ['ana', 'ben'],
    ['cara', 'dev'],
  ]);
});

test('games of one name are numbered', () => {
  const games = [aGame('match'), { ...aGame('match'), id: 'second' }, aGame('skins', { useNet: true })];
  expect(games.map((game) => gameTitle(game, games))).toEqual(['Match play 1', 'Match play 2', 'Net skins']);
});
