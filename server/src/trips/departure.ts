import { FORMER_PLAYER } from '@golf/core/limits';
import type { PlayerInput } from '@golf/core/schemas/roundInput';
import { eq } from 'drizzle-orm';
import type { Db } from '../database/database';
import { conflict } from '../http/errors';
import { deleteTrip, handOver } from './details';
import { leaveDrafts } from './drafts';
import { changeTrip, type Announcement, type MemberRow, type TripEdit } from './editing';
import { renameSeats } from './members';
import { hasJoined, isOnTrip, readMembers } from './roster';
import { formerLineUps, tripMembers } from './tables';

/** The member with an account who has been on the trip longest, other than its organiser. */
async function heirOf({ tx, trip }: TripEdit): Promise<string | undefined> {
  const members = (await readMembers(tx, trip.id)).filter(hasJoined);
  return members.flatMap(({ userId }) => userId ?? []).find((userId) => userId !== trip.organiserId);
}

/** The member loses their place in groups that have not started. The rounds that they played stay as they are. */
export async function depart(edit: TripEdit, member: MemberRow, status: 'left' | 'removed'): Promise<void> {
  if (!isOnTrip(member)) return;
  if (member.userId === edit.trip.organiserId) {
    const heir = await heirOf(edit);
    if (!heir) throw conflict('last_account', 'Nobody else on this trip has an account. Delete it instead.');
    return depart(await handOver(edit, heir), member, status);
  }
  await edit.tx.update(tripMembers).set({ status }).where(eq(tripMembers.id, member.id));
  if (hasJoined(member)) await leaveDrafts(edit, member.id);
}

/** Takes an account that is being deleted off its trips. Each that it organised passes on, or else is deleted. */
export async function leaveAllTrips(tx: Db, userId: string): Promise<Announcement> {
  const places = await tx.select().from(tripMembers).where(eq(tripMembers.userId, userId)).orderBy(tripMembers.tripId);
  const announcements: Announcement[] = [];
  for (const member of places) {
    const announcement = await changeTrip(tx, member.tripId, async (edit) => {
      if (edit.trip.organiserId === userId && !(await heirOf(edit))) return deleteTrip(edit);
      await depart(edit, member, 'left');
      await tx
        .update(tripMembers)
        .set({ userId: null, guestName: FORMER_PLAYER, handicapIndex: null, adjustmentReason: '' })
        .where(eq(tripMembers.id, member.id));
      // A seat that they gave up earlier still carries their name.
      await renameSeats(edit, member.id, FORMER_PLAYER);
      await forgetInLineUps(edit, member);
    });
    announcements.push(announcement);
  }
  return (hub) => announcements.forEach((announce) => announce(hub));
}

async function forgetInLineUps({ tx, trip }: TripEdit, member: MemberRow): Promise<void> {
  const isTheirs = (seat: PlayerInput): boolean => seat.userId === member.userId || seat.tripMemberId === member.id;
  const lineUps = await tx.select().from(formerLineUps).where(eq(formerLineUps.tripId, trip.id));
  for (const { id, setup } of lineUps.filter(({ setup }) => setup.players.some(isTheirs))) {
    const players = setup.players.map((seat) =>
      isTheirs(seat) ? { ...seat, userId: null, guestName: FORMER_PLAYER } : seat,
    );
    await tx
      .update(formerLineUps)
      .set({ setup: { ...setup, players } })
      .where(eq(formerLineUps.id, id));
  }
}
