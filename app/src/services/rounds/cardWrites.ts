import type { CellPlace } from '@golf/core/rounds/nextCell';
import type { Round } from '@golf/core/schemas/round';
import type { ScoreWrite } from '@golf/core/schemas/score';
import { counted } from '@golf/core/scoring/format';
import { cardGaps } from '@golf/core/scoring/gaps';
import { cardFingerprint } from '@golf/core/sync/fingerprint';
import { instantAfter } from '@golf/core/sync/stamps';
import type { Engine } from '../sync/engine';
import { entriesOf } from '../sync/writes';

export type CellValue = Pick<ScoreWrite, 'strokes' | 'pickedUp' | 'putts'>;

export interface WolfCall {
  sideGameId: string;
  hole: number;
  wolfPlayerId: string;
  /** Null for a lone wolf. */
  partnerId: string | null;
}

export function describeValue({ strokes, pickedUp, putts }: CellValue): string {
  if (pickedUp) return 'picked up';
  if (strokes !== undefined) return strokes === null ? 'cleared' : String(strokes);
  return putts === null ? 'putts cleared' : counted(putts ?? 0, 'putt');
}

export function nameIn(round: Round, roundPlayerId: string): string {
  return round.players.find(({ id }) => id === roundPlayerId)?.name ?? 'A player';
}

/** The round as the screen shows it and as the server last had it. A new stamp must follow those of both. */
function copiesOf({ device }: Engine, round: Round): Round[] {
  const server = device.store.getState().serverRounds[round.id];
  return server && server !== round ? [round, server] : [round];
}

export function writeScore(engine: Engine, round: Round, { roundPlayerId, hole }: CellPlace, value: CellValue): void {
  const seen = copiesOf(engine, round).flatMap(({ scores }) => {
    const cell = scores.find((score) => score.hole === hole && score.roundPlayerId === roundPlayerId);
    return [cell?.strokesStamp, cell?.puttsStamp];
  });
  const cell = {
    id: engine.device.newId(),
    roundPlayerId,
    hole,
    ...value,
    updatedAt: instantAfter(engine.clock.now(), seen),
  };
  engine.enqueue(
    { kind: 'score', roundId: round.id, cell },
    `${nameIn(round, roundPlayerId)}, hole ${hole}: ${describeValue(value)}`,
  );
}

export function writeWolfChoice(
  engine: Engine,
  round: Round,
  { sideGameId, hole, wolfPlayerId, partnerId }: WolfCall,
): void {
  const seen = copiesOf(engine, round).map(
    ({ wolfChoices }) => wolfChoices.find((made) => made.hole === hole && made.sideGameId === sideGameId)?.stamp,
  );
  const updatedAt = instantAfter(engine.clock.now(), seen);
  const choice = { id: engine.device.newId(), sideGameId, hole, partnerId, lone: partnerId === null, updatedAt };
  const call = partnerId ? `with ${nameIn(round, partnerId)}` : 'alone';
  engine.enqueue(
    { kind: 'wolf', roundId: round.id, choice, wolfPlayerId },
    `Wolf, hole ${hole}: ${nameIn(round, wolfPlayerId)} ${call}`,
  );
}

/** Asks to lock the card as it shows now. The request waits behind this phone's unsent scores. */
export function askForLock(engine: Engine, round: Round): void {
  const earlier = entriesOf(engine.device.store.getState().entries, 'round.lock');
  engine.queue.remove(earlier.filter(({ write, refusal }) => refusal && write.roundId === round.id));
  const body = { incomplete: cardGaps(round).length > 0, card: cardFingerprint(round) };
  engine.enqueue({ kind: 'round.lock', roundId: round.id, body }, `The lock at ${round.courseName}`);
}
