import type { TripChange, TripInput } from '@golf/core/schemas/trip';
import { MAX_TRIP_DAYS } from '@golf/core/trips/limits';
import { dayAfter, daysBetween, tripClock } from '@golf/core/trips/localTime';
import { and, eq, gt, ne, not, notInArray, or, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { tripIdsOf } from '../access/conditions';
import { defaultVisibilityOf, playingIndexOf } from '../accounts/profile';
import type { Db } from '../database/database';
import { badInput, conflict, idInUse } from '../http/errors';
import { nextVersion, rounds } from '../rounds/tables';
import { refreshDrafts, rehostDrafts } from './drafts';
import { updateTrip, type TripEdit, type TripRow } from './editing';
import { stopsOf } from './itinerary';
import { clearDrafts, isSeated, isStale } from './strayDrafts';
import { itineraryItems, teeSheets, tripMembers, trips } from './tables';
import { zoneAt } from './timeZones';

function requireDates({ startDate, endDate }: Pick<TripRow, 'startDate' | 'endDate'>): void {
  const days = daysBetween(startDate, endDate) + 1;
  if (days < 1) throw badInput('endDate', 'Must not be before the first day');
  if (days > MAX_TRIP_DAYS) throw badInput('endDate', `A trip lasts at most ${MAX_TRIP_DAYS} days`);
}

/** Makes a trip with its organiser on it. A repeat does nothing. */
export async function createTrip(tx: Db, userId: string, input: TripInput): Promise<void> {
  requireDates(input);
  const created = await tx
    .insert(trips)
    .values({
      ...input,
      organiserId: userId,
      timeZone: input.timeZone ?? (await zoneAt(input)),
      visibility: input.visibility ?? defaultVisibilityOf(userId),
    })
    .onConflictDoNothing()
    .returning({ id: trips.id });
  if (created.length === 0) {
    const own = await tx.$count(trips, and(eq(trips.id, input.id), sql`${trips.id} in ${tripIdsOf(userId)}`));
    if (own === 0) throw idInUse();
    return;
  }
  await tx.insert(tripMembers).values({
    id: randomUUID(),
    tripId: input.id,
    userId,
    role: 'organiser',
    status: 'joined',
    handicapIndex: playingIndexOf(userId),
  });
}

export async function handOver(edit: TripEdit, userId: string): Promise<TripEdit> {
  const { tx, trip } = edit;
  const ofTrip = eq(tripMembers.tripId, trip.id);
  await tx.update(tripMembers).set({ role: 'member' }).where(ofTrip);
  const heirs = await tx
    .update(tripMembers)
    .set({ role: 'organiser' })
    .where(and(ofTrip, eq(tripMembers.userId, userId), eq(tripMembers.status, 'joined')))
    .returning();
  if (heirs.length === 0) throw badInput('organiserId', 'The organiser must be a member with an account');
  const handed = await updateTrip(edit, { organiserId: userId });
  await rehostDrafts(handed);
  return handed;
}

/** A round that has started stays on the day that it was played. */
async function moveItinerary(edit: TripEdit, days: number): Promise<void> {
  const { tx, trip } = edit;
  const started = (await stopsOf(tx, trip.id)).filter(({ status }) => status && status !== 'draft');
  const fixedSheetIds = started.flatMap(({ teeSheetId }) => teeSheetId ?? []);
  const { teeSheetId } = itineraryItems;
  await tx
    .update(itineraryItems)
    .set({ day: sql`${itineraryItems.day} + ${days}::int` })
    .where(
      and(eq(itineraryItems.tripId, trip.id), or(sql`${teeSheetId} is null`, notInArray(teeSheetId, fixedSheetIds))),
    );
  await tx
    .update(teeSheets)
    .set({ day: sql`${teeSheets.day} + ${days}::int` })
    .where(and(eq(teeSheets.tripId, trip.id), notInArray(teeSheets.id, fixedSheetIds)));
  const played = await tx
    .select({ date: rounds.date })
    .from(rounds)
    .where(and(eq(rounds.tripId, trip.id), ne(rounds.status, 'draft')));
  const uncountedDays = trip.uncountedDays.map((day) =>
    played.some(({ date }) => date === day) ? day : dayAfter(day, days),
  );
  await refreshDrafts(await updateTrip(edit, { uncountedDays }));
}

export async function changeDetails(edit: TripEdit, { organiserId, moveItems, ...columns }: TripChange): Promise<void> {
  const before = edit.trip;
  const after = { ...before, ...columns };
  requireDates(after);
  const moved = after.lat !== before.lat || after.lng !== before.lng;
  const timeZone = columns.timeZone ?? (moved ? await zoneAt(after) : before.timeZone);
  const changed = await updateTrip(edit, { ...columns, timeZone });
  const shift = daysBetween(before.startDate, after.startDate);
  if (moveItems && shift !== 0) await moveItinerary(changed, shift);
  if (organiserId && organiserId !== before.organiserId) await handOver(changed, organiserId);
}

export async function countDay(edit: TripEdit, day: string, counted: boolean): Promise<void> {
  const others = edit.trip.uncountedDays.filter((other) => other !== day);
  if (!counted && others.length >= 2 * MAX_TRIP_DAYS) throw conflict('too_many_days', 'Too many days do not count');
  await updateTrip(edit, { uncountedDays: counted ? others : [...others, day].sort() });
}

/** The rounds stay with their players, and so do the drafts on which a group may be playing. */
export async function deleteTrip({ tx, trip }: TripEdit): Promise<void> {
  const ofTrip = eq(rounds.tripId, trip.id);
  const today = tripClock(Date.now(), trip.timeZone).day;
  await clearDrafts(tx, and(ofTrip, or(gt(rounds.date, today), isStale, not(isSeated))));
  await tx.update(rounds).set({ tripId: null, version: nextVersion }).where(ofTrip);
  await tx.delete(trips).where(eq(trips.id, trip.id));
}
