import { idParams, page } from '@golf/core/schemas/common';
import * as shapes from '@golf/core/schemas/statistics';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { offsetPage, readOffset } from '../http/paging';
import { myStatistics } from './myStatistics';
import { leaderboard, userPage } from './shared';

export const statisticsRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/me/stats',
    {
      schema: {
        summary: 'Your handicap index, statistics, streaks and seasons',
        querystring: shapes.statisticsQuery,
        response: { 200: shapes.myStatistics },
      },
    },
    ({ userId, query }) => myStatistics(app.db, userId, query.today ?? new Date().toISOString().slice(0, 10)),
  );

  app.get(
    '/leaderboard',
    {
      schema: {
        summary: 'You and your friends, ranked for a season',
        querystring: shapes.leaderboardQuery,
        response: { 200: page(shapes.leaderboardRow) },
      },
    },
    async ({ userId, query }) => {
      const offset = readOffset(query.cursor);
      const rows = await leaderboard(app.db, userId, query.season ?? new Date().getUTCFullYear(), query.metric);
      return offsetPage(rows.slice(offset), offset);
    },
  );

  app.get(
    '/users/:id',
    {
      schema: {
        summary: 'A user, with figures from the rounds that they share with you',
        params: idParams,
        response: { 200: shapes.userPage },
      },
    },
    ({ userId, params }) => userPage(app.db, userId, params.id),
  );
};
