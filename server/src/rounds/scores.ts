import { mayWriteFor } from '@golf/core/rounds/roles';
import type { Outcome, ScoreReceipt, ScoreWrite } from '@golf/core/schemas/score';
import { holeNumbers } from '@golf/core/scoring/holes';
import { cellKey, mergeScores, takeBatch } from '@golf/core/sync/cells';
import { requireRound } from '../access/checks';
import { badInput, forbidden, notFound } from '../http/errors';
import type { Services } from '../services';
import { restoreSeats } from '../trips/restoreSeats';
import { requireOpen } from './editing';
import { prepareRead, prepareSave } from './scoreStatements';

type ScoreKeeper = (userId: string, roundId: string, batch: ScoreWrite[]) => Promise<ScoreReceipt>;

export function withoutRepeats<Write extends { id: string }>(batch: Write[], taken: Record<string, Outcome>): Write[] {
  return batch.filter((write, at) => !taken[write.id] && batch.findIndex(({ id }) => id === write.id) === at);
}

/**
 * The path of every score: read the round, merge in core, then save unless the round has changed meanwhile, in which
 * case it starts again. No row is held while this process works.
 */
export function createScoreKeeper(services: Services): ScoreKeeper {
  const { db, hub } = services;
  const [read, save] = [prepareRead(db), prepareSave(db)];

  return async function keep(userId, roundId, batch): Promise<ScoreReceipt> {
    const round = await read(roundId, batch);
    if (!round) throw notFound('round');
    if (!round.audience.includes(userId)) await requireRound(db, userId, roundId, 'participant');

    const fresh = withoutRepeats(batch, round.taken);
    const seatIds = fresh.map(({ roundPlayerId }) => roundPlayerId);
    const regrouped = round.tripId !== null && seatIds.some((seatId) => !(seatId in round.seats));
    if (regrouped && (await restoreSeats(services, userId, roundId, seatIds))) return keep(userId, roundId, batch);

    const holes = holeNumbers(round);
    for (const write of fresh) {
      requireOpen(round);
      const at = batch.indexOf(write);
      const seatUserId = round.seats[write.roundPlayerId];
      if (seatUserId === undefined) throw badInput(`cells.${at}.roundPlayerId`, 'That player is not in the round');
      if (!holes.includes(write.hole)) throw badInput(`cells.${at}.hole`, `Hole ${write.hole} is not in the round`);
      if (!mayWriteFor(round, { userId: seatUserId }, userId))
        throw forbidden("Only the host can enter another player's score");
    }

    const { writes, changed } = takeBatch(round.scores, fresh, userId, Date.now());
    if (writes.length > 0) {
      const saved = await save({ roundId, userId, version: round.version, writes, changed });
      if (!saved) return keep(userId, roundId, batch);
      const { audience, tripId } = round;
      if (changed.length > 0) hub.publish(audience, { type: 'score.updated', roundId, tripId, scores: changed });
      if (round.status === 'draft') hub.publish(audience, { type: 'round.updated', roundId, tripId });
    }

    for (const { score, outcome } of writes) round.taken[score.id] = outcome;
    const touched = new Set(batch.map(cellKey));
    return {
      cells: batch.map(({ id }) => ({ id, outcome: round.taken[id]! })),
      scores: mergeScores(round.scores, changed).filter((cell) => touched.has(cellKey(cell))),
    };
  };
}
