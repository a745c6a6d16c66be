import { idParams, nothing, page } from '@golf/core/schemas/common';
import { roundPresence, roundSummary, roundWithResults } from '@golf/core/schemas/round';
import { hostChange, roundChange, roundFilter, roundInput, setupChange } from '@golf/core/schemas/roundInput';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { requireRound } from '../access/checks';
import { restoreSeats } from '../trips/restoreSeats';
import { cardRoutes } from './cardRoutes';
import { changeDetails } from './details';
import { announceRound, editRound, isRepeat, requireHost, requireOpen } from './editing';
import { moveHost, whoIsPresent } from './hosts';
import { discardRound, leaveRound } from './leaving';
import { listRounds, matching } from './list';
import { loadRound, loadWithResults, withResults } from './load';
import { seatRoutes } from './seatRoutes';
import { changeSetup, createRound } from './setup';

const params = idParams;
const theRound = { 200: roundWithResults };
const noBody = { 204: nothing };

export const roundRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(cardRoutes);
  await app.register(seatRoutes);

  app.get(
    '/rounds',
    {
      schema: { summary: 'Your rounds, newest first', querystring: roundFilter, response: { 200: page(roundSummary) } },
    },
    ({ userId, query }) => listRounds(app.db, userId, matching(userId, query), query.cursor),
  );

  app.post(
    '/rounds',
    { schema: { summary: 'Start a round', body: roundInput, response: theRound } },
    async ({ userId, body }) => {
      await app.db.transaction((tx) => createRound(tx, userId, body));
      const round = await loadWithResults(app.db, userId, body.id);
      if (round.hostId === userId) await announceRound(app, body.id);
      return round;
    },
  );

  app.get(
    '/rounds/:id',
    { schema: { summary: 'A round, its card and its results', params, response: theRound } },
    ({ userId, params: { id } }) => loadWithResults(app.db, userId, id),
  );

  app.patch(
    '/rounds/:id',
    { schema: { summary: 'Change what the lock leaves open', params, body: roundChange, response: theRound } },
    async ({ userId, params: { id }, body }) => {
      const before = await editRound(app, userId, id, (tx, round) => changeDetails(tx, userId, round, body));
      // An organiser who unlinks another group's round may no longer see it.
      const unlinkedByOrganiser = body.tripId === null && !before.myVisibility;
      return unlinkedByOrganiser ? withResults({ ...before, tripId: null }) : loadWithResults(app.db, userId, id);
    },
  );

  app.put(
    '/rounds/:id/setup',
    {
      schema: {
        summary: 'Change the players, tees, handicaps and games',
        params,
        body: setupChange,
        response: theRound,
      },
    },
    async ({ userId, params: { id }, body }) => {
      await editRound(app, userId, id, async (tx, round) => {
        if (await isRepeat(tx, id, body.id, userId)) return;
        requireHost(round, userId);
        requireOpen(round);
        await changeSetup(tx, userId, round, body);
      });
      return loadWithResults(app.db, userId, id);
    },
  );

  app.post(
    '/rounds/:id/host',
    { schema: { summary: "Hand over or take the host's role", params, body: hostChange, response: theRound } },
    async ({ userId, params: { id }, body }) => {
      if (body.userId === userId) await restoreSeats(app, userId, id, []);
      await editRound(app, userId, id, async (tx, round) => {
        if (!body.id || !(await isRepeat(tx, id, body.id, userId))) await moveHost(tx, round, userId, body.userId);
      });
      return loadWithResults(app.db, userId, id);
    },
  );

  app.get(
    '/rounds/:id/presence',
    { schema: { summary: 'Which players are not connected', params, response: { 200: roundPresence } } },
    async ({ userId, params: { id } }) => {
      await requireRound(app.db, userId, id, 'participant');
      return whoIsPresent(app.db, await loadRound(app.db, userId, id), userId);
    },
  );

  app.post(
    '/rounds/:id/leave',
    { schema: { summary: "Leave a round; your seat becomes a guest's", params, response: noBody } },
    async ({ userId, params: { id } }, reply) => {
      await editRound(app, userId, id, (tx, round) => leaveRound(tx, round, userId));
      return reply.code(204).send();
    },
  );

  app.delete(
    '/rounds/:id',
    { schema: { summary: 'Discard a round', params, response: noBody } },
    async ({ userId, params: { id } }, reply) => {
      await editRound(app, userId, id, (tx, round) => discardRound(tx, round, userId));
      return reply.code(204).send();
    },
  );
};
