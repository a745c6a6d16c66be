import { z } from 'zod';
import { MAX_ACTIVITY_METRES, MAX_PATH_POINTS, MAX_SHOTS } from '../activities/limits';
import { id, instant, latitude, longitude, pageQuery, text, visibility, wholeNumber } from './common';

export const trackedType = z.enum(['cycling', 'running', 'skiing']);
export type TrackedType = z.infer<typeof trackedType>;

const activityType = z.enum([...trackedType.options, 'shooting']);
export type ActivityType = z.infer<typeof activityType>;

/** A GeoJSON line: longitude, then latitude. */
export const activityPath = z.object({
  type: z.literal('LineString'),
  coordinates: z
    .array(z.tuple([longitude, latitude]))
    .min(2)
    .max(MAX_PATH_POINTS, `Must have at most ${MAX_PATH_POINTS} points`),
});
export type ActivityPath = z.infer<typeof activityPath>;

const basics = { id, startedAt: instant, endedAt: instant, visibility: visibility.optional() };

export const activityInput = z
  .discriminatedUnion('type', [
    z.object({
      ...basics,
      type: trackedType,
      distanceM: z.number().min(0).max(MAX_ACTIVITY_METRES).nullish(),
      path: activityPath.nullish(),
    }),
    z
      .object({
        ...basics,
        type: z.literal('shooting'),
        shots: wholeNumber(1, MAX_SHOTS),
        hits: wholeNumber(0, MAX_SHOTS),
        discipline: text(1, 60).nullish(),
      })
      .refine(({ shots, hits }) => hits <= shots, { path: ['hits'], error: 'Must not be more than the rounds fired' }),
  ])
  .refine(({ startedAt, endedAt }) => Date.parse(startedAt) <= Date.parse(endedAt), {
    path: ['endedAt'],
    error: 'Must not be before the start',
  });
export type ActivityInput = z.infer<typeof activityInput>;

/** An activity as a list shows it. */
export const activitySummary = z.object({
  id,
  userId: id,
  type: activityType,
  startedAt: instant,
  endedAt: instant,
  distanceM: z.number().nullable(),
  shots: z.int().nullable(),
  hits: z.int().nullable(),
  discipline: z.string().nullable(),
  visibility,
});
export type ActivitySummary = z.infer<typeof activitySummary>;

export const activity = activitySummary.extend({ path: activityPath.nullable().describe('Given only to its owner') });
export type Activity = z.infer<typeof activity>;

export const activityChange = z.object({ visibility });
export const activityQuery = pageQuery.extend({
  userId: id.optional().describe("Another user's, as far as they share them"),
});
