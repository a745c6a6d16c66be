import { z } from 'zod';
import { latitude, longitude } from './common';

export const point = z.object({ lat: latitude, lng: longitude });
export type Point = z.infer<typeof point>;

export const drive = z.object({
  minutes: z.int(),
  kilometres: z.number(),
  estimated: z.boolean().describe('Worked out from the straight-line distance, not from roads'),
  serviceDown: z.boolean().describe('A routing service is set, but was slow or failed'),
});
export type Drive = z.infer<typeof drive>;
