import { date, id, idParams, nothing, page, pageQuery } from '@golf/core/schemas/common';
import { mediaItem, mediaMove, type MediaItem } from '@golf/core/schemas/media';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { requireRound, requireTrip } from '../access/checks';
import { badInput, forbidden, notFound } from '../http/errors';
import { pageOf, readCursor } from '../http/paging';
import { announceMedia, checkHole } from './albums';
import { downloadRoutes } from './downloadRoutes';
import { mediaOfTrip, NO_HOLE, readMedia, ROUND_ORDER, TRIP_ORDER } from './queries';
import { mediaStorage } from './store';
import { keepSweeping, sweepMediaFiles } from './sweep';
import { media } from './tables';
import { uploadRoute } from './uploadRoute';

const roundCursor = z.tuple([z.string().regex(/^\d\d?$/), mediaItem.shape.cameraTime, id]);
const tripCursor = z.tuple([date, mediaItem.shape.cameraTime, id]);
const gallery = { params: idParams, querystring: pageQuery, response: { 200: page(mediaItem) } };

export const mediaRoutes: FastifyPluginAsyncZod = async (app) => {
  const storage = await mediaStorage(app.config);
  app.addHook('onClose', storage.close);
  // A slow store must not hold up the start.
  void keepSweeping(app);
  await app.register(uploadRoute);
  await app.register(downloadRoutes);

  async function requireOwn(userId: string, mediaId: string): Promise<MediaItem> {
    const [item] = await readMedia(app.db, userId, { where: eq(media.id, mediaId) });
    if (!item) throw notFound('photo or video');
    if (item.ownerId !== userId) throw forbidden('Only the person who added it can do that');
    return item;
  }

  app.get(
    '/rounds/:id/media',
    { schema: { ...gallery, summary: "A round's photos and videos, by hole" } },
    async ({ userId, params, query }) => {
      await requireRound(app.db, userId, params.id, 'viewer');
      const after = readCursor(query.cursor, roundCursor);
      const items = await readMedia(app.db, userId, {
        where: and(eq(media.roundId, params.id), after && sql`${ROUND_ORDER} > ${after}`),
        orderBy: [ROUND_ORDER],
      });
      return pageOf(items, (item) => [item.hole ?? NO_HOLE, item.cameraTime, item.id]);
    },
  );

  app.get(
    '/trips/:id/media',
    { schema: { ...gallery, summary: "A trip's own photos and videos and its rounds', newest day first" } },
    async ({ userId, params, query }) => {
      await requireTrip(app.db, userId, params.id, 'member');
      const before = readCursor(query.cursor, tripCursor);
      const items = await readMedia(app.db, userId, {
        where: and(mediaOfTrip(params.id), before && sql`${TRIP_ORDER} < ${before}`),
        orderBy: [desc(TRIP_ORDER)],
      });
      return pageOf(items, (item) => [item.day, item.cameraTime, item.id]);
    },
  );

  app.patch(
    '/media/:id',
    { schema: { summary: 'Move it to another hole', params: idParams, body: mediaMove, response: { 200: mediaItem } } },
    async ({ userId, params, body: { hole } }) => {
      const item = await requireOwn(userId, params.id);
      if (!item.roundId) throw badInput('hole', 'Only a round’s photos and videos have a hole');
      checkHole(await requireRound(app.db, userId, item.roundId, 'participant'), hole);
      await app.db.update(media).set({ hole }).where(eq(media.id, item.id));
      await announceMedia(app, item);
      return { ...item, hole };
    },
  );

  app.delete(
    '/media/:id',
    { schema: { summary: 'Delete your photo or video', params: idParams, response: { 204: nothing } } },
    async ({ userId, params, log }, reply) => {
      const item = await requireOwn(userId, params.id);
      await app.db.delete(media).where(eq(media.id, item.id));
      await announceMedia(app, item);
      // It is deleted either way: a later sweep takes what this one cannot.
      await sweepMediaFiles(app).catch((err) => log.warn({ err }, 'A file outlived its media'));
      return reply.code(204).send();
    },
  );
};
