import { pointOf } from '@golf/core/places/distance';
import { date, page } from '@golf/core/schemas/common';
import { dayChange, timeZoneQuery, tripChange, tripFilter, tripInput, tripSummary } from '@golf/core/schemas/trip';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { changeDetails, countDay, createTrip, deleteTrip } from './details';
import { editTrip } from './editing';
import { feedRoutes } from './feedRoutes';
import { itineraryRoutes } from './itineraryRoutes';
import { memberRoutes } from './memberRoutes';
import { listTrips, readTrip } from './read';
import { resultRoutes } from './resultRoutes';
import { noBody, organise, params, theTrip } from './routeParts';
import { keepClearingDrafts } from './strayDrafts';
import { findZones } from './timeZones';

export const tripRoutes: FastifyPluginAsyncZod = async (app) => {
  for (const routes of [memberRoutes, itineraryRoutes, resultRoutes, feedRoutes]) await app.register(routes);
  await keepClearingDrafts(app);

  app.get(
    '/trips',
    {
      schema: { summary: 'Your trips and invitations', querystring: tripFilter, response: { 200: page(tripSummary) } },
    },
    ({ userId, query }) => listTrips(app, userId, query),
  );

  app.post(
    '/trips',
    { schema: { summary: 'Start a trip', body: tripInput, response: theTrip } },
    async ({ userId, body }) => {
      await app.db.transaction((tx) => createTrip(tx, userId, body));
      app.hub.publish([userId], { type: 'trip.updated', tripId: body.id });
      return readTrip(app, userId, body.id);
    },
  );

  app.get(
    '/trips/:id',
    { schema: { summary: 'A trip, its members, itinerary and tee sheets', params, response: theTrip } },
    ({ userId, params: { id } }) => readTrip(app, userId, id),
  );

  app.patch(
    '/trips/:id',
    { schema: { summary: 'Change a trip, or hand it over', params, body: tripChange, response: theTrip } },
    (request) => organise(app, request, (edit) => changeDetails(edit, request.body)),
  );

  app.delete(
    '/trips/:id',
    { schema: { summary: 'Delete a trip; its rounds stay with their players', params, response: noBody } },
    async ({ userId, params: { id } }, reply) => {
      await editTrip(app, userId, id, 'organiser', deleteTrip);
      return reply.code(204).send();
    },
  );

  app.put(
    '/trips/:id/days/:day',
    {
      schema: {
        summary: 'Say whether a day counts for the overall board and the cup',
        params: params.extend({ day: date }),
        body: dayChange,
        response: theTrip,
      },
    },
    (request) => organise(app, request, (edit) => countDay(edit, request.params.day, request.body.counted)),
  );

  app.get(
    '/time-zones',
    {
      schema: {
        summary: 'Time zones by name, led by the one at a position',
        querystring: timeZoneQuery,
        response: { 200: page(z.object({ id: z.string() })) },
      },
    },
    async ({ query }) => ({
      items: (await findZones(query.q, pointOf(query))).map((id) => ({ id })),
      nextCursor: null,
    }),
  );
};
