import type { ActivityPath, ActivityType } from '@golf/core/schemas/activity';
import { doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, visibility } from '../database/columns';

export const activities = pgTable(
  'activities',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text().$type<ActivityType>().notNull(),
    startedAt: instant().notNull(),
    endedAt: instant().notNull(),
    distanceM: doublePrecision(),
    path: jsonb().$type<ActivityPath>(),
    shots: integer(),
    hits: integer(),
    discipline: text(),
    visibility: visibility(),
  },
  (table) => [index().on(table.userId, table.startedAt, table.id)],
);
