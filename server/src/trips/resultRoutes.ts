import { page, pageQuery } from '@golf/core/schemas/common';
import { roundSummary } from '@golf/core/schemas/round';
import { boardQuery, boardRow, tripResults } from '@golf/core/schemas/tripResults';
import { tripBoard } from '@golf/core/trips/boards';
import { and, eq, ne } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { requireTrip } from '../access/checks';
import { offsetPage, readOffset } from '../http/paging';
import { listRounds } from '../rounds/list';
import { rounds } from '../rounds/tables';
import { readResults } from './results';
import { resultsFile } from './resultsFile';
import { params } from './routeParts';

export const resultRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/trips/:id/rounds',
    {
      schema: {
        summary: "A trip's started and linked rounds, newest first",
        params,
        querystring: pageQuery,
        response: { 200: page(roundSummary) },
      },
    },
    async ({ userId, params: { id }, query }) => {
      await requireTrip(app.db, userId, id, 'member');
      return listRounds(app.db, userId, and(eq(rounds.tripId, id), ne(rounds.status, 'draft')), query.cursor);
    },
  );

  app.get(
    '/trips/:id/results',
    { schema: { summary: "Each player's days, the cup and the settlement", params, response: { 200: tripResults } } },
    ({ userId, params: { id } }) => readResults(app.db, userId, id),
  );

  app.get(
    '/trips/:id/leaderboard',
    {
      schema: {
        summary: "The overall board, or one day's",
        params,
        querystring: boardQuery,
        response: { 200: page(boardRow) },
      },
    },
    async ({ userId, params: { id }, query: { metric, day, cursor } }) => {
      const offset = readOffset(cursor);
      const board = tripBoard(await readResults(app.db, userId, id), metric, day);
      return offsetPage(board.slice(offset), offset);
    },
  );

  app.get(
    '/trips/:id/results.csv',
    { schema: { summary: 'The results as a spreadsheet', params } },
    async ({ userId, params: { id } }, reply) => {
      const file = resultsFile(await readResults(app.db, userId, id));
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="results.csv"')
        .send(file);
    },
  );
};
