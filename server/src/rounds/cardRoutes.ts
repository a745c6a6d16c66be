import { id, idParams, instant, page } from '@golf/core/schemas/common';
import { roundWithResults } from '@golf/core/schemas/round';
import { lockRequest } from '@golf/core/schemas/roundInput';
import {
  cellHistoryEntry,
  hole,
  holeBests,
  scoreBatch,
  scoreReceipt,
  wolfBatch,
  wolfReceipt,
} from '@golf/core/schemas/score';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { requireRound } from '../access/checks';
import { bestsByHole } from './bests';
import { cellHistory } from './history';
import { loadWithResults } from './load';
import { lockRound } from './lock';
import { createScoreKeeper } from './scores';
import { saveWolfChoices } from './wolf';

/** What is written on the card during play, and the lock that ends it. */
export const cardRoutes: FastifyPluginAsyncZod = async (app) => {
  const keepScores = createScoreKeeper(app);

  app.get(
    '/time',
    {
      schema: {
        summary: "The server's clock, by which a phone corrects its stamps",
        response: { 200: z.object({ now: instant }) },
      },
    },
    async () => ({ now: new Date().toISOString() }),
  );

  app.put(
    '/rounds/:id/scores',
    {
      schema: {
        summary: 'Write a batch of cells',
        params: idParams,
        body: scoreBatch,
        response: { 200: scoreReceipt },
      },
    },
    ({ userId, params, body }) => keepScores(userId, params.id, body.cells),
  );

  app.put(
    '/rounds/:id/wolf-choices',
    {
      schema: {
        summary: 'Write a batch of wolf choices',
        params: idParams,
        body: wolfBatch,
        response: { 200: wolfReceipt },
      },
    },
    ({ userId, params, body }) => saveWolfChoices(app, userId, params.id, body.choices),
  );

  app.get(
    '/rounds/:id/history',
    {
      schema: {
        summary: 'The latest writes to one cell',
        params: idParams,
        querystring: z.object({ roundPlayerId: id, hole: z.coerce.number().pipe(hole) }),
        response: { 200: page(cellHistoryEntry) },
      },
    },
    async ({ userId, params, query }) => {
      await requireRound(app.db, userId, params.id, 'participant');
      return { items: await cellHistory(app.db, params.id, query), nextCursor: null };
    },
  );

  app.get(
    '/me/bests',
    {
      schema: {
        summary: 'Your best score on each hole of a course',
        querystring: z.object({ courseId: id }),
        response: { 200: holeBests },
      },
    },
    ({ userId, query }) => bestsByHole(app.db, userId, query.courseId),
  );

  app.post(
    '/rounds/:id/lock',
    {
      schema: {
        summary: 'Lock the round',
        params: idParams,
        body: lockRequest.nullish(),
        response: { 200: roundWithResults },
      },
    },
    async ({ userId, params, body }) => {
      await lockRound(app, userId, params.id, body ?? {});
      return loadWithResults(app.db, userId, params.id);
    },
  );
};
