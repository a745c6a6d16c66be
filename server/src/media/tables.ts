import { doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { createdAt } from '../database/columns';
import { rounds } from '../rounds/tables';
import { trips } from '../trips/tables';

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    roundId: uuid().references(() => rounds.id, { onDelete: 'cascade' }),
    tripId: uuid().references(() => trips.id, { onDelete: 'cascade' }),
    hole: integer(),
    kind: text().$type<'photo' | 'video'>().notNull(),
    storageKey: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationSec: doublePrecision(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.roundId), index().on(table.tripId), index().on(table.ownerId)],
);
