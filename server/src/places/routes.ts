import { pointOf } from '@golf/core/places/distance';
import { drive, placeQuery, placeResults, routeQuery } from '@golf/core/schemas/place';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { perMinute } from '../http/rateLimits';
import { drivesBetween } from './drives';
import { searchPlaces } from './search';

export const placeRoutes: FastifyPluginAsyncZod = async (app) => {
  const config = { rateLimit: perMinute(300) };

  app.get(
    '/places',
    { config, schema: { summary: 'Search places', querystring: placeQuery, response: { 200: placeResults } } },
    ({ userId, query }) => searchPlaces(app, userId, query.q, pointOf(query)),
  );

  app.get(
    '/route',
    { config, schema: { summary: 'The drive between two points', querystring: routeQuery, response: { 200: drive } } },
    async ({ query }) => (await drivesBetween(app.config, [query.from, query.to]))[0]!,
  );
};
