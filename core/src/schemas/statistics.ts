import { z } from 'zod';
import { date, id, pageQuery } from './common';
import { person } from './friend';

const figure = z.number().nullable();

/** The figures of a set of locked rounds. Each is null where no round qualifies for it. */
const figures = z.object({
  rounds: z.int().describe('Locked rounds with at least one score'),
  averageScore: figure.describe('Over complete 18-hole cards'),
  bestScore: figure.describe('Over complete 18-hole cards with no pick-up'),
  puttsPerRound: figure.describe('Over complete 18-hole cards with putts on every hole'),
  par3Average: figure,
  par4Average: figure,
  par5Average: figure,
});
export type Figures = z.infer<typeof figures>;

const summary = figures.extend({
  bestRoundId: id.nullable(),
  courses: z.int(),
  mostPlayedCourse: z.string().nullable(),
});
export type Summary = z.infer<typeof summary>;

const seasonSummary = summary.extend({ season: z.int() });

const handicapRecord = z.object({
  roundId: id,
  date,
  courseName: z.string(),
  differential: z.number(),
  indexAfter: figure,
  counts: z.boolean().describe('One of the lowest differentials, which make the index'),
});
export type HandicapRecord = z.infer<typeof handicapRecord>;

const streaks = z.object({ currentStreak: z.int(), longestStreak: z.int() });
export type Streaks = z.infer<typeof streaks>;

export const myStatistics = summary.extend(streaks.shape).extend({
  handicapIndex: figure.describe('Unofficial. Null before three rounds count.'),
  handicapRecords: z.array(handicapRecord).describe('The latest twenty, newest first'),
  seasons: z.array(seasonSummary).describe('Newest first'),
});
export type MyStatistics = z.infer<typeof myStatistics>;

export const statisticsQuery = z.object({
  today: date.optional().describe("The caller's local date, which says when a streak ends. By default it is UTC's."),
});

export const userPage = person
  .extend(figures.shape)
  .extend({ handicapIndex: figure })
  .describe('Every figure comes from the rounds shared with the viewer');
export type UserPage = z.infer<typeof userPage>;

const metric = z.enum(['average', 'best', 'rounds', 'putts', 'handicap']);
export type Metric = z.infer<typeof metric>;

/** `?season=&metric=` asks for the defaults. */
const unlessBlank = <Schema extends z.ZodType>(schema: Schema) => z.preprocess((value) => value || undefined, schema);

const SEASON = 'Must be a year such as 2027';
export const leaderboardQuery = pageQuery.extend({
  season: unlessBlank(z.coerce.number(SEASON).int(SEASON).min(1900, SEASON).max(2199, SEASON).optional()).describe(
    'By default, this year',
  ),
  metric: unlessBlank(metric.default('average')),
});

export const leaderboardRow = z.object({ userId: id, displayName: z.string(), value: z.number(), rank: z.int() });
export type LeaderboardRow = z.infer<typeof leaderboardRow>;
