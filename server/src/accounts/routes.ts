import { me, profileChange } from '@golf/core/schemas/account';
import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { profile } from './profile';
import { signInRoutes } from './signInRoutes';
import { users } from './tables';

export const accountRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(signInRoutes);

  app.get('/me', { schema: { summary: 'Your profile', response: { 200: me } } }, async ({ userId }) => {
    const [user] = await app.db.select().from(users).where(eq(users.id, userId));
    return profile(user);
  });

  app.patch(
    '/me',
    { schema: { summary: 'Change your profile', body: profileChange, response: { 200: me } } },
    async ({ userId, body }) => {
      const [user] = await app.db
        .update(users)
        // The id keeps an empty change a valid statement.
        .set({ ...body, id: userId })
        .where(eq(users.id, userId))
        .returning();
      return profile(user);
    },
  );
};
