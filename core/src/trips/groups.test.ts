import { describe, expect, it } from 'vitest';
import { gameProblem, GAME_TYPES } from '../games/registry';
import { aCard, times } from '../testing/cards';
import { fitGames, gamesLeftOut } from './games';
import { addToGroup, repeatedPairs, sitOut, swapMembers, withGroups } from './groups';

describe('editing groups', () => {
  const groups = [[...'ab'], [...'cd']];

  it('swaps, rests and moves players', () => {
    expect(swapMembers(groups, 'a', 'd')).toEqual([[...'db'], [...'ca']]);
    expect(swapMembers(groups, 'z', 'c')).toEqual([[...'ab'], [...'zd']]);
    expect(sitOut(groups, 'b')).toEqual([['a'], [...'cd']]);
    expect(addToGroup(groups, 'a', 2)).toEqual([['b'], [...'cd'], ['a']]);
  });

  it('counts repeat pairings', () => {
    expect(repeatedPairs([groups, [[...'bac']], [[...'abdc']]])).toEqual([
      { memberIds: [...'ab'], times: 3 },
      { memberIds: [...'cd'], times: 2 },
      { memberIds: [...'bc'], times: 2 },
      { memberIds: [...'ac'], times: 2 },
    ]);
  });

  it("keeps each slot's id, and a time that was set apart", () => {
    const saved = [
      { id: 'one', time: '08:00', memberIds: [] },
      { id: 'two', time: '09:30', memberIds: [] },
    ];
    const sheet = { firstTime: '08:00', intervalMinutes: 10, groups: saved };
    expect(withGroups(sheet, [['a'], ['b'], ['c']], () => 'new').groups).toEqual([
      { id: 'one', memberIds: ['a'] },
      { id: 'two', memberIds: ['b'], time: '09:30' },
      { id: 'new', memberIds: ['c'] },
    ]);
  });
});

describe('fitting games to a group', () => {
  const seatsOf = (teams) =>
    [...teams].map((team, at) => ({ id: 'abcde'[at], team: team === '-' ? null : Number(team) }));
  const matches = (teams, singles = false) =>
    fitGames([{ type: 'match', stake: 1, singles }], seatsOf(teams), String).map(({ config }) =>
      config.teams.map((side) => side.join('')).join(' v '),
    );

  it.each([
    ['----', false, ['ab v cd']],
    ['0101', false, ['ac v bd']],
    ['0101', true, ['a v b', 'c v d']],
    ['011', false, ['a v b', 'a v c']],
    ['---', false, ['a v b', 'a v c', 'b v c']],
    ['0001', false, ['a v d', 'b v d', 'c v d']],
    ['10', false, ['b v a']],
    ['0', false, []],
  ])('teams %s, singles %s', (teams, singles, expected) => expect(matches(teams, singles)).toEqual(expected));

  it('gives every group only games that it can play, each with its own id', () => {
    const games = GAME_TYPES.map((type) => ({ type, stake: 1 }));
    for (const teams of ['-', '--', '01', '---', '001', '0-1', '----', '0101', '0001', '01--', '-----', '00111']) {
      const card = aCard(times(teams.length, []));
      const seats = seatsOf(teams).map((seat, at) => ({ ...seat, id: card.players[at].id }));
      const fitted = fitGames([...games, games[0]], seats, String);
      expect(fitted.map((game) => gameProblem(game, card))).toEqual(times(fitted.length, null));
      expect(new Set(fitted.map(({ id }) => id)).size).toBe(fitted.length);
    }
    expect(gamesLeftOut(games, 3).map(({ type }) => type)).toEqual(['best_ball', 'wolf']);
    expect(gamesLeftOut(games, 4)).toEqual([]);
  });
});
