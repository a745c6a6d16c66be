import type { Round } from '@golf/core/schemas/round';
import { eq } from 'drizzle-orm';
import { roundAudienceColumn } from '../access/audience';
import { requireRound } from '../access/checks';
import type { Db } from '../database/database';
import { conflict, forbidden } from '../http/errors';
import type { Services } from '../services';
import { loadRound } from './load';
import { nextVersion, rounds, roundWrites } from './tables';

/** Holds the round until the transaction ends, and marks it as changed. */
export async function holdRound(tx: Db, roundId: string): Promise<void> {
  await tx.update(rounds).set({ version: nextVersion }).where(eq(rounds.id, roundId));
}

/** Runs a change by one who takes part in the round, with no score or other change coming between. */
export function withRound<Result>(
  db: Db,
  userId: string,
  roundId: string,
  change: (tx: Db, round: Round) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await holdRound(tx, roundId);
    await requireRound(tx, userId, roundId, 'participant');
    return change(tx, await loadRound(tx, userId, roundId));
  });
}

interface Watchers {
  userIds: string[];
  tripId: string | null;
  courseName: string;
}

export async function watchersOf(db: Db, roundId: string): Promise<Watchers | undefined> {
  const columns = { userIds: roundAudienceColumn, tripId: rounds.tripId, courseName: rounds.courseName };
  return (await db.select(columns).from(rounds).where(eq(rounds.id, roundId)))[0];
}

/** Tells everyone in a round to read it again. Those in `before` who are now out of it are told that it is gone. */
export async function announceRound({ db, hub }: Services, roundId: string, before?: Watchers): Promise<void> {
  const now = await watchersOf(db, roundId);
  if (now) hub.publish(now.userIds, { type: 'round.updated', roundId, tripId: now.tripId ?? before?.tripId ?? null });
  const out = before?.userIds.filter((userId) => !now?.userIds.includes(userId)) ?? [];
  if (before && out.length > 0) hub.publish(out, { type: 'round.removed', roundId, tripId: before.tripId });
}

/** `withRound`, then `announceRound`. Gives the round as it was before the change. */
export async function editRound(
  services: Services,
  userId: string,
  roundId: string,
  change: (tx: Db, round: Round) => Promise<void>,
): Promise<Round> {
  const before = await withRound(services.db, userId, roundId, async (tx, round) => {
    const watchers = await watchersOf(tx, roundId);
    await change(tx, round);
    return { watchers, round };
  });
  await announceRound(services, roundId, before.watchers);
  return before.round;
}

/** Records a change's id, and says whether the round had it already. */
export async function isRepeat(tx: Db, roundId: string, id: string, authorId: string): Promise<boolean> {
  const added = await tx.insert(roundWrites).values({ roundId, id, authorId }).onConflictDoNothing().returning();
  return added.length === 0;
}

export function requireHost(round: Pick<Round, 'hostId'>, userId: string): void {
  if (round.hostId !== userId) throw forbidden('Only the host can do that');
}

export function requireOpen(round: Pick<Round, 'status'>): void {
  if (round.status === 'locked') throw conflict('round_locked', 'The round is locked');
}

export function accountsIn(round: Pick<Round, 'players'>): string[] {
  return round.players.flatMap(({ userId }) => userId ?? []);
}
