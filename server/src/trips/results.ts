import type { TripResults } from '@golf/core/schemas/tripResults';
import { cupStanding } from '@golf/core/trips/cup';
import { tripPlayers, type TripRound } from '@golf/core/trips/players';
import { tripSettlement } from '@golf/core/trips/settlement';
import { and, eq, ne } from 'drizzle-orm';
import { requireTrip } from '../access/checks';
import { seatVisibleTo, tripVisibleTo } from '../access/conditions';
import type { Db } from '../database/database';
import { notFound } from '../http/errors';
import { roundPlayers, rounds } from '../rounds/tables';
import type { TripRow } from './editing';
import { entrantOf, readTripRounds } from './playedRounds';
import { hasJoined, readMembers, type Member } from './roster';
import { trips } from './tables';

function daysOf(trip: TripRow, played: TripRound[]): TripResults['days'] {
  return [...new Set(played.map(({ date }) => date))].map((day) => ({
    day,
    counted: !trip.uncountedDays.includes(day),
  }));
}

function cupOf({ cupTeamNames, uncountedDays }: TripRow, played: TripRound[]): TripResults['cup'] {
  const counted = played.filter(({ date }) => !uncountedDays.includes(date));
  return cupTeamNames && cupStanding(cupTeamNames, counted);
}

export async function memberResults(db: Db, trip: TripRow, members: Member[]): Promise<TripResults> {
  const played = await readTripRounds(db, trip, members);
  return {
    days: daysOf(trip, played),
    players: tripPlayers(members.filter(hasJoined).map(entrantOf), played),
    cup: cupOf(trip, played),
    settlement: tripSettlement(played),
  };
}

/** An outsider sees a player only where both the round's setting and the player's own allow it. */
async function sharedResults(db: Db, trip: TripRow, members: Member[], viewerId: string): Promise<TripResults> {
  const played = await readTripRounds(db, trip, members);
  const allowed = await db
    .select({ id: roundPlayers.id })
    .from(roundPlayers)
    .innerJoin(rounds, eq(rounds.id, roundPlayers.roundId))
    .where(and(eq(rounds.tripId, trip.id), ne(rounds.status, 'draft'), seatVisibleTo(viewerId)));
  const shown = new Set(allowed.map(({ id }) => id));
  const started = played.filter(({ status }) => status !== 'draft');
  const visible = started
    .map((round) => ({ ...round, seats: round.seats.filter(({ id }) => shown.has(id)) }))
    .filter(({ seats }) => seats.length > 0);

  const allShown = started.length > 0 && started.every(({ seats }) => seats.every(({ id }) => shown.has(id)));
  const cup = allShown ? cupOf(trip, played) : null;
  return {
    days: daysOf(trip, visible),
    players: tripPlayers([], visible).map((player) => ({ ...player, userId: null, adjustmentReason: '' })),
    cup: cup && { ...cup, matches: cup.matches.filter(({ roundId }) => started.some(({ id }) => id === roundId)) },
    settlement: null,
  };
}

export async function readResults(db: Db, viewerId: string, tripId: string): Promise<TripResults> {
  const { trip, member } = await requireTrip(db, viewerId, tripId, 'viewer');
  const members = await readMembers(db, tripId);
  if (member && hasJoined(member)) return memberResults(db, trip, members);
  // An invitation alone does not open the results.
  if ((await db.$count(trips, and(eq(trips.id, tripId), tripVisibleTo(viewerId)))) === 0) throw notFound('trip');
  return sharedResults(db, trip, members, viewerId);
}
