import { id, nothing, text } from '@golf/core/schemas/common';
import { seatLink, seatOffer, type SeatOffer } from '@golf/core/schemas/round';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { requireRound } from '../access/checks';
import { defaultVisibilityOf } from '../accounts/profile';
import type { Db } from '../database/database';
import { conflict, notFound } from '../http/errors';
import { recomputeHandicaps } from '../statistics/handicaps';
import { announceRound, holdRound } from './editing';
import { roundPlayers, rounds } from './tables';

const seatParams = z.object({ id, roundPlayerId: id });
const tokenParams = z.object({ token: text(1, 100) });

function guestSeat(params: z.infer<typeof seatParams>): SQL | undefined {
  return and(
    eq(roundPlayers.roundId, params.id),
    eq(roundPlayers.id, params.roundPlayerId),
    isNull(roundPlayers.userId),
  );
}

async function offerFor(db: Db, token: string): Promise<SeatOffer> {
  const [offer] = await db
    .select({
      roundId: rounds.id,
      courseName: rounds.courseName,
      date: rounds.date,
      guestName: sql<string>`${roundPlayers.guestName}`,
    })
    .from(roundPlayers)
    .innerJoin(rounds, eq(rounds.id, roundPlayers.roundId))
    .where(and(eq(roundPlayers.claimToken, token), isNull(roundPlayers.userId)));
  if (!offer) throw notFound('seat link. It may have been used or revoked');
  return offer;
}

/** Links with which someone takes over a guest's seat. */
export const seatRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/rounds/:id/players/:roundPlayerId/link',
    {
      schema: {
        summary: "The link to a guest's seat, made if there is none",
        params: seatParams,
        response: { 200: seatLink },
      },
    },
    async ({ userId, params }) => {
      await requireRound(app.db, userId, params.id, 'host');
      const [link] = await app.db.transaction(async (tx) => {
        await holdRound(tx, params.id);
        return tx
          .update(roundPlayers)
          .set({ claimToken: sql`coalesce(${roundPlayers.claimToken}, ${randomBytes(16).toString('base64url')})` })
          .where(guestSeat(params))
          .returning({ roundPlayerId: roundPlayers.id, token: sql<string>`${roundPlayers.claimToken}` });
      });
      if (!link) throw notFound('guest');
      return link;
    },
  );

  app.delete(
    '/rounds/:id/players/:roundPlayerId/link',
    { schema: { summary: "Revoke the link to a guest's seat", params: seatParams, response: { 204: nothing } } },
    async ({ userId, params }, reply) => {
      await requireRound(app.db, userId, params.id, 'host');
      await app.db.transaction(async (tx) => {
        await holdRound(tx, params.id);
        await tx.update(roundPlayers).set({ claimToken: null }).where(guestSeat(params));
      });
      return reply.code(204).send();
    },
  );

  app.get(
    '/seats/:token',
    { schema: { summary: 'The seat that a link offers', params: tokenParams, response: { 200: seatOffer } } },
    ({ params }) => offerFor(app.db, params.token),
  );

  app.post(
    '/seats/:token/claim',
    {
      schema: { summary: "Take over a guest's seat and its scores", params: tokenParams, response: { 200: seatOffer } },
    },
    async ({ userId, params: { token } }) => {
      const offer = await offerFor(app.db, token);
      await app.db.transaction(async (tx) => {
        await holdRound(tx, offer.roundId);
        await offerFor(tx, token);
        const seated = await tx.$count(
          roundPlayers,
          and(eq(roundPlayers.roundId, offer.roundId), eq(roundPlayers.userId, userId)),
        );
        if (seated > 0) throw conflict('already_seated', 'You already have a seat in this round');
        await tx
          .update(roundPlayers)
          .set({ userId, guestName: null, claimToken: null, visibility: defaultVisibilityOf(userId) })
          .where(eq(roundPlayers.claimToken, token));
        await recomputeHandicaps(tx, [userId]);
      });
      await announceRound(app, offer.roundId);
      return offer;
    },
  );
};
