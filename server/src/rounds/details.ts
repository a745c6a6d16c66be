import { ratingProblem } from '@golf/core/schemas/course';
import type { Round } from '@golf/core/schemas/round';
import type { RoundChange } from '@golf/core/schemas/roundInput';
import { and, eq, sql } from 'drizzle-orm';
import { requireTrip } from '../access/checks';
import type { Db } from '../database/database';
import { badInput, conflict, forbidden } from '../http/errors';
import { recomputeHandicaps } from '../statistics/handicaps';
import { accountsIn, requireHost } from './editing';
import { roundPlayers, rounds } from './tables';

function withRating(round: Round, { teeSetId, rating, slope }: NonNullable<RoundChange['rating']>): Round['tees'] {
  const tee = round.tees.find(({ id }) => id === teeSetId);
  if (!tee) throw badInput('rating.teeSetId', 'The round has no such tee');
  const problem = ratingProblem(rating, tee.pars);
  if (problem) throw badInput('rating.rating', problem);
  if ((tee.rating ?? rating) !== rating || (tee.slope ?? slope) !== slope) {
    throw conflict('tee_rated', 'A rating or slope that the tee already has cannot change');
  }
  return round.tees.map((other) => (other === tee ? { ...tee, rating, slope } : other));
}

/** The host links a round to a trip. The host or the trip's organiser unlinks it. */
async function moveToTrip(tx: Db, userId: string, round: Round, tripId: string | null): Promise<void> {
  if (tripId === null && round.tripId && round.hostId !== userId)
    await requireTrip(tx, userId, round.tripId, 'organiser');
  else requireHost(round, userId);
  if (tripId) await requireTrip(tx, userId, tripId, 'member');
  if (round.status === 'draft')
    throw conflict('round_is_draft', "A tee time's round stays with its trip until it starts");
  await tx.update(rounds).set({ tripId }).where(eq(rounds.id, round.id));

  // A guest's seat goes to the trip's guest of that name, where there is exactly one of each.
  const seatIsMember = sql`(m.user_id = round_players.user_id
    or m.user_id is null and lower(m.guest_name) = lower(round_players.guest_name) and 1 = (select count(*)
      from round_players p where p.round_id = ${round.id} and lower(p.guest_name) = lower(m.guest_name)))`;
  await tx
    .update(roundPlayers)
    .set({
      tripMemberId: sql`(select (array_agg(m.id))[1] from trip_members m
        where m.trip_id = ${tripId} and m.status = 'joined' and ${seatIsMember} having count(*) = 1)`,
    })
    .where(eq(roundPlayers.roundId, round.id));
}

/** Changes what stays open to change after the lock. */
export async function changeDetails(tx: Db, userId: string, round: Round, change: RoundChange): Promise<void> {
  const { visibility, note, pcc, rating, tripId } = change;
  if (visibility) {
    if (!round.myVisibility) throw forbidden('Only those in the round have a visibility on it');
    await tx
      .update(roundPlayers)
      .set({ visibility })
      .where(and(eq(roundPlayers.roundId, round.id), eq(roundPlayers.userId, userId)));
    if (round.hostId === userId) await tx.update(rounds).set({ visibility }).where(eq(rounds.id, round.id));
  }
  if (tripId !== undefined && tripId !== round.tripId) await moveToTrip(tx, userId, round, tripId);
  if (note === undefined && pcc === undefined && !rating) return;

  requireHost(round, userId);
  await tx
    .update(rounds)
    .set({ note, pcc, tees: rating && withRating(round, rating) })
    .where(eq(rounds.id, round.id));
  if (round.status === 'locked' && (rating || pcc !== undefined)) await recomputeHandicaps(tx, accountsIn(round));
}
