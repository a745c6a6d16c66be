import { z } from 'zod';
import { date, id, instant, visibility } from './common';
import { teeSet } from './course';
import { playerResult, roundResults } from './results';
import { hole, holeScore, wolfChoice } from './score';
import { sideGame } from './sideGame';

export const roundStatus = z.enum(['draft', 'in_progress', 'locked']);
export type RoundStatus = z.infer<typeof roundStatus>;

/** `all` is every hole of the tee: eighteen, or nine on a nine-hole course. */
export const holesPlayed = z.enum(['all', 'front', 'back']);
export type HolesPlayed = z.infer<typeof holesPlayed>;

const roundPlayer = z.object({
  id,
  seat: z.int(),
  userId: id.nullable(),
  guestName: z.string().nullable(),
  name: z.string(),
  tripMemberId: id.nullable(),
  teeSetId: id,
  handicapIndex: z.number().nullable(),
  courseHandicap: z.int().nullable(),
  courseHandicapTyped: z.boolean().describe('The host typed the course handicap, so no index or tee changes it'),
  withdrawn: z.boolean().describe('The player is out from their first blank hole in playing order'),
});
export type RoundPlayer = z.infer<typeof roundPlayer>;

const round = z.object({
  id,
  version: z.int().describe('Grows with every change to the round'),
  hostId: id,
  formerHostIds: z.array(id),
  courseId: id,
  courseName: z.string(),
  teeSetId: id,
  tees: z.array(teeSet).describe("The round's own copy of each tee in use"),
  date,
  tripId: id.nullable(),
  holes: holesPlayed,
  startHole: hole,
  status: roundStatus,
  visibility: visibility.describe("The round's visibility, which is its host's"),
  myVisibility: visibility.nullable().describe("The viewer's own visibility, or null for someone who is only watching"),
  lockedAt: instant.nullable(),
  incomplete: z.boolean(),
  pcc: z.int(),
  note: z.string(),
  players: z.array(roundPlayer).describe('In seat order'),
  sideGames: z.array(sideGame),
  scores: z.array(holeScore),
  wolfChoices: z.array(wolfChoice),
});
export type Round = z.infer<typeof round>;

/** All that the rules of golf and the side games read. */
export type Card = Pick<
  Round,
  'teeSetId' | 'tees' | 'holes' | 'startHole' | 'players' | 'sideGames' | 'scores' | 'wolfChoices'
>;

export const roundWithResults = round.extend({ results: roundResults });
export type RoundWithResults = z.infer<typeof roundWithResults>;

/** A round as a list shows it. */
export const roundSummary = round
  .pick({
    id: true,
    hostId: true,
    courseId: true,
    courseName: true,
    date: true,
    tripId: true,
    status: true,
    visibility: true,
  })
  .extend({
    holeCount: z.int(),
    coverUrl: z.string().nullable().describe("A signed thumbnail of the round's first photo"),
    players: z.array(
      roundPlayer
        .pick({ id: true, userId: true, name: true })
        .extend(playerResult.pick({ gross: true, toPar: true, holesPlayed: true, pickedUp: true }).shape),
    ),
  });
export type RoundSummary = z.infer<typeof roundSummary>;

export const roundPresence = z.object({
  disconnectedUserIds: z.array(id),
  canTakeHost: z.boolean().describe("Whether the viewer may take the host's role now"),
});
export type RoundPresence = z.infer<typeof roundPresence>;

export const seatLink = z.object({ roundPlayerId: id, token: z.string() });
export type SeatLink = z.infer<typeof seatLink>;

export const seatOffer = z.object({ roundId: id, courseName: z.string(), date, guestName: z.string() });
export type SeatOffer = z.infer<typeof seatOffer>;
