import { id, instant, page, pageQuery } from '@golf/core/schemas/common';
import { feedEntry, postInput, tripPost } from '@golf/core/schemas/tripFeed';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { requireTrip } from '../access/checks';
import { pageOf, readCursor } from '../http/paging';
import { perMinute } from '../http/rateLimits';
import { feedKey, readFeed } from './feed';
import { addPost, deletePost, readPosts } from './posts';
import { noBody, params } from './routeParts';

const sortKey = z.tuple([instant, z.string()]);

export const feedRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/trips/:id/feed',
    {
      schema: {
        summary: 'Posts, birdies, locked rounds and photos, newest first',
        params,
        querystring: pageQuery,
        response: { 200: page(feedEntry) },
      },
    },
    async ({ userId, params: { id }, query }) => {
      const { trip } = await requireTrip(app.db, userId, id, 'member');
      return readFeed(app.db, userId, trip, readCursor(query.cursor, sortKey));
    },
  );

  app.get(
    '/trips/:id/posts',
    {
      schema: {
        summary: 'Text posts, newest first',
        params,
        querystring: pageQuery,
        response: { 200: page(tripPost) },
      },
    },
    async ({ userId, params: { id }, query }) => {
      await requireTrip(app.db, userId, id, 'member');
      return pageOf(await readPosts(app.db, id, readCursor(query.cursor, sortKey)), feedKey);
    },
  );

  app.post(
    '/trips/:id/posts',
    {
      config: { rateLimit: perMinute(120) },
      schema: { summary: 'Post to the feed', params, body: postInput, response: { 200: tripPost } },
    },
    ({ userId, params: { id }, body }) => addPost(app, userId, id, body),
  );

  app.delete(
    '/trips/:id/posts/:postId',
    { schema: { summary: 'Delete a post', params: params.extend({ postId: id }), response: noBody } },
    async ({ userId, params: { id, postId } }, reply) => {
      await deletePost(app, userId, id, postId);
      return reply.code(204).send();
    },
  );
};
