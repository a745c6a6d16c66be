import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { hash, randomBytes } from 'node:crypto';
import type { Db } from '../database/database';
import { gathered } from '../database/gathered';
import { HttpError } from '../http/errors';
import { sessions } from './tables';

/** A session ends after this long unused. Use renews it, at most once a day. */
const SESSION_DAYS = 90;
const daysAhead = (days: number): SQL => sql.raw(`now() + interval '${days} days'`);

const digest = (token: string): string => hash('sha256', token);

export async function createSession(db: Db, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.delete(sessions).where(and(eq(sessions.userId, userId), sql`${sessions.expiresAt} < now()`));
  await db.insert(sessions).values({ tokenHash: digest(token), userId, expiresAt: daysAhead(SESSION_DAYS) });
  return token;
}

export async function revokeSession(db: Db, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, digest(token)));
}

type LookUp = (tokenHash: string) => Promise<{ userId: string; renew: boolean } | undefined>;

function prepareLookUp(db: Db): LookUp {
  const { tokenHash, userId, expiresAt } = sessions;
  const statement = db
    .select({ tokenHash, userId, renew: sql<boolean>`${expiresAt} < ${daysAhead(SESSION_DAYS - 1)}` })
    .from(sessions)
    .where(and(sql`${tokenHash} = any(${sql.placeholder('hashes')}::text[])`, gt(expiresAt, sql`now()`)))
    .prepare('session_users');
  return gathered(async (hashes) => {
    const found = new Map((await statement.execute({ hashes })).map((session) => [session.tokenHash, session]));
    return hashes.map((wanted) => found.get(wanted));
  });
}

const lookUps = new WeakMap<Db, LookUp>();

/** Whose session a token is. Nothing is cached, so a revoked session ends at once on every server. */
export async function sessionUser(db: Db, token: string): Promise<string | null> {
  if (!lookUps.has(db)) lookUps.set(db, prepareLookUp(db));
  const tokenHash = digest(token);
  const session = await lookUps.get(db)!(tokenHash);
  if (session?.renew) {
    await db
      .update(sessions)
      .set({ expiresAt: daysAhead(SESSION_DAYS) })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return session?.userId ?? null;
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

export function signedOut(): HttpError {
  return new HttpError(401, 'unauthorised', 'Sign in again');
}

const needsSession = ({ is404, routeOptions }: FastifyRequest): boolean => !is404 && !routeOptions.config.public;

export function requireSessions(app: FastifyInstance): void {
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async (request) => {
    const token = needsSession(request) && bearerToken(request);
    if (token) request.userId = (await sessionUser(app.db, token)) ?? '';
  });
  // A route's rate limit runs between these two hooks, so it also counts the requests that are refused here.
  app.addHook('preParsing', async (request) => {
    if (needsSession(request) && !request.userId) throw signedOut();
  });
}
