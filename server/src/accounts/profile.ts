import type { Me } from '@golf/core/schemas/account';
import { signedOut } from './sessions';
import type { users } from './tables';

/** A user's own view of their row. No row means that the account was deleted while the request was under way. */
export function profile(user: typeof users.$inferSelect | undefined): Me {
  if (!user) throw signedOut();
  return { ...user, handicapIndex: user.computedIndex ?? user.startingIndex };
}
