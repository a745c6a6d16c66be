import { FORMER_PLAYER } from '@golf/core/limits';
import type { Round } from '@golf/core/schemas/round';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { roundIdsOf } from '../access/conditions';
import type { Db } from '../database/database';
import { conflict } from '../http/errors';
import { holdHandicaps, recomputeHandicaps } from '../statistics/handicaps';
import { accountsIn, requireHost } from './editing';
import { setHost } from './hosts';
import { givenUpSeats, holeScores, nextVersion, roundPlayers, rounds } from './tables';

/** Turns the user's seats into a guest's, and ends their right to keep score as an earlier host. */
export async function unseat(tx: Db, userId: string, roundIds: string[], guestName: string | null): Promise<void> {
  await tx
    .update(roundPlayers)
    .set({ userId: null, guestName, claimToken: null })
    .where(and(inArray(roundPlayers.roundId, roundIds), eq(roundPlayers.userId, userId)));
  await tx
    .update(rounds)
    .set({ formerHostIds: sql`array_remove(${rounds.formerHostIds}, ${userId})` })
    .where(inArray(rounds.id, roundIds));
}

export async function leaveRound(tx: Db, round: Round, userId: string): Promise<void> {
  if (round.hostId === userId) {
    const heir = accountsIn(round).find((other) => other !== userId);
    if (!heir) throw conflict('last_account', 'Nobody else in this round has an account. Discard it instead.');
    await setHost(tx, round, heir);
  }
  const seat = round.players.find((player) => player.userId === userId);
  await unseat(tx, userId, [round.id], seat?.name ?? null);
  if (seat) {
    await tx
      .insert(givenUpSeats)
      .values({ userId, roundPlayerId: seat.id, name: seat.name })
      .onConflictDoUpdate({ target: [givenUpSeats.userId, givenUpSeats.roundPlayerId], set: { name: seat.name } });
  }
  if (round.status === 'locked') await recomputeHandicaps(tx, [userId]);
}

export async function discardRound(tx: Db, round: Round, userId: string): Promise<void> {
  requireHost(round, userId);
  if (round.status === 'locked' && accountsIn(round).some((other) => other !== userId)) {
    throw conflict('round_locked', 'A locked round stays while others are in it. You can leave it instead.');
  }
  await holdHandicaps(tx, [userId]);
  await tx.delete(rounds).where(eq(rounds.id, round.id));
  if (round.status === 'locked') await recomputeHandicaps(tx, [userId]);
}

/** The rounds that hold the user's id anywhere. */
export function roundsNaming(userId: string): SQL {
  return sql`(${rounds.id} in ${roundIdsOf(userId)} or ${userId} = any(${rounds.formerHostIds})
    or ${rounds.id} in (select w.round_id from round_writes w where w.author_id = ${userId})
    or ${rounds.id} in (select p.round_id from given_up_seats g join round_players p on p.id = g.round_player_id
      where g.user_id = ${userId}))`;
}

/**
 * Takes a deleted account out of every round, and gives the ids of those that go on without it.
 * A round that it hosted passes to another player, else to a member of its trip or an earlier host, else is deleted.
 */
export async function removeFromRounds(tx: Db, userId: string): Promise<string[]> {
  const held = await tx
    .update(rounds)
    .set({ version: nextVersion })
    .where(roundsNaming(userId))
    .returning({ id: rounds.id });

  const heir = sql`coalesce(
    (select p.user_id from round_players p where p.round_id = ${rounds.id} and p.user_id <> ${userId} order by p.seat limit 1),
    (select m.user_id from trip_members m where m.trip_id = ${rounds.tripId} and m.status = 'joined' and m.user_id <> ${userId}
      order by m.role = 'organiser' desc, m.created_at limit 1),
    ${rounds.formerHostIds}[1])`;
  const deleted = await tx
    .delete(rounds)
    .where(and(eq(rounds.hostId, userId), sql`${heir} is null`))
    .returning({ id: rounds.id });
  await tx
    .update(rounds)
    .set({
      hostId: heir,
      formerHostIds: sql`array_remove(${rounds.formerHostIds}, ${heir})`,
      visibility: sql`coalesce((select own.visibility from round_players own where own.round_id = ${rounds.id} and own.user_id = ${heir}), 'private')`,
      note: '',
    })
    .where(eq(rounds.hostId, userId));

  const gone = new Set(deleted.map(({ id }) => id));
  const roundIds = held.map(({ id }) => id).filter((id) => !gone.has(id));
  await unseat(tx, userId, roundIds, FORMER_PLAYER);
  // A seat that has been claimed or renamed since is someone else's.
  await tx
    .update(roundPlayers)
    .set({ guestName: FORMER_PLAYER })
    .from(givenUpSeats)
    .where(
      and(
        eq(givenUpSeats.userId, userId),
        eq(givenUpSeats.roundPlayerId, roundPlayers.id),
        eq(givenUpSeats.name, roundPlayers.guestName),
      ),
    );
  await tx
    .update(holeScores)
    .set({ updatedBy: null })
    .where(and(inArray(holeScores.roundId, roundIds), eq(holeScores.updatedBy, userId)));
  return roundIds;
}
