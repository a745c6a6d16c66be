/** Figures about other users. Each comes only from the seats shared with the viewer, so none betrays a private round. */
import { handicapIndex, INDEX_WINDOW } from '@golf/core/handicap/handicapIndex';
import type { Figures, LeaderboardRow, Metric, UserPage } from '@golf/core/schemas/statistics';
import { rankBy } from '@golf/core/scoring/ranking';
import { and, between, desc, eq, lte, sql, type SQL } from 'drizzle-orm';
import { friendIdsOf, seatSharedWith } from '../access/conditions';
import { users } from '../accounts/tables';
import type { Db } from '../database/database';
import { requirePerson } from '../friends/people';
import { roundPlayers, rounds } from '../rounds/tables';
import { handicapRecords } from './tables';
import { figureColumns, played, roundOfSeat } from './tallies';

interface Entry {
  userId: string;
  displayName: string;
  value: number | null;
}

const FIGURE_OF: Record<Exclude<Metric, 'handicap'>, keyof Figures> = {
  average: 'averageScore',
  best: 'bestScore',
  rounds: 'rounds',
  putts: 'puttsPerRound',
};

const named = { userId: users.id, displayName: users.displayName };

/** The index that the shared rounds alone would give each of those users, on `lastDay` if there is one. */
async function sharedIndexes(db: Db, viewerId: string, who: SQL, lastDay?: string): Promise<Entry[]> {
  // As a subquery of its own it is tested record by record, newest first, and so stops at the twentieth.
  const isShared = db
    .select({ shared: seatSharedWith(viewerId) })
    .from(roundPlayers)
    .innerJoin(rounds, eq(rounds.id, roundPlayers.roundId))
    .where(and(eq(roundPlayers.userId, handicapRecords.userId), eq(roundPlayers.roundId, handicapRecords.roundId)));
  const latest = db
    .select({ differential: handicapRecords.differential })
    .from(handicapRecords)
    .where(
      and(
        eq(handicapRecords.userId, users.id),
        lastDay ? lte(handicapRecords.date, lastDay) : undefined,
        sql`${isShared}`,
      ),
    )
    .orderBy(desc(handicapRecords.date), desc(handicapRecords.position))
    .limit(INDEX_WINDOW);
  const rows = await db
    .select({ ...named, differentials: sql<number[]>`to_json(array${latest})` })
    .from(users)
    .where(who);
  return rows.map(({ differentials, ...user }) => ({ ...user, value: handicapIndex(differentials.reverse()) }));
}

/** The viewer and their friends, best first. Anyone with no figure for the season is left out. */
export async function leaderboard(db: Db, viewerId: string, season: number, metric: Metric): Promise<LeaderboardRow[]> {
  const circle = sql`${users.id} = any(array${friendIdsOf(viewerId)} || ${viewerId}::uuid)`;
  const [firstDay, lastDay] = [`${season}-01-01`, `${season}-12-31`];
  const entries =
    metric === 'handicap'
      ? await sharedIndexes(db, viewerId, circle, lastDay)
      : await db
          .select({ ...named, value: figureColumns[FIGURE_OF[metric]] })
          .from(users)
          .innerJoin(roundPlayers, eq(roundPlayers.userId, users.id))
          .innerJoin(roundOfSeat, played)
          .where(and(circle, between(rounds.date, firstDay, lastDay), seatSharedWith(viewerId)))
          .groupBy(users.id);
  const byName = entries
    .flatMap(({ value, ...user }) => (value === null ? [] : { ...user, value }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName) || a.userId.localeCompare(b.userId));
  return rankBy(byName, ({ value }) => (metric === 'rounds' ? -value : value)).map(({ item, rank }) => ({
    ...item,
    rank: rank!,
  }));
}

export async function userPage(db: Db, viewerId: string, userId: string): Promise<UserPage> {
  const [person, [figures], [index]] = await Promise.all([
    requirePerson(db, viewerId, userId),
    db
      .select(figureColumns)
      .from(roundPlayers)
      .innerJoin(roundOfSeat, played)
      .where(and(eq(roundPlayers.userId, userId), seatSharedWith(viewerId))),
    sharedIndexes(db, viewerId, eq(users.id, userId)),
  ]);
  return { ...person, ...figures!, handicapIndex: index?.value ?? null };
}
