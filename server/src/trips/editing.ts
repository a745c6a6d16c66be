import type { RealtimeEvent } from '@golf/core/schemas/events';
import { and, eq, inArray } from 'drizzle-orm';
import { requireTrip, type TripAccess } from '../access/checks';
import type { Db } from '../database/database';
import type { Hub } from '../realtime/hub';
import type { Services } from '../services';
import { tripMembers, trips } from './tables';

export type TripRow = typeof trips.$inferSelect;
export type MemberRow = typeof tripMembers.$inferSelect;

/** A change to one trip, in a transaction. */
export interface TripEdit {
  tx: Db;
  trip: TripRow;
  /** The rounds that the change touched, which phones must read again. */
  changedRoundIds: Set<string>;
}

/** Tells phones of a change. Call it once the transaction has committed. */
export type Announcement = (hub: Hub) => void;

async function peopleOn(tx: Db, tripId: string): Promise<{ joined: string[]; invited: string[] }> {
  const members = await tx
    .select({ userId: tripMembers.userId, status: tripMembers.status })
    .from(tripMembers)
    .where(and(eq(tripMembers.tripId, tripId), inArray(tripMembers.status, ['joined', 'invited'])));
  const withStatus = (wanted: string): string[] =>
    members.flatMap(({ userId, status }) => (status === wanted && userId) || []);
  return { joined: withStatus('joined'), invited: withStatus('invited') };
}

const outwardLook = (trip?: TripRow): string =>
  JSON.stringify([trip?.name, trip?.startDate, trip?.endDate, trip?.locationName, trip?.organiserId]);

/** Holds the trip while `change` runs, and works out from the difference who must hear what. */
export async function changeTrip(
  tx: Db,
  tripId: string,
  change: (edit: TripEdit) => Promise<void>,
): Promise<Announcement> {
  const [trip] = await tx.select().from(trips).where(eq(trips.id, tripId)).for('no key update');
  if (!trip) return () => undefined;
  const before = await peopleOn(tx, tripId);
  const changedRoundIds = new Set<string>();
  await change({ tx, trip, changedRoundIds });
  const [changed] = await tx.select().from(trips).where(eq(trips.id, tripId));
  const after = await peopleOn(tx, tripId);

  const isOn = (userId: string): boolean => after.joined.includes(userId) || after.invited.includes(userId);
  const newlyInvited = after.invited.filter((userId) => !before.invited.includes(userId));
  // An invitee sees only the trip's outside, and hears only of changes to that.
  const waiting = outwardLook(trip) === outwardLook(changed) ? [] : after.invited;
  const events: [string[], RealtimeEvent][] = [
    ...[...changedRoundIds].map((roundId): [string[], RealtimeEvent] => [
      after.joined,
      { type: 'round.updated', roundId, tripId },
    ]),
    [[...after.joined, ...waiting], { type: 'trip.updated', tripId }],
    [newlyInvited, { type: 'trip.invited', tripId, tripName: trip.name }],
    [[...before.joined, ...before.invited].filter((userId) => !isOn(userId)), { type: 'trip.removed', tripId }],
  ];
  return (hub) => {
    for (const [userIds, event] of events) if (userIds.length > 0) hub.publish(userIds, event);
  };
}

/** One user's change to a trip. Their right to it is checked while the trip is held. */
export async function editTrip(
  { db, hub }: Services,
  userId: string,
  tripId: string,
  need: Parameters<typeof requireTrip>[3],
  change: (edit: TripEdit, access: TripAccess) => Promise<unknown>,
): Promise<void> {
  const announce = await db.transaction(async (tx) => {
    await tx.select({ id: trips.id }).from(trips).where(eq(trips.id, tripId)).for('no key update');
    const access = await requireTrip(tx, userId, tripId, need);
    return changeTrip(tx, tripId, async (edit) => void (await change(edit, access)));
  });
  announce(hub);
}

/** Changes columns of the trip, and gives the edit that sees them. */
export async function updateTrip(edit: TripEdit, columns: Partial<TripRow>): Promise<TripEdit> {
  const { tx, trip } = edit;
  const [updated] = await tx
    .update(trips)
    .set({ ...columns, organiserId: columns.organiserId ?? trip.organiserId })
    .where(eq(trips.id, trip.id))
    .returning();
  return { ...edit, trip: updated! };
}
