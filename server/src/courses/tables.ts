import { doublePrecision, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { createdAt } from '../database/columns';

/** The `source` of a course or tee that a golfer typed in. Such rows are not part of the shared catalogue. */
export const GOLFER_SOURCE = 'golfer';

export const courses = pgTable(
  'courses',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    town: text(),
    country: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    holes: integer().$type<9 | 18>().notNull(),
    source: text().notNull(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.ownerId)],
);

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
