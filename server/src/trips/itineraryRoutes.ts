import { date, id } from '@golf/core/schemas/common';
import {
  dayOrder,
  itemInput,
  itineraryItem,
  pairingRequest,
  pairings,
  teeSheetInput,
} from '@golf/core/schemas/tripItinerary';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { requireTrip } from '../access/checks';
import { notFound } from '../http/errors';
import { perMinute } from '../http/rateLimits';
import { calendarFile } from './calendar';
import { editTrip } from './editing';
import { deleteItem, orderDay, saveItem } from './items';
import { stopsOf } from './itinerary';
import { proposePairings } from './pairings';
import { noBody, organise, params, theTrip } from './routeParts';
import { deleteTeeSheet, saveTeeSheet } from './teeSheets';

const itemParams = params.extend({ itemId: id });
const sheetParams = params.extend({ sheetId: id });

export const itineraryRoutes: FastifyPluginAsyncZod = async (app) => {
  app.put(
    '/trips/:id/items/:itemId',
    {
      schema: {
        summary: 'Add or replace an itinerary item',
        params: itemParams,
        body: itemInput,
        response: { 200: itineraryItem },
      },
    },
    async (request) => {
      const { itemId } = request.params;
      const { items } = await organise(app, request, (edit) => saveItem(edit, itemId, request.body));
      const item = items.find(({ id }) => id === itemId);
      if (!item) throw notFound('item');
      return item;
    },
  );

  app.delete(
    '/trips/:id/items/:itemId',
    { schema: { summary: 'Delete an itinerary item', params: itemParams, response: noBody } },
    async ({ userId, params: { id, itemId } }, reply) => {
      await editTrip(app, userId, id, 'organiser', (edit) => deleteItem(edit, itemId));
      return reply.code(204).send();
    },
  );

  app.put(
    '/trips/:id/days/:day/order',
    {
      schema: {
        summary: "Reorder a day's items",
        params: params.extend({ day: date }),
        body: dayOrder,
        response: theTrip,
      },
    },
    (request) => organise(app, request, (edit) => orderDay(edit, request.params.day, request.body.itemIds)),
  );

  app.put(
    '/trips/:id/tee-sheets/:sheetId',
    {
      schema: {
        summary: 'Save a round of the trip: its course, games, tee times and groups',
        params: sheetParams,
        body: teeSheetInput,
        response: theTrip,
      },
    },
    (request) => organise(app, request, (edit) => saveTeeSheet(edit, request.params.sheetId, request.body)),
  );

  app.delete(
    '/trips/:id/tee-sheets/:sheetId',
    { schema: { summary: 'Delete a tee sheet; its started rounds stay', params: sheetParams, response: theTrip } },
    (request) => organise(app, request, (edit) => deleteTeeSheet(edit, request.params.sheetId)),
  );

  app.post(
    '/trips/:id/pairings',
    {
      config: { rateLimit: perMinute(60) },
      schema: {
        summary: 'Propose groups; nothing is saved',
        params,
        body: pairingRequest,
        response: { 200: pairings },
      },
    },
    async ({ userId, params: { id }, body }) => {
      const { trip } = await requireTrip(app.db, userId, id, 'organiser');
      return proposePairings(app.db, trip, body);
    },
  );

  app.get(
    '/trips/:id/calendar.ics',
    { schema: { summary: 'The itinerary as a calendar file', params } },
    async ({ userId, params: { id } }, reply) => {
      const { trip } = await requireTrip(app.db, userId, id, 'member');
      const file = await calendarFile(trip, await stopsOf(app.db, id), userId);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'attachment; filename="trip.ics"')
        .send(file);
    },
  );
};
