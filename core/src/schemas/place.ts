import { z } from 'zod';
import { readCoordinates } from '../places/coordinates';
import { latitude, longitude, text } from './common';

const point = z.object({ lat: latitude, lng: longitude });
export type Point = z.infer<typeof point>;

export function checkBothOrNeither(at: { lat?: number | null; lng?: number | null }, context: z.RefinementCtx): void {
  if ((at.lat == null) === (at.lng == null)) return;
  context.addIssue({ code: 'custom', path: [at.lat == null ? 'lat' : 'lng'], message: 'Give both lat and lng' });
}

/** A number in a query string, where an empty value is no value rather than zero. */
function inQuery(number: z.ZodNumber): z.ZodType<number | undefined> {
  return z.preprocess(
    (value) => (typeof value !== 'string' ? value : value.trim() ? Number(value) : undefined),
    number.optional(),
  );
}

export const nearQuery = z.object({ lat: inQuery(latitude).optional(), lng: inQuery(longitude).optional() });

export const credit = z.object({ text: z.string(), url: z.string() });
export type Credit = z.infer<typeof credit>;

const place = point.extend({
  id: z.string(),
  kind: z.enum(['course', 'town', 'airport', 'food', 'lodging', 'other']),
  name: z.string(),
  detail: z.string().describe('Tells it from others of the same name'),
  town: z.string().nullable(),
  country: z.string().nullable(),
});
export type Place = z.infer<typeof place>;

export const placeQuery = z.object({ q: text(0, 200).default(''), ...nearQuery.shape }).superRefine(checkBothOrNeither);

export const placeResults = z.object({
  items: z.array(place),
  nextCursor: z.null(),
  credits: z.array(credit),
  serviceDown: z
    .boolean()
    .describe('A search service is set, but was slow or failed, so these are the built-in places'),
});
export type PlaceResults = z.infer<typeof placeResults>;

const pointInQuery = z
  .string('Must be a position such as 56.34,-2.80')
  .max(100)
  .transform((value, context) => {
    const { point: found, problem } = readCoordinates(value, { allowWhole: true });
    if (!found) context.addIssue({ code: 'custom', message: problem ?? 'Must be a position such as 56.34,-2.80' });
    return found ?? z.NEVER;
  })
  .describe('lat,lng');

export const routeQuery = z.object({ from: pointInQuery, to: pointInQuery });

export const drive = z.object({
  minutes: z.int(),
  kilometres: z.number(),
  estimated: z.boolean().describe('Worked out from the straight-line distance, not from roads'),
  serviceDown: z.boolean().describe('A routing service is set, but was slow or failed'),
});
export type Drive = z.infer<typeof drive>;
