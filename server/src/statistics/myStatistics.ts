import { countingPositions, INDEX_WINDOW } from '@golf/core/handicap/handicapIndex';
import type { HandicapRecord, MyStatistics } from '@golf/core/schemas/statistics';
import { weeklyStreaks } from '@golf/core/statistics/streaks';
import { countDistinct, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { roundPlayers, rounds } from '../rounds/tables';
import { handicapRecords } from './tables';
import { bestRoundId, figureColumns, played, roundOfSeat } from './tallies';

async function latestRecords(db: Db, userId: string): Promise<HandicapRecord[]> {
  const { roundId, date, differential, indexAfter, position } = handicapRecords;
  const records = await db
    .select({ roundId, date, differential, indexAfter, courseName: rounds.courseName })
    .from(handicapRecords)
    .innerJoin(rounds, eq(rounds.id, roundId))
    .where(eq(handicapRecords.userId, userId))
    .orderBy(desc(date), desc(position))
    .limit(INDEX_WINDOW);
  const counting = countingPositions(records.map((record) => record.differential).reverse());
  return records.map((record, at) => ({ ...record, counts: counting.includes(records.length - 1 - at) }));
}

export async function myStatistics(db: Db, userId: string, today: string): Promise<MyStatistics> {
  const season = sql<number>`date_part('year', ${rounds.date})::integer`;
  const [[allTime, ...seasons], records] = await Promise.all([
    db
      .select({
        season,
        ...figureColumns,
        bestRoundId,
        courses: countDistinct(rounds.courseId),
        mostPlayedCourse: sql<string | null>`mode() within group (order by ${rounds.courseName} collate "C")`,
        days: sql<string[] | null>`json_agg(${rounds.date})`,
      })
      .from(roundPlayers)
      .innerJoin(roundOfSeat, played)
      .where(eq(roundPlayers.userId, userId))
      // The rollup's total has no season, and is there even with no rounds.
      .groupBy(sql`rollup (${season})`)
      .orderBy(sql`${season} desc nulls first`),
    latestRecords(db, userId),
  ]);
  return {
    ...allTime!,
    ...weeklyStreaks(allTime!.days ?? [], today),
    handicapIndex: records[0]?.indexAfter ?? null,
    handicapRecords: records,
    seasons,
  };
}
