import multipart from '@fastify/multipart';
import { mediaItem, type MediaItem, type UploadFields } from '@golf/core/schemas/media';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { HttpError, idInUse } from '../http/errors';
import { perMinute } from '../http/rateLimits';
import { announceMedia, requireAlbum, type Album } from './albums';
import { prepareMedia } from './prepare';
import { readMedia } from './queries';
import { FORM_OPTIONS, receiveUpload } from './receive';
import { saveMedia } from './save';
import { mediaStorage } from './store';
import { media } from './tables';

/** The app sends one at a time. */
const UPLOADS_AT_ONCE = 24;
const UPLOADS_PER_MINUTE = 600;
/** A phone that has lost its signal leaves its connection open and silent. */
const SILENCE_MS = 5 * 60_000;

const description = `A multipart form: \`id\`, \`roundId\` or \`tripId\`, optionally \`hole\` and \`cameraTime\`, then \`file\`.
A video may also bring a \`poster\` photo for its thumbnail. Repeating an \`id\` does nothing.`;

export const uploadRoute: FastifyPluginAsyncZod = async (app) => {
  await app.register(multipart, FORM_OPTIONS);
  const { incomingFolder } = await mediaStorage(app.config);
  const underWay = new Set<FastifyRequest>();

  async function upload(request: FastifyRequest, folder: string): Promise<MediaItem> {
    const { userId } = request;
    const admit = async (fields: UploadFields): Promise<Album | null> =>
      (await app.db.$count(media, eq(media.id, fields.id))) ? null : requireAlbum(app.db, userId, fields);

    const received = await receiveUpload(request, folder, admit);
    if (received.files) {
      await saveMedia(app, userId, received.fields, received.admitted, await prepareMedia(received.files));
    }
    const [item] = await readMedia(app.db, userId, { where: eq(media.id, received.fields.id) });
    if (item?.ownerId !== userId) throw idInUse();
    if (received.files) await announceMedia(app, item);
    return item;
  }

  app.post(
    '/media',
    {
      config: { rateLimit: perMinute(UPLOADS_PER_MINUTE) },
      schema: { summary: 'Add a photo or video', description, response: { 200: mediaItem } },
    },
    async (request) => {
      if ([...underWay].filter(({ userId }) => userId === request.userId).length >= UPLOADS_AT_ONCE) {
        throw new HttpError(429, 'rate_limited', `Send at most ${UPLOADS_AT_ONCE} files at once.`);
      }
      request.raw.socket.setTimeout?.(SILENCE_MS);
      underWay.add(request);
      let folder: string | undefined;
      try {
        folder = await mkdtemp(join(incomingFolder, 'upload-'));
        return await upload(request, folder);
      } finally {
        underWay.delete(request);
        if (folder) await rm(folder, { recursive: true, force: true });
      }
    },
  );
};
