import { doublePrecision, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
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
    differential: doublePrecision().notNull(),
    indexAfter: doublePrecision(),
    computedAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.roundId] }), index().on(table.roundId)],
);
