import type { Round, RoundWithResults } from '@golf/core/schemas/round';
import type { HoleScore } from '@golf/core/schemas/score';
import { roundResults } from '@golf/core/scoring/roundResults';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { roundVisibleTo, seatVisibleTo, takesPartInRound } from '../access/conditions';
import { asColumn } from '../database/columns';
import type { Db } from '../database/database';
import { notFound } from '../http/errors';
import { rounds } from './tables';

/** The name on the `round_players` row in scope. */
export const seatName = sql<string>`coalesce(
  (select u.display_name from users u where u.id = round_players.user_id), round_players.guest_name)`;

/** A column of the selected round's cells that meet a condition on `s`. */
export function scoresColumn(where: SQL = sql`true`): SQL<HoleScore[]> {
  return asColumn(sql<HoleScore[]>`(select coalesce(json_agg(cell), '[]') from (
    select s.round_player_id "roundPlayerId", s.hole, s.strokes, s.picked_up "pickedUp", s.putts,
      to_char(s.updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') "updatedAt", s.updated_by "updatedBy",
      s.strokes_stamp "strokesStamp", s.putts_stamp "puttsStamp"
    from hole_scores s where s.round_id = ${rounds.id} and ${where} order by s.round_player_id, s.hole) cell)`);
}

function playersColumn(viewerId: string): SQL<Round['players']> {
  return asColumn(sql<Round['players']>`(select coalesce(json_agg(player), '[]') from (
    select id, seat, user_id "userId", guest_name "guestName", ${seatName} "name", trip_member_id "tripMemberId",
      tee_set_id "teeSetId", handicap_index "handicapIndex", course_handicap "courseHandicap",
      course_handicap_typed "courseHandicapTyped", withdrawn
    from round_players where round_id = ${rounds.id} and ${seatVisibleTo(viewerId)} order by seat) player)`);
}

const gamesColumn = asColumn(sql<Round['sideGames']>`(select coalesce(json_agg(game), '[]') from (
  select id, type, stake, config from side_games where round_id = ${rounds.id} order by position) game)`);

const wolfChoicesColumn = asColumn(sql<Round['wolfChoices']>`(select coalesce(json_agg(choice), '[]') from (
  select side_game_id "sideGameId", hole, wolf_player_id "wolfPlayerId", partner_id "partnerId", lone, stamp
  from wolf_choices where round_id = ${rounds.id} order by side_game_id, hole) choice)`);

/** An outsider gets the seats that allow them. A game would give away the others' scores, so it needs all of them. */
function forOutsider(round: Round, seatCount: number): Round {
  const shown = new Set(round.players.map(({ id }) => id));
  return {
    ...round,
    ...(shown.size < seatCount && { sideGames: [], wolfChoices: [] }),
    formerHostIds: [],
    tripId: null,
    note: '',
    scores: round.scores.filter((cell) => shown.has(cell.roundPlayerId)).map((cell) => ({ ...cell, updatedBy: null })),
  };
}

/** Whole rounds as the viewer may see them, each consistent with its version because it is one statement. */
export async function loadRounds(db: Db, viewerId: string, where: SQL | undefined): Promise<Round[]> {
  const rows = await db
    .select({
      row: rounds,
      takesPart: asColumn(takesPartInRound(viewerId)),
      seatCount: asColumn(sql<number>`(select count(*)::int from round_players where round_id = ${rounds.id})`),
      seatVisibility: asColumn(
        sql<
          Round['myVisibility']
        >`(select visibility from round_players where round_id = ${rounds.id} and user_id = ${viewerId})`,
      ),
      players: playersColumn(viewerId),
      sideGames: gamesColumn,
      scores: scoresColumn(),
      wolfChoices: wolfChoicesColumn,
    })
    .from(rounds)
    .where(and(where, roundVisibleTo(viewerId)))
    .orderBy(rounds.date, rounds.createdAt, rounds.id);
  return rows.map(({ row: { createdAt, ...row }, takesPart, seatCount, seatVisibility, ...card }) => {
    const round = { ...row, ...card, myVisibility: row.hostId === viewerId ? row.visibility : seatVisibility };
    return takesPart ? round : forOutsider(round, seatCount);
  });
}

export async function loadRound(db: Db, viewerId: string, roundId: string): Promise<Round> {
  const [round] = await loadRounds(db, viewerId, eq(rounds.id, roundId));
  if (!round) throw notFound('round');
  return round;
}

export async function loadWithResults(db: Db, viewerId: string, roundId: string): Promise<RoundWithResults> {
  return withResults(await loadRound(db, viewerId, roundId));
}

export function withResults(round: Round): RoundWithResults {
  return { ...round, results: roundResults(round) };
}
