import { z } from 'zod';
import { MAX_NOTE_LENGTH, MAX_PLAYERS, MAX_SIDE_GAMES } from '../limits';
import { date, handicapIndex, id, pageQuery, text, visibility, wholeNumber } from './common';
import { slope, teeSetInput } from './course';
import { holesPlayed, roundStatus } from './round';
import { hole } from './score';
import { sideGame } from './sideGame';

const playerInput = z
  .object({
    id,
    seat: wholeNumber(1, MAX_PLAYERS),
    userId: id.nullish(),
    guestName: text(1, 40).nullish().describe('Beside a userId, the name to use if that account may not be added'),
    tripMemberId: id.nullish(),
    teeSetId: id.optional(),
    handicapIndex: handicapIndex
      .nullish()
      .describe("Left out, it is the player's trip index or their own; null is none"),
    courseHandicap: wholeNumber(-20, 90).nullish(),
    withdrawn: z.boolean().optional(),
  })
  .refine((player) => player.userId || player.guestName || player.tripMemberId, {
    path: ['guestName'],
    error: 'A player needs a userId, a guestName or a tripMemberId',
  });
export type PlayerInput = z.infer<typeof playerInput>;

/** The part of a round that its host can change until the lock. */
const setup = z.object({
  teeSetId: id,
  tees: z
    .array(teeSetInput)
    .max(MAX_PLAYERS + 1)
    .optional()
    .describe('Copies to play from, in place of stored ones'),
  date,
  holes: holesPlayed.default('all'),
  startHole: hole.optional(),
  players: z
    .array(playerInput)
    .min(1, 'A round needs at least one player')
    .max(MAX_PLAYERS, `A round holds at most ${MAX_PLAYERS} players`),
  sideGames: z.array(sideGame).max(MAX_SIDE_GAMES).default([]),
});
export type Setup = z.infer<typeof setup>;

export const roundInput = setup.extend({
  id,
  courseId: id,
  courseName: text(1, 120).optional().describe('With tees, lets a round played offline outlive its course'),
  tripId: id.nullish(),
});
export type RoundInput = z.infer<typeof roundInput>;

export const setupChange = setup.extend({
  id: id.describe("The change's own id, so that a repeat does nothing"),
  removePlayerIds: z.array(id).max(MAX_PLAYERS).default([]).describe('Seats to remove, with their scores'),
});
export type SetupChange = z.infer<typeof setupChange>;

export const roundChange = z
  .object({
    visibility: visibility.describe("The caller's own. The host's is also the round's."),
    note: text(0, MAX_NOTE_LENGTH),
    pcc: wholeNumber(-1, 3),
    tripId: id.nullable(),
    rating: z.object({ teeSetId: id, rating: z.number(), slope }).describe('Fills in a tee that is unrated'),
  })
  .partial();
export type RoundChange = z.infer<typeof roundChange>;

export const lockRequest = z.object({
  incomplete: z.boolean().optional(),
  card: z.string().max(10_000).optional().describe('The fingerprint of the card that the host confirmed'),
});
export type LockRequest = z.infer<typeof lockRequest>;

export const hostChange = z.object({ id: id.optional().describe('Makes a repeat do nothing'), userId: id });
export type HostChange = z.infer<typeof hostChange>;

export const roundFilter = pageQuery.extend({
  status: roundStatus.optional(),
  courseId: id.optional(),
  userId: id.optional().describe("Another user's rounds, as far as the caller may see them"),
});
export type RoundFilter = z.infer<typeof roundFilter>;
