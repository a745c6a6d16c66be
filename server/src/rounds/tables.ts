import type { TeeSet } from '@golf/core/schemas/course';
import type { PlayerResult } from '@golf/core/schemas/results';
import type { HolesPlayed, RoundStatus } from '@golf/core/schemas/round';
import type { Outcome, ScoreWrite } from '@golf/core/schemas/score';
import type { GameConfig, GameType } from '@golf/core/schemas/sideGame';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { courses } from '../courses/tables';
import { createdAt, instant, visibility } from '../database/columns';
import { tripMembers, trips } from '../trips/tables';

const account = () => uuid().references(() => users.id, { onDelete: 'set null' });

/** The triggers that freeze a locked round are in migrations/0001_locking.sql. */
export const rounds = pgTable(
  'rounds',
  {
    id: uuid().primaryKey(),
    /** Every change to a round or its rows adds one, which is how a score write notices that it has raced. */
    version: integer().notNull().default(1),
    hostId: uuid()
      .notNull()
      .references(() => users.id),
    formerHostIds: uuid().array().notNull().default([]),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    courseName: text().notNull(),
    teeSetId: uuid().notNull(),
    tees: jsonb().$type<TeeSet[]>().notNull(),
    date: date().notNull(),
    tripId: uuid().references(() => trips.id, { onDelete: 'set null' }),
    holes: text().$type<HolesPlayed>().notNull(),
    startHole: integer().notNull(),
    status: text().$type<RoundStatus>().notNull(),
    visibility: visibility(),
    lockedAt: instant(),
    incomplete: boolean().notNull().default(false),
    pcc: integer().notNull().default(0),
    note: text().notNull().default(''),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.hostId, table.courseId, table.id),
    index().on(table.tripId),
    index().on(table.courseId),
    // Lists and statistics look at every round of a golfer's, and find all that they need here.
    index('rounds_headings').on(
      table.id,
      table.status,
      table.date,
      table.createdAt,
      table.hostId,
      table.visibility,
      table.courseId,
      table.courseName,
    ),
  ],
);

export const nextVersion = sql`${rounds.version} + 1`;

const ofRound = () =>
  uuid()
    .notNull()
    .references(() => rounds.id, { onDelete: 'cascade' });

/** The paths into a seat's result of the figures in its `tally`, in order. A change to them needs a migration. */
export const TALLIED = {
  holesPlayed: 'holesPlayed',
  gross: 'gross',
  pickedUp: 'pickedUp',
  putts: 'putts',
  par3Holes: 'byPar,3,holes',
  par3Strokes: 'byPar,3,strokes',
  par4Holes: 'byPar,4,holes',
  par4Strokes: 'byPar,4,strokes',
  par5Holes: 'byPar,5,holes',
  par5Strokes: 'byPar,5,strokes',
};
const tallyOfResult = Object.values(TALLIED).map(
  (path) => `(result #>> '{${path}}')${path === 'pickedUp' ? '::boolean' : ''}::integer`,
);

export const roundPlayers = pgTable(
  'round_players',
  {
    id: uuid().primaryKey(),
    roundId: ofRound(),
    seat: integer().notNull(),
    userId: account(),
    guestName: text(),
    tripMemberId: uuid().references(() => tripMembers.id, { onDelete: 'set null' }),
    teeSetId: uuid().notNull(),
    handicapIndex: doublePrecision(),
    courseHandicap: integer(),
    courseHandicapTyped: boolean().notNull().default(false),
    withdrawn: boolean().notNull().default(false),
    visibility: visibility(),
    claimToken: text().unique('round_players_claim_token'),
    /** Written once, at the lock. */
    result: jsonb().$type<PlayerResult>(),
    /** What statistics need of the result, small enough to be read from an index. */
    tally: integer()
      .array()
      .generatedAlwaysAs(sql.raw(`case when result is not null then array[${tallyOfResult.join(', ')}] end`)),
  },
  (table) => [
    unique('round_players_in_round').on(table.roundId, table.id),
    unique('round_players_one_seat_each').on(table.userId, table.roundId),
    index('round_players_tallies').on(table.userId, table.roundId, table.visibility, table.tally),
    index().on(table.tripMemberId),
    check('round_players_seat', sql`${table.seat} between 1 and 10`),
  ],
);

/** A seat that an account left to a guest of the same name. Deleting the account takes that name off it. */
export const givenUpSeats = pgTable(
  'given_up_seats',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    roundPlayerId: uuid()
      .notNull()
      .references(() => roundPlayers.id, { onDelete: 'cascade' }),
    name: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.roundPlayerId] }), index().on(table.roundPlayerId)],
);

export const holeScores = pgTable(
  'hole_scores',
  {
    roundId: uuid().notNull(),
    roundPlayerId: uuid().notNull(),
    hole: integer().notNull(),
    strokes: integer(),
    pickedUp: boolean().notNull().default(false),
    putts: integer(),
    updatedAt: instant().notNull(),
    updatedBy: uuid(),
    strokesStamp: text(),
    puttsStamp: text(),
  },
  (table) => [
    primaryKey({ columns: [table.roundId, table.roundPlayerId, table.hole] }),
    foreignKey({
      name: 'hole_scores_seat',
      columns: [table.roundId, table.roundPlayerId],
      foreignColumns: [roundPlayers.roundId, roundPlayers.id],
    }).onDelete('cascade'),
    check('hole_scores_strokes', sql`${table.strokes} between 1 and 15`),
  ],
);

export const sideGames = pgTable(
  'side_games',
  {
    id: uuid().notNull(),
    roundId: ofRound(),
    position: integer().notNull(),
    type: text().$type<GameType>().notNull(),
    stake: integer().notNull(),
    config: jsonb().$type<GameConfig>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.roundId, table.id] })],
);

export const wolfChoices = pgTable(
  'wolf_choices',
  {
    roundId: uuid().notNull(),
    sideGameId: uuid().notNull(),
    hole: integer().notNull(),
    wolfPlayerId: uuid().notNull(),
    partnerId: uuid(),
    lone: boolean().notNull(),
    stamp: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.roundId, table.sideGameId, table.hole] }),
    foreignKey({
      name: 'wolf_choices_game',
      columns: [table.roundId, table.sideGameId],
      foreignColumns: [sideGames.roundId, sideGames.id],
    }).onDelete('cascade'),
  ],
);

/** Every write that a round has taken. It makes a repeat harmless, and gives each cell its history. */
export const roundWrites = pgTable(
  'round_writes',
  {
    roundId: ofRound(),
    id: uuid().notNull(),
    authorId: account(),
    outcome: text().$type<Outcome>().notNull().default('applied'),
    /** Null for a wolf choice, or a change of setup or host. */
    score: jsonb().$type<ScoreWrite>(),
    receivedAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.roundId, table.id] }), index().on(table.authorId)],
);
