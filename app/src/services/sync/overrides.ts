import type { Round } from '@golf/core/schemas/round';
import type { HoleScore, ScoreReceipt } from '@golf/core/schemas/score';
import { isFilled } from '@golf/core/scoring/cells';
import { byCell, cellKey, setsStrokes } from '@golf/core/sync/cells';
import type { Override } from './state';
import { entriesOf, type Entry } from './writes';

function override(roundId: string, mine: Override['mine'], theirs: HoleScore | undefined, userId: string): Override[] {
  const differs = theirs && (theirs.strokes !== mine.strokes || theirs.pickedUp !== mine.pickedUp);
  return differs && isFilled(mine) && theirs.updatedBy !== userId ? [{ roundId, mine, theirs }] : [];
}

/** The user's scores on one copy of a round that someone else has changed on the next. */
export function overridesBetween(before: Round, after: Round, queue: Entry[], userId: string): Override[] {
  if (before.scores === after.scores) return [];
  const cells = byCell(after.scores);
  // A cell with a write still unsent is settled by that write's own reply.
  const unsent = new Set(
    entriesOf(queue, 'score').flatMap(({ write, refusal }) =>
      !refusal && setsStrokes(write.cell) ? cellKey(write.cell) : [],
    ),
  );
  return before.scores
    .filter((cell) => cell.updatedBy === userId && !unsent.has(cellKey(cell)))
    .flatMap((cell) => override(after.id, cell, cells.get(cellKey(cell)), userId));
}

/** The scores of a batch that reached the server only to find a later one from someone else. */
export function overridesOf(batch: Entry[], cells: ScoreReceipt['scores'], userId: string): Override[] {
  const standing = byCell(cells);
  const sent = entriesOf(batch, 'score').filter(({ write }) => setsStrokes(write.cell));
  const lastForEachCell = new Map(sent.map(({ write }) => [cellKey(write.cell), write]));
  return [...lastForEachCell].flatMap(([key, { roundId, cell }]) =>
    override(roundId, { strokes: cell.strokes ?? null, pickedUp: cell.pickedUp ?? false }, standing.get(key), userId),
  );
}
