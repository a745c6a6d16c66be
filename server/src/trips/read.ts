import { date, id, type Page } from '@golf/core/schemas/common';
import type { Trip, TripFilter, TripSummary } from '@golf/core/schemas/trip';
import type { TeeSheet } from '@golf/core/schemas/tripItinerary';
import { and, asc, desc, eq, getTableColumns, inArray, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { tripIdsOf, tripVisibleTo, visibilityAllows } from '../access/conditions';
import { users } from '../accounts/tables';
import type { Db } from '../database/database';
import { notFound } from '../http/errors';
import { PAGE_LIMIT, pageOf, readCursor } from '../http/paging';
import { tripCoverUrl } from '../media/queries';
import type { Services } from '../services';
import type { TripRow } from './editing';
import { readStops, stopsOf, teeTimesOf, withDrives, type Stop } from './itinerary';
import { hasJoined, isOnTrip, readMembers, type Member } from './roster';
import { teeSheets, tripMembers, trips } from './tables';

type Heading = TripRow & Omit<TripSummary, 'myTeeTimes'> & { myMemberId: string | null; over: boolean };

/** A trip is over once its last day has ended everywhere, which needs no time-zone data in the database. */
const isOver = sql<boolean>`${trips.endDate} < (now() at time zone 'UTC' - interval '12 hours')::date`;

const takesPart = ({ access }: Heading): boolean => access === 'organiser' || access === 'member';

/** The trips that match `where` and that the viewer may see. `trip_members` is the viewer's own row. */
function readHeadings(db: Db, viewerId: string, where: SQL | undefined, orderBy: SQL[] = []): Promise<Heading[]> {
  return db
    .select({
      ...getTableColumns(trips),
      organiserName: users.displayName,
      myMemberId: tripMembers.id,
      access: sql<Trip['access']>`case when ${trips.organiserId} = ${viewerId} then 'organiser'
        when ${tripMembers.status} = 'joined' then 'member'
        when ${tripMembers.status} = 'invited' then 'invitee' else 'outsider' end`,
      memberCount: sql<number>`(select count(*)::int from trip_members m
        where m.trip_id = ${trips.id} and m.status = 'joined')`,
      coverUrl: tripCoverUrl(viewerId),
      over: isOver,
    })
    .from(trips)
    .innerJoin(users, eq(users.id, trips.organiserId))
    .leftJoin(tripMembers, and(eq(tripMembers.tripId, trips.id), eq(tripMembers.userId, viewerId)))
    .where(and(where, or(tripVisibleTo(viewerId), eq(tripMembers.status, 'invited'))))
    .orderBy(...orderBy)
    .limit(PAGE_LIMIT);
}

/** Outsiders are not told who is on a trip, so they find it only under its organiser. */
function tripsOf(userId: string, viewerId: string): SQL | undefined {
  if (userId === viewerId) return inArray(tripMembers.status, ['joined', 'invited']);
  return or(
    and(eq(trips.organiserId, userId), visibilityAllows(trips.visibility, trips.organiserId, viewerId)),
    and(eq(tripMembers.status, 'joined'), sql`${trips.id} in ${tripIdsOf(userId)}`),
  );
}

export async function listTrips(
  { db, config }: Services,
  viewerId: string,
  { when, userId = viewerId, cursor }: TripFilter,
): Promise<Page<TripSummary>> {
  const after = readCursor(cursor, z.tuple([date, id]));
  const [direction, beyond] = when === 'upcoming' ? [asc, sql`>`] : [desc, sql`<`];
  const where = and(
    tripsOf(userId, viewerId),
    when && sql`(${isOver}) = ${when === 'past'}`,
    after && sql`(${trips.startDate}, ${trips.id}) ${beyond} ${after}`,
  );
  const headings = await readHeadings(db, viewerId, where, [direction(trips.startDate), direction(trips.id)]);
  const page = pageOf(headings, (trip) => [trip.startDate, trip.id]);

  const currentIds = page.items.filter((trip) => takesPart(trip) && !trip.over).map((trip) => trip.id);
  const stops = await readStops(db, currentIds);
  const items = await Promise.all(
    page.items.map(async (trip) => ({
      ...trip,
      myTeeTimes: await teeTimesOf(config, stops.get(trip.id) ?? [], viewerId),
    })),
  );
  return { items, nextCursor: page.nextCursor };
}

async function readSheets(db: Db, tripId: string, stops: Stop[], members: Member[]): Promise<TeeSheet[]> {
  const joined = new Set(members.filter(hasJoined).map((member) => member.id));
  const sheets = await db
    .select()
    .from(teeSheets)
    .where(eq(teeSheets.tripId, tripId))
    .orderBy(teeSheets.day, teeSheets.firstTime, teeSheets.id);
  return sheets.map((sheet) => ({
    ...sheet,
    groups: stops
      .filter(({ teeSheetId }) => teeSheetId === sheet.id)
      .sort((a, b) => (a.slot ?? 0) - (b.slot ?? 0))
      .map((stop) => ({
        ...stop,
        memberIds: stop.seats.flatMap(({ memberId }) => (memberId && joined.has(memberId) ? memberId : [])),
      })),
  }));
}

function foursomeOf(memberId: string, sheets: TeeSheet[]): number | null {
  const own = sheets
    .flatMap(({ groups }) => groups.map((group, at) => ({ ...group, number: at + 1 })))
    .filter(({ memberIds }) => memberIds.includes(memberId));
  return (own.find(({ status }) => status !== 'locked') ?? own.at(-1))?.number ?? null;
}

/** The trip as this viewer may see it. The reply's schema drops the columns that are not for the wire. */
export async function readTrip({ db, config }: Services, viewerId: string, tripId: string): Promise<Trip> {
  const [trip] = await readHeadings(db, viewerId, eq(trips.id, tripId));
  if (!trip) throw notFound('trip');
  if (!takesPart(trip)) {
    const withheld = { myMemberId: null, joinToken: null, cupTeamNames: null, routingDown: false };
    return { ...trip, ...withheld, uncountedDays: [], members: [], items: [], teeSheets: [], myTeeTimes: [] };
  }

  const [members, stops] = await Promise.all([readMembers(db, tripId), stopsOf(db, tripId)]);
  const [sheets, itinerary, myTeeTimes] = await Promise.all([
    readSheets(db, tripId, stops, members),
    withDrives(config, stops),
    teeTimesOf(config, stops, viewerId),
  ]);
  return {
    ...trip,
    ...itinerary,
    joinToken: trip.access === 'organiser' ? trip.joinToken : null,
    members: members.filter(isOnTrip).map((member) => ({ ...member, foursome: foursomeOf(member.id, sheets) })),
    teeSheets: sheets,
    myTeeTimes,
  };
}
