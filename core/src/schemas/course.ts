import { z } from 'zod';
import { country, id, latitude, longitude, text, wholeNumber } from './common';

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

export const teeSetInput = z
  .object({
    id,
    name: text(1, 40),
    pars: z.array(wholeNumber(3, 6)).refine((pars) => [9, 18].includes(pars.length), 'Needs 9 or 18 pars'),
    rating: z.number('Must be a number such as 71.3').nullable().default(null),
    slope: slope.nullable().default(null),
    strokeIndex: z.array(wholeNumber(1, 18)).max(18).nullable().default(null),
    yardages: z.array(wholeNumber(20, 1200)).max(18).nullable().default(null),
  })
  .superRefine((tee, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const farFromPar = tee.rating === null ? null : ratingProblem(tee.rating, tee.pars);
    if (farFromPar) refuse('rating', farFromPar);
    for (const field of ['strokeIndex', 'yardages'] as const) {
      if (tee[field] && tee[field].length !== tee.pars.length) {
        refuse(field, `Needs one for each of the ${tee.pars.length} holes`);
      }
    }
    const repeated = tee.strokeIndex?.find((index, at, all) => all.indexOf(index) !== at);
    if (repeated) refuse('strokeIndex', `Stroke index ${repeated} is used twice`);
  });

export const course = z.object({
  id,
  name: z.string(),
  town: z.string().nullable(),
  country: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  holes: z.literal([9, 18]),
  source: z.string(),
});
export type Course = z.infer<typeof course>;

export const courseDetail = course.extend({ teeSets: z.array(teeSet), favourite: z.boolean() });
export type CourseDetail = z.infer<typeof courseDetail>;

export const courseInput = z.object({
  id,
  name: text(1, 120),
  town: text(1, 80).nullish(),
  country,
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  holes: z.literal([9, 18]),
  teeSets: z.array(teeSetInput).max(20).default([]),
});
export type CourseInput = z.input<typeof courseInput>;
