import { idParams } from '@golf/core/schemas/common';
import { eq } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import parseRange from 'range-parser';
import { bearerToken, sessionUser, signedOut } from '../accounts/sessions';
import { asColumn } from '../database/columns';
import { HttpError, notFound } from '../http/errors';
import { rounds } from '../rounds/tables';
import { mediaVisibleTo } from './access';
import { isSignedFor, signedQuery, type SignedQuery } from './signedUrls';
import { mediaStorage } from './store';
import type { ByteRange } from './storeTypes';
import { media } from './tables';

type Download = FastifyRequest<{ Params: { id: string }; Querystring: SignedQuery }>;

/** A signed address names its viewer, so a browser may keep it, and a page stored for offline use keeps its photos. */
const KEPT = 'private, max-age=2592000, immutable';

/** The one range that was asked for. Anything else that a client may send gets the whole file, as HTTP allows. */
function rangeOf(request: FastifyRequest, reply: FastifyReply, bytes: number): ByteRange | undefined {
  const ranges = parseRange(bytes, request.headers.range ?? '', { combine: true });
  if (ranges === -1) {
    reply.header('content-range', `bytes */${bytes}`);
    throw new HttpError(416, 'bad_range', 'The range is outside the file');
  }
  return ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

export const downloadRoutes: FastifyPluginAsyncZod = async (app) => {
  const { store } = await mediaStorage(app.config);

  async function requireMedia(request: Download): Promise<typeof media.$inferSelect> {
    const { params, query } = request;
    const token = bearerToken(request);
    const viewerId = query.signature ? query.viewer : token && (await sessionUser(app.db, token));
    if (!viewerId) throw signedOut();
    const [found] = await app.db
      .select({ item: media, visible: asColumn(mediaVisibleTo(viewerId)) })
      .from(media)
      .leftJoin(rounds, eq(rounds.id, media.roundId))
      .where(eq(media.id, params.id));
    if (!found?.visible || (query.signature && !isSignedFor(found.item, query))) throw notFound('photo or video');
    return found.item;
  }

  async function send(request: Download, reply: FastifyReply, key: string | null, type: string, bytes?: number) {
    const range = bytes === undefined ? undefined : rangeOf(request, reply, bytes);
    const content = key && (await store.read(key, range));
    if (!content) throw notFound('photo or video');
    reply.type(type).headers({
      'cache-control': request.query.signature ? KEPT : 'private, no-store',
      'cross-origin-resource-policy': 'cross-origin',
    });
    if (bytes !== undefined) {
      reply.headers({ 'accept-ranges': 'bytes', 'content-length': range ? range.end - range.start + 1 : bytes });
    }
    if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${bytes}`);
    return reply.send(content);
  }

  // Public only in that players and <img> send no header. Each takes a session or a signed address.
  const config = { public: true };
  const schema = { params: idParams, querystring: signedQuery };

  app.get(
    '/media/:id',
    { config, schema: { ...schema, summary: 'A photo or video, by session or signed address. It takes ranges.' } },
    async (request, reply) => {
      const { storageKey, contentType, bytes } = await requireMedia(request);
      return send(request, reply, storageKey, contentType, bytes);
    },
  );

  app.get(
    '/media/:id/thumbnail',
    { config, schema: { ...schema, summary: 'Its thumbnail, by session or signed address' } },
    async (request, reply) => send(request, reply, (await requireMedia(request)).thumbnailKey, 'image/jpeg'),
  );
};
