import { and, eq, gt, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { hash, randomBytes } from 'node:crypto';
import type { Db } from '../database/database';
import { HttpError } from '../http/errors';
import { sessions } from './tables';

export async function createSession(db: Db, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ tokenHash: hash('sha256', token), userId, expiresAt: sql`now() + '90 days'` });
  return token;
}

export async function sessionUser(db: Db, token: string): Promise<string | null> {
  const [session] = await db
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(and(eq(sessions.tokenHash, hash('sha256', token)), gt(sessions.expiresAt, sql`now()`)));
  return session?.userId ?? null;
}

export function requireSessions(app: FastifyInstance): void {
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const userId = token && (await sessionUser(app.db, token));
    if (!userId) throw new HttpError(401, 'unauthorised', 'Sign in again');
    request.userId = userId;
  });
}
