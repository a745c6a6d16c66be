import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { keepDoing } from '../chores';
import type { Services } from '../services';
import { mediaStorage } from './store';
import { mediaFiles } from './tables';

const EVERY_MS = 60_000;
const BATCH = 100;
/** An upload that has been arriving for this long belongs to a server that was killed. */
const ABANDONED_MS = 6 * 60 * 60 * 1000;

/**
 * Removes the files whose media is gone. Each server claims its own batches, and a batch that is cut short falls
 * due again. It runs every minute, so a call only makes it sooner.
 */
export async function sweepMediaFiles({ db, config }: Pick<Services, 'db' | 'config'>): Promise<void> {
  const { store } = await mediaStorage(config);
  for (;;) {
    const due = db
      .select({ key: mediaFiles.key })
      .from(mediaFiles)
      .where(and(isNull(mediaFiles.mediaId), sql`coalesce(${mediaFiles.busyUntil} <= now(), true)`))
      .limit(BATCH)
      .for('update', { skipLocked: true });
    const claimed = await db
      .update(mediaFiles)
      .set({ busyUntil: sql`now() + interval '10 minutes'` })
      .where(inArray(mediaFiles.key, due))
      .returning({ key: mediaFiles.key });
    for (const { key } of claimed) {
      await store.remove(key);
      await db.delete(mediaFiles).where(eq(mediaFiles.key, key));
    }
    if (claimed.length < BATCH) return;
  }
}

async function clearAbandonedUploads({ config }: Services): Promise<void> {
  const { incomingFolder } = await mediaStorage(config);
  for (const name of await readdir(incomingFolder)) {
    const path = join(incomingFolder, name);
    // An upload may finish, and take its folder with it, after the listing.
    const found = await stat(path).catch(() => null);
    if (found && Date.now() - found.mtimeMs > ABANDONED_MS) await rm(path, { recursive: true, force: true });
  }
}

export function keepSweeping(app: FastifyInstance): Promise<void> {
  return keepDoing(app, EVERY_MS, 'Could not remove deleted media', async () => {
    await clearAbandonedUploads(app);
    await sweepMediaFiles(app);
  });
}
