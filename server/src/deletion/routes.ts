import { nothing } from '@golf/core/schemas/common';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { perMinute } from '../http/rateLimits';
import { deleteAccount } from './deleteAccount';
import { exportData } from './exportData';

export const deletionRoutes: FastifyPluginAsyncZod = async (app) => {
  app.delete(
    '/me',
    { schema: { summary: 'Delete your account', response: { 204: nothing } } },
    async ({ userId }, reply) => {
      await deleteAccount(app, userId);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/export',
    {
      config: { rateLimit: perMinute(3) },
      schema: { summary: 'A ZIP of all your data', produces: ['application/zip'] },
    },
    async ({ userId }, reply) =>
      reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="golf-data.zip"')
        .header('cache-control', 'no-store')
        .send(await exportData(app, userId)),
  );
};
