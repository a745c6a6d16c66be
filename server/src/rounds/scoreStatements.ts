/** The two statements behind every score. Each is prepared once, and serves all the batches that arrive together. */
import type { Round } from '@golf/core/schemas/round';
import type { Outcome, ScoreWrite } from '@golf/core/schemas/score';
import type { TakenBatch } from '@golf/core/sync/cells';
import { sql, type SQL } from 'drizzle-orm';
import { roundAudienceColumn } from '../access/audience';
import type { Db } from '../database/database';
import { gathered } from '../database/gathered';
import { scoresColumn } from './load';
import { rounds } from './tables';

const { version, status, hostId, formerHostIds, tripId, tees, teeSetId, holes, startHole } = rounds;
const roundColumns = { version, status, hostId, formerHostIds, tripId, tees, teeSetId, holes, startHole };

/** What a batch is checked and merged against. Its `scores` are those of the batch's holes. */
interface RoundForBatch extends Pick<Round, keyof typeof roundColumns | 'scores'> {
  audience: string[];
  /** The account in each seat. */
  seats: Record<string, string | null>;
  /** The first answer to each write that the round has had before. */
  taken: Record<string, Outcome>;
}

interface Save extends TakenBatch {
  roundId: string;
  userId: string;
  /** The version that the batch was merged with. */
  version: number;
}

const givenRows = (columns: string): SQL =>
  sql`jsonb_to_recordset(${sql.placeholder('rows')}::text::jsonb) as given(at integer, ${sql.raw(columns)})`;
const numbered = (rows: object[]): { rows: string } => ({
  rows: JSON.stringify(rows.map((row, at) => ({ ...row, at }))),
});

export function prepareRead(db: Db): (roundId: string, batch: ScoreWrite[]) => Promise<RoundForBatch | undefined> {
  // The limit makes PostgreSQL look each round up by its key, where it might read the whole table.
  const byKey = db
    .select()
    .from(rounds)
    .where(sql`${rounds.id} = given."roundId"`)
    .limit(1)
    .as('rounds');
  const statement = db
    .select({
      at: sql<number>`given.at`,
      ...roundColumns,
      audience: roundAudienceColumn,
      seats: sql<RoundForBatch['seats']>`(select coalesce(json_object_agg(p.id, p.user_id), '{}')
        from round_players p where p.round_id = ${rounds.id})`,
      scores: scoresColumn(sql`s.hole = any(given.holes)`),
      taken: sql<RoundForBatch['taken']>`(select coalesce(json_object_agg(w.id, w.outcome), '{}')
        from round_writes w where w.round_id = ${rounds.id} and w.id = any(given.ids))`,
    })
    .from(givenRows('"roundId" uuid, holes integer[], ids uuid[]'))
    .crossJoinLateral(byKey)
    .prepare('read_for_scores');

  const read = gathered(async (wanted: object[]) => {
    const found = new Map((await statement.execute(numbered(wanted))).map((round) => [round.at, round]));
    return wanted.map((_, at) => found.get(at));
  });
  return (roundId, batch) => read({ roundId, holes: batch.map(({ hole }) => hole), ids: batch.map(({ id }) => id) });
}

/**
 * Saves a batch, or answers false where its round has changed since it was read. Batches that arrive together share a
 * commit, and so a sync to the disk. That commit waits for no round, and one batch cannot fail another: a batch whose
 * round is held, or whose commit failed, is saved alone.
 */
export function prepareSave(db: Db): (save: Save) => Promise<boolean> {
  function prepare(name: string, mayStart: SQL): (saves: Save[]) => Promise<(boolean | null)[]> {
    const saved = sql<boolean | null>`case when ${mayStart}
      then save_scores(given."roundId", given.version, given."userId", given.writes, given.changed) end`;
    const statement = db
      .select({ saved })
      .from(givenRows('"roundId" uuid, version integer, "userId" uuid, writes jsonb, changed jsonb'))
      .orderBy(sql`given.at`)
      .prepare(name);
    return async (saves) => (await statement.execute(numbered(saves))).map((row) => row.saved);
  }

  const isFree = sql`exists (select from rounds where id = given."roundId" for no key update skip locked)`;
  const together = gathered(prepare('save_scores_together', isFree));
  const alone = prepare('save_scores_alone', sql`true`);
  return async (save) => (await together(save).catch(() => null)) ?? (await alone([save]))[0]!;
}
