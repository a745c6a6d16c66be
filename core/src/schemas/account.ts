import { z } from 'zod';
import { country, handicapIndex, id, instant, text, visibility } from './common';

export const units = z.enum(['yd', 'm']);
export type Units = z.infer<typeof units>;

export const me = z.object({
  id,
  displayName: z.string(),
  country: z.string().nullable().describe('Null until a first-time user has set their name and country'),
  defaultVisibility: visibility,
  units,
  startingIndex: z.number().nullable(),
  handicapIndex: z.number().nullable().describe('The index to play off: the computed one, else the starting one'),
  createdAt: instant,
});
export type Me = z.infer<typeof me>;

export const profileChange = z
  .object({
    displayName: text(2, 40),
    country,
    defaultVisibility: visibility,
    units,
    startingIndex: handicapIndex.nullable(),
  })
  .partial();
export type ProfileChange = z.infer<typeof profileChange>;

export const signIn = z.object({ providerToken: text(1, 8192) });
export const session = z.object({ token: z.string(), user: me });
export type Session = z.infer<typeof session>;
