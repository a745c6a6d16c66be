import { eq, getTableColumns, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import { roundIdsOf, tripIdsOf } from '../access/conditions';
import { sessions, users } from '../accounts/tables';
import { activities } from '../activities/tables';
import { courses, favouriteCourses, teeSets } from '../courses/tables';
import type { Db } from '../database/database';
import { blocks, friendships } from '../friends/tables';
import { mediaStorage } from '../media/store';
import { media } from '../media/tables';
import { connections } from '../realtime/tables';
import { givenUpSeats, holeScores, roundPlayers, rounds, roundWrites, sideGames, wolfChoices } from '../rounds/tables';
import type { Services } from '../services';
import { handicapRecords } from '../statistics/tables';
import { itineraryItems, teeSheets, tripMembers, tripPosts, trips } from '../trips/tables';

interface Part {
  table: PgTable;
  where: SQL | undefined;
  /** Keys that grant access, other people's settings, and what only the database uses. */
  leaveOut?: string[];
  add?: Record<string, SQL>;
}

/** Turning a long list into text in one go would hold up everyone's live scores. */
const ROWS_AT_A_TIME = 1000;

const nameOf = (userId: Column): SQL => sql`(select u.display_name from users u where u.id = ${sql`${userId}`})`;

/** The user's own rows, and the rest of each round and trip that they take part in. */
function partsOf(userId: string): Record<string, Part> {
  const own = (table: PgTable, owner: Column, ...leaveOut: string[]): Part => ({
    table,
    where: eq(owner, userId),
    leaveOut,
  });
  const ofRounds = (table: PgTable, roundId: Column): Part => ({
    table,
    where: sql`${roundId} in ${roundIdsOf(userId)}`,
  });
  const ofTrips = (table: PgTable, tripId: Column): Part => ({ table, where: sql`${tripId} in ${tripIdsOf(userId)}` });
  return {
    profile: own(users, users.id),
    sessions: own(sessions, sessions.userId, 'tokenHash'),
    connections: own(connections, connections.userId),
    friendships: {
      table: friendships,
      where: or(eq(friendships.requesterId, userId), eq(friendships.addresseeId, userId)),
      add: { requesterName: nameOf(friendships.requesterId), addresseeName: nameOf(friendships.addresseeId) },
    },
    blocks: own(blocks, blocks.blockerId),
    courses: own(courses, courses.ownerId),
    teeSets: own(teeSets, teeSets.ownerId),
    favouriteCourses: own(favouriteCourses, favouriteCourses.userId),
    rounds: ofRounds(rounds, rounds.id),
    roundPlayers: {
      ...ofRounds(roundPlayers, roundPlayers.roundId),
      leaveOut: ['claimToken', 'tally'],
      add: {
        name: sql`coalesce(${nameOf(roundPlayers.userId)}, ${roundPlayers.guestName})`,
        visibility: sql`case when ${roundPlayers.userId} = ${userId} then ${roundPlayers.visibility} end`,
      },
    },
    givenUpSeats: own(givenUpSeats, givenUpSeats.userId),
    holeScores: { ...ofRounds(holeScores, holeScores.roundId), leaveOut: ['strokesStamp', 'puttsStamp'] },
    sideGames: ofRounds(sideGames, sideGames.roundId),
    wolfChoices: ofRounds(wolfChoices, wolfChoices.roundId),
    roundWrites: own(roundWrites, roundWrites.authorId),
    handicapRecords: own(handicapRecords, handicapRecords.userId),
    trips: { ...ofTrips(trips, trips.id), leaveOut: ['joinToken'] },
    tripMembers: own(tripMembers, tripMembers.userId),
    itineraryItems: ofTrips(itineraryItems, itineraryItems.tripId),
    teeSheets: ofTrips(teeSheets, teeSheets.tripId),
    tripPosts: own(tripPosts, tripPosts.authorId),
    activities: own(activities, activities.userId),
    media: own(media, media.ownerId, 'signingSecret'),
  };
}

/** A JSON list with one row a line. Nothing is read until the archive reaches it. */
async function* listing(db: Db, { table, where, leaveOut = [], add }: Part): AsyncGenerator<string> {
  const columns = Object.entries(getTableColumns(table)).filter(([name]) => !leaveOut.includes(name));
  const rows = await db
    .select({ ...Object.fromEntries(columns), ...add })
    .from(table)
    .where(where);
  yield '[';
  for (let at = 0; at < rows.length; at += ROWS_AT_A_TIME) {
    const lines = rows.slice(at, at + ROWS_AT_A_TIME).map((row) => JSON.stringify(row));
    yield `${at > 0 ? ',' : ''}\n${lines.join(',\n')}`;
  }
  yield '\n]\n';
}

/** A ZIP of everything held about the user: a JSON file for each kind of record, and their photos and videos. */
export async function exportData({ db, config }: Services, userId: string): Promise<Readable> {
  const { store } = await mediaStorage(config);
  const zip = new ZipFile();
  const archive = zip.outputStream as Readable;
  // yazl neither passes a source's failure on, nor closes the source when the download is abandoned.
  zip.on('error', (error) => archive.destroy(error));
  function add(name: string, compress: boolean, content: AsyncIterable<string | Buffer>): void {
    zip.addReadStreamLazy(name, { compress }, (give) => {
      const source = Readable.from(content).on('error', (error) => archive.destroy(error));
      const stop = (): unknown => source.destroy();
      archive.once('close', stop);
      give(
        null,
        source.once('close', () => archive.off('close', stop)),
      );
    });
  }
  /** A file that was deleted since the listing comes out empty. */
  async function* stored(key: string): AsyncGenerator<Buffer> {
    yield* (await store.read(key)) ?? [];
  }

  const files = await db.select({ key: media.storageKey }).from(media).where(eq(media.ownerId, userId));
  for (const [name, part] of Object.entries(partsOf(userId))) add(`${name}.json`, true, listing(db, part));
  for (const { key } of files) add(`media/${key}`, false, stored(key));
  zip.end();
  return archive;
}
