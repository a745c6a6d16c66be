import { and, eq, sql, type SQL } from 'drizzle-orm';
import { asColumn } from '../database/columns';
import type { Db } from '../database/database';
import { rounds } from '../rounds/tables';
import { tripMembers } from '../trips/tables';

/** A column of everyone who takes part in the selected round, and so receives its events. */
export const roundAudienceColumn: SQL<string[]> = asColumn(sql<string[]>`to_json(array(
  select unnest(${rounds.formerHostIds} || ${rounds.hostId})
  union select p.user_id from round_players p where p.round_id = ${rounds.id} and p.user_id is not null
  union select m.user_id from trip_members m where m.trip_id = ${rounds.tripId} and m.status = 'joined' and m.user_id is not null))`);

export async function roundAudience(db: Db, roundId: string): Promise<string[]> {
  const [round] = await db.select({ userIds: roundAudienceColumn }).from(rounds).where(eq(rounds.id, roundId));
  return round?.userIds ?? [];
}

export async function tripAudience(db: Db, tripId: string): Promise<string[]> {
  const members = await db
    .select({ userId: tripMembers.userId })
    .from(tripMembers)
    .where(and(eq(tripMembers.tripId, tripId), eq(tripMembers.status, 'joined')));
  return members.flatMap(({ userId }) => userId ?? []);
}
