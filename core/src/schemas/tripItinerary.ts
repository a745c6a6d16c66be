import { z } from 'zod';
import { MAX_NOTE_LENGTH, MAX_PLAYERS, MAX_STAKE } from '../limits';
import { MAX_GROUP_SIZE, MAX_GROUPS, MAX_ITEMS, MAX_MEMBERS, MAX_SHEET_GAMES, MAX_TEE_SHEETS } from '../trips/limits';
import { date, id, instant, latitude, longitude, text, wholeNumber } from './common';
import { holesPlayed, roundStatus } from './round';
import { gameConfig, gameType } from './sideGame';

export const localTime = z
  .string()
  .trim()
  .regex(/^([01]?\d|2[0-3]):[0-5]\d$/, 'Must be a time such as 08:10')
  .overwrite((time) => time.padStart(5, '0'))
  .describe("The trip's local time");

export const itemType = z.enum(['tee_time', 'meal', 'activity', 'travel', 'lodging']);
export type ItemType = z.infer<typeof itemType>;

export const itemInput = z
  .object({
    day: date,
    time: localTime,
    type: itemType,
    title: text(1, 120),
    placeName: text(0, 200).nullish(),
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    notes: text(0, MAX_NOTE_LENGTH).nullish(),
  })
  .refine(({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'), {
    path: ['lat'],
    error: 'A place needs both lat and lng',
  });
export type ItemInput = z.infer<typeof itemInput>;

export const itineraryItem = z.object({
  id,
  tripId: id,
  day: date,
  time: z.string().describe("The trip's local time"),
  startAt: instant,
  type: itemType,
  title: z.string(),
  placeName: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  notes: z.string().nullable(),
  teeSheetId: id.nullable().describe("Set on a group's tee time, which has the group's id"),
  roundId: id.nullable(),
  minutes: z.int().describe("How long a group's round is taken to last; 0 for any other item"),
  driveMinutes: z.int().nullable().describe('From the previous item with a place'),
  driveEstimated: z.boolean().describe('The minutes come from the distance, not from roads'),
  lateMinutes: z.int().describe('By how much the drive overruns the gap before this item; 0 where it fits'),
});
export type ItineraryItem = z.infer<typeof itineraryItem>;

export const dayOrder = z.object({
  itemIds: z.array(id).max(MAX_ITEMS).describe("The day's items in their new order. Empty goes back to time order."),
});

/** A side game chosen once for a tee sheet. Each group gets it with sides that fit its players. */
const sheetGame = gameConfig.pick({ carryover: true, useNet: true, allowance: true, presses: true }).extend({
  type: gameType,
  stake: wholeNumber(0, MAX_STAKE),
  singles: z.boolean().optional().describe('A four plays two singles matches, not two against two'),
});
export type SheetGame = z.infer<typeof sheetGame>;

const groupInput = z.object({
  id,
  memberIds: z
    .array(id)
    .max(MAX_PLAYERS)
    .describe(`Up to ${MAX_GROUP_SIZE}, in seat order. With no cup, the first two play the last two.`),
  time: localTime.optional().describe('Left out, it follows from the first time and the interval'),
});
export type GroupInput = z.infer<typeof groupInput>;

/** One round of the trip: a course and its games, with a tee time for each group. Anyone in no group sits out. */
export const teeSheetInput = z.object({
  day: date,
  courseId: id,
  teeSetId: id,
  memberTees: z.record(id, id).default({}).describe('The tee of each member who plays from another'),
  holes: holesPlayed.default('all'),
  firstTime: localTime,
  intervalMinutes: wholeNumber(0, 60).default(10),
  games: z.array(sheetGame).max(MAX_SHEET_GAMES, `At most ${MAX_SHEET_GAMES} games`).default([]),
  groups: z.array(groupInput).max(MAX_GROUPS).default([]),
});
export type TeeSheetInput = z.infer<typeof teeSheetInput>;

const group = z.object({
  id: id.describe('Also the id of its itinerary item'),
  time: z.string(),
  startAt: instant,
  memberIds: z.array(id),
  roundId: id.nullable().describe('Null while the group is empty'),
  status: roundStatus.nullable(),
});
export type Group = z.infer<typeof group>;

export const teeSheet = z.object({
  id,
  day: date,
  courseId: id,
  courseName: z.string(),
  teeSetId: id,
  memberTees: z.record(z.string(), id),
  holes: holesPlayed,
  firstTime: z.string(),
  intervalMinutes: z.int(),
  games: z.array(sheetGame),
  groups: z.array(group),
});
export type TeeSheet = z.infer<typeof teeSheet>;

export const myTeeTime = z.object({
  itemId: id,
  roundId: id,
  status: roundStatus,
  day: date,
  time: z.string(),
  startAt: instant,
  courseName: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  partnerNames: z.array(z.string()).describe('The others in the group'),
  leave: z
    .object({ at: instant, time: z.string(), from: z.string(), driveMinutes: z.int(), estimated: z.boolean() })
    .nullable()
    .describe('When to leave so as to arrive half an hour early. Null with no place to leave from.'),
});
export type MyTeeTime = z.infer<typeof myTeeTime>;

const pairingMethod = z.enum(['mix', 'handicap', 'standings']);
export type PairingMethod = z.infer<typeof pairingMethod>;

export const pairingRequest = z.object({
  rounds: wholeNumber(1, MAX_TEE_SHEETS),
  method: pairingMethod.default('mix'),
  metric: z.enum(['gross', 'net']).optional().describe('The board that `standings` follows. The leaders go out last.'),
  sitOut: z.array(z.array(id).max(MAX_MEMBERS)).max(MAX_TEE_SHEETS).default([]).describe('Member ids, for each round'),
  afterSheetIds: z
    .array(id)
    .max(MAX_TEE_SHEETS)
    .default([])
    .describe('Tee sheets that stay as they are, whose pairs count as having met'),
  seed: wholeNumber(0, 2 ** 31)
    .default(1)
    .describe('The same seed gives the same proposal'),
});
export type PairingRequest = z.infer<typeof pairingRequest>;

export const pairings = z.object({ rounds: z.array(z.array(z.array(id))) });
export type Pairings = z.infer<typeof pairings>;
