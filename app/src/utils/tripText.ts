import { formatHandicap } from '@golf/core/handicap/handicapText';
import type { TripMember, TripSummary } from '@golf/core/schemas/trip';
import type { MyTeeTime } from '@golf/core/schemas/tripItinerary';
import { sum } from '@golf/core/scoring/arithmetic';
import { counted } from '@golf/core/scoring/format';
import { daysBetween, MINUTE_MS, tripClock } from '@golf/core/trips/localTime';
import { formatDay } from './dates';

type TripDates = Pick<TripSummary, 'startDate' | 'endDate' | 'timeZone'>;

/** "Today" and "Tomorrow" are the trip's, wherever the phone is. */
export function tripDayName(day: string, timeZone: string, nowMs: number): string {
  return ['Yesterday', 'Today', 'Tomorrow'][daysBetween(tripClock(nowMs, timeZone).day, day) + 1] ?? formatDay(day);
}

/** "In 12 days", "Day 2 of 4", or null once the trip is over. */
export function tripProgress({ startDate, endDate, timeZone }: TripDates, nowMs: number): string | null {
  const { day } = tripClock(nowMs, timeZone);
  if (day > endDate) return null;
  const daysToGo = daysBetween(day, startDate);
  if (daysToGo > 0) return daysToGo === 1 ? 'Tomorrow' : `In ${daysToGo} days`;
  return startDate === endDate ? 'Today' : `Day ${1 - daysToGo} of ${daysBetween(startDate, endDate) + 1}`;
}

/** "25 min", "1 h 5 min". */
export function formatMinutes(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours > 0 && `${hours} h`, (rest > 0 || hours === 0) && `${rest} min`].filter(Boolean).join(' ');
}

export function driveText(minutes: number, estimated: boolean): string {
  return `${formatMinutes(minutes)} drive${estimated ? ' (estimate)' : ''}`;
}

const COUNTDOWN_MINUTES = 90;

/** "Leave by 07:15", which counts down as the time nears. Null once the tee time has come. */
export function leaveText({ leave, startAt }: MyTeeTime, nowMs: number): string | null {
  if (!leave || Date.parse(startAt) <= nowMs) return null;
  const minutes = Math.ceil((Date.parse(leave.at) - nowMs) / MINUTE_MS);
  if (minutes <= 0) return 'Leave now';
  return `Leave by ${leave.time}${minutes <= COUNTDOWN_MINUTES ? `, in ${formatMinutes(minutes)}` : ''}`;
}

/** Cup points: "3½", "½", "0". */
export function formatCupPoints(points: number): string {
  return Number.isInteger(points) ? String(points) : `${Math.floor(points) || ''}½`;
}

/** "America/New_York" reads as "New York". */
export function zoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** "4 players · average 12.4", over those who have an index. */
export function describeField(members: Pick<TripMember, 'handicapIndex'>[]): string {
  const indexes = members.flatMap(({ handicapIndex }) => handicapIndex ?? []);
  const size = counted(members.length, 'player');
  if (indexes.length === 0) return size;
  return `${size} · average ${formatHandicap(Math.round((sum(indexes) * 10) / indexes.length) / 10)}`;
}

/** When something happened, on the trip's clock: "Today 14:32". */
export function tripMoment(instant: string, timeZone: string, nowMs: number): string {
  const { day, time } = tripClock(instant, timeZone);
  return `${tripDayName(day, timeZone, nowMs)} ${time}`;
}
