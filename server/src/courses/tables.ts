import { boolean, doublePrecision, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { createdAt } from '../database/columns';
import type { CourseRecord } from './import/record';

/** The `source` of a course or tee that a golfer typed in. Such rows are not part of the shared catalogue. */
export const GOLFER_SOURCE = 'golfer';

export const courses = pgTable(
  'courses',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    town: text(),
    /** Search matches this too, since many imported courses have a bare name and no town, or a hamlet's. */
    nearestTown: text(),
    region: text(),
    country: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    holes: integer().$type<9 | 18>().notNull(),
    source: text().notNull(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    knownPars: jsonb().$type<(number | null)[]>(),
    /** Search leaves out a course that its source withdrew. It stays for the rounds and trips that name it. */
    listed: boolean().notNull().default(true),
  },
  (table) => [index().on(table.ownerId), index().on(table.source)],
);

export type CourseRow = typeof courses.$inferSelect;

const ofCourse = () =>
  uuid()
    .notNull()
    .references(() => courses.id, { onDelete: 'cascade' });

export const teeSets = pgTable(
  'tee_sets',
  {
    id: uuid().primaryKey(),
    courseId: ofCourse(),
    name: text().notNull(),
    pars: integer().array().notNull(),
    rating: doublePrecision(),
    slope: integer(),
    strokeIndex: integer().array(),
    yardages: integer().array(),
    source: text().notNull(),
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** The tee that this one corrects. Its owner is no longer offered that one. */
    replacesId: uuid(),
  },
  (table) => [index().on(table.courseId), index().on(table.ownerId)],
);

export const favouriteCourses = pgTable(
  'favourite_courses',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    courseId: ofCourse(),
    savedAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.courseId] })],
);

/** What the imported files have said of each course. The catalogue's rows are worked out from these. */
export const courseRecords = pgTable('course_records', {
  key: text().primaryKey(),
  courseId: uuid().notNull(),
  record: jsonb().$type<CourseRecord>().notNull(),
});

/** One row, whose version tells every server that its copy of the catalogue is out of date. */
export const catalogueState = pgTable('catalogue_state', {
  id: integer().primaryKey().default(1),
  version: integer().notNull().default(1),
  sources: text().array().notNull().default([]),
});
