import { date, doublePrecision, index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { createdAt } from '../database/columns';
import { rounds } from '../rounds/tables';

export const handicapRecords = pgTable(
  'handicap_records',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    roundId: uuid()
      .notNull()
      .references(() => rounds.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    /** The place in the user's record, which runs by date played and then by lock time. */
    position: integer().notNull(),
    differential: doublePrecision().notNull(),
    indexAfter: doublePrecision(),
    computedAt: createdAt(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.roundId] }),
    index().on(table.userId, table.date, table.position),
    index().on(table.roundId),
  ],
);
