import type { Units } from '@golf/core/schemas/account';
import { doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant, visibility } from '../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** The sign-in provider's name for this person. */
  subject: text().notNull().unique(),
  displayName: text().notNull(),
  country: text(),
  defaultVisibility: visibility(),
  units: text().$type<Units>().notNull().default('yd'),
  startingIndex: doublePrecision(),
  computedIndex: doublePrecision(),
  createdAt: createdAt(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createdAt(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
