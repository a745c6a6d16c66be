import type { Trip, TripMember } from '@golf/core/schemas/trip';
import type { Group, ItemType, ItineraryItem, TeeSheet } from '@golf/core/schemas/tripItinerary';
import { tripClock } from '@golf/core/trips/localTime';

export const ITEM_TYPES: Record<ItemType, { label: string; icon: string; example: string; usualTime: string }> = {
  tee_time: { label: 'Tee time', icon: 'golf', example: 'Practice nine', usualTime: '09:00' },
  meal: { label: 'Meal', icon: 'silverware-fork-knife', example: 'Welcome dinner', usualTime: '19:30' },
  activity: { label: 'Activity', icon: 'ticket-outline', example: 'Distillery tour', usualTime: '15:00' },
  travel: { label: 'Travel', icon: 'airplane', example: 'Flight in', usualTime: '10:00' },
  lodging: { label: 'Lodging', icon: 'bed-outline', example: 'Check in', usualTime: '16:00' },
};

/** One card of the itinerary: an item, or the tee times of one round that follow each other. */
export type Stop = [ItineraryItem, ...ItineraryItem[]];

export function stopsOf(items: ItineraryItem[]): Stop[] {
  const stops: Stop[] = [];
  for (const item of items) {
    const previous = stops.at(-1);
    if (item.teeSheetId && previous?.[0].teeSheetId === item.teeSheetId) previous.push(item);
    else stops.push([item]);
  }
  return stops;
}

export function isOrganiser({ access }: Pick<Trip, 'access'>): boolean {
  return access === 'organiser';
}

export function takesPart({ access }: Pick<Trip, 'access'>): boolean {
  return access === 'organiser' || access === 'member';
}

/** Those who can be put in a group: everyone but the invited who have yet to answer. */
export function playersOf({ members }: Trip): TripMember[] {
  return members.filter(({ status }) => status === 'joined');
}

export function membersWithIds({ members }: Trip, memberIds: string[]): TripMember[] {
  return memberIds.flatMap((memberId) => members.find(({ id }) => id === memberId) ?? []);
}

export function sittingOut(trip: Trip, groups: string[][]): TripMember[] {
  const playing = new Set(groups.flat());
  return playersOf(trip).filter(({ id }) => !playing.has(id));
}

export function groupsOf({ groups }: TeeSheet): string[][] {
  return groups.map(({ memberIds }) => memberIds);
}

export function hasStarted({ status }: Pick<Group, 'status'>): boolean {
  return status === 'in_progress' || status === 'locked';
}

/** The rounds that a proposal may redraw: those in which no group has gone out. */
export function unstartedSheets({ teeSheets }: Trip): TeeSheet[] {
  return teeSheets.filter(({ groups }) => !groups.some(hasStarted));
}

export function roundName({ teeSheets }: Trip, sheetId: string): string {
  return `Round ${teeSheets.findIndex(({ id }) => id === sheetId) + 1}`;
}

/** A round's tee times go by their course, where each is titled only "Group 2". */
export function stopTitle({ teeSheets }: Trip, { title, teeSheetId }: ItineraryItem): string {
  return teeSheets.find(({ id }) => id === teeSheetId)?.courseName ?? title;
}

/** The day that a new item starts on: today during the trip, else its first. */
export function openingDay({ startDate, endDate, timeZone }: Trip): string {
  const { day } = tripClock(Date.now(), timeZone);
  return day >= startDate && day <= endDate ? day : startDate;
}

export const HOLE_CHOICES = [
  { value: 'all', label: '18 holes' },
  { value: 'front', label: 'Front nine' },
  { value: 'back', label: 'Back nine' },
] as const;
