import { FORMER_PLAYER, PAGE_SIZE } from '@golf/core/limits';
import type { CellHistoryEntry } from '@golf/core/schemas/score';
import { and, desc, eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../database/database';
import { roundWrites } from './tables';

/** The latest writes to one cell, newest first. */
export async function cellHistory(
  db: Db,
  roundId: string,
  cell: { roundPlayerId: string; hole: number },
): Promise<CellHistoryEntry[]> {
  const rows = await db
    .select({ score: roundWrites.score, outcome: roundWrites.outcome, authorName: users.displayName })
    .from(roundWrites)
    .leftJoin(users, eq(users.id, roundWrites.authorId))
    .where(and(eq(roundWrites.roundId, roundId), sql`${roundWrites.score} @> ${JSON.stringify(cell)}::text::jsonb`))
    .orderBy(desc(sql`(${roundWrites.score} ->> 'updatedAt')::timestamptz`), desc(roundWrites.id))
    .limit(PAGE_SIZE);
  return rows.map(({ score, outcome, authorName }) => ({
    ...score!,
    outcome,
    authorName: authorName ?? FORMER_PLAYER,
  }));
}
