import type { TeeSet } from '@golf/core/schemas/course';
import type { HolesPlayed } from '@golf/core/schemas/round';
import type { Setup } from '@golf/core/schemas/roundInput';
import type { CupTeam } from '@golf/core/schemas/trip';
import type { ItemType, SheetGame } from '@golf/core/schemas/tripItinerary';
import { date, doublePrecision, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { createdAt, instant, visibility } from '../database/columns';

export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey(),
    organiserId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    locationName: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    timeZone: text().notNull(),
    visibility: visibility(),
    joinToken: text().unique('trips_join_token'),
    /** Null with no cup. */
    cupTeamNames: jsonb().$type<[string, string]>(),
    uncountedDays: jsonb().$type<string[]>().notNull().default([]),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.organiserId)],
);

const ofTrip = () =>
  uuid()
    .notNull()
    .references(() => trips.id, { onDelete: 'cascade' });

export const tripMembers = pgTable(
  'trip_members',
  {
    id: uuid().primaryKey(),
    tripId: ofTrip(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    guestName: text(),
    role: text().$type<'organiser' | 'member'>().notNull().default('member'),
    /** Only a `joined` member takes part in the trip. The row of one who has gone stays, to keep their results. */
    status: text().$type<'invited' | 'joined' | 'left' | 'removed'>().notNull(),
    handicapIndex: doublePrecision(),
    team: integer().$type<CupTeam>(),
    adjustment: integer().notNull().default(0),
    adjustmentReason: text().notNull().default(''),
    /** Keeps a pasted roster in its order. */
    arrival: integer().generatedByDefaultAsIdentity(),
    createdAt: createdAt(),
  },
  (table) => [unique('trip_members_once').on(table.userId, table.tripId), index().on(table.tripId)],
);

export const teeSheets = pgTable(
  'tee_sheets',
  {
    id: uuid().primaryKey(),
    tripId: ofTrip(),
    day: date().notNull(),
    courseId: uuid().notNull(),
    courseName: text().notNull(),
    teeSetId: uuid().notNull(),
    /** Copies of the tees in use, so that the sheet outlives an edit to them. */
    tees: jsonb().$type<TeeSet[]>().notNull(),
    memberTees: jsonb().$type<Record<string, string>>().notNull(),
    holes: text().$type<HolesPlayed>().notNull(),
    firstTime: text().notNull(),
    intervalMinutes: integer().notNull(),
    games: jsonb().$type<SheetGame[]>().notNull(),
  },
  (table) => [index().on(table.tripId)],
);

/** An item keeps its local day and time, so it stays at 08:10 when the trip's zone is corrected. */
export const itineraryItems = pgTable(
  'itinerary_items',
  {
    id: uuid().primaryKey(),
    tripId: ofTrip(),
    day: date().notNull(),
    time: text().notNull(),
    /** Where the organiser moved it within its day. Null leaves it in time order. */
    position: integer(),
    type: text().$type<ItemType>().notNull(),
    title: text().notNull(),
    placeName: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    notes: text(),
    teeSheetId: uuid().references(() => teeSheets.id, { onDelete: 'cascade' }),
    /** The group's place on its tee sheet. */
    slot: integer(),
    /** The round whose seats are this tee time's group. It may have been deleted or unlinked since. */
    roundId: uuid(),
    arrival: integer().generatedByDefaultAsIdentity(),
  },
  (table) => [index().on(table.tripId), index().on(table.teeSheetId)],
);

/** A draft as it was before it lost a player. A phone with no signal may still be scoring on it. */
export const formerLineUps = pgTable(
  'former_line_ups',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    tripId: ofTrip(),
    roundId: uuid().notNull(),
    setup: jsonb().$type<Setup>().notNull(),
  },
  (table) => [index().on(table.tripId), index().on(table.roundId)],
);

export const tripPosts = pgTable(
  'trip_posts',
  {
    id: uuid().primaryKey(),
    tripId: ofTrip(),
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    createdAt: createdAt(),
    /** A deleted post loses its text and keeps its id, so that a late repeat cannot bring it back. */
    deletedAt: instant(),
  },
  (table) => [index().on(table.tripId, table.createdAt, table.id), index().on(table.authorId)],
);
