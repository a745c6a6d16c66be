/** Checks on one round or trip. What the user may not see is 404, and what they may see but not change is 403. */
import { and, eq, inArray, or } from 'drizzle-orm';
import { asColumn } from '../database/columns';
import type { Db } from '../database/database';
import { forbidden, notFound } from '../http/errors';
import { rounds } from '../rounds/tables';
import { tripMembers, trips } from '../trips/tables';
import { roundVisibleTo, takesPartInRound, tripVisibleTo } from './conditions';

export type RoundRow = typeof rounds.$inferSelect;

const ROUND_REFUSALS = {
  participant: 'Only those in the round can do that',
  host: 'Only the host can do that',
};

export async function requireRound(
  db: Db,
  userId: string,
  roundId: string,
  need: 'viewer' | 'participant' | 'host',
): Promise<RoundRow> {
  const [found] = await db
    .select({ round: rounds, takesPart: asColumn(takesPartInRound(userId)) })
    .from(rounds)
    .where(and(eq(rounds.id, roundId), roundVisibleTo(userId)));
  if (!found) throw notFound('round');
  if (need === 'viewer' || (need === 'host' ? found.round.hostId === userId : found.takesPart)) return found.round;
  throw forbidden(ROUND_REFUSALS[need]);
}

export interface TripAccess {
  trip: typeof trips.$inferSelect;
  /** The user's place on the trip, joined or only invited. */
  member: typeof tripMembers.$inferSelect | null;
}

/** A `viewer` may be an invitee or an outsider. To them a trip's itinerary, feed and media do not exist. */
export async function requireTrip(
  db: Db,
  userId: string,
  tripId: string,
  need: 'viewer' | 'member' | 'organiser',
): Promise<TripAccess> {
  const [found] = await db
    .select({ trip: trips, member: tripMembers })
    .from(trips)
    .leftJoin(tripMembers, and(eq(tripMembers.tripId, trips.id), eq(tripMembers.userId, userId)))
    .where(and(eq(trips.id, tripId), or(tripVisibleTo(userId), inArray(tripMembers.status, ['invited']))));
  if (!found || (need === 'member' && found.member?.status !== 'joined')) throw notFound('trip');
  if (need === 'organiser' && found.trip.organiserId !== userId) throw forbidden('Only the organiser can do that');
  return found;
}
