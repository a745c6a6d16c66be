import { date, doublePrecision, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { createdAt, visibility } from '../database/columns';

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
    createdAt: createdAt(),
  },
  (table) => [index().on(table.organiserId)],
);

export const tripMembers = pgTable(
  'trip_members',
  {
    id: uuid().primaryKey(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    guestName: text(),
    role: text().$type<'organiser' | 'member'>().notNull().default('member'),
    /** Only a `joined` member takes part in the trip. */
    status: text().$type<'invited' | 'joined'>().notNull(),
    handicapIndex: doublePrecision(),
    foursome: integer(),
    createdAt: createdAt(),
  },
  (table) => [unique('trip_members_once').on(table.userId, table.tripId), index().on(table.tripId)],
);
