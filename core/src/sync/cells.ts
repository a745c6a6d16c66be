import type { HoleScore, Outcome, ScoreWrite } from '../schemas/score';
import { isLater, pullBack, stampOf } from './stamps';

export function cellKey({ roundPlayerId, hole }: { roundPlayerId: string; hole: number }): string {
  return `${roundPlayerId}/${hole}`;
}

export function setsStrokes(write: Pick<ScoreWrite, 'strokes' | 'pickedUp'>): boolean {
  return write.strokes !== undefined || write.pickedUp === true;
}

/** The cell that one write would make on a blank card. */
function cellFrom(write: ScoreWrite, authorId: string): HoleScore {
  const stamp = stampOf(write);
  return {
    roundPlayerId: write.roundPlayerId,
    hole: write.hole,
    strokes: write.strokes ?? null,
    pickedUp: write.pickedUp ?? false,
    putts: write.putts ?? null,
    updatedAt: new Date(write.updatedAt).toISOString(),
    updatedBy: setsStrokes(write) ? authorId : null,
    strokesStamp: setsStrokes(write) ? stamp : null,
    puttsStamp: write.putts === undefined ? null : stamp,
  };
}

function combine(cell: HoleScore, other: HoleScore, takeStrokes: boolean, takePutts: boolean): HoleScore {
  if (!takeStrokes && !takePutts) return cell;
  const { strokes, pickedUp, updatedBy, strokesStamp } = takeStrokes ? other : cell;
  const { putts, puttsStamp } = takePutts ? other : cell;
  const updatedAt = other.updatedAt > cell.updatedAt ? other.updatedAt : cell.updatedAt;
  return { ...cell, strokes, pickedUp, updatedBy, strokesStamp, putts, puttsStamp, updatedAt };
}

/**
 * The later strokes and the later putts of two copies of a cell, so copies agree whatever order they meet in.
 * Where `other` brings nothing new the result is `cell` itself.
 */
function mergeCell(cell: HoleScore | undefined, other: HoleScore): HoleScore {
  if (!cell) return other;
  return combine(
    cell,
    other,
    isLater(other.strokesStamp, cell.strokesStamp),
    isLater(other.puttsStamp, cell.puttsStamp),
  );
}

export function byCell(scores: HoleScore[]): Map<string, HoleScore> {
  return new Map(scores.map((cell) => [cellKey(cell), cell]));
}

export function mergeScores(scores: HoleScore[], others: HoleScore[]): HoleScore[] {
  const cells = byCell(scores);
  for (const other of others) cells.set(cellKey(other), mergeCell(cells.get(cellKey(other)), other));
  return [...cells.values()];
}

/** The card with a phone's unsent writes on top, whatever their stamps. */
export function withUnsentScores(scores: HoleScore[], writes: ScoreWrite[], authorId: string): HoleScore[] {
  if (writes.length === 0) return scores;
  const cells = byCell(scores);
  for (const write of writes) {
    const cell = cells.get(cellKey(write));
    const unsent = cellFrom(write, authorId);
    cells.set(cellKey(write), cell ? combine(cell, unsent, setsStrokes(write), write.putts !== undefined) : unsent);
  }
  return [...cells.values()];
}

export interface TakenBatch {
  /** Each write as it is stored, with its stamp no longer in the future. */
  writes: { score: ScoreWrite; outcome: Outcome }[];
  changed: HoleScore[];
}

/** What a batch of new writes does to the server's card. */
export function takeBatch(scores: HoleScore[], batch: ScoreWrite[], authorId: string, now: number): TakenBatch {
  const cells = byCell(scores);
  const changed = new Map<string, HoleScore>();
  const timely = pullBack(batch, now, cellKey, (key) => [cells.get(key)?.strokesStamp, cells.get(key)?.puttsStamp]);
  const writes = timely.map((score): TakenBatch['writes'][number] => {
    const key = cellKey(score);
    const merged = mergeCell(cells.get(key), cellFrom(score, authorId));
    if (merged === cells.get(key)) return { score, outcome: 'superseded' };
    cells.set(key, merged);
    changed.set(key, merged);
    return { score, outcome: 'applied' };
  });
  return { writes, changed: [...changed.values()] };
}
