import { expect, it } from 'vitest';
import { weeklyStreaks } from './streaks';

// 1 June 2026 is a Monday.
it.each([
  ['no rounds', [], '2026-06-01', 0, 0],
  ['two rounds in one week', ['2026-06-01', '2026-06-07'], '2026-06-07', 1, 1],
  ['a Sunday and the next day', ['2026-05-31', '2026-06-01'], '2026-06-01', 2, 2],
  ['an unfinished week with no round yet', ['2026-05-18', '2026-05-25'], '2026-06-07', 2, 2],
  ['a whole week missed', ['2026-05-18', '2026-05-25'], '2026-06-08', 0, 2],
  [
    'a longer run before a gap, in any order',
    ['2026-06-02', '2026-05-04', '2026-05-18', '2026-05-11'],
    '2026-06-03',
    1,
    3,
  ],
  ['a run over New Year', ['2026-12-22', '2027-01-01', '2027-01-04'], '2027-01-06', 3, 3],
  ['a round dated next week', ['2026-06-01', '2026-06-08'], '2026-06-02', 1, 1],
])('%s', (_name, days, today, currentStreak, longestStreak) => {
  expect(weeklyStreaks(days, today)).toEqual({ currentStreak, longestStreak });
});
