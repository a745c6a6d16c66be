import { MAX_MEDIA_PER_ALBUM } from '@golf/core/media/limits';
import { holeNumbers } from '@golf/core/scoring/holes';
import type { UploadFields } from '@golf/core/schemas/media';
import { eq } from 'drizzle-orm';
import { roundAudience, tripAudience } from '../access/audience';
import { requireRound, requireTrip, type RoundRow } from '../access/checks';
import type { Db } from '../database/database';
import { badInput, conflict } from '../http/errors';
import type { Services } from '../services';
import { media } from './tables';

/** Where an upload goes: a round and perhaps one of its holes, or a trip. */
export interface Album {
  roundId: string | null;
  tripId: string | null;
  hole: number | null;
  /** The zone of the clock that dates media which comes with no time of its own. */
  timeZone: string;
}

export function checkHole(round: RoundRow, hole: number | null): void {
  if (hole !== null && !holeNumbers(round).includes(hole)) throw badInput('hole', `This round has no hole ${hole}`);
}

async function findAlbum(db: Db, userId: string, { roundId, tripId, hole }: UploadFields): Promise<Album> {
  if (roundId) {
    const round = await requireRound(db, userId, roundId, 'participant');
    if (tripId && tripId !== round.tripId) throw badInput('tripId', 'The round is not on this trip');
    checkHole(round, hole ?? null);
    return { roundId, tripId: null, hole: hole ?? null, timeZone: 'UTC' };
  }
  if (!tripId) throw badInput('roundId', 'Send a roundId or a tripId, before the file');
  const { trip } = await requireTrip(db, userId, tripId, 'member');
  return { roundId: null, tripId, hole: hole ?? null, timeZone: trip.timeZone };
}

/** The album that the fields name, where the user may add to it. */
export async function requireAlbum(db: Db, userId: string, fields: UploadFields): Promise<Album> {
  const album = await findAlbum(db, userId, fields);
  const inAlbum = album.roundId ? eq(media.roundId, album.roundId) : eq(media.tripId, album.tripId!);
  if ((await db.$count(media, inAlbum)) >= MAX_MEDIA_PER_ALBUM) {
    const what = album.roundId ? 'round' : 'trip';
    throw conflict('album_full', `A ${what} holds at most ${MAX_MEDIA_PER_ALBUM} photos and videos`);
  }
  return album;
}

export async function announceMedia(
  { db, hub }: Services,
  { roundId, tripId }: Pick<Album, 'roundId' | 'tripId'>,
): Promise<void> {
  const audience = await (roundId ? roundAudience(db, roundId) : tripAudience(db, tripId!));
  hub.publish(audience, { type: 'media.updated', roundId, tripId });
}
