import type { CupInput, MemberChange, MemberInput } from '@golf/core/schemas/trip';
import { MAX_MEMBERS } from '@golf/core/trips/limits';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { blockedIdsOf, maySeat } from '../access/conditions';
import { playingIndexOf } from '../accounts/profile';
import { users } from '../accounts/tables';
import { badInput, conflict, forbidden, notFound } from '../http/errors';
import { nextVersion, roundPlayers, rounds } from '../rounds/tables';
import { refreshDrafts } from './drafts';
import { updateTrip, type TripEdit } from './editing';
import { isOnTrip, readMembers, requirePlayers, type Member } from './roster';
import { tripMembers } from './tables';

/** Rows are kept for those who have gone, so there is a limit on those too. */
const MAX_MEMBERS_EVER = 1000;

/** Call it after adding members. It refuses the whole change if they do not fit. */
export async function requireRoomForMembers({ tx, trip }: TripEdit): Promise<void> {
  const members = await tx.select().from(tripMembers).where(eq(tripMembers.tripId, trip.id));
  if (members.filter(isOnTrip).length > MAX_MEMBERS || members.length > MAX_MEMBERS_EVER) {
    throw conflict('trip_full', `A trip holds at most ${MAX_MEMBERS} members`);
  }
}

async function requireCompanions({ tx, trip }: TripEdit, userIds: string[]): Promise<void> {
  const welcome = sql`${maySeat(users.id, trip.organiserId)} and ${users.id} not in ${blockedIdsOf(trip.organiserId)}`;
  const allowed = await tx.$count(users, and(inArray(users.id, userIds), welcome));
  if (allowed < new Set(userIds).size) throw forbidden('Only a friend can be invited. Send others the join link.');
}

/** A user is invited, and a guest is in at once. Someone who is on the trip already stays as they are. */
export async function addMembers(edit: TripEdit, inputs: MemberInput[]): Promise<void> {
  const { tx, trip } = edit;
  const members = await readMembers(tx, trip.id);
  const rowOf = ({ userId }: MemberInput): Member | undefined =>
    members.find((member) => userId && member.userId === userId);
  const fresh = inputs.filter((input) => {
    const row = rowOf(input);
    return !members.some(({ id }) => id === input.id) && !(row && isOnTrip(row));
  });
  await requireCompanions(
    edit,
    fresh.flatMap(({ userId }) => userId ?? []),
  );

  const newcomers = fresh.filter((input) => !rowOf(input));
  if (newcomers.length > 0) {
    await tx.insert(tripMembers).values(
      newcomers.map(({ id, userId, guestName, handicapIndex }) => ({
        id,
        tripId: trip.id,
        handicapIndex,
        ...(userId ? { userId, status: 'invited' as const } : { guestName, status: 'joined' as const }),
      })),
    );
  }
  for (const input of fresh.filter(rowOf)) {
    await tx
      .update(tripMembers)
      .set({ status: 'invited', handicapIndex: input.handicapIndex })
      .where(eq(tripMembers.id, rowOf(input)!.id));
  }
  await requireRoomForMembers(edit);
}

/** An index that the organiser gave with the invitation stands. Otherwise the user's own is fixed now. */
export async function admit({ tx }: TripEdit, memberId: string, userId: string): Promise<void> {
  await tx
    .update(tripMembers)
    .set({ status: 'joined', handicapIndex: sql`coalesce(${tripMembers.handicapIndex}, ${playingIndexOf(userId)})` })
    .where(eq(tripMembers.id, memberId));
}

export async function requireMember({ tx, trip }: TripEdit, memberId: string): Promise<Member> {
  const member = (await readMembers(tx, trip.id)).find(({ id }) => id === memberId);
  if (!member) throw notFound('member');
  return member;
}

/** Renames the member's seats that no account sits in. */
export async function renameSeats(
  { tx, trip, changedRoundIds }: TripEdit,
  memberId: string,
  guestName: string,
): Promise<void> {
  const own = and(eq(roundPlayers.tripMemberId, memberId), isNull(roundPlayers.userId));
  const held = await tx
    .update(rounds)
    .set({ version: nextVersion })
    .where(
      and(
        eq(rounds.tripId, trip.id),
        inArray(rounds.id, tx.select({ id: roundPlayers.roundId }).from(roundPlayers).where(own)),
      ),
    )
    .returning({ id: rounds.id });
  await tx.update(roundPlayers).set({ guestName }).where(own);
  for (const { id } of held) changedRoundIds.add(id);
}

/** A new index or team reaches the rounds that have not started. */
export async function changeMember(edit: TripEdit, memberId: string, change: MemberChange): Promise<void> {
  const member = await requireMember(edit, memberId);
  if (!isOnTrip(member)) throw notFound('member');
  if (change.guestName && member.userId) throw badInput('guestName', 'Only a guest can be renamed');
  await edit.tx
    .update(tripMembers)
    .set({ ...change, status: member.status })
    .where(eq(tripMembers.id, memberId));
  if (change.guestName && change.guestName !== member.guestName) await renameSeats(edit, memberId, change.guestName);
  if (change.handicapIndex !== undefined || change.team !== undefined) await refreshDrafts(edit);
}

/** Null ends the cup. Someone who has left keeps their team, so that the matches they played still count. */
export async function setCup(edit: TripEdit, cup: CupInput | null): Promise<void> {
  const { tx, trip } = edit;
  const [first = [], second = []] = cup?.teams.map(({ memberIds }) => memberIds) ?? [];
  requirePlayers(await readMembers(tx, trip.id), [first, second], (at) => `teams.${at}.memberIds`);
  await tx
    .update(tripMembers)
    .set({
      team: sql`case when ${inArray(tripMembers.id, first)} then 0 when ${inArray(tripMembers.id, second)} then 1 end`,
    })
    .where(and(eq(tripMembers.tripId, trip.id), cup ? eq(tripMembers.status, 'joined') : undefined));
  await refreshDrafts(await updateTrip(edit, { cupTeamNames: cup && [cup.teams[0].name, cup.teams[1].name] }));
}
