/** Which locked cards count towards each figure, as SQL aggregates over seats joined to `roundOfSeat`. */
import type { Figures } from '@golf/core/schemas/statistics';
import { roundedQuotient } from '@golf/core/scoring/arithmetic';
import { sql, type SQL } from 'drizzle-orm';
import { roundPlayers, rounds, TALLIED } from '../rounds/tables';

/**
 * A seat's round. Join it on `played`.
 * The limit makes PostgreSQL look each round up by its key, where for a keen golfer it would read the whole table.
 */
export const roundOfSeat = sql`lateral (select * from ${rounds} where ${rounds.id} = ${roundPlayers.roundId} limit 1) rounds`;

function tallied(figure: keyof typeof TALLIED): SQL {
  return sql`${roundPlayers.tally}[${sql.raw(String(Object.keys(TALLIED).indexOf(figure) + 1))}]`;
}

const gross = tallied('gross');
const fullCard = sql`${tallied('holesPlayed')} = 18`;
const holedOut = sql`${fullCard} and ${tallied('pickedUp')} = 0`;
export const played = sql`${rounds.status} = 'locked' and ${tallied('holesPlayed')} > 0`;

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
  return mean(sql`sum(${tallied(`par${par}Strokes`)})`, sql`sum(${tallied(`par${par}Holes`)})`);
}

export const figureColumns: { [Name in keyof Figures]: SQL<Figures[Name]> } = {
  rounds: sql`count(*)::integer`,
  averageScore: meanOfFullCards(gross),
  bestScore: sql`min(${gross}) filter (where ${holedOut})`,
  puttsPerRound: meanOfFullCards(tallied('putts')),
  par3Average: parAverage(3),
  par4Average: parAverage(4),
  par5Average: parAverage(5),
};

/** The round in which the best score was first made. */
export const bestRoundId = sql<
  string | null
>`(array_agg(${rounds.id} order by ${gross}, ${rounds.date}) filter (where ${holedOut}))[1]`;
