import { id, text } from '@golf/core/schemas/common';
import {
  cupInput,
  joinOffer,
  joinRequest,
  memberChange,
  memberInput,
  rosterInput,
  tripMember,
} from '@golf/core/schemas/trip';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { conflict, notFound } from '../http/errors';
import { perMinute } from '../http/rateLimits';
import { depart } from './departure';
import { changeTrip, editTrip, updateTrip } from './editing';
import { joinOfferFor, joinTrip, newJoinToken, tripBehindLink, undoClaim } from './joining';
import { addMembers, admit, changeMember, requireMember, setCup } from './members';
import { readTrip } from './read';
import { isOnTrip } from './roster';
import { noBody, organise, params, theTrip } from './routeParts';

const memberParams = params.extend({ memberId: id });
const linkParams = z.object({ token: text(1, 100) });
const linkLimit = { rateLimit: perMinute(60) };

export const memberRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/trips/:id/members',
    { schema: { summary: 'Invite a friend or add a guest', params, body: memberInput, response: { 200: tripMember } } },
    async (request) => {
      const { body } = request;
      const { members } = await organise(app, request, (edit) => addMembers(edit, [body]));
      const member = members.find(({ id, userId }) => id === body.id || (userId && userId === body.userId));
      if (!member) throw conflict('member_gone', 'That member has left the trip since. Add them with a new id.');
      return member;
    },
  );

  app.post(
    '/trips/:id/roster',
    { schema: { summary: 'Add several members, all or none', params, body: rosterInput, response: theTrip } },
    (request) => organise(app, request, (edit) => addMembers(edit, request.body.members)),
  );

  app.patch(
    '/trips/:id/members/:memberId',
    {
      schema: {
        summary: "Change a member's index, team or adjustment, or a guest's name",
        params: memberParams,
        body: memberChange,
        response: theTrip,
      },
    },
    (request) => organise(app, request, (edit) => changeMember(edit, request.params.memberId, request.body)),
  );

  app.delete(
    '/trips/:id/members/:memberId',
    { schema: { summary: 'Remove a member or withdraw an invitation', params: memberParams, response: theTrip } },
    (request) =>
      organise(app, request, async (edit) => {
        const member = await requireMember(edit, request.params.memberId);
        if (member.role === 'organiser') throw conflict('is_organiser', 'To go yourself, leave the trip');
        await depart(edit, member, 'removed');
      }),
  );

  app.delete(
    '/trips/:id/members/:memberId/claim',
    { schema: { summary: 'Give a claimed place back to its guest', params: memberParams, response: theTrip } },
    (request) =>
      organise(app, request, async (edit) => undoClaim(edit, await requireMember(edit, request.params.memberId))),
  );

  app.post(
    '/trips/:id/accept',
    { schema: { summary: 'Accept an invitation', params, response: theTrip } },
    async ({ userId, params: { id } }) => {
      await editTrip(app, userId, id, 'viewer', async (edit, { member }) => {
        if (!member || !isOnTrip(member)) throw notFound('invitation');
        if (member.status === 'invited') await admit(edit, member.id, userId);
      });
      return readTrip(app, userId, id);
    },
  );

  app.post(
    '/trips/:id/leave',
    { schema: { summary: 'Leave a trip, or decline an invitation', params, response: noBody } },
    async ({ userId, params: { id } }, reply) => {
      await editTrip(app, userId, id, 'viewer', (edit, { member }) => {
        if (!member || !isOnTrip(member)) throw notFound('trip');
        return depart(edit, member, 'left');
      });
      return reply.code(204).send();
    },
  );

  app.put(
    '/trips/:id/cup',
    { schema: { summary: "Set the cup's two teams", params, body: cupInput, response: theTrip } },
    (request) => organise(app, request, (edit) => setCup(edit, request.body)),
  );

  app.delete('/trips/:id/cup', { schema: { summary: 'End the cup', params, response: theTrip } }, (request) =>
    organise(app, request, (edit) => setCup(edit, null)),
  );

  app.post(
    '/trips/:id/join-link',
    { schema: { summary: 'Make a join link, which replaces any earlier one', params, response: theTrip } },
    (request) => organise(app, request, (edit) => updateTrip(edit, { joinToken: newJoinToken() })),
  );

  app.delete(
    '/trips/:id/join-link',
    { schema: { summary: 'Revoke the join link', params, response: theTrip } },
    (request) => organise(app, request, (edit) => updateTrip(edit, { joinToken: null })),
  );

  app.get(
    '/trip-links/:token',
    {
      config: linkLimit,
      schema: { summary: 'The trip that a join link offers', params: linkParams, response: { 200: joinOffer } },
    },
    ({ userId, params: { token } }) => joinOfferFor(app.db, userId, token),
  );

  app.post(
    '/trip-links/:token',
    {
      config: linkLimit,
      schema: {
        summary: "Join a trip, or claim a guest's place on it",
        params: linkParams,
        body: joinRequest.nullish(),
        response: theTrip,
      },
    },
    async ({ userId, params: { token }, body }) => {
      const { id } = await tripBehindLink(app.db, userId, token);
      const announce = await app.db.transaction((tx) =>
        changeTrip(tx, id, async (edit) => {
          // The link may have been revoked while this waited for the trip.
          await tripBehindLink(tx, userId, token);
          await joinTrip(edit, userId, body?.guestId);
        }),
      );
      announce(app.hub);
      return readTrip(app, userId, id);
    },
  );
};
