import { FORMER_PLAYER } from '@golf/core/limits';
import type { Occupant } from '@golf/core/rounds/arrangement';
import type { Visibility } from '@golf/core/schemas/common';
import type { PlayerInput } from '@golf/core/schemas/roundInput';
import { inArray, sql } from 'drizzle-orm';
import { blockedIdsOf, maySeat } from '../access/conditions';
import { playingIndex } from '../accounts/profile';
import { users } from '../accounts/tables';
import { asColumn } from '../database/columns';
import type { Db } from '../database/database';
import { isOnTrip, readMembers, type Member } from '../trips/roster';

export interface NewOccupant extends Occupant {
  visibility: Visibility;
}

/**
 * Looks up who the host is seating. An account that the host may not add sits as a guest,
 * so that a round played offline is never refused over one seat.
 */
export async function findOccupants(
  db: Db,
  hostId: string,
  tripId: string | null,
  players: PlayerInput[],
): Promise<(player: PlayerInput) => NewOccupant> {
  const members = tripId ? (await readMembers(db, tripId)).filter(isOnTrip) : [];
  const memberFor = ({ tripMemberId, userId }: PlayerInput): Member | undefined =>
    members.find((member) => (tripMemberId ? member.id === tripMemberId : userId && member.userId === userId));
  const userIdFor = (player: PlayerInput): string | null => (memberFor(player) ?? player).userId ?? null;

  const accounts = await db
    .select({
      id: users.id,
      name: users.displayName,
      handicapIndex: playingIndex,
      visibility: users.defaultVisibility,
      allowed: asColumn(maySeat(users.id, hostId)),
      blocked: asColumn(sql<boolean>`${users.id} in ${blockedIdsOf(hostId)}`),
    })
    .from(users)
    .where(
      inArray(
        users.id,
        players.flatMap((player) => userIdFor(player) ?? []),
      ),
    );

  return (player) => {
    const member = memberFor(player);
    const tripMemberId = member?.id ?? null;
    const account = accounts.find(({ id }) => id === userIdFor(player));
    // Two who block each other still play their trip's rounds together, and no others.
    if (account?.allowed && (!account.blocked || member?.status === 'joined')) {
      const { id: userId, name, visibility } = account;
      const handicapIndex = member?.handicapIndex ?? account.handicapIndex;
      return { userId, guestName: null, name, tripMemberId, handicapIndex, visibility };
    }
    const deleted = userIdFor(player) !== null && !account;
    const name = deleted ? FORMER_PLAYER : (member?.name ?? player.guestName ?? `Guest ${player.seat}`);
    const handicapIndex = member?.handicapIndex ?? null;
    const visibility = member?.userId ? 'private' : 'public';
    return { userId: null, guestName: name, name, tripMemberId, handicapIndex, visibility };
  };
}
