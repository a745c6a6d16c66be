/** A trip keeps days and wall-clock times, and its zone turns them into instants. */
import { tzOffset } from '@date-fns/tz';

export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    // Newer engines also take a bare offset, which knows nothing of clock changes and which older phones refuse.
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}

function offsetMs(timeZone: string, at: number): number {
  const minutes = tzOffset(timeZone, new Date(at));
  // An older phone may not know a zone's newest name. Its own zone is right once it is on the trip.
  return Math.round((Number.isNaN(minutes) ? -new Date(at).getTimezoneOffset() : minutes) * MINUTE_MS);
}

/** As in RFC 5545, a time that the clocks pass twice is the first, and one that they skip is read on the old clock. */
export function tripInstant(day: string, time: string, timeZone: string): string {
  const wall = Date.parse(`${day}T${time}:00Z`);
  const [before, after] = [offsetMs(timeZone, wall - DAY_MS), offsetMs(timeZone, wall + DAY_MS)];
  const holds = (offset: number): boolean => offsetMs(timeZone, wall - offset) === offset;
  const offset = before === after || holds(before) || !holds(after) ? before : after;
  return new Date(wall - offset).toISOString();
}

/** What a calendar and a clock on the trip show at an instant. */
export function tripClock(instant: string | number, timeZone: string): { day: string; time: string } {
  const at = new Date(instant).getTime();
  const wall = new Date(at + offsetMs(timeZone, at)).toISOString();
  return { day: wall.slice(0, 10), time: wall.slice(11, 16) };
}

export function daysBetween(first: string, last: string): number {
  return (Date.parse(last) - Date.parse(first)) / DAY_MS;
}

export function dayAfter(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The tee time of the group at `position`, counted from 0, or null if that is past midnight. */
export function slotTime(firstTime: string, intervalMinutes: number, position: number): string | null {
  const at = Date.parse(`1970-01-01T${firstTime}:00Z`) + position * intervalMinutes * MINUTE_MS;
  return at < DAY_MS ? new Date(at).toISOString().slice(11, 16) : null;
}
