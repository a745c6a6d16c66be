import { FORMER_PLAYER } from '@golf/core/limits';
import { eq } from 'drizzle-orm';
import type { Db } from '../database/database';
import { conflict } from '../http/errors';
import { deleteTrip, handOver } from './details';
import { refreshDrafts } from './drafts';
import { changeTrip, type Announcement, type MemberRow, type TripEdit } from './editing';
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
  if (hasJoined(member)) await refreshDrafts(edit);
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
      await forgetInLineUps(edit, userId);
    });
    announcements.push(announcement);
  }
  return (hub) => announcements.forEach((announce) => announce(hub));
}

async function forgetInLineUps({ tx, trip }: TripEdit, userId: string): Promise<void> {
  const lineUps = await tx.select().from(formerLineUps).where(eq(formerLineUps.tripId, trip.id));
  for (const { id, setup } of lineUps.filter(({ setup }) => setup.players.some((seat) => seat.userId === userId))) {
    const players = setup.players.map((seat) =>
      seat.userId === userId ? { ...seat, userId: null, guestName: FORMER_PLAYER } : seat,
    );
    await tx
      .update(formerLineUps)
      .set({ setup: { ...setup, players } })
      .where(eq(formerLineUps.id, id));
  }
}
