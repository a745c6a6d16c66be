/** Which locked cards count towards each figure, as SQL aggregates over seats joined to `roundAndCard`. */
import type { Figures } from '@golf/core/schemas/statistics';
import { roundedQuotient } from '@golf/core/scoring/arithmetic';
import { sql, type SQL } from 'drizzle-orm';
import { roundPlayers, rounds } from '../rounds/tables';

/**
 * A seat's round, and its stored result as `card`. Join it on `played`.
 * The limit makes PostgreSQL look each round up by its key, where for a keen golfer it would read the whole table.
 */
export const roundAndCard = sql`lateral (select * from ${rounds} where ${rounds.id} = ${roundPlayers.roundId} limit 1) rounds
  cross join jsonb_to_record(${roundPlayers.result})
    as card("holesPlayed" integer, gross integer, "pickedUp" boolean, putts integer, "byPar" jsonb)`;

export const played = sql`${rounds.status} = 'locked' and card."holesPlayed" > 0`;
const fullCard = sql`card."holesPlayed" = 18`;
const holedOut = sql`${fullCard} and not card."pickedUp"`;

/** The sum and the count come back whole, so that core rounds the mean in integers. */
function mean(total: SQL, over: SQL): SQL<number | null> {
  return sql`json_build_array(${total}, ${over})`.mapWith(([sum, count]: [number, number | null]) =>
    count ? roundedQuotient(10 * sum, count) / 10 : null,
  );
}

function meanOfFullCards(value: SQL): SQL<number | null> {
  return mean(sql`sum(${value}) filter (where ${fullCard})`, sql`count(${value}) filter (where ${fullCard})`);
}

function parAverage(par: 3 | 4 | 5): SQL<number | null> {
  const total = (field: string): SQL => sql.raw(`sum((card."byPar" -> '${par}' -> '${field}')::integer)`);
  return mean(total('strokes'), total('holes'));
}

export const figureColumns: { [Name in keyof Figures]: SQL<Figures[Name]> } = {
  rounds: sql`count(*)::integer`,
  averageScore: meanOfFullCards(sql`card.gross`),
  bestScore: sql`min(card.gross) filter (where ${holedOut})`,
  puttsPerRound: meanOfFullCards(sql`card.putts`),
  par3Average: parAverage(3),
  par4Average: parAverage(4),
  par5Average: parAverage(5),
};

/** The round in which the best score was first made. */
export const bestRoundId = sql<
  string | null
>`(array_agg(${rounds.id} order by card.gross, ${rounds.date}) filter (where ${holedOut}))[1]`;
