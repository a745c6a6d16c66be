import { roundDifferential } from '@golf/core/handicap/differential';
import { handicapIndex, INDEX_WINDOW } from '@golf/core/handicap/handicapIndex';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../database/database';
import { roundPlayers, rounds } from '../rounds/tables';
import { handicapRecords } from './tables';

type NewRecord = Omit<typeof handicapRecords.$inferSelect, 'computedAt'>;

/**
 * Makes changes to these users' handicaps take turns, so that the later of two racing locks sees the other's round.
 * `recomputeHandicaps` calls it. Call it also before deleting a locked round, whose records go with it.
 */
export async function holdHandicaps(tx: Db, userIds: string[]): Promise<void> {
  await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}

/** Each user's record as their locked seats now give it, oldest first. */
async function recordsFromSeats(tx: Db, userIds: string[]): Promise<Map<string, NewRecord[]>> {
  const { id, date, status, incomplete, pcc, holes, tees, teeSetId } = rounds;
  const seats = await tx
    .select({
      round: { id, date, status, incomplete, pcc, holes, tees, teeSetId },
      seat: { teeSetId: roundPlayers.teeSetId, withdrawn: roundPlayers.withdrawn },
      userId: roundPlayers.userId,
      result: roundPlayers.result,
    })
    .from(roundPlayers)
    .innerJoin(rounds, eq(rounds.id, roundPlayers.roundId))
    .where(and(inArray(roundPlayers.userId, userIds), eq(rounds.status, 'locked')))
    .orderBy(rounds.date, rounds.lockedAt, rounds.id);

  const byUser = new Map<string, NewRecord[]>(userIds.map((userId) => [userId, []]));
  for (const { round, seat, userId, result } of seats) {
    const differential = result && roundDifferential(round, seat, result).differential;
    if (differential === null) continue;
    const records = byUser.get(userId!)!;
    const earlier = records.slice(1 - INDEX_WINDOW).map((record) => record.differential);
    const indexAfter = handicapIndex([...earlier, differential]);
    records.push({
      userId: userId!,
      roundId: round.id,
      date: round.date,
      position: records.length,
      differential,
      indexAfter,
    });
  }
  return byUser;
}

/** Rewrites these users' handicap records and computed index. Call it last in the transaction that changed them. */
export async function recomputeHandicaps(tx: Db, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  await holdHandicaps(tx, userIds);
  const byUser = await recordsFromSeats(tx, userIds);
  const indexes = [...byUser].map(([id, records]) => ({ id, value: records.at(-1)?.indexAfter ?? null }));

  // A lock usually adds one record a player, so rows that stay the same are left alone.
  await tx.execute(sql`
    with fresh as (
      select * from json_to_recordset(${JSON.stringify([...byUser.values()].flat())}::text::json) as f(
        "userId" uuid, "roundId" uuid, date date, position integer, differential float8, "indexAfter" float8)
    ), stored as (
      select user_id, round_id, date, position, differential, index_after from handicap_records where user_id in ${userIds}
    ), removed as (
      delete from handicap_records where (user_id, round_id) in
        (select user_id, round_id from stored except select "userId", "roundId" from fresh)
    ), saved as (
      insert into handicap_records (user_id, round_id, date, position, differential, index_after)
      select * from fresh except select * from stored
      on conflict (user_id, round_id) do update set position = excluded.position,
        differential = excluded.differential, index_after = excluded.index_after, computed_at = now()
    )
    update users set computed_index = latest.value
    from json_to_recordset(${JSON.stringify(indexes)}::text::json) as latest(id uuid, value float8)
    where users.id = latest.id`);
}
