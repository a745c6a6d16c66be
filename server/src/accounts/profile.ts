import type { Me } from '@golf/core/schemas/account';
import type { Visibility } from '@golf/core/schemas/common';
import { sql, type SQL } from 'drizzle-orm';
import { signedOut } from './sessions';
import { users } from './tables';

/** A user's own view of their row. No row means that the account was deleted while the request was under way. */
export function profile(user: typeof users.$inferSelect | undefined): Me {
  if (!user) throw signedOut();
  return { ...user, handicapIndex: user.computedIndex ?? user.startingIndex };
}

/** A column of the index that the selected user plays off: the computed one, else the one that they typed. */
export const playingIndex = sql<number | null>`coalesce(${users.computedIndex}, ${users.startingIndex})`;

export function playingIndexOf(userId: string): SQL<number | null> {
  return sql`(select ${playingIndex} from ${users} where ${users.id} = ${userId})`;
}

export function defaultVisibilityOf(userId: string): SQL<Visibility> {
  return sql`(select ${users.defaultVisibility} from ${users} where ${users.id} = ${userId})`;
}
