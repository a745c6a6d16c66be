import { withPlayers, type Entrant, type TripRound, type TripSeat } from '@golf/core/trips/players';
import { digestRound, type RoundDigest } from '@golf/core/trips/roundDigest';
import { eq, inArray, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { asColumn } from '../database/columns';
import type { Db } from '../database/database';
import { loadRounds, seatName } from '../rounds/load';
import { rounds } from '../rounds/tables';
import type { TripRow } from './editing';
import type { Member } from './roster';

export type PlayedRound = TripRound & { courseName: string; lockedAt: string | null };

/** A live board is read after every score, and only the card that changed need be worked out again. */
const digests = new LRUCache<string, { stamp: string; digest: RoundDigest }>({ max: 5000 });

/** A game's summary holds its players' names, which can change while the round's version does not. */
const stampOf = (version: number, seats: TripSeat[]): string =>
  JSON.stringify([version, seats.map(({ id, name }) => [id, name])]);

export function entrantOf({ id, userId, name, team, adjustment, adjustmentReason }: Member): Entrant {
  return { id, userId, name, team, adjustment, adjustmentReason };
}

/** Every round of the trip that has a player, drafts too, as its members see it. Earliest first. */
export async function readTripRounds(db: Db, trip: TripRow, members: Member[]): Promise<PlayedRound[]> {
  const { id, version, date, status, courseName, lockedAt } = rounds;
  const seats = asColumn(sql<TripSeat[]>`(select coalesce(json_agg(player), '[]') from (
    select id, user_id "userId", ${seatName} "name", trip_member_id "tripMemberId", withdrawn
    from round_players where round_id = ${rounds.id} order by seat) player)`);
  const rows = await db
    .select({ id, version, date, status, courseName, lockedAt, seats })
    .from(rounds)
    .where(eq(rounds.tripId, trip.id))
    .orderBy(rounds.date, rounds.createdAt, rounds.id);

  const known = new Map<string, RoundDigest>();
  const seated = rows.filter((row) => row.seats.length > 0);
  for (const row of seated) {
    const kept = digests.get(row.id);
    if (kept?.stamp === stampOf(row.version, row.seats)) known.set(row.id, kept.digest);
  }
  const staleIds = seated.filter((row) => !known.has(row.id)).map((row) => row.id);
  const loaded = staleIds.length > 0 ? await loadRounds(db, trip.organiserId, inArray(rounds.id, staleIds)) : [];
  for (const round of loaded) {
    const digest = digestRound(round);
    digests.set(round.id, { stamp: stampOf(round.version, round.players), digest });
    known.set(round.id, digest);
  }

  const entrants = members.map(entrantOf);
  return seated.flatMap((row) => {
    const digest = known.get(row.id);
    return digest ? { ...row, ...digest, seats: withPlayers(row.seats, entrants) } : [];
  });
}
