import { idParams, nothing, page, pageQuery } from '@golf/core/schemas/common';
import { friend, friendRequest, friendship, namedUser, person, userSearch } from '@golf/core/schemas/friend';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { answerRequest, block, endFriendship, requestFriendship, unblock } from './friendships';
import { listBlocked, listFriends, searchPeople } from './people';

export const friendRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/users',
    { schema: { summary: 'Search users by name', querystring: userSearch, response: { 200: page(person) } } },
    ({ userId, query }) => searchPeople(app.db, userId, query.q, query.cursor),
  );

  app.get(
    '/friends',
    { schema: { summary: 'Your friends and open requests', querystring: pageQuery, response: { 200: page(friend) } } },
    ({ userId, query }) => listFriends(app.db, userId, query.cursor),
  );

  app.post(
    '/friendships',
    { schema: { summary: 'Send a friend request', body: friendRequest, response: { 200: friendship } } },
    ({ userId, body }) => requestFriendship(app, userId, body.addresseeId),
  );

  app.post(
    '/friendships/:id/accept',
    { schema: { summary: 'Accept a friend request', params: idParams, response: { 200: friendship } } },
    ({ userId, params }) => answerRequest(app, userId, params.id, 'accepted'),
  );

  app.post(
    '/friendships/:id/decline',
    { schema: { summary: 'Decline a friend request', params: idParams, response: { 200: friendship } } },
    ({ userId, params }) => answerRequest(app, userId, params.id, 'declined'),
  );

  app.delete(
    '/friendships/:id',
    { schema: { summary: 'Unfriend, or withdraw a request', params: idParams, response: { 204: nothing } } },
    async ({ userId, params }, reply) => {
      await endFriendship(app, userId, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/blocks',
    { schema: { summary: 'The users that you block', querystring: pageQuery, response: { 200: page(namedUser) } } },
    ({ userId, query }) => listBlocked(app.db, userId, query.cursor),
  );

  app.put(
    '/blocks/:id',
    { schema: { summary: 'Block a user, which also unfriends them', params: idParams, response: { 204: nothing } } },
    async ({ userId, params }, reply) => {
      await block(app, userId, params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/blocks/:id',
    { schema: { summary: 'Unblock a user', params: idParams, response: { 204: nothing } } },
    async ({ userId, params }, reply) => {
      await unblock(app, userId, params.id);
      return reply.code(204).send();
    },
  );
};
