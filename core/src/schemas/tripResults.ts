import { z } from 'zod';
import { date, id, pageQuery } from './common';
import { cupTeam } from './trip';

const boardMetric = z.enum(['gross', 'net']);
export type BoardMetric = z.infer<typeof boardMetric>;

/** What one player did on one day, over all of its rounds. */
const dayScore = z.object({
  day: date,
  roundIds: z.array(id),
  holesPlayed: z.int(),
  gross: z.int().nullable(),
  toPar: z.int().nullable(),
  net: z.int().nullable().describe('With at most net double bogey a hole. Null with no handicap.'),
  netToPar: z.int().nullable(),
  pickedUp: z.boolean(),
  withdrawn: z.boolean(),
  open: z.boolean().describe('One of the rounds is not locked'),
});
export type DayScore = z.infer<typeof dayScore>;

const tripPlayer = z.object({
  id: z.string().describe("The member's id, or a key for a player in a linked round who is not on the trip"),
  userId: id.nullable(),
  name: z.string(),
  team: cupTeam.nullable(),
  adjustment: z.int(),
  adjustmentReason: z.string(),
  days: z.array(dayScore),
});
export type TripPlayer = z.infer<typeof tripPlayer>;

export const boardRow = tripPlayer.omit({ days: true }).extend({
  rank: z.int().nullable().describe('Null on a blank card, and on the net board with no handicap'),
  tied: z.boolean(),
  total: z.int().nullable().describe("Strokes in the board's metric, with the adjustment"),
  toPar: z.int().nullable().describe("Against par in the board's metric, with the adjustment"),
  holesPlayed: z.int(),
  pickedUp: z.boolean(),
  missedDays: z.int().describe('Counted days that the player missed or withdrew from'),
});
export type BoardRow = z.infer<typeof boardRow>;

export const boardQuery = pageQuery.extend({ metric: boardMetric.default('gross'), day: date.optional() });

function forEachTeam<Value extends z.ZodType>(value: Value): z.ZodTuple<[Value, Value], null> {
  return z.tuple([value, value]);
}

const cupMatch = z.object({
  roundId: id,
  sideGameId: id,
  day: date,
  names: forEachTeam(z.array(z.string())),
  state: z.enum(['to_play', 'playing', 'decided', 'void']).describe('A match is void if it was locked undecided'),
  leader: cupTeam.nullable(),
  summary: z.string().describe('Such as "All square", "2 up" or "3&2"'),
  points: forEachTeam(z.number()),
});
export type CupMatch = z.infer<typeof cupMatch>;

const cup = z.object({
  teams: forEachTeam(
    z.object({
      name: z.string(),
      points: z.number(),
      projected: z.number().describe('The points if every match under way ended as it stands'),
      needed: z.number().nullable().describe('Further points that win the cup. Null once that is out of reach.'),
    }),
  ),
  totalPoints: z.number(),
  pointsToWin: z.number(),
  outcome: z.enum(['open', 'won', 'tied']),
  winner: cupTeam.nullable(),
  matches: z.array(cupMatch),
});
export type Cup = z.infer<typeof cup>;

const party = z.object({ id: z.string(), name: z.string() });

export const tripSettlement = z.object({
  balances: z.array(party.extend({ points: z.number() })).describe('The biggest winner first'),
  payments: z.array(z.object({ from: party, to: party, points: z.number() })),
  final: z.boolean().describe('Every round of the trip is locked'),
});
export type TripSettlement = z.infer<typeof tripSettlement>;

export const tripResults = z.object({
  days: z.array(z.object({ day: date, counted: z.boolean() })).describe('The days that have a round'),
  players: z.array(tripPlayer),
  cup: cup.nullable().describe('Null with no cup, and for an outsider who may not see every player'),
  settlement: tripSettlement.nullable().describe('Null for an outsider'),
});
export type TripResults = z.infer<typeof tripResults>;
