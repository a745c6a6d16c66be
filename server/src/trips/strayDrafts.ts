/** A draft outlives its trip for a week, since a group with no signal may have been scoring on it. */
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { keepDoing } from '../chores';
import type { Db } from '../database/database';
import { nextVersion, rounds } from '../rounds/tables';

const EVERY_MS = 60 * 60_000;

export const isStale = sql`(${rounds.date} < current_date - 7)`;
export const isSeated = sql`exists (select from round_players p where p.round_id = ${rounds.id})`;

/** Deletes these drafts. One with photos becomes an ordinary round instead, so that its players keep them. */
export async function clearDrafts(db: Db, which: SQL | undefined): Promise<void> {
  const drafts = and(which, eq(rounds.status, 'draft'));
  await db
    .update(rounds)
    .set({ status: 'in_progress', version: nextVersion })
    .where(and(drafts, isSeated, sql`exists (select from media m where m.round_id = ${rounds.id})`));
  await db.delete(rounds).where(drafts);
}

export function clearStrayDrafts(db: Db): Promise<void> {
  return clearDrafts(db, and(isNull(rounds.tripId), isStale));
}

export function keepClearingDrafts(app: FastifyInstance): Promise<void> {
  return keepDoing(app, EVERY_MS, 'Could not clear drafts', () => clearStrayDrafts(app.db));
}
