import type { FriendshipStatus } from '@golf/core/schemas/friend';
import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { createdAt } from '../database/columns';

const account = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const friendships = pgTable(
  'friendships',
  {
    id: uuid().primaryKey().defaultRandom(),
    requesterId: account(),
    addresseeId: account(),
    status: text().$type<FriendshipStatus>().notNull().default('pending'),
    createdAt: createdAt(),
  },
  (table) => [
    uniqueIndex('friendships_pair').on(
      sql`least(${table.requesterId}, ${table.addresseeId})`,
      sql`greatest(${table.requesterId}, ${table.addresseeId})`,
    ),
    index().on(table.requesterId),
    index().on(table.addresseeId),
  ],
);

export const blocks = pgTable('blocks', { blockerId: account(), blockedId: account() }, (table) => [
  primaryKey({ columns: [table.blockerId, table.blockedId] }),
  index().on(table.blockedId),
]);
