import { me, profileChange, session, signIn, type Me } from '@golf/core/schemas/account';
import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { HttpError } from '../http/errors';
import { createSession } from './sessions';
import { users } from './tables';

function profile(user: typeof users.$inferSelect): Me {
  return { ...user, handicapIndex: user.computedIndex ?? user.startingIndex };
}

export const accountRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/auth/session',
    { config: { public: true }, schema: { summary: 'Sign in', body: signIn, response: { 200: session } } },
    async ({ body: { providerToken: subject } }) => {
      if (!/^local(:.+)?$/.test(subject)) throw new HttpError(401, 'sign_in_refused', 'Sign-in was refused');
      const [user] = await app.db
        .insert(users)
        .values({ subject, displayName: subject.split(':')[1] ?? 'Golfer' })
        .onConflictDoUpdate({ target: users.subject, set: { subject } })
        .returning();
      return { token: await createSession(app.db, user!.id), user: profile(user!) };
    },
  );

  app.get('/me', { schema: { summary: 'Your profile', response: { 200: me } } }, async ({ userId }) => {
    const [user] = await app.db.select().from(users).where(eq(users.id, userId));
    return profile(user!);
  });

  app.patch(
    '/me',
    { schema: { summary: 'Change your profile', body: profileChange, response: { 200: me } } },
    async ({ userId, body }) => {
      const [user] = await app.db
        .update(users)
        .set({ ...body, id: userId })
        .where(eq(users.id, userId))
        .returning();
      return profile(user!);
    },
  );
};
