/** Reads itineraries, with what follows from them: instants, drives, groups and when to leave. */
import { pointOf } from '@golf/core/places/distance';
import type { RoundStatus } from '@golf/core/schemas/round';
import type { ItineraryItem, MyTeeTime } from '@golf/core/schemas/tripItinerary';
import {
  departurePoint,
  inItineraryOrder,
  lateMinutes,
  MINUTES_A_NINE,
  WARM_UP_MINUTES,
} from '@golf/core/trips/itinerary';
import { MINUTE_MS, tripClock, tripInstant } from '@golf/core/trips/localTime';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Config } from '../config';
import type { Db } from '../database/database';
import { drivesBetween } from '../places/drives';
import { seatName } from '../rounds/load';
import { rounds } from '../rounds/tables';
import { itineraryItems, teeSheets, trips } from './tables';

export type Stop = typeof itineraryItems.$inferSelect & {
  startAt: string;
  timeZone: string;
  /** How long it lasts, or 0 where that is not known. */
  minutes: number;
  courseName: string | null;
  status: RoundStatus | null;
  seats: { memberId: string | null; userId: string | null; name: string }[];
};

/** Each trip's items, in itinerary order. */
export async function readStops(db: Db, tripIds: string[]): Promise<Map<string, Stop[]>> {
  const rows = await db
    .select({
      ...getTableColumns(itineraryItems),
      roundId: rounds.id,
      status: rounds.status,
      timeZone: trips.timeZone,
      courseName: teeSheets.courseName,
      nines: sql<number | null>`case when ${teeSheets.holes} <> 'all' then 1
        else jsonb_array_length(${teeSheets.tees} -> 0 -> 'pars') / 9 end`,
      seats: sql<Stop['seats']>`(select coalesce(json_agg(player), '[]') from (
        select trip_member_id "memberId", user_id "userId", ${seatName} "name"
        from round_players where round_id = ${rounds.id} order by seat) player)`,
    })
    .from(itineraryItems)
    .innerJoin(trips, eq(trips.id, itineraryItems.tripId))
    .leftJoin(teeSheets, eq(teeSheets.id, itineraryItems.teeSheetId))
    .leftJoin(rounds, and(eq(rounds.id, itineraryItems.roundId), eq(rounds.tripId, itineraryItems.tripId)))
    .where(inArray(itineraryItems.tripId, tripIds))
    .orderBy(itineraryItems.slot, itineraryItems.arrival);

  const stops = rows.map(({ nines, ...row }) => ({
    ...row,
    ...(row.seats.length === 0 && { roundId: null, status: null }),
    startAt: tripInstant(row.day, row.time, row.timeZone),
    minutes: (nines ?? 0) * MINUTES_A_NINE,
  }));
  return new Map(tripIds.map((id) => [id, inItineraryOrder(stops.filter(({ tripId }) => tripId === id))]));
}

export async function stopsOf(db: Db, tripId: string): Promise<Stop[]> {
  return (await readStops(db, [tripId])).get(tripId) ?? [];
}

/** It may wait for the routing service, so call it outside a transaction. */
export async function withDrives(
  config: Config,
  stops: Stop[],
): Promise<{ items: ItineraryItem[]; routingDown: boolean }> {
  const placed = stops.filter(pointOf);
  const drives = await drivesBetween(
    config,
    placed.flatMap((stop) => pointOf(stop) ?? []),
  );
  const legs = new Map(drives.map((drive, at) => [placed[at + 1], { drive, from: placed[at]! }]));
  const items = stops.map((stop) => {
    const leg = legs.get(stop);
    return {
      ...stop,
      driveMinutes: leg?.drive.minutes ?? null,
      driveEstimated: leg?.drive.estimated ?? false,
      lateMinutes: leg ? lateMinutes(leg.from.startAt, leg.from.minutes, leg.drive.minutes, stop.startAt) : 0,
    };
  });
  return { items, routingDown: drives.some(({ serviceDown }) => serviceDown) };
}

async function whenToLeave(config: Config, stops: Stop[], teeTime: Stop): Promise<MyTeeTime['leave']> {
  const origin = departurePoint(stops, teeTime);
  const [from, to] = [origin && pointOf(origin), pointOf(teeTime)];
  const [drive] = from && to ? await drivesBetween(config, [from, to]) : [];
  if (!origin || !drive) return null;
  const at = Date.parse(teeTime.startAt) - (drive.minutes + WARM_UP_MINUTES) * MINUTE_MS;
  return {
    at: new Date(at).toISOString(),
    time: tripClock(at, teeTime.timeZone).time,
    from: origin.placeName ?? origin.title,
    driveMinutes: drive.minutes,
    estimated: drive.estimated,
  };
}

export function teeTimesOf(config: Config, stops: Stop[], userId: string): Promise<MyTeeTime[]> {
  const mine = stops.filter(({ status, seats }) => status !== 'locked' && seats.some((seat) => seat.userId === userId));
  return Promise.all(
    mine
      .sort((a, b) => a.startAt.localeCompare(b.startAt))
      .map(async (stop) => ({
        ...stop,
        itemId: stop.id,
        roundId: stop.roundId!,
        status: stop.status!,
        courseName: stop.courseName ?? stop.title,
        partnerNames: stop.seats.filter((seat) => seat.userId !== userId).map(({ name }) => name),
        leave: await whenToLeave(config, stops, stop),
      })),
  );
}
