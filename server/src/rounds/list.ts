import { summaryOf } from '@golf/core/rounds/summary';
import { date, id, instant, type Page } from '@golf/core/schemas/common';
import type { RoundSummary } from '@golf/core/schemas/round';
import type { RoundFilter } from '@golf/core/schemas/roundInput';
import { and, desc, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { roundIdsOf, roundVisibleTo, seatVisibleTo, takesPartInRound } from '../access/conditions';
import { asColumn } from '../database/columns';
import type { Db } from '../database/database';
import { PAGE_LIMIT, pageOf, readCursor } from '../http/paging';
import { roundCoverUrl } from '../media/queries';
import { loadRounds, seatName } from './load';
import { rounds } from './tables';

const sortKey = z.tuple([date, instant, id]);

function lockedTotals(viewerId: string): SQL<RoundSummary['players']> {
  return asColumn(sql<RoundSummary['players']>`(select coalesce(json_agg(player), '[]') from (
    select id, user_id "userId", ${seatName} "name", result -> 'gross' gross, result -> 'toPar' "toPar",
      result -> 'holesPlayed' "holesPlayed", result -> 'pickedUp' "pickedUp"
    from round_players where round_id = ${rounds.id} and ${seatVisibleTo(viewerId)} order by seat) player)`);
}

/** A page of rounds, newest first. A locked one's totals are stored, so only open ones have their cells read. */
export async function listRounds(
  db: Db,
  viewerId: string,
  where: SQL | undefined,
  cursor?: string,
): Promise<Page<RoundSummary>> {
  const after = readCursor(cursor, sortKey);
  const newestFirst = [desc(rounds.date), desc(rounds.createdAt), desc(rounds.id)];
  const pageIds = db
    .select({ id: rounds.id })
    .from(rounds)
    .where(and(where, after && sql`(${rounds.date}, ${rounds.createdAt}, ${rounds.id}) < ${after}`))
    .orderBy(...newestFirst)
    .limit(PAGE_LIMIT);
  const rows = await db
    .select({
      id: rounds.id,
      hostId: rounds.hostId,
      courseId: rounds.courseId,
      courseName: rounds.courseName,
      date: rounds.date,
      tripId: asColumn(sql<string | null>`case when ${takesPartInRound(viewerId)} then ${rounds.tripId} end`),
      status: rounds.status,
      visibility: rounds.visibility,
      createdAt: rounds.createdAt,
      holeCount: sql<number>`case ${rounds.holes} when 'all' then jsonb_array_length(${rounds.tees} -> 0 -> 'pars') else 9 end`,
      coverUrl: roundCoverUrl(viewerId),
      players: lockedTotals(viewerId),
    })
    .from(rounds)
    .where(and(inArray(rounds.id, pageIds), roundVisibleTo(viewerId)))
    .orderBy(...newestFirst);

  const page = pageOf(rows, (row) => [row.date, row.createdAt, row.id]);
  const openIds = page.items.filter(({ status }) => status !== 'locked').map((row) => row.id);
  const open = openIds.length > 0 ? await loadRounds(db, viewerId, inArray(rounds.id, openIds)) : [];
  const live = new Map(open.map((round) => [round.id, summaryOf(round).players]));
  const items = page.items.map(({ createdAt, ...row }) => ({ ...row, players: live.get(row.id) ?? row.players }));
  return { items, nextCursor: page.nextCursor };
}

/** The rounds that GET /rounds lists. A draft shows only when asked for, and only to those seated in it. */
export function matching(viewerId: string, { userId = viewerId, status, courseId }: RoundFilter): SQL | undefined {
  const seated = sql`exists (select from round_players
    where round_id = ${rounds.id} and user_id = ${userId} and ${seatVisibleTo(viewerId)})`;
  return and(
    sql`${rounds.id} in ${roundIdsOf(userId)}`,
    userId !== viewerId || status === 'draft' ? seated : undefined,
    status ? eq(rounds.status, status) : ne(rounds.status, 'draft'),
    courseId ? eq(rounds.courseId, courseId) : undefined,
  );
}
