import type { HoleBests } from '@golf/core/schemas/score';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { holeScores, roundPlayers, rounds } from './tables';

export async function bestsByHole(db: Db, userId: string, courseId: string): Promise<HoleBests> {
  const rows = await db
    .select({ hole: holeScores.hole, best: sql<number>`min(${holeScores.strokes})` })
    .from(roundPlayers)
    .innerJoin(rounds, eq(rounds.id, roundPlayers.roundId))
    .innerJoin(holeScores, and(eq(holeScores.roundId, rounds.id), eq(holeScores.roundPlayerId, roundPlayers.id)))
    .where(
      and(
        eq(roundPlayers.userId, userId),
        eq(rounds.courseId, courseId),
        eq(rounds.status, 'locked'),
        isNotNull(holeScores.strokes),
      ),
    )
    .groupBy(holeScores.hole);
  return Object.fromEntries(rows.map(({ hole, best }) => [hole, best]));
}
