import { z } from 'zod';
import { MAX_STROKES, MAX_WRITES_PER_BATCH } from '../limits';
import { id, instant, wholeNumber } from './common';

export const hole = wholeNumber(1, 18);

const stamp = z.string().describe('The winning write, as "updatedAt/id". The greater string is the later write.');

/** One cell of the card. It is blank when `strokes` is null and `pickedUp` is false. */
export const holeScore = z.object({
  roundPlayerId: id,
  hole,
  strokes: z.int().nullable(),
  pickedUp: z.boolean(),
  putts: z.int().nullable(),
  updatedAt: instant,
  updatedBy: id.nullable().describe('Who wrote the strokes'),
  strokesStamp: stamp.nullable(),
  puttsStamp: stamp.nullable(),
});
export type HoleScore = z.infer<typeof holeScore>;

const scoreWrite = z
  .object({
    id,
    roundPlayerId: id,
    hole,
    strokes: wholeNumber(1, MAX_STROKES).nullish(),
    pickedUp: z.boolean().optional(),
    putts: wholeNumber(0, MAX_STROKES).nullish(),
    updatedAt: instant,
  })
  .refine((write) => write.strokes !== undefined || write.pickedUp || write.putts !== undefined, {
    path: ['strokes'],
    error: 'A write needs strokes, a pick-up or putts',
  })
  .refine((write) => !(write.pickedUp && write.strokes), { path: ['strokes'], error: 'A pick-up has no strokes' });
export type ScoreWrite = z.infer<typeof scoreWrite>;

/** The wolf's choice on one hole. It is unmade when `partnerId` is null and `lone` is false. */
export const wolfChoice = z.object({
  sideGameId: id,
  hole,
  wolfPlayerId: id,
  partnerId: id.nullable(),
  lone: z.boolean(),
  stamp,
});
export type WolfChoice = z.infer<typeof wolfChoice>;

const wolfWrite = z
  .object({ id, sideGameId: id, hole, partnerId: id.nullish(), lone: z.boolean(), updatedAt: instant })
  .refine((write) => !(write.lone && write.partnerId), { path: ['partnerId'], error: 'A lone wolf has no partner' });
export type WolfWrite = z.infer<typeof wolfWrite>;

const outcome = z.enum(['applied', 'superseded']);
export type Outcome = z.infer<typeof outcome>;
const outcomes = z.array(z.object({ id, outcome }));

export const scoreBatch = z.object({ cells: z.array(scoreWrite).max(MAX_WRITES_PER_BATCH) });
export const scoreReceipt = z.object({
  cells: outcomes,
  scores: z.array(holeScore).describe('The cells that the batch touched, as they now stand'),
});
export type ScoreReceipt = z.infer<typeof scoreReceipt>;

export const wolfBatch = z.object({ choices: z.array(wolfWrite).max(MAX_WRITES_PER_BATCH) });
export const wolfReceipt = z.object({ choices: outcomes, wolfChoices: z.array(wolfChoice) });
export type WolfReceipt = z.infer<typeof wolfReceipt>;

export const cellHistoryEntry = z.object({
  id,
  strokes: z.int().nullish(),
  pickedUp: z.boolean().optional(),
  putts: z.int().nullish(),
  updatedAt: instant,
  authorName: z.string(),
  outcome,
});
export type CellHistoryEntry = z.infer<typeof cellHistoryEntry>;

export const holeBests = z.record(z.string(), z.int()).describe('Strokes by hole number, from locked rounds');
export type HoleBests = z.infer<typeof holeBests>;
