import { describe, expect, it } from 'vitest';
import { aCard, aGame, handicaps, IDS, marksFromWinners, NAMES, times } from '../testing/cards';
import { tripBoard } from './boards';
import { balanceTeams, cupStanding } from './cup';
import { tripPlayers, withPlayers } from './players';
import { digestRound } from './roundDigest';
import { tripSettlement } from './settlement';

// Every hole is a par 4. Ana and Cara are one cup team, Ben and Dev the other.
const members = IDS.slice(0, 4).map((id, at) => ({
  id,
  userId: null,
  name: NAMES[at],
  team: at % 2,
  adjustment: 0,
  adjustmentReason: '',
}));

function aRound(date, marks, { status = 'locked', ...changes } = {}, roster = members) {
  const card = aCard(marks, changes);
  return { id: date, date, status, ...digestRound(card), seats: withPlayers(card.players, roster) };
}

function board(rounds, metric, { day, uncounted, roster = members } = {}) {
  const days = rounds.map(({ date }) => ({ day: date, counted: date !== uncounted }));
  const rows = tripBoard({ days, players: tripPlayers(roster, rounds) }, metric, day);
  return rows.map(
    ({ rank, tied, name, toPar, holesPlayed }) =>
      `${tied ? 'T' : ''}${rank ?? '-'} ${name} ${toPar} thru ${holesPlayed}`,
  );
}

describe('boards', () => {
  it('rank against par over the holes played, share ties and leave a blank last', () => {
    const live = aRound('1', [[4, 5], [3, 4, 4], [5, 4, 4, 4], []], { status: 'in_progress' });
    expect(board([live], 'gross')).toEqual([
      '1 Ben -1 thru 3',
      'T2 Cara 1 thru 4',
      'T2 Ana 1 thru 2',
      '- Dev null thru 0',
    ]);
  });

  it('put someone who missed a day below those who played them all, unless it does not count', () => {
    const rounds = [aRound('1', [[5], [6], [3]]), aRound('2', [[6], [4]])];
    expect(board(rounds, 'gross').slice(0, 3)).toEqual(['1 Ben 2 thru 2', '2 Ana 3 thru 2', '3 Cara -1 thru 1']);
    expect(board(rounds, 'gross', { uncounted: '2' }).slice(0, 3)).toEqual([
      '1 Cara -1 thru 1',
      '2 Ana 1 thru 1',
      '3 Ben 2 thru 1',
    ]);
    expect(board(rounds, 'gross', { uncounted: '2', day: '2' })[0]).toBe('1 Ben 0 thru 1');
  });

  it('do not hold it against the leader that they have yet to tee off', () => {
    const rounds = [aRound('1', [[5], [3]]), aRound('2', [[4], []], { status: 'in_progress' })];
    expect(board(rounds, 'gross')[0]).toBe('1 Ben -1 thru 1');
    expect(board([...rounds, aRound('3', [[4], [4]])], 'gross')[0]).toBe('1 Ana 1 thru 3');
  });

  it('put a player who withdrew below those who went on', () => {
    const round = aRound('1', [[3], [5, 5]], { seats: [{ withdrawn: true }] });
    expect(board([round], 'gross')[0]).toBe('1 Ben 2 thru 2');
  });

  it('cap a net hole at double bogey, and list a gross card with a pick-up after those holed out', () => {
    // Each has a stroke a hole, so the cap is 7: Ana's 11 and Ben's pick-up are both a net 6.
    const round = aRound('1', [[11, 4], ['X', 4], [8, 8], [4]], { seats: handicaps(18, 18, 18, null) });
    expect(board([round], 'net')).toEqual([
      'T1 Ana 1 thru 2',
      'T1 Ben 1 thru 2',
      '3 Cara 4 thru 2',
      '- Dev null thru 1',
    ]);
    expect(board([round], 'gross')).toEqual(['1 Dev 0 thru 1', '2 Ana 7 thru 2', '3 Cara 8 thru 2', '4 Ben 3 thru 2']);
  });

  it("add an adjustment to the trip's total, and not to a day", () => {
    const roster = members.with(0, { ...members[0], adjustment: 2 });
    const rounds = [aRound('1', [[4], [5]], {}, roster)];
    expect(board(rounds, 'gross', { roster }).slice(0, 2)).toEqual(['1 Ben 1 thru 1', '2 Ana 2 thru 1']);
    expect(board(rounds, 'gross', { roster, day: '1' })[0]).toBe('1 Ana 0 thru 1');
  });

  it('follow a visitor by name from round to round, and keep two of one name apart', () => {
    const seats = [{ name: 'Zed' }, { name: 'zed ' }];
    const rounds = [aRound('1', [[5], [6]], { seats }, []), aRound('2', [[5]], { seats }, [])];
    expect(board(rounds, 'gross', { roster: [] })).toEqual(['1 Zed 2 thru 2', '2 zed  2 thru 1']);
  });
});

describe('the cup', () => {
  const match = (date, winners, status = 'locked') =>
    aRound(date, marksFromWinners(winners), { status, sideGames: [aGame('match')] });
  const cup = (...rounds) => cupStanding(['Reds', 'Blues'], rounds);
  const [redWin, blueWin, half] = ['A'.repeat(10), 'B'.repeat(10), '-'.repeat(18)];

  it('gives 1 for a win and a half each for a tie, and says what is still needed', () => {
    expect(
      cup(match('1', redWin), match('2', half), match('3', 'BB-', 'in_progress'), match('4', '', 'draft')),
    ).toMatchObject({
      teams: [
        { points: 1.5, projected: 1.5, needed: 1 },
        { points: 0.5, projected: 1.5, needed: 2 },
      ],
      totalPoints: 4,
      pointsToWin: 2.5,
      outcome: 'open',
      matches: [
        { state: 'decided', leader: 0, summary: '10&8' },
        { leader: null },
        { state: 'playing', leader: 1, points: [0, 0] },
        { state: 'to_play' },
      ],
    });
  });

  it('is won once the other team cannot catch up', () => {
    const standing = cup(match('1', blueWin), match('2', blueWin), match('3', '', 'draft'));
    expect(standing).toMatchObject({ outcome: 'won', winner: 1, teams: [{ needed: null }, { needed: 0 }] });
  });

  it('can be tied, and drops a match that was locked undecided', () => {
    expect(cup(match('1', redWin), match('2', blueWin), match('3', 'AA'))).toMatchObject({
      outcome: 'tied',
      totalPoints: 2,
    });
  });

  it('counts only matches between opposite teams', () => {
    const sideGames = [
      {
        ...aGame('match', {
          teams: [
            ['ben', 'dev'],
            ['ana', 'cara'],
          ],
        }),
        id: 'cup',
      },
      {
        ...aGame('match', {
          teams: [
            ['ana', 'ben'],
            ['cara', 'dev'],
          ],
        }),
        id: 'mixed',
      },
      { ...aGame('match', { teams: [['ana'], ['cara']] }), id: 'team-mates' },
      aGame('nassau', { teams: [['ana'], ['ben']] }),
    ];
    const { matches } = cup(aRound('1', [times(18, 3), times(18, 4), times(18, 4), times(18, 4)], { sideGames }));
    expect(matches).toMatchObject([
      {
        sideGameId: 'cup',
        names: [
          ['Ana', 'Cara'],
          ['Ben', 'Dev'],
        ],
        points: [1, 0],
      },
    ]);
  });

  it('picks even teams', () => {
    const picks = [20, null, 4, 12, -1, 8].map((handicapIndex) => ({ id: `${handicapIndex}`, handicapIndex }));
    expect(balanceTeams(picks)).toEqual([
      ['-1', '12', '20'],
      ['4', '8', 'null'],
    ]);
  });
});

it("settles the whole trip's games in one list", () => {
  // Day 1: Ana takes two skins at 2 from each of two others, and Cara one. Day 2: Ben beats Ana for 5.
  const skins = aRound(
    '1',
    [
      [3, 3, 4],
      [4, 4, 4],
      [4, 4, 3],
    ],
    { sideGames: [aGame('skins', {}, 2)] },
  );
  const match = aRound('2', marksFromWinners('B'.repeat(10)), {
    status: 'in_progress',
    sideGames: [aGame('match', {}, 5)],
  });
  const { balances, payments, final } = tripSettlement([skins, match]);
  expect(balances.map(({ name, points }) => [name, points])).toEqual([
    ['Ana', 1],
    ['Cara', 0],
    ['Ben', -1],
  ]);
  expect(payments).toMatchObject([{ from: { name: 'Ben' }, to: { name: 'Ana' }, points: 1 }]);
  expect(final).toBe(false);
});
