import type { ItemInput } from '@golf/core/schemas/tripItinerary';
import { MAX_ITEMS, SPARE_DAYS } from '@golf/core/trips/limits';
import { dayAfter } from '@golf/core/trips/localTime';
import { and, eq, sql } from 'drizzle-orm';
import { badInput, conflict } from '../http/errors';
import { emptyDraft, holdDrafts } from './drafts';
import type { TripEdit, TripRow } from './editing';
import { itineraryItems } from './tables';

export function requireTripDay({ startDate, endDate }: TripRow, day: string): void {
  if (day < dayAfter(startDate, -SPARE_DAYS) || day > dayAfter(endDate, SPARE_DAYS)) {
    throw badInput('day', `Must be within ${SPARE_DAYS} days of the trip, which is ${startDate} to ${endDate}`);
  }
}

export async function requireRoomForItems({ tx, trip }: TripEdit): Promise<void> {
  if ((await tx.$count(itineraryItems, eq(itineraryItems.tripId, trip.id))) > MAX_ITEMS) {
    throw conflict('itinerary_full', `An itinerary holds at most ${MAX_ITEMS} items`);
  }
}

export async function saveItem(edit: TripEdit, id: string, input: ItemInput): Promise<void> {
  const { tx, trip } = edit;
  const [saved] = await tx
    .select()
    .from(itineraryItems)
    .where(and(eq(itineraryItems.id, id), eq(itineraryItems.tripId, trip.id)));
  if (saved?.day !== input.day) requireTripDay(trip, input.day);
  if (saved?.teeSheetId && (saved.day !== input.day || input.type !== 'tee_time')) {
    throw badInput(
      saved.day === input.day ? 'type' : 'day',
      "A group's tee time stays with its round. Edit the round.",
    );
  }

  const columns = {
    ...input,
    placeName: input.placeName || null,
    lat: input.lat ?? null,
    lng: input.lng ?? null,
    notes: input.notes || null,
    position: saved?.day === input.day && saved.time === input.time ? saved.position : null,
  };
  if (saved) {
    await tx.update(itineraryItems).set(columns).where(eq(itineraryItems.id, id));
  } else {
    await tx.insert(itineraryItems).values({ ...columns, id, tripId: trip.id });
    await requireRoomForItems(edit);
  }
}

/** Frees the players of tee times that have gone. A round that has started stays on the trip. */
export async function dissolveGroups(edit: TripEdit, items: { roundId: string | null }[]): Promise<void> {
  if (items.every(({ roundId }) => roundId === null)) return;
  const drafts = await holdDrafts(edit);
  for (const draft of items.flatMap(({ roundId }) => drafts.get(roundId ?? '') ?? [])) await emptyDraft(edit, draft);
}

export async function deleteItem(edit: TripEdit, id: string): Promise<void> {
  const deleted = await edit.tx
    .delete(itineraryItems)
    .where(and(eq(itineraryItems.id, id), eq(itineraryItems.tripId, edit.trip.id)))
    .returning();
  await dissolveGroups(edit, deleted);
}

/** An item of the day that is not listed, as one added meanwhile, falls in by its time. */
export async function orderDay({ tx, trip }: TripEdit, day: string, itemIds: string[]): Promise<void> {
  await tx
    .update(itineraryItems)
    .set({ position: sql`array_position(string_to_array(${itemIds.join()}, ',')::uuid[], ${itineraryItems.id})` })
    .where(and(eq(itineraryItems.tripId, trip.id), eq(itineraryItems.day, day)));
}
