/** Whoever holds a trip's link may join it, as themselves or in a guest's place. */
import type { JoinOffer } from '@golf/core/schemas/trip';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { randomBytes, randomUUID } from 'node:crypto';
import { blockedIdsOf } from '../access/conditions';
import { defaultVisibilityOf, playingIndexOf } from '../accounts/profile';
import type { Db } from '../database/database';
import { conflict, notFound } from '../http/errors';
import { setHost } from '../rounds/hosts';
import { unseat } from '../rounds/leaving';
import { nextVersion, roundPlayers, rounds } from '../rounds/tables';
import { recomputeHandicaps } from '../statistics/handicaps';
import type { TripEdit, TripRow } from './editing';
import { admit, requireRoomForMembers } from './members';
import { readTripRounds } from './playedRounds';
import { hasJoined, readMembers, type Member } from './roster';
import { tripMembers, trips } from './tables';

export const newJoinToken = (): string => randomBytes(16).toString('base64url');

const isGuest = (member: Member): boolean => hasJoined(member) && !member.userId;

/** The link does not work for someone whom the organiser has removed or blocked. */
export async function tripBehindLink(db: Db, userId: string, token: string): Promise<TripRow> {
  const removed = sql`exists (select from trip_members m
    where m.trip_id = ${trips.id} and m.user_id = ${userId} and m.status = 'removed')`;
  const [trip] = await db
    .select()
    .from(trips)
    .where(
      and(eq(trips.joinToken, token), sql`${trips.organiserId} not in ${blockedIdsOf(userId)} and not ${removed}`),
    );
  if (!trip) throw notFound('trip link. It may have been revoked');
  return trip;
}

export async function joinOfferFor(db: Db, userId: string, token: string): Promise<JoinOffer> {
  const trip = await tripBehindLink(db, userId, token);
  const members = (await readMembers(db, trip.id)).filter(hasJoined);
  return {
    ...trip,
    tripId: trip.id,
    organiserName: members.find((member) => member.userId === trip.organiserId)?.name ?? '',
    memberCount: members.length,
    joined: members.some((member) => member.userId === userId),
    guests: members.filter(isGuest),
  };
}

/**
 * The guest's row becomes the user's, with its index, team and groups, and its seats on locked cards too.
 * It keeps the guest's name, which marks it as claimed.
 */
async function claimGuest(edit: TripEdit, userId: string, guest: Member, members: Member[]): Promise<void> {
  const { tx, trip, changedRoundIds } = edit;
  const own = members.find((member) => member.userId === userId);
  const played = await readTripRounds(tx, trip, members);
  const seats = played.flatMap((round) => round.seats.map((seat) => ({ ...seat, roundId: round.id })));
  const guestSeats = seats.filter((seat) => seat.player.id === guest.id && !seat.userId);
  // The user may have taken one of the guest's seats already, through that seat's own link.
  if (seats.some((seat) => (seat.userId === userId || seat.player.id === own?.id) && seat.player.id !== guest.id)) {
    throw conflict('already_playing', `You have rounds of your own on this trip, so you cannot also be ${guest.name}`);
  }

  if (own?.guestName) await backToGuest(edit, own);
  else if (own) await tx.delete(tripMembers).where(eq(tripMembers.id, own.id));
  await tx
    .update(tripMembers)
    .set({
      userId,
      role: own?.role,
      team: guest.team ?? own?.team,
      handicapIndex:
        guest.handicapIndex ?? own?.handicapIndex ?? (guestSeats.length > 0 ? null : playingIndexOf(userId)),
    })
    .where(eq(tripMembers.id, guest.id));

  const [roundIds, seatIds] = [guestSeats.map(({ roundId }) => roundId), guestSeats.map(({ id }) => id)];
  await tx.update(rounds).set({ version: nextVersion }).where(inArray(rounds.id, roundIds));
  const visibility = defaultVisibilityOf(userId);
  await tx
    .update(roundPlayers)
    .set({ userId, guestName: null, tripMemberId: guest.id, claimToken: null, visibility })
    .where(inArray(roundPlayers.id, seatIds));
  for (const roundId of roundIds) changedRoundIds.add(roundId);
  await recomputeHandicaps(tx, [userId]);
}

async function backToGuest({ tx }: TripEdit, member: Member): Promise<void> {
  await tx.update(tripMembers).set({ userId: null, role: 'member' }).where(eq(tripMembers.id, member.id));
}

/** Gives a claimed place, with its cards, back to the guest. Whoever claimed it stays on the trip as themselves. */
export async function undoClaim(edit: TripEdit, member: Member): Promise<void> {
  const { tx, trip, changedRoundIds } = edit;
  const { userId, guestName, role, status } = member;
  if (!userId || !guestName) return;

  const seatedIn = tx
    .select({ id: roundPlayers.roundId })
    .from(roundPlayers)
    .where(and(eq(roundPlayers.tripMemberId, member.id), eq(roundPlayers.userId, userId)));
  const held = await tx.update(rounds).set({ version: nextVersion }).where(inArray(rounds.id, seatedIn)).returning();
  for (const round of held) {
    const earlierHostId = round.formerHostIds.at(-1);
    if (round.hostId === userId && earlierHostId) await setHost(tx, round, earlierHostId);
    changedRoundIds.add(round.id);
  }
  await unseat(
    tx,
    userId,
    held.map(({ id }) => id),
    guestName,
  );

  await backToGuest(edit, member);
  await tx.update(tripMembers).set({ status: 'joined' }).where(eq(tripMembers.id, member.id));
  // Their own index is read only once the guest's rounds have left it.
  await recomputeHandicaps(tx, [userId]);
  await tx
    .insert(tripMembers)
    .values({ id: randomUUID(), tripId: trip.id, userId, role, status, handicapIndex: playingIndexOf(userId) });
  await requireRoomForMembers(edit);
}

export async function joinTrip(edit: TripEdit, userId: string, guestId?: string): Promise<void> {
  const { tx, trip } = edit;
  const members = await readMembers(tx, trip.id);
  const own = members.find((member) => member.userId === userId);
  if (guestId && guestId !== own?.id) {
    const guest = members.filter(isGuest).find(({ id }) => id === guestId);
    if (!guest) throw conflict('guest_claimed', 'That place is no longer free');
    return claimGuest(edit, userId, guest, members);
  }
  if (own && hasJoined(own)) return;

  const id = own?.id ?? randomUUID();
  if (!own) await tx.insert(tripMembers).values({ id, tripId: trip.id, userId, status: 'invited' });
  await admit(edit, id, userId);
  await requireRoomForMembers(edit);
}
