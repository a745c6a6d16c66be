import { id } from '@golf/core/schemas/common';
import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';

const HOUR_SECONDS = 3600;

export interface Signable {
  id: string;
  signingSecret: string;
}

/** A signed address stands in for its viewer's session, so their access is still checked at each download. */
export const signedQuery = z.object({
  viewer: id.optional(),
  expires: z.coerce.number().int().optional(),
  signature: z.string().max(100).optional(),
});
export type SignedQuery = z.infer<typeof signedQuery>;

function sign({ signingSecret }: Signable, viewer: string, expires: number): string {
  return createHmac('sha256', signingSecret).update(`${viewer} ${expires}`).digest('base64url');
}

/** The address stays the same through each hour of the clock, so that it can be cached, and lasts an hour more. */
export function signedUrl(item: Signable, viewer: string, variant: '' | '/thumbnail' = ''): string {
  const expires = (Math.floor(Date.now() / 1000 / HOUR_SECONDS) + 2) * HOUR_SECONDS;
  return `/media/${item.id}${variant}?viewer=${viewer}&expires=${expires}&signature=${sign(item, viewer, expires)}`;
}

export function isSignedFor(item: Signable, { viewer = '', expires = 0, signature = '' }: SignedQuery): boolean {
  const [given, expected] = [Buffer.from(signature), Buffer.from(sign(item, viewer, expires))];
  return expires * 1000 > Date.now() && given.length === expected.length && timingSafeEqual(given, expected);
}
