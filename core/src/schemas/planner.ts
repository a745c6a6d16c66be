import { z } from 'zod';
import { date, latitude, longitude, text } from './common';
import { checkBothOrNeither, credit } from './place';

export const plannerRequest = z
  .object({
    prompt: text(1, 500),
    locationName: text(1, 200).optional(),
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    startDate: date.optional(),
    endDate: date.optional(),
  })
  .superRefine((request, context) => {
    checkBothOrNeither(request, context);
    if (!request.locationName && request.lat == null) {
      context.addIssue({ code: 'custom', path: ['locationName'], message: 'Give a locationName, or lat and lng' });
    }
    if (request.startDate && request.endDate && request.endDate < request.startDate) {
      context.addIssue({ code: 'custom', path: ['endDate'], message: 'Must not be before the start date' });
    }
  });
export type PlannerRequest = z.infer<typeof plannerRequest>;

const suggestion = z.object({
  type: z.enum(['meal', 'activity']),
  title: z.string(),
  notes: z.string(),
  placeName: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  verified: z.boolean().describe("The place is in the server's map data. Otherwise it is the model's word alone."),
});
export type Suggestion = z.infer<typeof suggestion>;

export const plan = z.object({
  suggestions: z.array(suggestion),
  source: z.enum(['model', 'places']).describe('`places` where no language model is set'),
  credits: z.array(credit),
});
export type Plan = z.infer<typeof plan>;
