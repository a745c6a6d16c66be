/** Which locked cards count towards each figure, as SQL aggregates over seats joined to their rounds. */
import type { Figures } from '@golf/core/schemas/statistics';
import { roundedQuotient } from '@golf/core/scoring/arithmetic';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { PlayerResult } from '@golf/core/schemas/results';
import { roundPlayers, rounds } from '../rounds/tables';

const count = (name: keyof PlayerResult): SQL => sql`(${roundPlayers.result} -> ${sql.raw(`'${name}'`)})::integer`;
const flag = (name: keyof PlayerResult): SQL => sql`(${roundPlayers.result} -> ${sql.raw(`'${name}'`)})::boolean`;
/** For a count that may be JSON's null, which only its text form turns into SQL's. */
const optionalCount = (name: keyof PlayerResult): SQL =>
  sql`(${roundPlayers.result} ->> ${sql.raw(`'${name}'`)})::integer`;

export const seatsRound = eq(rounds.id, roundPlayers.roundId);
export const played = sql`${rounds.status} = 'locked' and ${count('holesPlayed')} > 0`;
const fullCard = sql`${count('holesPlayed')} = 18`;
const holedOut = sql`${fullCard} and not ${flag('pickedUp')}`;
const gross = optionalCount('gross');

/** The sum and the count come back whole, so that core rounds the mean in integers. */
function mean(total: SQL, over: SQL): SQL<number | null> {
  return sql`json_build_array(${total}, ${over})`.mapWith(([sum, n]: [number, number | null]) =>
    n ? roundedQuotient(10 * sum, n) / 10 : null,
  );
}

function meanOfFullCards(value: SQL): SQL<number | null> {
  return mean(sql`sum(${value}) filter (where ${fullCard})`, sql`count(${value}) filter (where ${fullCard})`);
}

function parAverage(par: 3 | 4 | 5): SQL<number | null> {
  const total = (field: string): SQL =>
    sql`sum((${roundPlayers.result} #> ${sql.raw(`'{byPar,${par},${field}}'`)})::integer)`;
  return mean(total('strokes'), total('holes'));
}

export const figureColumns: { [Name in keyof Figures]: SQL<Figures[Name]> } = {
  rounds: sql`count(*)::integer`,
  averageScore: meanOfFullCards(gross),
  bestScore: sql`min(${gross}) filter (where ${holedOut})`,
  puttsPerRound: meanOfFullCards(optionalCount('putts')),
  par3Average: parAverage(3),
  par4Average: parAverage(4),
  par5Average: parAverage(5),
};

/** The round in which the best score was first made. */
export const bestRoundId = sql<
  string | null
>`(array_agg(${rounds.id} order by ${gross}, ${rounds.date}) filter (where ${holedOut}))[1]`;
