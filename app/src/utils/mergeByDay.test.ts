import { mergeByDay } from './mergeByDay';

const list = (hasMore: boolean, ...days: number[]) => ({
  hasMore,
  items: days.map((day) => ({ day: `2026-06-0${day}` })),
});

it('merges whole lists, newest first', () => {
  expect(mergeByDay([list(false, 9, 5), list(false, 7, 1)])).toEqual(list(false, 9, 7, 5, 1).items);
});

it("holds back what is older than another list's last loaded page", () => {
  expect(mergeByDay([list(true, 9, 5), list(false, 7, 5, 1)])).toEqual(list(false, 9, 7, 5, 5).items);
});
