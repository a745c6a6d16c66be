import type { Trip } from '../schemas/trip';
import type { ItineraryItem, MyTeeTime } from '../schemas/tripItinerary';
import { dayAfter, daysBetween, MINUTE_MS } from './localTime';

/** How long before a tee time a player should be at the course. */
export const WARM_UP_MINUTES = 30;

/** A brisk round, so that only a drive that cannot fit is warned of. */
export const MINUTES_A_NINE = 120;

/** How long after its tee time an unlocked round is still the one to show. */
const ROUND_STILL_ON_MS = 6 * 60 * MINUTE_MS;

interface Ordered {
  day: string;
  time: string;
  /** Where the organiser moved it within its day. */
  position: number | null;
}

/** Moved items keep their order. Any other goes after the last one of its day that is no later than it. */
export function inItineraryOrder<Item extends Ordered>(items: Item[]): Item[] {
  const days = new Map<string, Item[]>([...new Set(items.map(({ day }) => day))].sort().map((day) => [day, []]));
  const moved = items.filter(({ position }) => position !== null).sort((a, b) => a.position! - b.position!);
  for (const item of moved) days.get(item.day)!.push(item);
  for (const item of items.filter(({ position }) => position === null)) {
    const day = days.get(item.day)!;
    day.splice(day.findLastIndex(({ time }) => time <= item.time) + 1, 0, item);
  }
  return [...days.values()].flat();
}

export interface ItineraryDay {
  day: string;
  /** The day is outside the trip's dates, and shown because it has items. */
  outside: boolean;
  items: ItineraryItem[];
}

export function itineraryDays({
  startDate,
  endDate,
  items,
}: Pick<Trip, 'startDate' | 'endDate' | 'items'>): ItineraryDay[] {
  const tripDays = Array.from({ length: daysBetween(startDate, endDate) + 1 }, (_, at) => dayAfter(startDate, at));
  return [...new Set([...tripDays, ...items.map(({ day }) => day)])].sort().map((day) => ({
    day,
    outside: day < startDate || day > endDate,
    items: items.filter((item) => item.day === day),
  }));
}

/** By how much a drive overruns the time between two items. `busyMinutes` is how long the first is known to last. */
export function lateMinutes(fromStart: string, busyMinutes: number, driveMinutes: number, toStart: string): number {
  if (driveMinutes === 0) return 0;
  const gap = (Date.parse(toStart) - Date.parse(fromStart)) / MINUTE_MS - busyMinutes;
  return Math.max(0, Math.ceil(driveMinutes - gap));
}

type Stop = Pick<ItineraryItem, 'day' | 'type' | 'lat' | 'teeSheetId'>;

/**
 * Where a player sets off from for a tee time: the day's last place before it, else the latest lodging.
 * `items` are in itinerary order.
 */
export function departurePoint<Item extends Stop>(items: Item[], teeTime: Item): Item | undefined {
  const earlier = items
    .slice(0, items.indexOf(teeTime))
    .filter(({ lat, teeSheetId }) => lat !== null && teeSheetId !== teeTime.teeSheetId);
  return earlier.findLast(({ day }) => day === teeTime.day) ?? earlier.findLast(({ type }) => type === 'lodging');
}

/** The round that the player is out on, else the next to come. */
export function nextTeeTime(teeTimes: MyTeeTime[], nowMs: number): MyTeeTime | null {
  const current = teeTimes.filter(({ startAt }) => Date.parse(startAt) + ROUND_STILL_ON_MS > nowMs);
  const due = current.findLast(({ startAt }) => Date.parse(startAt) - WARM_UP_MINUTES * MINUTE_MS <= nowMs);
  return due ?? current[0] ?? null;
}
