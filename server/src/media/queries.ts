import type { MediaItem } from '@golf/core/schemas/media';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { takesPartInRound, tripIdsOf } from '../access/conditions';
import { users } from '../accounts/tables';
import { asColumn } from '../database/columns';
import type { Db } from '../database/database';
import { PAGE_LIMIT } from '../http/paging';
import { rounds } from '../rounds/tables';
import { trips } from '../trips/tables';
import { mediaVisibleTo, sharedInRoundWith } from './access';
import { signedUrl, type Signable } from './signedUrls';
import { media } from './tables';

/** Media of no hole sorts after the eighteenth. */
export const NO_HOLE = 99;
const holeOrder = sql<number>`coalesce(${media.hole}, ${sql.raw(String(NO_HOLE))})`;
const day = sql<string>`coalesce(to_char(${rounds.date}, 'YYYY-MM-DD'), left(${media.cameraTime}, 10))`;

/** Each gallery's sort key, as a row that a cursor can be compared with. A trip's is read newest first. */
export const ROUND_ORDER = sql`(${holeOrder}, ${media.cameraTime}, ${media.id})`;
export const TRIP_ORDER = sql`(${day}, ${media.cameraTime}, ${media.id})`;

/** The trip's own media and its rounds'. */
export function mediaOfTrip(tripId: string | SQLWrapper): SQL {
  return sql`(${media.tripId} = ${tripId}
    or ${media.roundId} = any(array(select r.id from rounds r where r.trip_id = ${tripId})))`;
}

/** The media that match `where` and that the viewer may see. `where` and `orderBy` may read `media` and `rounds`. */
export async function readMedia(
  db: Db,
  viewerId: string,
  { where, orderBy = [], limit = PAGE_LIMIT }: { where: SQL | undefined; orderBy?: SQL[]; limit?: number },
): Promise<MediaItem[]> {
  const roundsTrip = sql<string | null>`case when ${takesPartInRound(viewerId)} then ${rounds.tripId} end`;
  const rows = await db
    .select({ row: media, ownerName: users.displayName, tripId: roundsTrip, courseName: rounds.courseName, day })
    .from(media)
    .innerJoin(users, eq(users.id, media.ownerId))
    .leftJoin(rounds, eq(rounds.id, media.roundId))
    .where(and(where, mediaVisibleTo(viewerId)))
    .orderBy(...orderBy)
    .limit(limit);

  return rows.map(({ row, tripId, ...joined }) => {
    const { signingSecret, thumbnailKey, contentType, bytes, ...shown } = row;
    return {
      ...shown,
      ...joined,
      tripId: row.tripId ?? tripId,
      status: 'uploaded',
      url: signedUrl(row, viewerId),
      thumbnailUrl: thumbnailKey && signedUrl(row, viewerId, '/thumbnail'),
    };
  });
}

function coverUrl(viewerId: string, candidates: SQL): SQL<string | null> {
  const cover = sql`(select json_build_object('id', ${media.id}, 'signingSecret', ${media.signingSecret}) ${candidates} limit 1)`;
  return asColumn(cover).mapWith((photo: Signable) => signedUrl(photo, viewerId, '/thumbnail'));
}

/**
 * A column of the selected round's first photo, as a signed thumbnail. Drizzle signs it as it reads the row, so it
 * must be a field of the outermost `select`.
 */
export function roundCoverUrl(viewerId: string): SQL<string | null> {
  return coverUrl(
    viewerId,
    sql`from ${media} where ${media.roundId} = ${rounds.id} and ${media.kind} = 'photo'
      and ${sharedInRoundWith(viewerId)} order by ${ROUND_ORDER}`,
  );
}

/** As `roundCoverUrl`, of the selected trip's newest photo. It is null for all but members. */
export function tripCoverUrl(viewerId: string): SQL<string | null> {
  return coverUrl(
    viewerId,
    sql`from ${media} left join ${rounds} on ${rounds.id} = ${media.roundId}
      where ${trips.id} in ${tripIdsOf(viewerId)} and ${mediaOfTrip(trips.id)} and ${media.kind} = 'photo'
      order by ${TRIP_ORDER} desc`,
  );
}
