import { eq } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { roundWrites } from '../../server/src/rounds/tables';
import type { TestServer } from '../../server/src/testing/server';
import { stateOf } from './phone';
import type { Phone } from './world';

export interface Tap {
  phone: Phone;
  entryId: string;
  writeId: string;
  /** The write whose strokes the cell showed when it was tapped. */
  replaced?: string;
}

const idIn = (stamp: string | null) => stamp?.split('/')[1];

function cardOf({ status, scores, wolfChoices }) {
  return {
    status,
    scores: scores
      .map((cell) => `${cell.roundPlayerId} ${cell.hole}: ${cell.strokes} ${cell.pickedUp} ${cell.putts}`)
      .sort(),
    wolf: wolfChoices.map(({ hole, partnerId, lone }) => `${hole}: ${partnerId} ${lone}`).sort(),
  };
}

/** Judges the end of a round without the app's merge code. It gives how many taps met each fate. */
export async function judge(server: TestServer, roundId: string, phones: Phone[], taps: Tap[]) {
  const round = await phones[0].golfer.get(`/rounds/${roundId}`);
  for (const { engine, golfer } of phones) {
    const { rounds, entries } = stateOf(engine);
    assert.deepEqual(
      entries.filter(({ refusal }) => !refusal),
      [],
      `${golfer.name} still has writes waiting`,
    );
    // A phone that first hears of a round after its lock fetches it when the round is opened.
    if (rounds[roundId] || round.status !== 'locked') {
      assert.deepEqual(cardOf(rounds[roundId]), cardOf(round), `${golfer.name}'s card differs from the server's`);
    }
  }

  const kept = await server.db.select().from(roundWrites).where(eq(roundWrites.roundId, roundId));
  const latestFirst = kept
    .flatMap(({ score }) => score ?? [])
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt) || (b.id > a.id ? 1 : -1));
  for (const { roundPlayerId, hole } of latestFirst) {
    const writes = latestFirst.filter((write) => write.roundPlayerId === roundPlayerId && write.hole === hole);
    const strokes = writes.find((write) => write.strokes !== undefined || write.pickedUp);
    const putts = writes.find((write) => write.putts !== undefined);
    const cell = round.scores.find((score) => score.roundPlayerId === roundPlayerId && score.hole === hole);
    assert.deepEqual(
      [cell.strokes, cell.pickedUp, cell.putts],
      [strokes?.strokes ?? null, strokes?.pickedUp ?? false, putts?.putts ?? null],
      `Hole ${hole} does not hold its latest write`,
    );
  }

  const stamps = [
    ...round.scores.flatMap((cell) => [cell.strokesStamp, cell.puttsStamp]),
    ...round.wolfChoices.map(({ stamp }) => stamp),
  ];
  const onCard = new Set(stamps.map(idIn));
  const strokesOnCard = new Set(round.scores.map((cell) => idIn(cell.strokesStamp)));
  const fates = { onCard: 0, superseded: 0, refused: 0 };
  for (const { phone, entryId, writeId, replaced } of taps) {
    const taken = kept.some(({ id }) => id === writeId);
    const refusal = stateOf(phone.engine).entries.find(({ id }) => id === entryId)?.refusal;
    assert.notEqual(
      taken,
      Boolean(refusal),
      `A tap by ${phone.golfer.name} was ${taken ? 'both taken and refused' : 'lost'}`,
    );
    if (refusal) assert.equal(refusal.code, 'round_locked');
    if (taken && replaced) assert.ok(!strokesOnCard.has(replaced), 'A correction lost to the score that it corrected');
    fates[refusal ? 'refused' : onCard.has(writeId) ? 'onCard' : 'superseded']++;
  }
  return fates;
}
