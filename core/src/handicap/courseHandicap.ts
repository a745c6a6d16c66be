import type { TeeSet } from '../schemas/course';
import type { HolesPlayed } from '../schemas/round';
import { roundedQuotient, sum, toTenths } from '../scoring/arithmetic';

export const STANDARD_SLOPE = 113;

/** index × slope / 113 + (rating − par). An unrated tee plays as slope 113 with a rating of par. */
export function courseHandicap(index: number, tee: TeeSet, holes: HolesPlayed): number {
  const nineHoleTee = tee.pars.length === 9;
  const halfOfTee = !nineHoleTee && holes !== 'all';
  const indexTenths = nineHoleTee || halfOfTee ? roundedQuotient(toTenths(index), 2) : toTenths(index);
  const overParTenths = tee.rating === null ? 0 : toTenths(tee.rating) - 10 * sum(tee.pars);
  // Twentieths of a stroke keep half of (rating − par) whole.
  const overParTwentieths = halfOfTee ? overParTenths : 2 * overParTenths;
  const slope = tee.slope ?? STANDARD_SLOPE;
  return roundedQuotient(2 * indexTenths * slope + STANDARD_SLOPE * overParTwentieths, 20 * STANDARD_SLOPE);
}
