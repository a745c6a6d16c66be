import { activity, activityChange, activityInput, activityQuery, activitySummary } from '@golf/core/schemas/activity';
import { idParams, nothing, page } from '@golf/core/schemas/common';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createActivity, deleteActivity, listActivities, readActivity, setVisibility } from './activities';

export const activityRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/activities',
    {
      schema: {
        summary: 'Activities, newest first',
        querystring: activityQuery,
        response: { 200: page(activitySummary) },
      },
    },
    ({ userId, query }) => listActivities(app.db, userId, query.userId ?? userId, query.cursor),
  );

  app.post(
    '/activities',
    { schema: { summary: 'Log an activity', body: activityInput, response: { 200: activity } } },
    ({ userId, body }) => createActivity(app.db, userId, body),
  );

  app.get(
    '/activities/:id',
    { schema: { summary: 'One activity', params: idParams, response: { 200: activity } } },
    ({ userId, params }) => readActivity(app.db, userId, params.id),
  );

  app.patch(
    '/activities/:id',
    {
      schema: {
        summary: 'Change who sees an activity',
        params: idParams,
        body: activityChange,
        response: { 200: activity },
      },
    },
    ({ userId, params, body }) => setVisibility(app.db, userId, params.id, body.visibility),
  );

  app.delete(
    '/activities/:id',
    { schema: { summary: 'Delete an activity', params: idParams, response: { 204: nothing } } },
    async ({ userId, params }, reply) => {
      await deleteActivity(app.db, userId, params.id);
      return reply.code(204).send();
    },
  );
};
