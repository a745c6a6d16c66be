/** The feed's cards are worked out as it is read, so a corrected score or a deleted photo takes its card with it. */
import type { Page } from '@golf/core/schemas/common';
import type { FeedEntry } from '@golf/core/schemas/tripFeed';
import { rankBy } from '@golf/core/scoring/ranking';
import { MINUTE_MS } from '@golf/core/trips/localTime';
import { inArray } from 'drizzle-orm';
import type { Db } from '../database/database';
import { pageOf } from '../http/paging';
import { mediaOfTrip, readMedia } from '../media/queries';
import { media } from '../media/tables';
import type { TripRow } from './editing';
import { readTripRounds, type PlayedRound } from './playedRounds';
import { readPosts, type FeedKey } from './posts';
import { readMembers } from './roster';

/** What one person adds to one round, or to the trip, within this time shares a card. */
const ALBUM_MS = 15 * MINUTE_MS;
const MOST_IN_ALBUM = 9;

interface Album {
  kind: 'album';
  id: string;
  createdAt: string;
  mediaIds: string[];
}

function cardsOf(round: PlayedRound): FeedEntry[] {
  const about = { roundId: round.id, courseName: round.courseName };
  const nameOf = (seatId: string): string => round.seats.find(({ id }) => id === seatId)?.name ?? '';
  const birdies = round.birdies.map(({ roundPlayerId, scoredAt, ...score }): FeedEntry => ({
    ...about,
    ...score,
    kind: 'birdie',
    id: `birdie:${roundPlayerId}:${score.hole}`,
    createdAt: scoredAt,
    name: nameOf(roundPlayerId),
  }));
  if (!round.lockedAt) return birdies;

  const players = rankBy(round.results, ({ toPar, holesPlayed, pickedUp }) =>
    toPar === null ? null : [-holesPlayed, Number(pickedUp), toPar],
  ).map(({ item, rank }) => ({ ...item, name: nameOf(item.roundPlayerId), leader: rank === 1 }));
  const id = `round:${round.id}`;
  return [...birdies, { ...about, kind: 'round', id, createdAt: round.lockedAt, players, games: round.games }];
}

/** An album is dated by its first upload, so that it keeps its place in the feed as it grows. */
async function readAlbums(db: Db, tripId: string): Promise<Album[]> {
  const { id, ownerId, roundId, createdAt } = media;
  const uploads = await db
    .select({ id, ownerId, roundId, createdAt })
    .from(media)
    .where(mediaOfTrip(tripId))
    .orderBy(createdAt, id);
  const albums: Album[] = [];
  const latest = new Map<string, Album>();
  for (const upload of uploads) {
    const source = `${upload.ownerId} ${upload.roundId}`;
    const open = latest.get(source);
    const age = open ? Date.parse(upload.createdAt) - Date.parse(open.createdAt) : Infinity;
    if (open && age <= ALBUM_MS && open.mediaIds.length < MOST_IN_ALBUM) {
      open.mediaIds.push(upload.id);
    } else {
      const album: Album = {
        kind: 'album',
        id: `media:${upload.id}`,
        createdAt: upload.createdAt,
        mediaIds: [upload.id],
      };
      albums.push(album);
      latest.set(source, album);
    }
  }
  return albums;
}

async function withMedia(db: Db, viewerId: string, entries: (FeedEntry | Album)[]): Promise<FeedEntry[]> {
  const ids = entries.flatMap((entry) => (entry.kind === 'album' ? entry.mediaIds : []));
  const found =
    ids.length > 0 ? await readMedia(db, viewerId, { where: inArray(media.id, ids), limit: ids.length }) : [];
  const byId = new Map(found.map((item) => [item.id, item]));
  return entries.flatMap((entry): FeedEntry | [] => {
    if (entry.kind !== 'album') return entry;
    const items = entry.mediaIds.flatMap((id) => byId.get(id) ?? []);
    if (!items[0]) return [];
    const { ownerId: authorId, ownerName: authorName, roundId, courseName } = items[0];
    return { ...entry, kind: 'media', authorId, authorName, roundId, courseName, media: items };
  });
}

export const feedKey = ({ createdAt, id }: { createdAt: string; id: string }): FeedKey => [createdAt, id];

export async function readFeed(db: Db, viewerId: string, trip: TripRow, before?: FeedKey): Promise<Page<FeedEntry>> {
  const [posts, played, albums] = await Promise.all([
    readPosts(db, trip.id, before),
    readMembers(db, trip.id).then((members) => readTripRounds(db, trip, members)),
    readAlbums(db, trip.id),
  ]);
  const entries = [
    ...posts.map((post): FeedEntry => ({ ...post, kind: 'post' })),
    ...played.flatMap(cardsOf),
    ...albums,
  ]
    .map((entry) => ({ entry, key: feedKey(entry).join() }))
    .filter(({ key }) => !before || key < before.join())
    .sort((a, b) => (a.key < b.key ? 1 : -1))
    .map(({ entry }) => entry);
  const { items, nextCursor } = pageOf(entries, feedKey);
  return { items: await withMedia(db, viewerId, items), nextCursor };
}
