import { z } from 'zod';
import { id } from './common';

const parTally = z.object({ holes: z.int(), strokes: z.int() });

/** One player's totals. A locked round stores these, so lists and statistics never read its cells. */
export const playerResult = z.object({
  roundPlayerId: id,
  holesPlayed: z.int(),
  gross: z.int().nullable().describe('Null on a blank card. A pick-up counts as the most that the hole allows.'),
  net: z.int().nullable().describe('Null on a blank card, or with no handicap'),
  toPar: z.int().nullable().describe('Gross against the par of the holes played'),
  netToPar: z.int().nullable(),
  adjustedGross: z.int().nullable().describe('Gross with each hole capped at net double bogey'),
  complete: z.boolean().describe('Every hole of the round is filled'),
  pickedUp: z.boolean().describe('The totals include a pick-up'),
  putts: z.int().nullable().describe('Null unless every hole has putts'),
  byPar: z.record(z.string(), parTally).describe('Holed scores, keyed by par'),
});
export type PlayerResult = z.infer<typeof playerResult>;

const gameResult = z.object({ sideGameId: id, summary: z.string(), points: z.record(z.string(), z.number()) });

export const roundResults = z.object({ players: z.array(playerResult), games: z.array(gameResult) });
export type RoundResults = z.infer<typeof roundResults>;
