import { GAMES } from '@golf/core/games/registry';
import type { TeeSet } from '@golf/core/schemas/course';
import type { GroupInput, TeeSheetInput } from '@golf/core/schemas/tripItinerary';
import { MAX_GROUP_SIZE, MAX_TEE_SHEETS } from '@golf/core/trips/limits';
import { slotTime } from '@golf/core/trips/localTime';
import { and, eq, inArray } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { readCourses } from '../courses/read';
import { badInput, conflict, notFound } from '../http/errors';
import { holdDrafts, seatGroup, type SheetRow } from './drafts';
import type { TripEdit } from './editing';
import { dissolveGroups, requireRoomForItems, requireTripDay } from './items';
import { stopsOf, type Stop } from './itinerary';
import { hasJoined, readMembers, requirePlayers, type Member } from './roster';
import { itineraryItems, teeSheets } from './tables';

interface Venue {
  name: string;
  lat: number | null;
  lng: number | null;
  teeSets: TeeSet[];
}

const hasStarted = ({ status }: Stop): boolean => status === 'in_progress' || status === 'locked';

/** The course as it is now, else as the sheet remembers it: a new organiser may not see the last one's own course. */
async function venueOf({ tx, trip }: TripEdit, courseId: string, saved?: SheetRow, stop?: Stop): Promise<Venue> {
  const [course] = await readCourses(tx, trip.organiserId, [courseId]);
  const remembered = saved?.courseId === courseId ? saved : undefined;
  if (course) return { ...course, teeSets: [...course.teeSets, ...(remembered?.tees ?? [])] };
  if (!remembered) throw notFound('course');
  return { name: remembered.courseName, lat: stop?.lat ?? null, lng: stop?.lng ?? null, teeSets: remembered.tees };
}

function teesInUse(input: TeeSheetInput, venue: Venue): TeeSet[] {
  const tees = [...new Set([input.teeSetId, ...Object.values(input.memberTees)])].map((teeSetId) => {
    const tee = venue.teeSets.find(({ id }) => id === teeSetId);
    if (!tee) throw badInput(teeSetId === input.teeSetId ? 'teeSetId' : 'memberTees', 'This course has no such tee');
    const { id, name, pars, rating, slope, strokeIndex, yardages } = tee;
    return { id, name, pars, rating, slope, strokeIndex, yardages };
  });
  const holeCount = tees[0]!.pars.length;
  if (holeCount === 9 && input.holes === 'back') throw badInput('holes', 'A nine-hole tee has no back nine');
  const nassau = input.games.some(({ type }) => type === 'nassau');
  const problem = nassau && GAMES.nassau.problem([['a'], ['b']], input.holes === 'all' ? holeCount : 9);
  if (problem) throw badInput('games', problem);
  return tees;
}

/** A started round belongs to its players, so saving the sheet can neither move it nor take anyone off it. */
function requireStartedUnchanged(input: TeeSheetInput, saved: SheetRow, stops: Stop[], members: Member[]): void {
  const listed = (ids: (string | null)[]): string =>
    members
      .filter((member) => hasJoined(member) && ids.includes(member.id))
      .map(({ id }) => id)
      .join();
  for (const stop of stops.filter(hasStarted)) {
    const name = `Group ${(stop.slot ?? 0) + 1}`;
    if (input.day !== saved.day || input.courseId !== saved.courseId) {
      throw conflict('group_started', `${name} has started, so the day and the course cannot change`);
    }
    const group = input.groups.find(({ id }) => id === stop.id);
    if (!group || listed(group.memberIds) !== listed(stop.seats.map(({ memberId }) => memberId))) {
      throw conflict('group_started', `${name} has started. Its players can be changed on its scorecard.`);
    }
  }
}

/** A started group is taken as it is, since its host may have added anyone on its scorecard. */
function requireLineUps(groups: GroupInput[], startedIds: string[], members: Member[]): void {
  const fieldOf = (at: number): string => `groups.${at}.memberIds`;
  const waiting = groups.map(({ id, memberIds }) => (startedIds.includes(id) ? [] : memberIds));
  const crowded = waiting.findIndex(({ length }) => length > MAX_GROUP_SIZE);
  if (crowded !== -1) throw badInput(fieldOf(crowded), `A group holds at most ${MAX_GROUP_SIZE} players`);
  const onCourse = new Set(groups.flatMap(({ id, memberIds }) => (startedIds.includes(id) ? memberIds : [])));
  requirePlayers(members, [[...onCourse], ...waiting], (at) => (at === 0 ? 'groups' : fieldOf(at - 1)));
}

function timesOf({ groups, firstTime, intervalMinutes }: TeeSheetInput): string[] {
  return groups.map((group, at) => {
    if (groups.findIndex(({ id }) => id === group.id) !== at) throw badInput(`groups.${at}.id`, 'Two groups share it');
    const time = group.time ?? slotTime(firstTime, intervalMinutes, at);
    if (!time) throw badInput('firstTime', `Group ${at + 1} would go out after midnight`);
    return time;
  });
}

async function saveSheetRow(edit: TripEdit, sheet: SheetRow, isNew: boolean): Promise<void> {
  const { tx, trip } = edit;
  if (!isNew) return void (await tx.update(teeSheets).set(sheet).where(eq(teeSheets.id, sheet.id)));
  if ((await tx.$count(teeSheets, eq(teeSheets.tripId, trip.id))) >= MAX_TEE_SHEETS) {
    throw conflict('too_many_rounds', `A trip holds at most ${MAX_TEE_SHEETS} rounds`);
  }
  await tx.insert(teeSheets).values(sheet);
}

/** Saves one round of the trip: its tee times as itinerary items, and each group's card as a draft. */
export async function saveTeeSheet(edit: TripEdit, id: string, input: TeeSheetInput): Promise<void> {
  const { tx, trip } = edit;
  const drafts = await holdDrafts(edit);
  const members = await readMembers(tx, trip.id);
  const [saved] = await tx
    .select()
    .from(teeSheets)
    .where(and(eq(teeSheets.id, id), eq(teeSheets.tripId, trip.id)));
  const stops = (await stopsOf(tx, trip.id)).filter(({ teeSheetId }) => teeSheetId === id);
  const items = await tx.select().from(itineraryItems).where(eq(itineraryItems.teeSheetId, id));

  const { groups, ...columns } = input;
  if (saved?.day !== input.day) requireTripDay(trip, input.day);
  if (saved) requireStartedUnchanged(input, saved, stops, members);
  const startedIds = stops.filter(hasStarted).map((stop) => stop.id);
  requireLineUps(groups, startedIds, members);
  const times = timesOf(input);
  const venue = await venueOf(edit, input.courseId, saved, stops[0]);
  const sheet = { ...columns, id, tripId: trip.id, courseName: venue.name, tees: teesInUse(input, venue) };
  await saveSheetRow(edit, sheet, !saved);

  const dropped = items.filter((item) => !groups.some((group) => group.id === item.id));
  const droppedIds = dropped.map((item) => item.id);
  await tx.delete(itineraryItems).where(inArray(itineraryItems.id, droppedIds));
  await dissolveGroups(edit, dropped);

  for (const [slot, group] of groups.entries()) {
    const item = items.find((candidate) => candidate.id === group.id);
    const started = startedIds.includes(group.id);
    const draft = drafts.get(item?.roundId ?? '');
    const players = group.memberIds.map((memberId) => members.find((member) => member.id === memberId)!);
    const roundId = started || draft ? item!.roundId : players.length > 0 ? randomUUID() : null;
    if (roundId && !started) await seatGroup(edit, sheet, roundId, players, draft);

    const [day, time] = [input.day, times[slot]!];
    const teeTime = {
      day,
      time,
      slot,
      roundId,
      title: `Group ${slot + 1}`,
      position: item?.day === day && item.time === time ? item.position : null,
      // A place that the organiser gave the tee time stands until the course changes.
      ...((item?.lat ?? null) === null || saved?.courseId !== input.courseId
        ? { placeName: venue.name, lat: venue.lat, lng: venue.lng }
        : {}),
    };
    if (item) await tx.update(itineraryItems).set(teeTime).where(eq(itineraryItems.id, item.id));
    else
      await tx
        .insert(itineraryItems)
        .values({ ...teeTime, id: group.id, tripId: trip.id, teeSheetId: id, type: 'tee_time' });
  }
  await requireRoomForItems(edit);
}

export async function deleteTeeSheet(edit: TripEdit, id: string): Promise<void> {
  const { tx, trip } = edit;
  const items = await tx
    .delete(itineraryItems)
    .where(and(eq(itineraryItems.teeSheetId, id), eq(itineraryItems.tripId, trip.id)))
    .returning();
  await tx.delete(teeSheets).where(and(eq(teeSheets.id, id), eq(teeSheets.tripId, trip.id)));
  await dissolveGroups(edit, items);
}
