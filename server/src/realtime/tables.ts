import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { createdAt, instant } from '../database/columns';

/** Each running server refreshes its row, so the sockets of one that was killed stop counting as connected. */
export const servers = pgTable('servers', { id: uuid().primaryKey(), seenAt: createdAt() });

export const connections = pgTable(
  'connections',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    serverId: uuid()
      .notNull()
      .references(() => servers.id, { onDelete: 'cascade' }),
    /** Null while the user has a socket on that server. */
    leftAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.serverId] })],
);
