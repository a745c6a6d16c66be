import rateLimit, { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { HttpError } from './errors';

/** Shared by every route that states no limit of its own. */
export const REQUESTS_PER_MINUTE = 1200;
/** Callers with no session are counted by address, and a whole clubhouse shares one. */
const REQUESTS_PER_MINUTE_BY_ADDRESS = 12_000;
const CALLERS_REMEMBERED = 50_000;

/**
 * A route's own limit, as `config: { rateLimit: perMinute(30) }`. It counts by user, or with no session by address.
 * RATE_LIMIT_PER_MINUTE raises it.
 */
export function perMinute(limit: number): RateLimitOptions {
  return { max: ({ server }) => Math.max(limit, server.config.RATE_LIMIT_PER_MINUTE ?? 0) };
}

export async function limitRates(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    cache: CALLERS_REMEMBERED,
    keyGenerator: ({ userId, ip }) => userId || normalizeIP(ip),
    max: ({ userId, server }) =>
      Math.max(userId ? REQUESTS_PER_MINUTE : REQUESTS_PER_MINUTE_BY_ADDRESS, server.config.RATE_LIMIT_PER_MINUTE ?? 0),
    errorResponseBuilder: (_request, { after }) =>
      new HttpError(429, 'rate_limited', `Too many requests. Try again in ${after}.`),
  });
}
