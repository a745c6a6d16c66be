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

export const signIn = z.object({
  providerToken: text(1, 16_384).describe('An OpenID Connect ID token. On the stand-in, "local" or "local:NAME".'),
  nonce: text(16, 200)
    .optional()
    .describe('With a provider: the secret whose SHA-256, in hex, is the ID token’s nonce'),
  key: text(1, 200).optional().describe('On a stand-in that serves a network: its key'),
});
export type SignIn = z.infer<typeof signIn>;

export const session = z.object({ token: z.string(), user: me });
export type Session = z.infer<typeof session>;

const identityProvider = z.object({
  name: z.string().nullable(),
  clientId: z.string(),
  authorizationEndpoint: z.string(),
});
export type IdentityProvider = z.infer<typeof identityProvider>;

export const signInMethod = z.object({
  provider: identityProvider.nullable().describe('Null on the stand-in'),
  needsKey: z.boolean(),
});
export type SignInMethod = z.infer<typeof signInMethod>;

export const codeGrant = z.object({ code: text(1, 4096), codeVerifier: text(43, 128), redirectUri: text(1, 500) });
export type CodeGrant = z.infer<typeof codeGrant>;
