import { describe, expect, it } from 'vitest';
import { groupSizes } from './groups';
import { proposeGroups } from './pairings';

function propose(count, rounds, { player = () => ({}), ...problem } = {}) {
  const players = Array.from({ length: count }, (_, at) => ({
    id: `${at}`,
    handicapIndex: null,
    team: null,
    ...player(at),
  }));
  const search = proposeGroups({
    method: 'mix',
    players,
    sitOut: Array(rounds).fill([]),
    history: [],
    seed: 1,
    ...problem,
  });
  for (;;) {
    const step = search.next();
    if (step.done) return step.value;
  }
}

/** For each player, how often they meet each other player. */
function meetings(rounds) {
  const met = {};
  for (const group of rounds.flat()) {
    for (const a of group) for (const b of group) if (a !== b) (met[a] ??= {})[b] = (met[a][b] ?? 0) + 1;
  }
  return Object.values(met).map(Object.values);
}
const mostMeetings = (rounds) => Math.max(...meetings(rounds).flat());

describe('group sizes', () => {
  it('are threes and fours from six players up, with as few threes as can be and those first', () => {
    for (let players = 6; players <= 64; players++) {
      const threes = (4 - (players % 4)) % 4;
      expect(groupSizes(players)).toEqual([...Array(threes).fill(3), ...Array((players - 3 * threes) / 4).fill(4)]);
    }
  });

  it('leave nobody alone unless they are the only player', () => {
    expect([0, 1, 2, 3, 4, 5].map(groupSizes)).toEqual([[], [1], [2], [3], [4], [2, 3]]);
  });
});

describe('mixing', () => {
  it.each([
    [16, 5],
    [20, 4],
    [24, 5],
  ])('repeats no pair for %i players over %i rounds, whatever the seed', (players, rounds) => {
    for (let seed = 0; seed < 40; seed++) expect(mostMeetings(propose(players, rounds, { seed }))).toBe(1);
  });

  it('repeats no pair over five rounds for any number from 24 to 64, and seats everyone once a round', () => {
    for (let players = 24; players <= 64; players++) {
      const rounds = propose(players, 5);
      expect(mostMeetings(rounds)).toBe(1);
      for (const round of rounds) {
        expect(round.map((group) => group.length)).toEqual(groupSizes(players));
        expect(new Set(round.flat()).size).toBe(players);
      }
    }
  });

  it('spreads the repeats that twelve players cannot avoid', () => {
    // Any two rounds of three fours share at least three pairs.
    const repeats = meetings(propose(12, 3)).map((times) => times.filter((count) => count > 1));
    expect(repeats.flat()).toEqual(Array(2 * 9).fill(2));
    expect(Math.max(...repeats.map(({ length }) => length))).toBeLessThanOrEqual(2);
  });

  it('gives the same groups for a seed, and others for another', () => {
    expect(propose(18, 3, { seed: 7 })).toEqual(propose(18, 3, { seed: 7 }));
    expect(propose(18, 3, { seed: 8 })).not.toEqual(propose(18, 3, { seed: 7 }));
  });

  it('keeps apart those who have met already', () => {
    const played = propose(20, 2, { seed: 3 });
    expect(mostMeetings([...played, ...propose(20, 2, { history: played.flat() })])).toBe(1);
  });

  it('leaves out whoever sits out of a round', () => {
    const [first, second] = propose(8, 2, { sitOut: [['2'], []] });
    expect(first.flat().sort()).toEqual(['0', '1', '3', '4', '5', '6', '7']);
    expect(second.flat()).toHaveLength(8);
  });

  it('copes with one group, or none', () => {
    expect(propose(3, 2)).toEqual([[['0', '1', '2']], [['0', '1', '2']]]);
    expect(propose(1, 1, { sitOut: [['0']] })).toEqual([[]]);
  });
});

describe('with a cup', () => {
  const teamsOf = (round, teamOf) => round.map((group) => group.map((id) => teamOf(Number(id)) ?? '-').join(''));

  it.each(['mix', 'handicap', 'standings'])('%s puts two from each team in a group', (method) => {
    const teamOf = (at) => Number(at >= 6);
    for (const round of propose(12, 3, { method, player: (at) => ({ team: teamOf(at), handicapIndex: at }) })) {
      expect(teamsOf(round, teamOf)).toEqual(['0011', '0011', '0011']);
    }
  });

  it('has both teams in each group when the numbers are odd', () => {
    const teamOf = (at) => at % 2;
    const [round] = propose(14, 1, { player: (at) => ({ team: teamOf(at) }) });
    expect(teamsOf(round, teamOf).sort()).toEqual(['001', '0011', '0011', '011']);
  });

  it('fills up with those on neither team', () => {
    const teamOf = (at) => (at < 6 ? at % 2 : null);
    const [round] = propose(8, 1, { player: (at) => ({ team: teamOf(at) }) });
    expect(teamsOf(round, teamOf)).toEqual(['0011', '01--']);
  });
});

it('balances by handicap', () => {
  const indexes = [-2, 1, 3.4, 5, 8, 9.9, 12, 12.4, 15, 17, 18.2, 21, 24, 28, 30, 36];
  for (const round of propose(16, 2, { method: 'handicap', player: (at) => ({ handicapIndex: indexes[at] }) })) {
    const averages = round.map((group) => group.reduce((total, id) => total + indexes[id], 0) / 4);
    expect(Math.max(...averages) - Math.min(...averages)).toBeLessThan(1.5);
  }
});

it('sends the leaders out last', () => {
  expect(propose(7, 1, { method: 'standings' })).toEqual([
    [
      ['4', '5', '6'],
      ['0', '1', '2', '3'],
    ],
  ]);
});
