import { roundedQuotient, sum, toTenths } from '../scoring/arithmetic';

export const ROUNDS_FOR_AN_INDEX = 3;
/** How many of the latest differentials an index looks at. */
export const INDEX_WINDOW = 20;
const MAX_INDEX_TENTHS = 540;

/** The length of record at which the 1st, 2nd … 8th lowest differential starts to count. */
const ROUNDS_TO_COUNT_ANOTHER = [ROUNDS_FOR_AN_INDEX, 6, 9, 12, 15, 17, 19, 20];
const ADJUSTMENT_TENTHS: Record<number, number> = { 3: -20, 4: -10, 6: -10 };

/** The positions, ascending, of the differentials that make the index. The list runs oldest first. */
export function countingPositions(differentials: readonly number[]): number[] {
  const firstPosition = Math.max(differentials.length - INDEX_WINDOW, 0);
  const latest = differentials.slice(firstPosition).map((value, at) => ({ value, position: firstPosition + at }));
  const howMany = ROUNDS_TO_COUNT_ANOTHER.filter((rounds) => rounds <= latest.length).length;
  return latest
    .sort((a, b) => a.value - b.value || b.position - a.position)
    .slice(0, howMany)
    .map(({ position }) => position)
    .sort((a, b) => a - b);
}

/** The index from differentials that run oldest first, or null with fewer than three. */
export function handicapIndex(differentials: readonly number[]): number | null {
  const counting = countingPositions(differentials).map((position) => toTenths(differentials[position] ?? 0));
  if (counting.length === 0) return null;
  const tenths = roundedQuotient(sum(counting), counting.length) + (ADJUSTMENT_TENTHS[differentials.length] ?? 0);
  return Math.min(tenths, MAX_INDEX_TENTHS) / 10;
}
