import { codeGrant, session, signIn, signInMethod } from '@golf/core/schemas/account';
import { nothing } from '@golf/core/schemas/common';
import { PHONE_RETURN_LINK, PHONE_RETURN_PATH } from '@golf/core/signIn';
import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { perMinute } from '../http/rateLimits';
import { signInRefused } from './identity';
import { profile } from './profile';
import { bearerToken, createSession, revokeSession } from './sessions';
import { endStandInSessions, standInIdentity } from './standIn';
import { sessions, users } from './tables';

const SIGN_INS_PER_MINUTE = 300;

export const signInRoutes: FastifyPluginAsyncZod = async (app) => {
  const provider = app.config.OIDC_ISSUER ? (await import('./oidc')).openIdProvider(app.config, app.log) : null;
  if (provider) await endStandInSessions(app.db);
  const config = { public: true, rateLimit: perMinute(SIGN_INS_PER_MINUTE) };

  app.get(
    '/auth/method',
    { config, schema: { summary: 'How this server signs people in', response: { 200: signInMethod } } },
    async () => ({
      provider: provider && (await provider.describe()),
      needsKey: !provider && app.config.STAND_IN_KEY !== undefined,
    }),
  );

  // Some providers return only to https addresses, so a phone's sign-in comes back by way of the server.
  app.get(
    PHONE_RETURN_PATH,
    {
      config,
      schema: {
        summary: 'Hand the provider’s answer on to the phone app',
        querystring: z.object({ code: z.string(), state: z.string(), error: z.string() }).partial(),
      },
    },
    ({ query }, reply) => reply.redirect(`${PHONE_RETURN_LINK}?${new URLSearchParams(query)}`),
  );

  app.post(
    '/auth/token',
    {
      config,
      schema: {
        summary: 'Trade the provider’s code for its ID token',
        body: codeGrant,
        response: { 200: z.object({ providerToken: z.string() }) },
      },
    },
    async ({ body }) => {
      if (!provider) throw signInRefused('This server has no sign-in provider');
      return { providerToken: await provider.redeem(body) };
    },
  );

  app.post(
    '/auth/session',
    { config, schema: { summary: 'Sign in', body: signIn, response: { 200: session } } },
    async ({ body }) => {
      const identity = provider ? await provider.identify(body) : standInIdentity(app.config, body);
      const [row] = await app.db
        .insert(users)
        .values(identity)
        .onConflictDoUpdate({ target: users.subject, set: { subject: identity.subject } })
        .returning();
      const user = profile(row);
      return { token: await createSession(app.db, user.id), user };
    },
  );

  app.delete(
    '/auth/session',
    { schema: { summary: 'Sign out', response: { 204: nothing } } },
    async (request, reply) => {
      await revokeSession(app.db, bearerToken(request)!);
      app.hub.disconnect(request.userId);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/auth/sessions',
    { schema: { summary: 'Sign out on every device', response: { 204: nothing } } },
    async ({ userId }, reply) => {
      await app.db.delete(sessions).where(eq(sessions.userId, userId));
      app.hub.disconnect(userId);
      return reply.code(204).send();
    },
  );
};
