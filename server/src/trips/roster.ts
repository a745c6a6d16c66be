import { FORMER_PLAYER } from '@golf/core/limits';
import type { TripMember } from '@golf/core/schemas/trip';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../database/database';
import { badInput } from '../http/errors';
import type { MemberRow } from './editing';
import { tripMembers } from './tables';

export type Member = MemberRow & { name: string };

/** Everyone who is or was on the trip, in the order in which they were added. */
export function readMembers(db: Db, tripId: string): Promise<Member[]> {
  const name = sql<string>`coalesce(${users.displayName}, ${tripMembers.guestName}, ${FORMER_PLAYER})`;
  return db
    .select({ ...getTableColumns(tripMembers), name })
    .from(tripMembers)
    .leftJoin(users, eq(users.id, tripMembers.userId))
    .where(eq(tripMembers.tripId, tripId))
    .orderBy(tripMembers.arrival);
}

export const hasJoined = ({ status }: Pick<MemberRow, 'status'>): boolean => status === 'joined';

export function isOnTrip<Row extends MemberRow>(member: Row): member is Row & Pick<TripMember, 'status'> {
  return member.status === 'joined' || member.status === 'invited';
}

/** Refuses lists that name someone twice, or someone who has not joined. `fieldOf` gives each list's input field. */
export function requirePlayers(members: Member[], lists: string[][], fieldOf: (at: number) => string): void {
  const seen = new Set<string>();
  for (const [at, memberIds] of lists.entries()) {
    for (const memberId of memberIds) {
      const member = members.find(({ id }) => id === memberId);
      if (!member) throw badInput(fieldOf(at), 'Names someone who is not on the trip');
      if (!hasJoined(member)) throw badInput(fieldOf(at), `${member.name} has not joined the trip`);
      if (seen.has(memberId)) throw badInput(fieldOf(at), `${member.name} is listed twice`);
      seen.add(memberId);
    }
  }
}
