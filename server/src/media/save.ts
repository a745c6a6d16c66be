import { TZDate } from '@date-fns/tz';
import type { UploadFields } from '@golf/core/schemas/media';
import { format } from 'date-fns/format';
import { inArray, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { SQL_STATES, sqlState } from '../database/database';
import { notFound } from '../http/errors';
import type { Services } from '../services';
import type { Album } from './albums';
import type { PreparedMedia } from './prepare';
import { mediaStorage } from './store';
import { sweepMediaFiles } from './sweep';
import { media, mediaFiles } from './tables';

/** Stores the files and then their row. Where a repeat of the upload got there first, nothing is kept. */
export async function saveMedia(
  services: Services,
  ownerId: string,
  fields: UploadFields,
  { timeZone, ...album }: Album,
  { path, thumbnailPath, extension, ...file }: PreparedMedia,
): Promise<void> {
  const { db } = services;
  const { store } = await mediaStorage(services.config);
  // Not the media's id, which a repeat in flight shares.
  const name = randomUUID();
  const [storageKey, thumbnailKey] = [`${name}.${extension}`, thumbnailPath && `${name}.thumbnail.jpg`];
  const keys = thumbnailKey ? [storageKey, thumbnailKey] : [storageKey];
  const ours = inArray(mediaFiles.key, keys);
  const row = {
    ...album,
    ...file,
    id: fields.id,
    ownerId,
    storageKey,
    thumbnailKey,
    bytes: (await stat(path)).size,
    cameraTime: fields.cameraTime ?? format(TZDate.tz(timeZone), "yyyy-MM-dd'T'HH:mm:ss"),
  };

  // Listed first, so that even a server killed from here on leaves nothing behind for good.
  await db.insert(mediaFiles).values(keys.map((key) => ({ key, busyUntil: sql`now() + interval '1 hour'` })));
  let kept = false;
  try {
    await store.write(storageKey, createReadStream(path));
    if (thumbnailKey) await store.write(thumbnailKey, createReadStream(thumbnailPath!));
    kept = await db.transaction(async (tx) => {
      const [added] = await tx.insert(media).values(row).onConflictDoNothing().returning({ id: media.id });
      if (added) await tx.update(mediaFiles).set({ mediaId: added.id, busyUntil: null }).where(ours);
      return Boolean(added);
    });
  } catch (error) {
    throw sqlState(error) === SQL_STATES.foreignKeyViolation ? notFound(album.roundId ? 'round' : 'trip') : error;
  } finally {
    if (!kept) {
      await db.update(mediaFiles).set({ busyUntil: null }).where(ours);
      await sweepMediaFiles(services);
    }
  }
}
