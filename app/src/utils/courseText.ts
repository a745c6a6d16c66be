import { countryName } from '@golf/core/countries';
import { kilometresBetween, pointOf } from '@golf/core/places/distance';
import type { Units } from '@golf/core/schemas/account';
import type { Course, TeeSet } from '@golf/core/schemas/course';
import type { Point } from '@golf/core/schemas/place';
import { sum } from '@golf/core/scoring/arithmetic';
import { formatDistance, formatLength } from './units';

const joined = (parts: (string | false | null | undefined)[], between: string): string =>
  parts.filter(Boolean).join(between);

/** "St Andrews, Scotland · 3.2 mi". */
export function describeWhere(course: Course, from: Point | null | undefined, units: Units): string {
  const at = pointOf(course);
  const distance = from && at && formatDistance(kilometresBetween(from, at) * 1000, units);
  // A golfer's course with no town has only a guess for its country.
  const area = course.region ?? (course.town !== null && countryName(course.country));
  return joined([joined([course.town, area !== course.town && area], ', '), distance], ' · ');
}

/** "Par 72 · 71.3 / 128 · 6,420 yd". */
export function describeTee({ pars, rating, slope, yardages }: TeeSet, units: Units): string {
  const rated = rating === null && slope === null ? 'No rating' : `${rating?.toFixed(1) ?? '–'} / ${slope ?? '–'}`;
  return joined(
    [pars.length === 9 && '9 holes', `Par ${sum(pars)}`, rated, yardages && formatLength(sum(yardages), units)],
    ' · ',
  );
}
