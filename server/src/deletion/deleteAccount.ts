import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { roundAudienceColumn } from '../access/audience';
import { tripIdsOf } from '../access/conditions';
import { users } from '../accounts/tables';
import { courses, teeSets } from '../courses/tables';
import { SQL_STATES, sqlState, type Db } from '../database/database';
import { friendships } from '../friends/tables';
import { removeFromRounds, roundsNaming } from '../rounds/leaving';
import { roundPlayers, rounds } from '../rounds/tables';
import type { Services } from '../services';
import { leaveAllTrips } from '../trips/departure';
import { teeSheets, trips } from '../trips/tables';

/** Each event makes phones fetch its round. Open and recent ones are announced; older ones are fetched when opened. */
const ANNOUNCED_ROUNDS = 20;
const ATTEMPTS = 4;

/** A deletion touches more rows than anything else does, so PostgreSQL may undo it to end a deadlock. */
async function untilNoDeadlock<Result>(db: Db, work: (tx: Db) => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction(work);
    } catch (error) {
      if (sqlState(error) !== SQL_STATES.deadlock || attempt === ATTEMPTS) throw error;
    }
  }
}

/**
 * Holds trips, then rounds, then the account, as every other change does. With the account held, nobody can seat or
 * invite it, which would leave a player with no name.
 */
async function holdAccount(tx: Db, userId: string): Promise<void> {
  const joined = sql`${trips.id} in ${tripIdsOf(userId)}`;
  await tx.select({ id: trips.id }).from(trips).where(joined).orderBy(trips.id).for('no key update');
  await tx.select({ id: rounds.id }).from(rounds).where(roundsNaming(userId)).orderBy(rounds.id).for('no key update');
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
}

/** A course or tee that the user added stays, with no owner, where someone else's round or plan stands on it. */
async function releaseCourses(tx: Db, userId: string): Promise<void> {
  const teeInUse = sql`(exists (select from ${rounds} join ${roundPlayers} on ${roundPlayers.roundId} = ${rounds.id}
      where ${rounds.courseId} = ${teeSets.courseId} and ${teeSets.id} in (${rounds.teeSetId}, ${roundPlayers.teeSetId}))
    or exists (select from ${teeSheets} where ${teeSheets.courseId} = ${teeSets.courseId}))`;
  await tx
    .update(teeSets)
    .set({ ownerId: null })
    .where(and(eq(teeSets.ownerId, userId), teeInUse));
  await tx
    .delete(courses)
    .where(
      and(
        eq(courses.ownerId, userId),
        sql`not exists (select from ${rounds} where ${rounds.courseId} = ${courses.id})`,
        sql`not exists (select from ${teeSets} where ${teeSets.courseId} = ${courses.id} and ${teeSets.ownerId} is distinct from ${userId})`,
      ),
    );
}

/**
 * Removes every row of the account in one transaction, so there is no half-deleted state to recover from.
 * Its media files are left listed without an owner, and the media sweep removes them, also after a restart.
 */
export async function deleteAccount({ db, hub }: Services, userId: string): Promise<void> {
  const { announceTrips, survivors, ended } = await untilNoDeadlock(db, async (tx) => {
    await holdAccount(tx, userId);
    const announceTrips = await leaveAllTrips(tx, userId);
    const roundIds = await removeFromRounds(tx, userId);
    await releaseCourses(tx, userId);
    const ended = await tx
      .delete(friendships)
      .where(or(eq(friendships.requesterId, userId), eq(friendships.addresseeId, userId)))
      .returning();
    // The foreign keys remove whatever else is theirs.
    await tx.delete(users).where(eq(users.id, userId));
    const survivors = await tx
      .select({ roundId: rounds.id, tripId: rounds.tripId, userIds: roundAudienceColumn })
      .from(rounds)
      .where(inArray(rounds.id, roundIds))
      .orderBy(sql`${rounds.status} = 'locked'`, sql`${rounds.date} desc`)
      .limit(ANNOUNCED_ROUNDS);
    return { announceTrips, survivors, ended };
  });
  hub.disconnect(userId);
  announceTrips(hub);
  for (const { roundId, tripId, userIds } of survivors)
    hub.publish(userIds, { type: 'round.updated', roundId, tripId });
  hub.publish(
    ended.flatMap(({ requesterId, addresseeId }) => [requesterId, addresseeId]),
    { type: 'friendship.updated' },
  );
}
