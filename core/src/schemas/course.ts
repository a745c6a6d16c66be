import { z } from 'zod';
import { country, date, id, latitude, longitude, pageQuery, text, wholeNumber } from './common';
import { checkBothOrNeither, nearQuery } from './place';

export const teeSet = z.object({
  id,
  name: z.string(),
  pars: z.array(z.int()),
  rating: z.number().nullable(),
  slope: z.int().nullable(),
  strokeIndex: z.array(z.int()).nullable(),
  yardages: z.array(z.int()).nullable(),
});
export type TeeSet = z.infer<typeof teeSet>;

export const slope = wholeNumber(55, 155);

/** Catches the commonest slip on a card: a nine-hole rating on eighteen holes, or the reverse. */
export function ratingProblem(rating: number, pars: number[]): string | null {
  const par = pars.reduce((sum, holePar) => sum + holePar, 0);
  return Math.abs(rating - par) > par / 4 ? `A rating of ${rating} is too far from par ${par}` : null;
}

const teeFields = z.object({
  name: text(1, 40),
  pars: z.array(wholeNumber(3, 6)).refine((pars) => [9, 18].includes(pars.length), 'Needs 9 or 18 pars'),
  rating: z.number('Must be a number such as 71.3').nullable().default(null),
  slope: slope.nullable().default(null),
  strokeIndex: z.array(wholeNumber(1, 18)).max(18).nullable().default(null),
  yardages: z.array(wholeNumber(20, 1200)).max(18).nullable().default(null),
});

function checkTee(tee: z.infer<typeof teeFields>, context: z.RefinementCtx): void {
  const refuse = (field: string, message: string): void => context.addIssue({ code: 'custom', path: [field], message });
  const farFromPar = tee.rating === null ? null : ratingProblem(tee.rating, tee.pars);
  if (farFromPar) refuse('rating', farFromPar);
  for (const field of ['strokeIndex', 'yardages'] as const) {
    if (tee[field] && tee[field].length !== tee.pars.length) {
      refuse(field, `Needs one for each of the ${tee.pars.length} holes`);
    }
  }
  const repeated = tee.strokeIndex?.find((index, at, all) => all.indexOf(index) !== at);
  if (repeated) refuse('strokeIndex', `Stroke index ${repeated} is used twice`);
}

export const teeSetInput = teeFields.extend({ id }).superRefine(checkTee);

const course = z.object({
  id,
  name: z.string(),
  town: z.string().nullable(),
  region: z.string().nullable(),
  country: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  holes: z.literal([9, 18]),
  source: z.string(),
});
export type Course = z.infer<typeof course>;

export const courseTee = teeSet.extend({
  mine: z.boolean().describe('The viewer added this tee, so saving it changes it in place'),
});
export type CourseTee = z.infer<typeof courseTee>;

export const courseDetail = course.extend({
  teeSets: z.array(courseTee),
  favourite: z.boolean(),
  mine: z.boolean().describe('The viewer added this course, and may change its name and place'),
  knownPars: z.array(z.int().nullable()).nullable().describe('The pars of a catalogue card that has gaps'),
});
export type CourseDetail = z.infer<typeof courseDetail>;

export const courseQuery = z
  .object({ q: text(0, 120).default(''), ...nearQuery.shape, ...pageQuery.shape })
  .superRefine(checkBothOrNeither);
export type CourseQuery = z.infer<typeof courseQuery>;

export const foundCourse = courseDetail.extend({ distanceKm: z.number().nullable() });
export type FoundCourse = z.infer<typeof foundCourse>;

export const playedCourse = courseDetail.extend({ roundCount: z.int(), lastPlayed: date });
export type PlayedCourse = z.infer<typeof playedCourse>;

export const MAX_TEES = 20;

const courseFields = z.object({
  name: text(1, 120),
  town: text(1, 80).nullish(),
  country,
  lat: latitude.nullish(),
  lng: longitude.nullish(),
});

export const courseChange = courseFields.superRefine(checkBothOrNeither);
export type CourseChange = z.infer<typeof courseChange>;

export const courseInput = courseFields
  .extend({ id, holes: z.literal([9, 18], 'Must be 9 or 18'), teeSets: z.array(teeSetInput).max(MAX_TEES).default([]) })
  .superRefine((input, context) => {
    checkBothOrNeither(input, context);
    input.teeSets.forEach((tee, at) => {
      if (tee.pars.length > input.holes) {
        const message = `Has ${tee.pars.length} pars, but the course has ${input.holes} holes`;
        context.addIssue({ code: 'custom', path: ['teeSets', at, 'pars'], message });
      }
      if (input.teeSets.findIndex((other) => other.id === tee.id) !== at) {
        context.addIssue({ code: 'custom', path: ['teeSets', at, 'id'], message: 'Is used by another tee' });
      }
    });
  });
export type CourseInput = z.input<typeof courseInput>;

export const teeSetParams = z.object({ id, teeSetId: id });

export const teeSetChange = teeFields
  .extend({ replacesId: id.nullish().describe("Someone else's tee that this one corrects, and hides from the caller") })
  .superRefine(checkTee);
export type TeeSetChange = z.infer<typeof teeSetChange>;
