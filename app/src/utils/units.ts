import { toMetres } from '@golf/core/courses/cardFigures';
import type { Units } from '@golf/core/schemas/account';

const METRES_PER_MILE = 1609.344;

/** A hole's or a tee's length, which is stored in yards: "412 yd" or "377 m". */
export function formatLength(yards: number, units: Units): string {
  return `${(units === 'm' ? toMetres(yards) : Math.round(yards)).toLocaleString()} ${units}`;
}

/** A way travelled: miles for those who play in yards, else kilometres. Long ways lose their decimals. */
export function formatDistance(metres: number, units: Units, decimals = 1): string {
  const distance = metres / (units === 'm' ? 1000 : METRES_PER_MILE);
  const digits = distance < 100 ? decimals : 0;
  const figure = distance.toLocaleString(undefined, { minimumFractionDigits: digits, maximumFractionDigits: digits });
  return `${figure} ${units === 'm' ? 'km' : 'mi'}`;
}

/** "14.2", or "−1.3" with a true minus sign. */
export function formatDifferential(differential: number): string {
  return differential.toFixed(1).replace('-', '−');
}
